import {getDistanceNm, type Position} from '@/domain/geo';
import type {Aerodrome, AerodromeKind} from '@/generated';

const MAX_AERODROME_COUNT = 8;
const UNUSABLE_KINDS: ReadonlySet<AerodromeKind> = new Set(['CLOSED', 'WATER']);

export function findNearestAerodromes(
  aerodromes: readonly Aerodrome[],
  position: Position,
  includesHeliports: boolean,
): Aerodrome[] {
  return aerodromes
    .filter(
      ({kind}) =>
        !UNUSABLE_KINDS.has(kind) && (includesHeliports || kind !== 'HELIPORT'),
    )
    .map(aerodrome => ({
      aerodrome,
      distanceNm: getDistanceNm(position, aerodrome),
    }))
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .slice(0, MAX_AERODROME_COUNT)
    .map(({aerodrome}) => aerodrome);
}
