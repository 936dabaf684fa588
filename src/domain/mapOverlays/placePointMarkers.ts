import {isInBoundingBox} from '@/domain/geo';
import {createNavPoint} from '@/domain/route/routePoint';
import type {Aerodrome, AerodromeKind, NavPointKind} from '@/generated';

import {
  BADGE_GAP,
  FUEL_BADGE_SIZE,
  getBadgeWidth,
  getTextLabelSize,
  truncateLabel,
} from './labelMetrics';
import type {LabelSide} from './markerLayout';
import type {MarkerPlacer} from './markerPlacer';
import type {AerodromeMarker, OverlayInput} from './overlayTypes';
import type {Size} from './viewport';

const AERODROME_RADIUS = 10;
const NAV_POINT_RADIUS = 8;
const LABEL_SIDES: LabelSide[] = ['bottom', 'top', 'right', 'left'];

/** The source lists several regional airports as ordinary civil aerodromes. */
const LARGE_RUNWAY_LENGTH_M = 2400;
const MIN_ZOOM_WITH_ICAO_CODE = 6.8;
/** Below this zoom the weather and fuel badges would hide the airspace. */
const MIN_BADGE_ZOOM = 7;

const MIN_ZOOM_BY_AERODROME_KIND: Record<AerodromeKind, number> = {
  INTERNATIONAL: 0,
  MILITARY: 6.5,
  CIVIL: 8.4,
  GLIDER: 8.6,
  ULTRALIGHT: 9,
  LANDING_STRIP: 9,
  WATER: 9,
  HELIPORT: 10,
  CLOSED: 10,
};

const MIN_ZOOM_BY_POINT_KIND: Record<NavPointKind, number> = {
  USER: 6,
  VFR: 8.3,
  NAVAID: 8.6,
  IFR: 9.9,
};

/** Also the order of placement: an aerodrome that appears earlier wins a collision. */
function getMinZoom({kind, icao, country, runways}: Aerodrome): number {
  const isLarge =
    kind === 'CIVIL' &&
    icao !== null &&
    runways.some(({lengthM}) => (lengthM ?? 0) >= LARGE_RUNWAY_LENGTH_M);
  const kindMinZoom =
    MIN_ZOOM_BY_AERODROME_KIND[isLarge ? 'INTERNATIONAL' : kind];
  const minZoom =
    icao !== null && kind !== 'CLOSED' && kind !== 'HELIPORT'
      ? Math.min(kindMinZoom, MIN_ZOOM_WITH_ICAO_CODE)
      : kindMinZoom;
  return country === 'PL'
    ? minZoom
    : Math.max(minZoom + 0.5, MIN_ZOOM_WITH_ICAO_CODE);
}

function getRunwayLengthM({runways}: Aerodrome): number {
  return runways.reduce((sumM, {lengthM}) => sumM + (lengthM ?? 0), 0);
}

function getAerodromeLabelSize({
  label,
  station,
  hasFuel,
}: Pick<AerodromeMarker, 'label' | 'station' | 'hasFuel'>): Size {
  const {width, height} = getTextLabelSize([label]);
  const stationWidth = station ? BADGE_GAP + getBadgeWidth(station.label) : 0;
  const fuelWidth = hasFuel ? BADGE_GAP + FUEL_BADGE_SIZE : 0;
  return {width: width + stationWidth + fuelWidth, height};
}

/** Most important first. */
export function selectAerodromes(
  placer: MarkerPlacer,
  input: OverlayInput,
): Aerodrome[] {
  const isLayerHidden =
    input.layerSettings.hiddenPointLayers.includes('AERODROME');
  return input.aerodromes
    .filter(aerodrome => isInBoundingBox(aerodrome, placer.bounds))
    .map(aerodrome => ({
      aerodrome,
      isPinned: input.pinnedAerodromeIds.has(aerodrome.id),
      minZoom: getMinZoom(aerodrome),
    }))
    .filter(
      ({isPinned, minZoom}) =>
        isPinned || (!isLayerHidden && minZoom <= input.viewport.camera.zoom),
    )
    .sort(
      (first, second) =>
        Number(second.isPinned) - Number(first.isPinned) ||
        first.minZoom - second.minZoom ||
        getRunwayLengthM(second.aerodrome) - getRunwayLengthM(first.aerodrome),
    )
    .map(({aerodrome}) => aerodrome);
}

export function placeAerodromes(
  placer: MarkerPlacer,
  input: OverlayInput,
  aerodromes: readonly Aerodrome[],
): void {
  const stationsByIcao = new Map(
    input.stations.map(station => [station.icao, station]),
  );
  const showsBadges = input.viewport.camera.zoom >= MIN_BADGE_ZOOM;
  for (const aerodrome of aerodromes) {
    const point = placer.project(aerodrome);
    if (!placer.canPlaceSymbol(point, AERODROME_RADIUS)) {
      continue;
    }
    const content = {
      label: aerodrome.icao ?? truncateLabel(aerodrome.name),
      station:
        (showsBadges && aerodrome.icao && stationsByIcao.get(aerodrome.icao)) ||
        null,
      hasFuel:
        input.fuelAerodromeIds.has(aerodrome.id) &&
        (showsBadges || input.pinnedAerodromeIds.has(aerodrome.id)),
    };
    placer.reserveSymbol(point, AERODROME_RADIUS);
    placer.markers.push({
      kind: 'aerodrome',
      key: `aerodrome:${aerodrome.id}`,
      position: aerodrome,
      aerodrome,
      ...content,
      layout: placer.placeLabel(
        point,
        AERODROME_RADIUS,
        getAerodromeLabelSize(content),
        LABEL_SIDES,
      ),
    });
  }
}

export function placeNavPoints(
  placer: MarkerPlacer,
  input: OverlayInput,
  kinds: readonly NavPointKind[],
): void {
  for (const kind of kinds) {
    if (
      input.viewport.camera.zoom < MIN_ZOOM_BY_POINT_KIND[kind] ||
      input.layerSettings.hiddenPointLayers.includes(kind)
    ) {
      continue;
    }
    for (const navPoint of input.navPoints) {
      if (navPoint.kind !== kind || !isInBoundingBox(navPoint, placer.bounds)) {
        continue;
      }
      const point = placer.project(navPoint);
      if (placer.canPlaceSymbol(point, NAV_POINT_RADIUS)) {
        const label = truncateLabel(createNavPoint(navPoint).label);
        placer.reserveSymbol(point, NAV_POINT_RADIUS);
        placer.markers.push({
          kind: 'navPoint',
          key: `navPoint:${navPoint.id}`,
          position: navPoint,
          navPoint,
          label,
          layout: placer.placeLabel(
            point,
            NAV_POINT_RADIUS,
            getTextLabelSize([label]),
            LABEL_SIDES,
          ),
        });
      }
    }
  }
}
