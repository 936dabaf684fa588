import {KT_PER_MPS, type LocationFix} from '@/domain/flightTracking';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDestination,
  getDistanceNm,
  getTrackOffset,
  METERS_PER_FOOT,
  normalizeDegrees,
  type Position,
} from '@/domain/geo';
import {DEFAULT_ALTITUDE_FT} from '@/domain/route/limits';
import type {RoutePath} from '@/domain/route/route';

export interface SimulatedFlight {
  position: Position;
  headingDeg: number;
  /** Of the route point that is flown to. */
  targetIndex: number;
  hasLanded: boolean;
}

export interface SimulatorControls {
  speedKt: number;
  /** The distance kept from each leg; positive to the right. */
  driftNm: number;
  turnRateDegPerSecond: number;
  /** null: the altitude of each leg. */
  altitudeFt: number | null;
}

/** Warsaw Babice. */
export const HOME_POSITION: Position = {lat: 52.269, lon: 20.907};
const HEADING_WITHOUT_ROUTE_DEG = 250;
const INTERCEPT_DEG_PER_NM = 90;
const MAX_INTERCEPT_DEG = 45;
const ACCURACY_M = 5;

function limitMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

export function createFlight({points}: RoutePath): SimulatedFlight {
  const {lat, lon} = points[0] ?? HOME_POSITION;
  return {
    position: {lat, lon},
    headingDeg:
      points.length < 2
        ? HEADING_WITHOUT_ROUTE_DEG
        : getBearingDeg(points[0], points[1]),
    targetIndex: 1,
    hasLanded: false,
  };
}

/** One second later. The aircraft turns abeam each point, lands abeam the last, and flies straight without a route. */
export function stepFlight(
  flight: SimulatedFlight,
  {points}: RoutePath,
  controls: SimulatorControls,
): SimulatedFlight {
  if (flight.hasLanded) {
    return flight;
  }
  const position = getDestination(
    flight.position,
    flight.headingDeg,
    controls.speedKt / 3600,
  );
  if (points.length < 2) {
    return {...flight, position};
  }
  const from = points[flight.targetIndex - 1];
  const to = points[flight.targetIndex];
  const {alongTrackNm, crossTrackNm} = getTrackOffset(position, from, to);
  if (alongTrackNm >= getDistanceNm(from, to)) {
    const hasLanded = flight.targetIndex === points.length - 1;
    return {
      ...flight,
      position,
      hasLanded,
      targetIndex: flight.targetIndex + (hasLanded ? 0 : 1),
    };
  }
  const courseDeg = getBearingDeg(
    getDestination(from, getBearingDeg(from, to), alongTrackNm),
    to,
  );
  const interceptDeg = limitMagnitude(
    (controls.driftNm - crossTrackNm) * INTERCEPT_DEG_PER_NM,
    MAX_INTERCEPT_DEG,
  );
  const turnDeg = limitMagnitude(
    getAngleDifferenceDeg(flight.headingDeg, courseDeg + interceptDeg),
    controls.turnRateDegPerSecond,
  );
  return {
    ...flight,
    position,
    headingDeg: normalizeDegrees(flight.headingDeg + turnDeg),
  };
}

export function createSimulatedFix(
  flight: SimulatedFlight,
  path: RoutePath,
  controls: SimulatorControls,
  timeMs: number,
): LocationFix {
  const isMoving = !flight.hasLanded && controls.speedKt > 0;
  const groundElevationFt = flight.hasLanded
    ? path.points[flight.targetIndex].elevationFt
    : null;
  const altitudeFt =
    groundElevationFt ??
    controls.altitudeFt ??
    path.legAltitudesFt[flight.targetIndex - 1] ??
    DEFAULT_ALTITUDE_FT;
  return {
    ...flight.position,
    accuracyM: ACCURACY_M,
    altitudeM: altitudeFt * METERS_PER_FOOT,
    altitudeDatum: 'MSL',
    speedMps: isMoving ? controls.speedKt / KT_PER_MPS : 0,
    trackTrueDeg: isMoving ? flight.headingDeg : null,
    timeMs,
  };
}
