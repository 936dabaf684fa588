import type {TimeWindow} from '@/domain/time';
import type {Zone, ZoneType} from '@/generated';

import type {VerticalLimits} from './verticalLimits';

/** APPROXIMATE and WIDE are Q-line circles, which enclose the real area. A WIDE one is only an advisory. */
export type NotamOutline = 'EXACT' | 'APPROXIMATE' | 'WIDE';

/** The NOTAM that defines an area. */
export type NotamDefinition = {
  id: string;
  qCode: string | null;
  outline: NotamOutline;
  /** When the area is active; null if the use plan decides. */
  periods: TimeWindow[] | null;
};

/** A NOTAM about a listed zone. It activates `limits` in `periods`, which can be empty. */
export type NotamAnnouncement = {
  id: string;
  limits: VerticalLimits;
  periods: TimeWindow[];
};

/** A published zone, or an area that a NOTAM defines. */
export type AirspaceZone = Zone & {
  notam?: NotamDefinition;
  announcements?: NotamAnnouncement[];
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

export function isWideNotamArea(zone: AirspaceZone): boolean {
  return zone.notam?.outline === 'WIDE';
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
