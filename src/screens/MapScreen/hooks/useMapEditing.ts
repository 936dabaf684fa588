import {useState, type RefObject} from 'react';

import type {MapControl} from '@/components/maps/AirspaceMap';
import type {Position} from '@/domain/geo';
import type {MarkerOverlay} from '@/domain/mapOverlays';
import type {Leg} from '@/domain/route/legs';
import {findNearestLeg} from '@/domain/route/proximity';
import type {RoutePoint} from '@/domain/route/route';
import type {RouteEdit} from '@/domain/route/routeEdit';
import {createCoordinatePoint, isSamePosition} from '@/domain/route/routePoint';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';

export interface MapEditing {
  /** The drawn point under `position`, or its coordinates. */
  resolvePoint: (position: Position) => RoutePoint;
  /** The leg that `insertPoint` would split; `null` without legs. */
  findLeg: (position: Position) => Leg | null;
  appendPoint: (point: RoutePoint) => void;
  insertPoint: (point: RoutePoint, legIndex: number) => void;
  removePoint: (pointIndex: number) => void;
  dropMarker: (marker: MarkerOverlay, position: Position) => void;
  /** `null` until the route has been edited on the map. */
  undo: (() => void) | null;
}

export function useMapEditing(map: RefObject<MapControl | null>): MapEditing {
  const editor = useRouteEditor();
  const {route, legs} = useActiveRoute();
  const [editCount, setEditCount] = useState(0);

  function applyEdit(edit: RouteEdit): void {
    if (editor.applyEdit(edit)) {
      setEditCount(count => count + 1);
    }
  }

  function undo(): void {
    editor.undo();
    setEditCount(count => count - 1);
  }

  function resolvePoint(position: Position): RoutePoint {
    return (
      map.current?.findSnapPoint(position) ?? createCoordinatePoint(position)
    );
  }

  function insertPoint(point: RoutePoint, legIndex: number): void {
    applyEdit({type: 'insertPoint', index: legIndex + 1, point});
  }

  function dropMarker(marker: MarkerOverlay, position: Position): void {
    const point = resolvePoint(position);
    if (marker.kind === 'legHandle') {
      insertPoint(point, marker.legIndex);
    } else if (
      marker.kind === 'routePoint' &&
      !isSamePosition(point, marker.position)
    ) {
      applyEdit({type: 'replacePoint', index: marker.pointIndex, point});
    }
  }

  return {
    resolvePoint,
    findLeg: position => {
      const nearest = findNearestLeg(position, route.points);
      return nearest && legs[nearest.legIndex];
    },
    appendPoint: point => applyEdit({type: 'appendPoints', points: [point]}),
    insertPoint,
    removePoint: index => applyEdit({type: 'deletePoint', index}),
    dropMarker,
    undo: editCount > 0 && editor.canUndo ? undo : null,
  };
}
