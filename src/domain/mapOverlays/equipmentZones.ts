import type {ZoneType} from '@/generated';

/** Most RMZ and TMZ sectors repeat the outline of a CTR or a TMA, which takes precedence on the map. */
export function isEquipmentZone(type: ZoneType): boolean {
  return type === 'RMZ' || type === 'TMZ';
}
