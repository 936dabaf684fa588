import {MAX_ALTITUDE_FT, MIN_ALTITUDE_FT} from '@/domain/route/limits';
import type {RouteAnalysis} from '@/domain/routeAnalysis';

/** The plot in points. `width` spans the whole route, so it grows with the zoom. */
export type ProfileScale = {
  width: number;
  height: number;
  distanceNm: number;
  maxAltitudeFt: number;
};

export const ALTITUDE_STEP_FT = 100;
const MIN_AXIS_FT = 4000;
const HEADROOM_FT = 1200;

export function toX(
  {width, distanceNm}: ProfileScale,
  routeNm: number,
): number {
  return (routeNm / distanceNm) * width;
}

/** Altitudes off the scale land just outside the plot, where their edge is clipped. */
export function toY(
  {height, maxAltitudeFt}: ProfileScale,
  altitudeFt: number,
): number {
  'worklet';
  return Math.min(
    height + 2,
    Math.max(-2, height * (1 - altitudeFt / maxAltitudeFt)),
  );
}

/** The top of the altitude axis: a whole thousand above every leg, every MSA and the aircraft. */
export function getMaxAltitudeFt(
  {legs}: RouteAnalysis,
  aircraftFt: number | null,
): number {
  const highestFt = Math.max(
    aircraftFt ?? 0,
    ...legs.map(({leg, msaFt, terrain}) =>
      Math.max(
        leg.altitudeFt,
        msaFt ??
          terrain.elevationsFt.reduce<number>(
            (maxFt, ft) => Math.max(maxFt, ft ?? 0),
            0,
          ),
      ),
    ),
  );
  return Math.max(
    MIN_AXIS_FT,
    Math.ceil((highestFt * 1.1 + HEADROOM_FT) / 1000) * 1000,
  );
}

/** Multiples of 1, 2 or 5 × 10ⁿ between 0 and `maxValue`, both excluded, at least `minGap` points apart. */
export function getTicks(
  maxValue: number,
  length: number,
  minGap: number,
): number[] {
  const minStep = (maxValue * minGap) / length;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  return Array.from(
    {length: Math.ceil(maxValue / step) - 1},
    (_, index) => (index + 1) * step,
  );
}

/** `altitudeFt` changed by `deltaFt`, on a 100 ft step within the allowed altitudes. */
export function shiftAltitudeFt(altitudeFt: number, deltaFt: number): number {
  'worklet';
  const steppedFt =
    Math.round((altitudeFt + deltaFt) / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT;
  return Math.min(MAX_ALTITUDE_FT, Math.max(MIN_ALTITUDE_FT, steppedFt));
}
