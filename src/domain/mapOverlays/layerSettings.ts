import {z} from 'zod';

import type {AltitudeUnit} from '@/domain/units';
import {parseAltitudeFt} from '@/domain/units/parseQuantity';
import type {Zone, ZoneType} from '@/generated';

/** Every zone type, in the order of the Filters screen. */
export const ZONE_TYPE_GROUPS = {
  controlled: ['CTR', 'MATZ', 'TMA'],
  aerodrome: ['ATZ', 'RMZ', 'TMZ'],
  reserved: ['TSA', 'TRA', 'MRT'],
  restricted: ['P', 'R', 'D'],
  other: ['ADIZ', 'OTHER', 'FIS', 'FIR'],
} as const satisfies Record<string, readonly ZoneType[]>;

export type ZoneTypeGroup = keyof typeof ZONE_TYPE_GROUPS;

export const POINT_LAYERS = [
  'AERODROME',
  'VFR',
  'IFR',
  'NAVAID',
  'USER',
] as const;

export type PointLayer = (typeof POINT_LAYERS)[number];

export const layerSettingsSchema = z.object({
  hiddenZoneTypes: z.array(z.enum(Object.values(ZONE_TYPE_GROUPS).flat())),
  hiddenPointLayers: z.array(z.enum(POINT_LAYERS)),
  showsFuel: z.boolean(),
  showsWeather: z.boolean(),
  /** Zones whose floor is higher are not drawn; `null` draws every level. */
  ceilingFt: z.number().nullable(),
});

export type LayerSettings = z.infer<typeof layerSettingsSchema>;

export const DEFAULT_LAYER_SETTINGS: LayerSettings = {
  hiddenZoneTypes: [],
  hiddenPointLayers: [],
  showsFuel: true,
  showsWeather: true,
  ceilingFt: null,
};

export function countActiveFilters(settings: LayerSettings): number {
  return (
    settings.hiddenZoneTypes.length +
    settings.hiddenPointLayers.length +
    Number(!settings.showsFuel) +
    Number(!settings.showsWeather) +
    Number(settings.ceilingFt !== null)
  );
}

/** An AGL floor counts as if the terrain were at sea level, which hides no zone wrongly. */
export function isZoneFilteredOut(
  zone: Zone,
  settings: LayerSettings,
): boolean {
  return (
    settings.hiddenZoneTypes.includes(zone.type) ||
    (settings.ceilingFt !== null && zone.lowerFt > settings.ceilingFt)
  );
}

export const MAX_CEILING_FT = 66_000;

/** Blank text gives a `ceilingFt` of `null`; text that is no valid ceiling gives `null`. */
export function parseCeiling(
  text: string,
  unit: AltitudeUnit,
): Pick<LayerSettings, 'ceilingFt'> | null {
  if (text.trim() === '') {
    return {ceilingFt: null};
  }
  const ceilingFt = parseAltitudeFt(text, unit);
  return ceilingFt !== null && ceilingFt >= 0 && ceilingFt <= MAX_CEILING_FT
    ? {ceilingFt}
    : null;
}

export function setLayerVisibility<Layer>(
  hiddenLayers: readonly Layer[],
  layer: Layer,
  isVisible: boolean,
): Layer[] {
  const otherLayers = hiddenLayers.filter(hiddenLayer => hiddenLayer !== layer);
  return isVisible ? otherLayers : [...otherLayers, layer];
}
