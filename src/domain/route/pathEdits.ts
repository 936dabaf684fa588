import type {RoutePath, RoutePoint} from './route';
import {isSamePosition} from './routePoint';

function insertAt<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function removeAt<T>(items: readonly T[], index: number): T[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Both halves of a split leg keep its altitude; an end leg takes the default. */
export function insertPoint(
  {points, legAltitudesFt}: RoutePath,
  index: number,
  point: RoutePoint,
  defaultAltitudeFt: number,
): RoutePath {
  const altitudeFt = legAltitudesFt[index - 1] ?? defaultAltitudeFt;
  return {
    points: insertAt(points, index, point),
    legAltitudesFt:
      points.length === 0 ? [] : insertAt(legAltitudesFt, index, altitudeFt),
  };
}

/**
 * The joined leg keeps the higher altitude. Identical neighbours merge, so
 * deleting B from A–B–A leaves A.
 */
export function deletePoint(
  {points, legAltitudesFt}: RoutePath,
  index: number,
): RoutePath {
  if (index === 0 || index === points.length - 1) {
    return {
      points: removeAt(points, index),
      legAltitudesFt: removeAt(legAltitudesFt, Math.max(0, index - 1)),
    };
  }
  const precedingAltitudesFt = legAltitudesFt.slice(0, index - 1);
  const followingAltitudesFt = legAltitudesFt.slice(index + 1);
  if (isSamePosition(points[index - 1], points[index + 1])) {
    return {
      points: [...points.slice(0, index), ...points.slice(index + 2)],
      legAltitudesFt: [...precedingAltitudesFt, ...followingAltitudesFt],
    };
  }
  return {
    points: removeAt(points, index),
    legAltitudesFt: [
      ...precedingAltitudesFt,
      Math.max(legAltitudesFt[index - 1], legAltitudesFt[index]),
      ...followingAltitudesFt,
    ],
  };
}

/** Returns the altitude for a leg between any two points of the path. */
function inheritAltitudeFt(
  legAltitudesFt: readonly number[],
  fromIndex: number,
  toIndex: number,
): number {
  if (Math.abs(fromIndex - toIndex) === 1) {
    return legAltitudesFt[Math.min(fromIndex, toIndex)];
  }
  const outboundFt = legAltitudesFt[fromIndex] ?? legAltitudesFt[fromIndex - 1];
  const inboundFt = legAltitudesFt[toIndex - 1] ?? legAltitudesFt[toIndex];
  return Math.max(outboundFt, inboundFt);
}

/** A leg that remains keeps its altitude; a new leg takes the higher one. */
export function movePoint(
  {points, legAltitudesFt}: RoutePath,
  fromIndex: number,
  toIndex: number,
): RoutePath {
  const originalOrder = points.map((_, index) => index);
  const order = insertAt(
    removeAt(originalOrder, fromIndex),
    toIndex,
    fromIndex,
  );
  return {
    points: order.map(index => points[index]),
    legAltitudesFt: legAltitudesFt.map((_, legIndex) =>
      inheritAltitudeFt(legAltitudesFt, order[legIndex], order[legIndex + 1]),
    ),
  };
}

export function reversePath({points, legAltitudesFt}: RoutePath): RoutePath {
  return {
    points: [...points].reverse(),
    legAltitudesFt: [...legAltitudesFt].reverse(),
  };
}
