import type {Zone, ZoneType} from '@/generated';

import type {TimeWindow} from './timeWindow';

/** A published zone, or an area that a NOTAM defines and activates in `periods`. */
export type AirspaceZone = Zone & {
  notam?: {id: string; periods: TimeWindow[]};
};

export type EntryRequirement =
  | 'CLEARANCE'
  | 'APPROVAL'
  | 'AVOID'
  | 'PROHIBITED'
  | 'RADIO'
  | 'TRANSPONDER'
  | 'FLIGHT_PLAN'
  | 'LOOKOUT'
  | 'NONE';

const ENTRY_REQUIREMENTS: Record<ZoneType, EntryRequirement> = {
  CTR: 'CLEARANCE',
  MATZ: 'CLEARANCE',
  TMA: 'CLEARANCE',
  ATZ: 'APPROVAL',
  TRA: 'APPROVAL',
  R: 'APPROVAL',
  TSA: 'AVOID',
  MRT: 'AVOID',
  D: 'AVOID',
  P: 'PROHIBITED',
  RMZ: 'RADIO',
  TMZ: 'TRANSPONDER',
  ADIZ: 'FLIGHT_PLAN',
  OTHER: 'LOOKOUT',
  FIS: 'NONE',
  FIR: 'NONE',
};

/** What the pilot must do to enter the zone while it is active. */
export function getEntryRequirement(zone: Zone): EntryRequirement {
  return ENTRY_REQUIREMENTS[zone.type];
}

/** FIR and FIS sectors are information, never conflicts. */
export function isInformationZone(zone: Zone): boolean {
  return zone.type === 'FIR' || zone.type === 'FIS';
}

/** Highest floor first, as the zones stack; FIS sectors and the FIR last. */
export function sortZonesForSheet<T extends Zone>(zones: readonly T[]): T[] {
  return [...zones].sort(
    (first, second) =>
      Number(isInformationZone(first)) - Number(isInformationZone(second)) ||
      second.lowerFt - first.lowerFt ||
      second.upperFt - first.upperFt ||
      first.name.localeCompare(second.name),
  );
}
