import type {WeatherResponse} from '@/generated';
import {zWeatherResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

// Every station comes in one reply, so a search or a new route needs no connection.
export const METARS_RESOURCE = defineResource<WeatherResponse>(
  'weather',
  '/weather/metar',
  zWeatherResponse,
);
export const TAFS_RESOURCE = defineResource<WeatherResponse>(
  'weather',
  '/weather/taf',
  zWeatherResponse,
);

export function useMetars(isEnabled = true): Resource<WeatherResponse> {
  return useResource(METARS_RESOURCE, {enabled: isEnabled});
}

export function useTafs(isEnabled = true): Resource<WeatherResponse> {
  return useResource(TAFS_RESOURCE, {enabled: isEnabled});
}
