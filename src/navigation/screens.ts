import type {ComponentType} from 'react';

import type {ScreenParams} from './screenParams';

/** Each screen's module is evaluated on its first visit, which keeps it out of the cold start. */
export const SCREEN_LOADERS: Record<keyof ScreenParams, () => ComponentType> = {
  Onboarding: () => require('@/screens/OnboardingScreen').default,
  Map: () => require('@/screens/MapScreen').default,
  Fly: () => require('@/screens/FlyScreen').default,
  Fuel: () => require('@/screens/FuelScreen').default,
  FuelReport: () => require('@/screens/FuelReportScreen').default,
  ErrorReport: () => require('@/screens/ErrorReportScreen').default,
  Feedback: () => require('@/screens/FeedbackScreen').default,
  SignIn: () => require('@/screens/SignInScreen').default,
  More: () => require('@/screens/MoreScreen').default,
  Settings: () => require('@/screens/SettingsScreen').default,
  Legend: () => require('@/screens/LegendScreen').default,
  Outbox: () => require('@/screens/OutboxScreen').default,
  DataSources: () => require('@/screens/DataSourcesScreen').default,
  OfflineStorage: () => require('@/screens/OfflineStorageScreen').default,
  Disclaimer: () => require('@/screens/DisclaimerScreen').default,
  Filters: () => require('@/screens/FiltersScreen').default,
  Aerodrome: () => require('@/screens/AerodromeScreen').default,
  Aip: () => require('@/screens/AipScreen').default,
  Pdf: () => require('@/screens/PdfScreen').default,
  Import: () => require('@/screens/ImportScreen').default,
  RouteAirspace: () => require('@/screens/RouteAirspaceScreen').default,
  Planner: () => require('@/screens/PlannerScreen').default,
  SavedRoutes: () => require('@/screens/SavedRoutesScreen').default,
  Aircraft: () => require('@/screens/AircraftScreen').default,
  AircraftEditor: () => require('@/screens/AircraftEditorScreen').default,
  Search: () => require('@/screens/SearchScreen').default,
  Briefing: () => require('@/screens/BriefingScreen').default,
  Weather: () => require('@/screens/WeatherScreen').default,
  Notam: () => require('@/screens/NotamScreen').default,
};
