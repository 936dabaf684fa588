import {findGroup, MAXIMUM_REPORTED_VISIBILITY_M} from './groups';
import type {Group} from './groups';

/**
 * The range in which the ceiling lies, in feet above the aerodrome; Infinity is no ceiling.
 * The bounds differ when a layer's amount or height is missing or unreadable.
 */
export type Ceiling = {minimumFt: number; maximumFt: number};

/** The elements that decide the flight category. */
export type Conditions = {visibilityM: number | null; ceiling: Ceiling};

const NO_CEILING: Ceiling = {minimumFt: Infinity, maximumFt: Infinity};
const UNKNOWN_CEILING: Ceiling = {minimumFt: 0, maximumFt: Infinity};
export const UNKNOWN_CONDITIONS: Conditions = {
  visibilityM: null,
  ceiling: UNKNOWN_CEILING,
};

/** Unrecognised tokens such as `BKN07` and `BNK030`, but not `SCT14` or `QA1021`. */
const DAMAGED_CEILING_PATTERN =
  /BKN|OVC|VV|^(?!FEW|SCT|VRB|PR|Q|T[XN])[A-Z/]{2,}.*\d/;
/** Unrecognised tokens such as `0800FG` and `800`, but not `1906KT` or `08/054`. */
const DAMAGED_VISIBILITY_PATTERN = /^\d{3,5}(?![\dGKV/])/;

/** Returns `previous` with the elements that `groups` state replaced. */
export function applyGroups(
  previous: Conditions,
  groups: readonly Group[],
): Conditions {
  return {
    visibilityM: getVisibilityM(groups, previous.visibilityM),
    ceiling: getCeiling(groups, previous.ceiling),
  };
}

/** The ceiling in feet; Infinity when there is none, null when it is not known exactly. */
export function getExactCeilingFt({
  minimumFt,
  maximumFt,
}: Ceiling): number | null {
  return minimumFt === maximumFt ? minimumFt : null;
}

function getVisibilityM(
  groups: readonly Group[],
  previousM: number | null,
): number | null {
  const visibility = findGroup(groups, 'VISIBILITY');
  if (visibility) {
    return visibility.visibilityM;
  }
  const isUnreadable = groups.some(
    group =>
      group.kind === 'MINIMUM_VISIBILITY' ||
      (group.kind === 'MISSING' && group.element === 'VISIBILITY') ||
      (group.kind === 'UNRECOGNIZED' &&
        DAMAGED_VISIBILITY_PATTERN.test(group.token)),
  );
  if (isUnreadable) {
    return null;
  }
  return findGroup(groups, 'CAVOK') ? MAXIMUM_REPORTED_VISIBILITY_M : previousM;
}

function getCeiling(groups: readonly Group[], previous: Ceiling): Ceiling {
  let ceiling: Ceiling | null = null;
  for (const group of groups) {
    const layer = getLayerCeiling(group);
    // Layers are reported in ascending order: one without a height lies above a known ceiling.
    const isAboveKnownCeiling =
      layer === UNKNOWN_CEILING && Number.isFinite(ceiling?.maximumFt);
    if (layer && !isAboveKnownCeiling) {
      ceiling = getLowerCeiling(ceiling ?? NO_CEILING, layer);
    }
  }
  return ceiling ?? previous;
}

function getLowerCeiling(a: Ceiling, b: Ceiling): Ceiling {
  return {
    minimumFt: Math.min(a.minimumFt, b.minimumFt),
    maximumFt: Math.min(a.maximumFt, b.maximumFt),
  };
}

/** The ceiling that `group` alone would give; null when it says nothing about cloud. */
function getLayerCeiling(group: Group): Ceiling | null {
  switch (group.kind) {
    case 'CAVOK':
    case 'NO_CLOUD':
      return NO_CEILING;
    case 'VERTICAL_VISIBILITY':
      return group.heightFt === null
        ? UNKNOWN_CEILING
        : {minimumFt: group.heightFt, maximumFt: group.heightFt};
    case 'CLOUD':
      if (group.amount === 'FEW' || group.amount === 'SCT') {
        return NO_CEILING;
      }
      if (group.baseFt === null) {
        return UNKNOWN_CEILING;
      }
      return {
        minimumFt: group.baseFt,
        maximumFt: group.amount === null ? Infinity : group.baseFt,
      };
    case 'UNRECOGNIZED':
      return DAMAGED_CEILING_PATTERN.test(group.token) ? UNKNOWN_CEILING : null;
    default:
      return null;
  }
}
