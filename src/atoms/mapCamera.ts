import {z} from 'zod';

import {MAX_ZOOM, MIN_ZOOM} from '@/domain/mapOverlays';
import {positionSchema} from '@/domain/route/route';

import {createPersistedAtom} from './persistedAtoms';

const cameraSchema = z.object({
  center: positionSchema,
  zoom: z
    .number()
    .transform(zoom => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom))),
  headingDeg: z.number(),
});

/** Where the Map screen opens; `null` shows the whole country. */
export const mapCameraAtom = createPersistedAtom(
  'mapCamera',
  cameraSchema.nullable(),
  null,
);
