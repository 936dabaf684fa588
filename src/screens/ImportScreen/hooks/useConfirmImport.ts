import {
  getAcceptedAltitudeFt,
  type PreviewPoint,
} from '@/domain/flightPlan/previewImport';
import {MAX_NAME_LENGTH} from '@/domain/route/limits';
import type {RoutePoint} from '@/domain/route/route';
import {createNavPoint, isSamePosition} from '@/domain/route/routePoint';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {useUserPoints} from '@/hooks/useUserPoints';

/** The returned function replaces the route as one undo step, and shows it on the map. */
export function useConfirmImport(): (
  name: string | null,
  previewPoints: PreviewPoint[],
) => void {
  const {applyEdit} = useRouteEditor();
  const {addUserPoint} = useUserPoints();
  const showOnMap = useShowOnMap();

  return (name, previewPoints) => {
    const points: RoutePoint[] = [];
    for (const {point} of previewPoints) {
      // A route can pass one unmatched position twice; it becomes one user point.
      const earlierPoint = points.find(candidate =>
        isSamePosition(candidate, point),
      );
      points.push(
        point.refKind === 'COORD'
          ? (earlierPoint ?? createNavPoint(addUserPoint(point.label, point)))
          : point,
      );
    }
    const legAltitudesFt = previewPoints
      .slice(0, -1)
      .map(getAcceptedAltitudeFt);
    // A title too long for a route name is left out; the route is then named by its end points.
    if (
      applyEdit({
        type: 'replaceRoute',
        name: name !== null && name.length <= MAX_NAME_LENGTH ? name : '',
        points,
        legAltitudesFt,
      })
    ) {
      showOnMap({kind: 'route'});
    }
  };
}
