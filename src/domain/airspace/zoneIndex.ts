import Flatbush from 'flatbush';

import {
  type BoundingBox,
  type DistanceRange,
  expandBoundingBox,
  findRangesInGeometry,
  getBoundingBox,
  getDistanceToBoundaryNm,
  getGeometryBoundingBox,
  getLegBoundingBox,
  isInGeometry,
  type Position,
  type PreparedGeometry,
  prepareGeometry,
  prepareLeg,
} from '@/domain/geo';
import type {Geometry} from '@/generated';

import type {AirspaceZone} from './zone';

export type ZoneIndex = {
  zones: readonly AirspaceZone[];
  zonesById: ReadonlyMap<string, AirspaceZone>;
  /** null when there are no zones. */
  tree: Flatbush | null;
};

/** Distances are from the start of the segment. */
export type ZoneCrossing = DistanceRange & {zone: AirspaceZone};

export type NearbyZone = {
  zone: AirspaceZone;
  isInside: boolean;
  /** To the zone's edge; 0 inside. */
  distanceNm: number;
};

/** Applied before any geometry is tested. */
export type ZoneFilter = (zone: AirspaceZone) => boolean;

// Keyed by geometry, so that a rebuilt index reuses the work for unchanged zones.
const boundingBoxes = new WeakMap<Geometry, BoundingBox>();
const preparedGeometries = new WeakMap<Geometry, PreparedGeometry>();

export function getZoneBoundingBox({geometry}: AirspaceZone): BoundingBox {
  let box = boundingBoxes.get(geometry);
  if (!box) {
    box = getGeometryBoundingBox(geometry);
    boundingBoxes.set(geometry, box);
  }
  return box;
}

function getPreparedGeometry({geometry}: AirspaceZone): PreparedGeometry {
  let prepared = preparedGeometries.get(geometry);
  if (!prepared) {
    prepared = prepareGeometry(geometry);
    preparedGeometries.set(geometry, prepared);
  }
  return prepared;
}

export function createZoneIndex(zones: readonly AirspaceZone[]): ZoneIndex {
  const zonesById = new Map(zones.map(zone => [zone.id, zone]));
  if (zones.length === 0) {
    return {zones, zonesById, tree: null};
  }
  const tree = new Flatbush(zones.length);
  for (const zone of zones) {
    const {west, south, east, north} = getZoneBoundingBox(zone);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return {zones, zonesById, tree};
}

/** Zones whose bounding box intersects `box`. */
export function findZonesInBox(
  index: ZoneIndex,
  box: BoundingBox,
  filter?: ZoneFilter,
): AirspaceZone[] {
  const matches = index.tree?.search(box.west, box.south, box.east, box.north);
  const zones = matches?.map(zoneIndex => index.zones[zoneIndex]) ?? [];
  return filter ? zones.filter(filter) : zones;
}

export function findZonesAt(
  index: ZoneIndex,
  position: Position,
  filter?: ZoneFilter,
): AirspaceZone[] {
  return findZonesInBox(index, getBoundingBox([position]), filter).filter(
    zone => isInGeometry(position, zone.geometry),
  );
}

/** Zones that contain `position` or have an edge within `radiusNm`, nearest first. */
export function findZonesNear(
  index: ZoneIndex,
  position: Position,
  radiusNm: number,
  filter?: ZoneFilter,
): NearbyZone[] {
  const box = expandBoundingBox(getBoundingBox([position]), radiusNm);
  return findZonesInBox(index, box, filter)
    .map(zone => {
      const isInside = isInGeometry(position, zone.geometry);
      const distanceNm = isInside
        ? 0
        : getDistanceToBoundaryNm(position, zone.geometry);
      return {zone, isInside, distanceNm};
    })
    .filter(({distanceNm}) => distanceNm <= radiusNm)
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

/** Every stretch of the great circle `from`–`to` inside a zone, sorted by entry. */
export function findZoneCrossings(
  index: ZoneIndex,
  from: Position,
  to: Position,
  filter?: ZoneFilter,
): ZoneCrossing[] {
  const leg = prepareLeg(from, to);
  const box = getLegBoundingBox(from, to);
  const crossings: ZoneCrossing[] = [];
  for (const zone of findZonesInBox(index, box, filter)) {
    for (const range of findRangesInGeometry(leg, getPreparedGeometry(zone))) {
      crossings.push({zone, entryNm: range.entryNm, exitNm: range.exitNm});
    }
  }
  return crossings.sort((first, second) => first.entryNm - second.entryNm);
}
