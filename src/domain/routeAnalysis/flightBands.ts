import type {AltitudeBand} from '@/domain/airspace';
import type {DistanceRange} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';

export type FlightPhase = 'CRUISE' | 'CLIMB' | 'DESCENT';

/** The altitudes at which the aircraft can be over a stretch. */
export type FlightBand = DistanceRange & AltitudeBand & {phase: FlightPhase};

export const GRADIENT_FT_PER_NM = 300;

/**
 * The climbs and descents, in NM from take-off. The elevations are those of
 * the take-off and landing sites.
 */
export function getTransitionBands(
  legs: readonly Leg[],
  takeOffElevationFt: number,
  landingElevationFt: number,
): FlightBand[] {
  const firstLeg = legs[0];
  const lastLeg = legs[legs.length - 1];
  const totalNm = lastLeg.startDistanceNm + lastLeg.distanceNm;
  const toLengthNm = (heightFt: number): number =>
    Math.max(0, heightFt) / GRADIENT_FT_PER_NM;
  const steps = legs.slice(1).map((leg, index): FlightBand => {
    const previousFt = legs[index].altitudeFt;
    const lengthNm = toLengthNm(Math.abs(leg.altitudeFt - previousFt));
    return {
      phase: leg.altitudeFt > previousFt ? 'CLIMB' : 'DESCENT',
      entryNm: leg.startDistanceNm - lengthNm,
      exitNm: leg.startDistanceNm + lengthNm,
      lowFt: Math.min(previousFt, leg.altitudeFt),
      highFt: Math.max(previousFt, leg.altitudeFt),
    };
  });
  const bands: FlightBand[] = [
    {
      phase: 'CLIMB',
      entryNm: 0,
      exitNm: toLengthNm(firstLeg.altitudeFt - takeOffElevationFt),
      lowFt: -Infinity,
      highFt: firstLeg.altitudeFt,
    },
    ...steps,
    {
      phase: 'DESCENT',
      entryNm: totalNm - toLengthNm(lastLeg.altitudeFt - landingElevationFt),
      exitNm: totalNm,
      lowFt: -Infinity,
      highFt: lastLeg.altitudeFt,
    },
  ];
  return bands.filter(band => band.exitNm > band.entryNm);
}

/** The leg's cruise band, then the transitions that reach it, in NM from the leg's start. */
export function getLegBands(
  leg: Leg,
  transitions: readonly FlightBand[],
): FlightBand[] {
  const cruise: FlightBand = {
    phase: 'CRUISE',
    entryNm: 0,
    exitNm: leg.distanceNm,
    lowFt: leg.altitudeFt,
    highFt: leg.altitudeFt,
  };
  const reachingBands = transitions
    .filter(
      band =>
        band.exitNm > leg.startDistanceNm &&
        band.entryNm < leg.startDistanceNm + leg.distanceNm,
    )
    .map(band => ({
      ...band,
      entryNm: band.entryNm - leg.startDistanceNm,
      exitNm: band.exitNm - leg.startDistanceNm,
    }));
  return [cruise, ...reachingBands];
}
