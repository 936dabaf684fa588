import {atom} from 'jotai';
import {z} from 'zod';

import {briefingSnapshotSchema} from '@/domain/briefing/changes';
import {getRouteKey} from '@/domain/route/route';

import {createPersistedAtom} from './persistedAtoms';
import {activeRouteAtom} from './route';

const offlineSaveSchema = z.object({
  routeKey: z.string(),
  savedMs: z.number(),
  failedDatasets: z.array(
    z.enum([
      'zones',
      'plans',
      'notam',
      'metar',
      'taf',
      'sigmet',
      'gamet',
      'chart',
      'terrain',
      'aerodromes',
    ]),
  ),
  /** Each as `<aerodrome>: <title>`. */
  failedCharts: z.array(z.string()),
});
export type OfflineSave = z.infer<typeof offlineSaveSchema>;
export type OfflineDataset = OfflineSave['failedDatasets'][number];

export const activeRouteKeyAtom = atom(get =>
  getRouteKey(get(activeRouteAtom).points),
);

export const briefingSnapshotAtom = createPersistedAtom(
  'briefingSnapshot',
  briefingSnapshotSchema.nullable(),
  null,
);

/** The result of the last "Save for offline". */
export const offlineSaveAtom = createPersistedAtom(
  'offlineSave',
  offlineSaveSchema.nullable(),
  null,
);

/** Null unless a save is running. It continues when the screen closes. */
export const offlineProgressAtom = atom<{
  doneCount: number;
  totalCount: number;
} | null>(null);
