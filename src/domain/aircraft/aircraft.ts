import {z} from 'zod';

import {altitudeFtSchema, cruiseKtSchema} from '@/domain/route/route';

export const SILHOUETTES = [
  'high-wing',
  'low-wing',
  'ultralight',
  'helicopter',
  'gyro',
] as const;

export const aircraftSchema = z.object({
  id: z.string(),
  registration: z.string(),
  type: z.string(),
  cruiseKt: cruiseKtSchema,
  defaultAltFt: altitudeFtSchema,
  silhouette: z.enum(SILHOUETTES),
  createdAt: z.iso.datetime(),
  /** A deleted aircraft stays stored, so that its routes keep their values. */
  isDeleted: z.boolean(),
});

export type Aircraft = z.infer<typeof aircraftSchema>;
export type Silhouette = Aircraft['silhouette'];
