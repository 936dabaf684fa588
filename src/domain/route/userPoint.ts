import {z} from 'zod';

import type {Position} from '@/domain/geo';

import {positionSchema} from './route';

/** A `NavPoint` of kind USER, stored on the phone. */
export const userPointSchema = positionSchema.extend({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  kind: z.literal('USER'),
  compulsory: z.boolean(),
  aerodromeIds: z.array(z.string()),
  navaidType: z.null(),
  frequency: z.null(),
});

export type UserPoint = z.infer<typeof userPointSchema>;

export function createUserPoint(
  id: string,
  name: string,
  position: Position,
): UserPoint {
  return {
    id,
    code: name,
    name,
    kind: 'USER',
    lat: position.lat,
    lon: position.lon,
    compulsory: false,
    aerodromeIds: [],
    navaidType: null,
    frequency: null,
  };
}
