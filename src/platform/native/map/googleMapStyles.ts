import type {MapStyleElement} from 'react-native-maps';

import {
  DARK_BASE_MAP_COLORS,
  LIGHT_BASE_MAP_COLORS,
  type BaseMapColors,
} from '@/platform/baseMapColors';

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return {featureType, elementType, stylers: [{color}]};
}

function createHideRule(
  featureType: string,
  elementType = 'all',
): MapStyleElement {
  return {featureType, elementType, stylers: [{visibility: 'off'}]};
}

/** Keeps the features that a pilot navigates by: towns, water, forests, main roads and railways. */
function createMapStyle(colors: BaseMapColors): MapStyleElement[] {
  return [
    createColorRule('landscape', 'geometry', colors.land),
    createColorRule('landscape.man_made', 'geometry', colors.town),
    createColorRule('landscape.natural.landcover', 'geometry', colors.forest),
    createColorRule('water', 'geometry', colors.water),
    createColorRule('road', 'geometry', colors.road),
    createColorRule('transit.line', 'geometry', colors.road),
    createColorRule('administrative.country', 'geometry.stroke', colors.border),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createHideRule('all', 'labels.icon'),
    createHideRule('poi'),
    createHideRule('transit', 'labels'),
    createHideRule('transit.station'),
    createHideRule('road', 'labels'),
    createHideRule('road.local'),
    createHideRule('administrative.province'),
    createHideRule('administrative.neighborhood'),
    createHideRule('administrative.land_parcel'),
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle(LIGHT_BASE_MAP_COLORS);
export const DARK_MAP_STYLE = createMapStyle(DARK_BASE_MAP_COLORS);
