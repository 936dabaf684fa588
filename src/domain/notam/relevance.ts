import {
  createLegCache,
  expandBoundingBox,
  getDistanceNm,
  getDistanceToLegNm,
  getLegBoundingBox,
  isInBoundingBox,
  type LegEnds,
  listLegEnds,
  type Position,
} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';
import {getFlightWindow} from '@/domain/route/proximity';
import type {RoutePoint} from '@/domain/route/route';
import type {Aerodrome, Notam, NotamCircle} from '@/generated';

import {isInEffectDuring} from './schedule';

export const POLISH_FIR_CODE = 'EPWW';
const RELEVANT_DISTANCE_NM = 5;

export type NotamRelation =
  /** Issued for one of the selected aerodromes. */
  | {kind: 'AERODROME'}
  /** Its Q-line circle is within 5 NM. `legIndex` is null when measured from an aerodrome. */
  | {kind: 'NEARBY'; distanceNm: number; legIndex: number | null}
  | {kind: 'FIR_WIDE'}
  /** A NOTAM without a position, which cannot be ruled out. */
  | {kind: 'UNLOCATED'}
  /** Listed because nothing is filtered. */
  | {kind: 'UNFILTERED'};

export type RelevantNotam = {notam: Notam; relation: NotamRelation};

type Proximity = {distanceNm: number; legIndex: number | null};

/** The distinct ICAO codes of the route's aerodromes, in flight order. */
export function listRouteIcaoCodes(
  points: readonly RoutePoint[],
  aerodromes: readonly Aerodrome[],
): string[] {
  const codes = points
    .filter(point => point.refKind === 'AERODROME')
    // The label keeps a route aerodrome in the check while the aerodrome list is unavailable.
    .map(
      point =>
        aerodromes.find(({id}) => id === point.refId)?.icao ?? point.label,
    )
    .filter(code => /^[A-Z]{4}$/.test(code));
  return Array.from(new Set(codes));
}

/** The distance from the leg to the centre of each circle that can be within `RELEVANT_DISTANCE_NM` of it. */
function measureCircleDistancesNm(
  notams: readonly Notam[],
  {from, to}: LegEnds,
): Map<NotamCircle, number> {
  const legBox = getLegBoundingBox(from, to);
  const distancesNm = new Map<NotamCircle, number>();
  notams.forEach(({qCircle, firWide}) => {
    // Most circles are far from the leg, and testing a box costs much less than measuring.
    if (
      qCircle &&
      !firWide &&
      isInBoundingBox(
        qCircle,
        expandBoundingBox(legBox, qCircle.radiusNm + RELEVANT_DISTANCE_NM),
      )
    ) {
      distancesNm.set(qCircle, getDistanceToLegNm(qCircle, from, to));
    }
  });
  return distancesNm;
}

const getCircleDistancesByLeg = createLegCache(measureCircleDistancesNm);

export function findRouteNotams(
  notams: readonly Notam[],
  points: readonly Position[],
  icaoCodes: readonly string[],
): RelevantNotam[] {
  const nearestLegs = new Map<NotamCircle, Proximity>();
  getCircleDistancesByLeg(notams, listLegEnds(points)).forEach(
    (distancesNm, legIndex) =>
      distancesNm.forEach((distanceNm, circle) => {
        if (distanceNm < (nearestLegs.get(circle)?.distanceNm ?? Infinity)) {
          nearestLegs.set(circle, {distanceNm, legIndex});
        }
      }),
  );
  return findRelevantNotams(
    notams,
    icaoCodes,
    circle => nearestLegs.get(circle) ?? null,
  );
}

export function findAerodromeNotams(
  notams: readonly Notam[],
  aerodrome: Position & Pick<Aerodrome, 'icao'>,
): RelevantNotam[] {
  return findRelevantNotams(
    notams,
    aerodrome.icao ? [aerodrome.icao] : [],
    center => ({
      distanceNm: getDistanceNm(center, aerodrome),
      legIndex: null,
    }),
  );
}

export function listUnfilteredNotams(
  notams: readonly Notam[],
): RelevantNotam[] {
  return notams.map(notam => ({
    notam,
    relation: {kind: notam.firWide ? 'FIR_WIDE' : 'UNFILTERED'},
  }));
}

export function isDuringFlight(notam: Notam, legs: readonly Leg[]): boolean {
  const flightWindow = getFlightWindow(legs);
  return flightWindow !== null && isInEffectDuring(notam, flightWindow);
}

function findRelevantNotams(
  notams: readonly Notam[],
  icaoCodes: readonly string[],
  getProximity: (circle: NotamCircle) => Proximity | null,
): RelevantNotam[] {
  return notams.flatMap(notam => {
    const relation = getRelation(notam, icaoCodes, getProximity);
    return relation ? {notam, relation} : [];
  });
}

function getRelation(
  notam: Notam,
  icaoCodes: readonly string[],
  getProximity: (circle: NotamCircle) => Proximity | null,
): NotamRelation | null {
  if (notam.locations.some(location => icaoCodes.includes(location))) {
    return {kind: 'AERODROME'};
  }
  if (notam.firWide) {
    return {kind: 'FIR_WIDE'};
  }
  if (!notam.qCircle) {
    return {kind: 'UNLOCATED'};
  }
  const proximity = getProximity(notam.qCircle);
  if (!proximity) {
    return null;
  }
  const distanceNm = Math.max(0, proximity.distanceNm - notam.qCircle.radiusNm);
  return distanceNm <= RELEVANT_DISTANCE_NM
    ? {kind: 'NEARBY', distanceNm, legIndex: proximity.legIndex}
    : null;
}
