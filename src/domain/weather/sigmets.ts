import {densifyLeg, getDistanceToBoundaryNm, isInGeometry} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';
import {getFlightWindow} from '@/domain/route/proximity';
import {overlapsWindow, type TimeWindow} from '@/domain/time';
import type {Geometry, Sigmet} from '@/generated';

const ROUTE_MARGIN_NM = 5;
const SAMPLE_STEP_NM = 2;

const HAZARD_CODES = [
  'TSGR',
  'TS',
  'TURB',
  'ICE',
  'MTW',
  'VA',
  'DS',
  'SS',
  'TC',
  'RDOACT',
] as const;
const QUALIFIER_CODES = ['OBSC', 'EMBD', 'FRQ', 'SQL'] as const;

export type SigmetSummary = {
  /** Such as `T01`. It restarts daily, so it is for display only. */
  sequenceNumber: string | null;
  hazard: (typeof HAZARD_CODES)[number] | null;
  qualifier: (typeof QUALIFIER_CODES)[number] | null;
  /** As written, such as `SFC/FL130` or `TOP FL390`. */
  levels: string | null;
};

/** UNKNOWN_AREA: the SIGMET has no geometry, so it may touch the route. */
export type SigmetRouteRelation = 'ON_ROUTE' | 'UNKNOWN_AREA' | 'OFF_ROUTE';
export type RouteSigmet = {sigmet: Sigmet; relation: SigmetRouteRelation};

const LEVELS_PATTERN =
  /\b(?:TOP )?(?:ABV |BLW )?(?:(?:SFC|FL\d{3}|\d{4,5}(?:FT|M)?)\/)?(?:FL\d{3}|\d{4,5}(?:FT|M))(?:\/\d{3})?\b/;

export function summarizeSigmet(raw: string): SigmetSummary {
  const tokens = raw.split(/[\s=]+/);
  return {
    sequenceNumber: /SIGMET\s+(\w+)\s+VALID/.exec(raw)?.[1] ?? null,
    hazard: HAZARD_CODES.find(code => tokens.includes(code)) ?? null,
    qualifier: QUALIFIER_CODES.find(code => tokens.includes(code)) ?? null,
    levels: LEVELS_PATTERN.exec(tokens.join(' '))?.[0] ?? null,
  };
}

export function getSigmetValidity(sigmet: Sigmet): TimeWindow {
  return {
    fromMs: Date.parse(sigmet.validFrom),
    toMs: Date.parse(sigmet.validTo),
  };
}

/** Those in force or yet to start, earliest first. */
export function listUnexpiredSigmets(
  sigmets: readonly Sigmet[],
  nowMs: number,
): Sigmet[] {
  return sigmets
    .filter(sigmet => getSigmetValidity(sigmet).toMs > nowMs)
    .sort((a, b) => getSigmetValidity(a).fromMs - getSigmetValidity(b).fromMs);
}

/** ON_ROUTE is within 5 NM of a leg, at any level. */
export function getSigmetRouteRelation(
  {geometry}: Sigmet,
  legs: readonly Leg[],
): SigmetRouteRelation {
  if (!geometry) {
    return 'UNKNOWN_AREA';
  }
  return legs.some(leg => isLegNearGeometry(leg, geometry))
    ? 'ON_ROUTE'
    : 'OFF_ROUTE';
}

export function isSigmetDuringFlight(
  sigmet: Sigmet,
  legs: readonly Leg[],
): boolean {
  const flightWindow = getFlightWindow(legs);
  return (
    flightWindow !== null &&
    overlapsWindow(getSigmetValidity(sigmet), flightWindow)
  );
}

/** The SIGMETs valid during the flight that touch the route or have no geometry. */
export function findRouteSigmets(
  sigmets: readonly Sigmet[],
  legs: readonly Leg[],
): RouteSigmet[] {
  return sigmets
    .filter(sigmet => isSigmetDuringFlight(sigmet, legs))
    .map(sigmet => ({sigmet, relation: getSigmetRouteRelation(sigmet, legs)}))
    .filter(({relation}) => relation !== 'OFF_ROUTE');
}

function isLegNearGeometry(leg: Leg, geometry: Geometry): boolean {
  return densifyLeg(leg.from, leg.to, SAMPLE_STEP_NM).some(
    position =>
      isInGeometry(position, geometry) ||
      getDistanceToBoundaryNm(position, geometry) <= ROUTE_MARGIN_NM,
  );
}

export function getSigmetLabel({hazard}: Sigmet): string {
  return hazard === 'UNKNOWN' ? 'SIGMET' : `SIGMET ${hazard}`;
}
