import type {AltitudeReference} from '@/generated';

/** Inclusive. Flight levels are in feet too (FL095 is 9500). */
export type VerticalLimits = {
  lowerFt: number;
  lowerRef: AltitudeReference;
  upperFt: number;
  upperRef: AltitudeReference;
};

/** Feet AMSL. `lowFt` is -Infinity for a band that starts at the surface. */
export type AltitudeBand = {lowFt: number; highFt: number};

/** Where the aircraft is relative to the limits. */
export type VerticalRelation = 'INSIDE' | 'ABOVE' | 'BELOW' | 'UNKNOWN';

export type VerticalPosition = {
  relation: VerticalRelation;
  /** Distance to the nearest limit; null unless ABOVE or BELOW. */
  marginFt: number | null;
  /** Outside the limits, but within the caution margin. */
  isNear: boolean;
};

/** Above it lies controlled airspace, which the zone data does not describe. */
export const FL095_FT = 9500;
/** FL999, which sources use for a limit that does not exist. */
export const UNLIMITED_FT = 99_900;
export const ALL_LEVELS: VerticalLimits = {
  lowerFt: 0,
  lowerRef: 'AGL',
  upperFt: UNLIMITED_FT,
  upperRef: 'FL',
};

const CAUTION_MARGIN_FT = 300;
/** A low QNH lowers a flight level: FL095 is about 8,660 ft on QNH 983. */
const FLIGHT_LEVEL_CAUTION_MARGIN_FT = 1000;

const INSIDE: VerticalPosition = {
  relation: 'INSIDE',
  marginFt: null,
  isNear: false,
};
const UNKNOWN: VerticalPosition = {...INSIDE, relation: 'UNKNOWN'};

export function getCautionMarginFt(reference: AltitudeReference): number {
  return reference === 'FL'
    ? FLIGHT_LEVEL_CAUTION_MARGIN_FT
    : CAUTION_MARGIN_FT;
}

export function startsAtSurface(limits: VerticalLimits): boolean {
  return limits.lowerFt <= 0;
}

export function dependsOnTerrain(limits: VerticalLimits): boolean {
  return (
    limits.upperRef === 'AGL' ||
    (limits.lowerRef === 'AGL' && !startsAtSurface(limits))
  );
}

/** The floor in feet AMSL over `terrainFt`; -Infinity for the surface. */
export function getFloorFt(limits: VerticalLimits, terrainFt: number): number {
  if (startsAtSurface(limits)) {
    return -Infinity;
  }
  return limits.lowerFt + (limits.lowerRef === 'AGL' ? terrainFt : 0);
}

/** The ceiling in feet AMSL over `terrainFt`. */
export function getCeilingFt(
  limits: VerticalLimits,
  terrainFt: number,
): number {
  return limits.upperFt + (limits.upperRef === 'AGL' ? terrainFt : 0);
}

/**
 * With `terrainFt` null, the relation is UNKNOWN unless it is the same for
 * every terrain elevation from sea level up.
 */
export function getVerticalPosition(
  limits: VerticalLimits,
  band: AltitudeBand,
  terrainFt: number | null,
): VerticalPosition {
  const minTerrainFt = terrainFt ?? 0;
  const maxTerrainFt = terrainFt ?? Number.MAX_SAFE_INTEGER;
  const belowFt = getFloorFt(limits, minTerrainFt) - band.highFt;
  if (belowFt > 0) {
    const isNear = belowFt <= getCautionMarginFt(limits.lowerRef);
    return {relation: 'BELOW', marginFt: belowFt, isNear};
  }
  const aboveFt = band.lowFt - getCeilingFt(limits, maxTerrainFt);
  if (aboveFt > 0) {
    const isNear = aboveFt <= getCautionMarginFt(limits.upperRef);
    return {relation: 'ABOVE', marginFt: aboveFt, isNear};
  }
  const isCertain =
    terrainFt !== null ||
    (band.highFt >= getFloorFt(limits, maxTerrainFt) &&
      band.lowFt <= getCeilingFt(limits, minTerrainFt));
  return isCertain ? INSIDE : UNKNOWN;
}
