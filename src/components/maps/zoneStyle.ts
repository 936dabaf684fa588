import type {ActivityState} from '@/domain/airspace';
import {isEquipmentZone} from '@/domain/mapOverlays';
import type {ZoneType} from '@/generated';
import type {ColorToken, ThemeColors} from '@/theme';

export interface ZoneStyle {
  /** Opaque. */
  color: string;
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

interface Emphasis {
  strokeWidth: number;
  strokeOpacity: number;
  fillOpacity: number;
}

const COLOR_TOKENS: Record<ZoneType, ColorToken> = {
  CTR: 'zoneControlled',
  MATZ: 'zoneControlled',
  TMA: 'zoneControlled',
  ATZ: 'zoneAerodrome',
  RMZ: 'zoneAerodrome',
  TMZ: 'zoneAerodrome',
  TSA: 'zoneReserved',
  TRA: 'zoneReserved',
  MRT: 'zoneReserved',
  P: 'zoneRestricted',
  R: 'zoneRestricted',
  D: 'zoneRestricted',
  ADIZ: 'zoneAdvisory',
  OTHER: 'zoneAdvisory',
  FIS: 'zoneInformation',
  FIR: 'zoneInformation',
};

const LABEL_COLOR_TOKENS: Partial<Record<ColorToken, ColorToken>> = {
  zoneReserved: 'zoneReservedLabel',
  zoneRestricted: 'danger',
};

const ACTIVE: Emphasis = {
  strokeWidth: 1.6,
  strokeOpacity: 1,
  fillOpacity: 0.13,
};
// TMA, RMZ and TMZ sectors stack, so their fills would add up.
const ACTIVE_TMA: Emphasis = {
  strokeWidth: 1.2,
  strokeOpacity: 0.75,
  fillOpacity: 0.025,
};
const ACTIVE_EQUIPMENT_ZONE: Emphasis = {
  strokeWidth: 1.2,
  strokeOpacity: 0.75,
  fillOpacity: 0.015,
};
const INACTIVE: Emphasis = {
  strokeWidth: 0.8,
  strokeOpacity: 0.4,
  fillOpacity: 0,
};
const ADVISORY: Emphasis = {
  strokeWidth: 0.8,
  strokeOpacity: 0.6,
  fillOpacity: 0.05,
};
const INFORMATION: Emphasis = {
  strokeWidth: 1,
  strokeOpacity: 0.45,
  fillOpacity: 0,
};
const SELECTED: Emphasis = {
  strokeWidth: 3,
  strokeOpacity: 1,
  fillOpacity: 0.18,
};

const EMPHASIS_BY_STATE: Record<ActivityState, Emphasis> = {
  ACTIVE,
  UNKNOWN: ACTIVE,
  INACTIVE,
  ADVISORY,
  INFORMATION,
};

/** `color` is `#RRGGBB`; the result is `#RRGGBBAA`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createStyle(color: string, emphasis: Emphasis): ZoneStyle {
  return {
    color,
    strokeColor: applyOpacity(color, emphasis.strokeOpacity),
    strokeWidth: emphasis.strokeWidth,
    fillColor: applyOpacity(color, emphasis.fillOpacity),
  };
}

export function getZoneColor(type: ZoneType, colors: ThemeColors): string {
  return colors[COLOR_TOKENS[type]];
}

/** The zone's colour at a contrast that small text needs. */
export function getZoneLabelColor(type: ZoneType, colors: ThemeColors): string {
  const token = COLOR_TOKENS[type];
  return colors[LABEL_COLOR_TOKENS[token] ?? token];
}

/** An unknown zone looks active; its label carries the difference. */
export function getZoneStyle(
  type: ZoneType,
  state: ActivityState,
  colors: ThemeColors,
  isSelected = false,
): ZoneStyle {
  const emphasis = EMPHASIS_BY_STATE[state];
  const color = getZoneColor(type, colors);
  if (isSelected) {
    return createStyle(
      color,
      emphasis === ACTIVE ? SELECTED : {...SELECTED, fillOpacity: 0.05},
    );
  }
  if (emphasis === ACTIVE && type === 'TMA') {
    return createStyle(color, ACTIVE_TMA);
  }
  return createStyle(
    color,
    emphasis === ACTIVE && isEquipmentZone(type)
      ? ACTIVE_EQUIPMENT_ZONE
      : emphasis,
  );
}

/** The style of an area that is not a zone: a SIGMET, or a NOTAM shown on the map. */
export function getAreaStyle(
  colors: ThemeColors,
  isHighlighted: boolean,
): ZoneStyle {
  return createStyle(
    colors.caution,
    isHighlighted ? SELECTED : {...ACTIVE, fillOpacity: 0.08},
  );
}
