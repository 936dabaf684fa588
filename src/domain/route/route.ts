import {z} from 'zod';

import type {Position} from '@/domain/geo';

import {
  MAX_NAME_LENGTH,
  MAX_POINT_COUNT,
  isValidAltitude,
  isValidCruiseSpeed,
} from './limits';

export const altitudeFtSchema = z.number().refine(isValidAltitude);
export const cruiseKtSchema = z.number().refine(isValidCruiseSpeed);
export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** The name of a route or a user point. Messages are translation keys. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameRequired')
  .max(MAX_NAME_LENGTH, 'nameTooLong');

/** Holds copies of the referenced values, so it outlives its dataset record. */
export const routePointSchema = positionSchema.extend({
  refKind: z.enum(['AERODROME', 'NAVPOINT', 'COORD']),
  refId: z.string().nullable(),
  label: z.string(),
  /** The full name, or null when `label` is the only name. */
  name: z.string().nullable(),
  elevationFt: z.number().nullable(),
});

/** A route under construction may have fewer than `MIN_POINT_COUNT` points. */
export const routeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    aircraftId: z.string().nullable(),
    cruiseKtOverride: cruiseKtSchema.nullable(),
    altitudeFtOverride: altitudeFtSchema.nullable(),
    /** Null means the current time. */
    takeOffMs: z.number().nullable(),
    points: z.array(routePointSchema).max(MAX_POINT_COUNT),
    legAltitudesFt: z.array(altitudeFtSchema),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    route =>
      route.legAltitudesFt.length === Math.max(0, route.points.length - 1),
    'legAltitudesFt must hold one altitude per leg',
  );

export type RoutePoint = z.infer<typeof routePointSchema>;
export type Route = z.infer<typeof routeSchema>;
export type RoutePath = Pick<Route, 'points' | 'legAltitudesFt'>;

export function createEmptyRoute(id: string, nowMs: number): Route {
  return {
    id,
    name: '',
    aircraftId: null,
    cruiseKtOverride: null,
    altitudeFtOverride: null,
    takeOffMs: null,
    points: [],
    legAltitudesFt: [],
    updatedAt: new Date(nowMs).toISOString(),
  };
}

/** Returns the first and last labels, such as "EPKA → EPNT". */
export function getRouteTitle({points}: Pick<Route, 'points'>): string {
  return points
    .filter((_, index) => index === 0 || index === points.length - 1)
    .map(point => point.label)
    .join(' → ');
}

/** Equal for routes through the same positions. */
export function getRouteKey(points: readonly Position[]): string {
  return points.map(({lat, lon}) => `${lat},${lon}`).join(' ');
}
