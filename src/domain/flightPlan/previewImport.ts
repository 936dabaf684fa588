import type {Position} from '@/domain/geo';
import {
  isValidAltitude,
  MAX_POINT_COUNT,
  MIN_POINT_COUNT,
} from '@/domain/route/limits';
import type {RoutePoint} from '@/domain/route/route';
import {createCoordinatePoint, isSamePosition} from '@/domain/route/routePoint';
import {findNearestPoint} from '@/domain/search/findNearestPoint';
import type {SearchIndex} from '@/domain/search/searchIndex';

import type {FileRoute, ImportProblem} from './flightPlan';

const MATCH_RADIUS_NM = 0.3;

export interface PreviewPoint {
  /** Of kind COORD if nothing matched; it then becomes a user point. */
  point: RoutePoint;
  fileLabel: string | null;
  /** The file's altitude for the leg that starts here, whether or not the planner accepts it. */
  fileAltitudeFt: number | null;
  /** Labels of the directly following points at the same position. */
  mergedLabels: string[];
}

export type ImportPreview =
  {ok: true; points: PreviewPoint[]} | {ok: false; problem: ImportProblem};

/** `null` stands for the planner's default altitude. */
export function getAcceptedAltitudeFt({
  fileAltitudeFt,
}: PreviewPoint): number | null {
  return fileAltitudeFt !== null && isValidAltitude(fileAltitudeFt)
    ? Math.round(fileAltitudeFt)
    : null;
}

/** The merged point keeps the altitude of the leg that leaves the last duplicate. */
function mergeConsecutiveDuplicates(points: PreviewPoint[]): PreviewPoint[] {
  const merged: PreviewPoint[] = [];
  for (const current of points) {
    const previous = merged[merged.length - 1];
    if (
      previous !== undefined &&
      isSamePosition(previous.point, current.point)
    ) {
      previous.fileAltitudeFt = current.fileAltitudeFt;
      previous.mergedLabels.push(
        current.fileLabel ?? current.point.label,
        ...current.mergedLabels,
      );
    } else {
      merged.push({...current, mergedLabels: [...current.mergedLabels]});
    }
  }
  return merged;
}

/** Matches the points by position, never by name: many reporting points share one. */
export function previewImport(
  route: FileRoute,
  searchIndex: SearchIndex,
): ImportPreview {
  const filePoints = mergeConsecutiveDuplicates(
    route.points.map((point, index) => ({
      point: createCoordinatePoint(point, point.label ?? undefined),
      fileLabel: point.label,
      fileAltitudeFt: route.legAltitudesFt[index] ?? null,
      mergedLabels: [],
    })),
  );
  if (filePoints.length > MAX_POINT_COUNT) {
    return {
      ok: false,
      problem: {code: 'tooManyPoints', pointCount: route.points.length},
    };
  }
  const findMatch = (position: Position): RoutePoint | null =>
    findNearestPoint(searchIndex, position, MATCH_RADIUS_NM);
  const points = mergeConsecutiveDuplicates(
    filePoints.map(filePoint => ({
      ...filePoint,
      point: findMatch(filePoint.point) ?? filePoint.point,
    })),
  );
  return points.length < MIN_POINT_COUNT
    ? {ok: false, problem: {code: 'tooFewPoints'}}
    : {ok: true, points};
}
