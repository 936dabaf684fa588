import {
  getBearingDeg,
  getDistanceNm,
  METERS_PER_FOOT,
  METERS_PER_NM,
  type Position,
} from '@/domain/geo';
import {HOUR_MS} from '@/domain/time';

import {getGeoidHeightM} from './geoid';

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
  altitudeM: number | null;
  /** Android reports height above the WGS 84 ellipsoid, iOS above mean sea level. */
  altitudeDatum: 'MSL' | 'ELLIPSOID';
  speedMps: number | null;
  trackTrueDeg: number | null;
  /** The receiver's clock, which is compared only with that of other fixes. */
  timeMs: number;
}

export interface AircraftState {
  position: Position;
  /** GPS altitude above mean sea level. */
  altitudeFt: number | null;
  groundSpeedKt: number | null;
  /** null when stationary. */
  trackTrueDeg: number | null;
}

interface Motion {
  speedKt: number;
  trackTrueDeg: number;
}

export const KT_PER_MPS = 3600 / METERS_PER_NM;
/** Below this speed, the direction of a fix is noise. */
const MIN_MOVING_SPEED_KT = 5;

function getAltitudeFt(fix: LocationFix): number | null {
  if (fix.altitudeM === null) {
    return null;
  }
  const datumOffsetM =
    fix.altitudeDatum === 'ELLIPSOID' ? getGeoidHeightM(fix) : 0;
  return (fix.altitudeM - datumOffsetM) / METERS_PER_FOOT;
}

/** null if the displacement is within the accuracy of the two fixes. */
function deriveMotion(previous: LocationFix, fix: LocationFix): Motion | null {
  const distanceNm = getDistanceNm(previous, fix);
  if (distanceNm * METERS_PER_NM <= previous.accuracyM + fix.accuracyM) {
    return null;
  }
  return {
    speedKt: (distanceNm * HOUR_MS) / (fix.timeMs - previous.timeMs),
    trackTrueDeg: getBearingDeg(previous, fix),
  };
}

/** Android reports a missing speed or track as 0, so the movement since `previousFix` replaces a 0. */
export function createAircraftState(
  fix: LocationFix,
  previousFix: LocationFix | null,
): AircraftState {
  const isComplete = Boolean(fix.speedMps && fix.trackTrueDeg);
  const motion =
    previousFix && !isComplete ? deriveMotion(previousFix, fix) : null;
  const reportedSpeedKt =
    fix.speedMps === null ? null : fix.speedMps * KT_PER_MPS;
  const groundSpeedKt = reportedSpeedKt || (motion?.speedKt ?? reportedSpeedKt);
  const trackTrueDeg =
    fix.trackTrueDeg || (motion?.trackTrueDeg ?? fix.trackTrueDeg);
  const isMoving = (groundSpeedKt ?? 0) >= MIN_MOVING_SPEED_KT;
  return {
    position: {lat: fix.lat, lon: fix.lon},
    altitudeFt: getAltitudeFt(fix),
    groundSpeedKt,
    trackTrueDeg: isMoving ? trackTrueDeg : null,
  };
}

/** null when stationary. */
export function getTimeToCoverMin(
  {groundSpeedKt}: AircraftState,
  distanceNm: number,
): number | null {
  return groundSpeedKt !== null && groundSpeedKt >= MIN_MOVING_SPEED_KT
    ? (distanceNm / groundSpeedKt) * 60
    : null;
}
