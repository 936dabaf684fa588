import type {ComponentType} from 'react';

import type {ScreenParams} from './screenParams';

/** Each screen's module is evaluated on its first visit, which keeps it out of the cold start. */
export const SCREEN_LOADERS: Partial<
  Record<keyof ScreenParams, () => ComponentType>
> = {
  Onboarding: () => require('@/screens/OnboardingScreen').default,
  Map: () => require('@/screens/MapScreen').default,
  Filters: () => require('@/screens/FiltersScreen').default,
  RouteAirspace: () => require('@/screens/RouteAirspaceScreen').default,
  Planner: () => require('@/screens/PlannerScreen').default,
  SavedRoutes: () => require('@/screens/SavedRoutesScreen').default,
  Aircraft: () => require('@/screens/AircraftScreen').default,
  AircraftEditor: () => require('@/screens/AircraftEditorScreen').default,
  Search: () => require('@/screens/SearchScreen').default,
  Weather: () => require('@/screens/WeatherScreen').default,
  Notam: () => require('@/screens/NotamScreen').default,
};
