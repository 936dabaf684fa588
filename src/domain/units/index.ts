import {METERS_PER_FOOT, METERS_PER_NM} from '@/domain/geo';

export const DISTANCE_UNITS = ['NM', 'km'] as const;
export const SPEED_UNITS = ['kt', 'km/h'] as const;
export const ALTITUDE_UNITS = ['ft', 'm'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type AltitudeUnit = (typeof ALTITUDE_UNITS)[number];
export type DisplayUnit = DistanceUnit | SpeedUnit | AltitudeUnit;

/** Display units per base unit. Every stored and calculated value is in NM, kt or ft. */
const UNIT_FACTORS: Record<DisplayUnit, number> = {
  NM: 1,
  km: METERS_PER_NM / 1000,
  kt: 1,
  'km/h': METERS_PER_NM / 1000,
  ft: 1,
  m: METERS_PER_FOOT,
};

export function convertToDisplayUnit(
  baseValue: number,
  unit: DisplayUnit,
): number {
  return baseValue * UNIT_FACTORS[unit];
}

export function convertFromDisplayUnit(
  displayValue: number,
  unit: DisplayUnit,
): number {
  return displayValue / UNIT_FACTORS[unit];
}

export interface Units {
  distanceUnit: DistanceUnit;
  speedUnit: SpeedUnit;
  altitudeUnit: AltitudeUnit;
}

/** The text of an input field that holds `baseValue`; empty without a value. */
export function formatInputValue(
  baseValue: number | null | undefined,
  unit: DisplayUnit,
): string {
  return typeof baseValue === 'number'
    ? String(Math.round(convertToDisplayUnit(baseValue, unit)))
    : '';
}
