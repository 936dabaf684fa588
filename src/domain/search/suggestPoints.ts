import {
  type CoordinateError,
  parseCoordinates,
} from '@/domain/coordinates/parseCoordinates';
import type {Position} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';
import {createCoordinatePoint} from '@/domain/route/routePoint';

import {
  type RouteTextError,
  parseRouteText,
  splitRouteTokens,
} from './parseRouteText';
import {MIN_QUERY_LENGTH, type SearchIndex} from './searchIndex';
import {POINT_CATEGORIES, type PointItem, isPointItem} from './searchItem';
import {MAX_SUGGESTION_COUNT, type SearchHit, searchItems} from './searchItems';

export type PointInputError =
  RouteTextError | {code: 'invalidCoordinates'; cause: CoordinateError};

export type PointSuggestions =
  | {kind: 'none'}
  | {kind: 'hits'; hits: SearchHit<PointItem>[]}
  /** Coordinates, or a whole typed route. */
  | {kind: 'points'; points: RoutePoint[]}
  | {kind: 'error'; error: PointInputError};

const COORDINATE_START_PATTERN = /^[-+(]?[NS]? ?\d/i;

function isPointHit(hit: SearchHit): hit is SearchHit<PointItem> {
  return isPointItem(hit.item);
}

/** Interprets the planner's input; `origin` is the route's last point. */
export function suggestPoints(
  index: SearchIndex,
  input: string,
  origin: Position | null,
): PointSuggestions {
  const text = input.trim();
  if (text.length < MIN_QUERY_LENGTH) {
    return {kind: 'none'};
  }
  const coordinates = parseCoordinates(text);
  if (coordinates.ok) {
    return {
      kind: 'points',
      points: [createCoordinatePoint(coordinates.position)],
    };
  }

  const hits = searchItems(index, {
    text,
    origin,
    categories: POINT_CATEGORIES,
    limit: MAX_SUGGESTION_COUNT,
  }).filter(isPointHit);
  const route = parseRouteText(index, text, origin);
  // "EPKK NOVEMBER" is a route of two points, although it also finds the second.
  if (route.ok && route.points.length > 1) {
    return {kind: 'points', points: route.points};
  }
  if (hits.length > 0) {
    return {kind: 'hits', hits};
  }
  if (route.ok) {
    return route.points.length > 0
      ? {kind: 'points', points: route.points}
      : {kind: 'none'};
  }
  const isCoordinateError =
    route.error.code === 'unknownPoint' &&
    route.error.token === splitRouteTokens(text)[0] &&
    COORDINATE_START_PATTERN.test(text);
  return {
    kind: 'error',
    error: isCoordinateError
      ? {code: 'invalidCoordinates', cause: coordinates.error}
      : route.error,
  };
}
