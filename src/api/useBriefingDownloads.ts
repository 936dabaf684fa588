import {useMemo} from 'react';

import {usePlatformServices} from '@/platform/PlatformServicesContext';

import type {Reply} from './replyCache';
import type {ResourceDefinition} from './resourceDefinition';
import {GAMETS_RESOURCE} from './useGamets';
import {NOTAMS_RESOURCE} from './useNotams';
import {useFetchResource} from './useResource';
import {SIGMETS_RESOURCE} from './useSigmets';
import {SIGWX_RESOURCE} from './useSigwx';
import {storeSigwxImage} from './useSigwxImage';
import {USE_PLANS_RESOURCE} from './useUsePlans';
import {METARS_RESOURCE, TAFS_RESOURCE} from './useWeatherReports';
import {ZONES_RESOURCE} from './useZones';

export type BriefingDownloadName =
  'zones' | 'plans' | 'metar' | 'taf' | 'sigmet' | 'gamet' | 'chart' | 'notam';

/** Each function stores one dataset for offline use. It rejects on a failure, and when the server has no data. */
export function useBriefingDownloads(): Record<
  BriefingDownloadName,
  () => Promise<unknown>
> {
  const fetchResource = useFetchResource();
  const services = usePlatformServices();

  return useMemo(() => {
    async function downloadResource<Body>(
      definition: ResourceDefinition<Body>,
    ): Promise<Reply<Body>> {
      const reply = await fetchResource(definition);
      if (reply.asOfUtc === null) {
        throw new Error(
          `${definition.cacheKey} has asOfUtc null: the server never fetched it`,
        );
      }
      return reply;
    }

    async function downloadChart(): Promise<string> {
      const {chart} = (await downloadResource(SIGWX_RESOURCE)).body;
      if (chart === null) {
        throw new Error(`${SIGWX_RESOURCE.cacheKey} has no chart`);
      }
      return storeSigwxImage(services, chart);
    }

    return {
      zones: () => downloadResource(ZONES_RESOURCE),
      plans: () => downloadResource(USE_PLANS_RESOURCE),
      metar: () => downloadResource(METARS_RESOURCE),
      taf: () => downloadResource(TAFS_RESOURCE),
      sigmet: () => downloadResource(SIGMETS_RESOURCE),
      gamet: () => downloadResource(GAMETS_RESOURCE),
      chart: downloadChart,
      notam: () => downloadResource(NOTAMS_RESOURCE),
    };
  }, [fetchResource, services]);
}
