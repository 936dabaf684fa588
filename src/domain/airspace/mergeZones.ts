import type {Zone} from '@/generated';

import type {Plan} from './plans';

/**
 * Adds the zones known only to a plan; a plan's zone replaces the published
 * one with the same id. Among `plansByPriority`, the first wins.
 */
export function mergeZones(
  zones: readonly Zone[],
  plansByPriority: readonly Plan[],
): Zone[] {
  const planZones = [...plansByPriority].reverse().flatMap(plan => plan.zones);
  const zonesById = new Map(
    [...zones, ...planZones].map(zone => [zone.id, zone]),
  );
  return [...zonesById.values()];
}
