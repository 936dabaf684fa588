import type {ComponentType} from 'react';

import type {ScreenParams} from './screenParams';

/** Each screen's module is evaluated on its first visit, which keeps it out of the cold start. */
export const SCREEN_LOADERS: Partial<
  Record<keyof ScreenParams, () => ComponentType>
> = {
  RouteAirspace: () => require('@/screens/RouteAirspaceScreen').default,
};
