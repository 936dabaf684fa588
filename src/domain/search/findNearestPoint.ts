import {
  type Position,
  expandBoundingBox,
  getBoundingBox,
  getDistanceNm,
  isInBoundingBox,
} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';

import type {SearchIndex} from './searchIndex';
import {isPointItem} from './searchItem';
import {sortByDistance} from './searchItems';

/** Returns the nearest aerodrome or point within `radiusNm`, or null. */
export function findNearestPoint(
  index: SearchIndex,
  position: Position,
  radiusNm: number,
): RoutePoint | null {
  const box = expandBoundingBox(getBoundingBox([position]), radiusNm);
  const nearbyItems = index.items
    .filter(item => isInBoundingBox(item.position, box))
    .filter(isPointItem)
    .filter(item => getDistanceNm(position, item.position) <= radiusNm);
  return sortByDistance(nearbyItems, position)[0]?.item.point ?? null;
}
