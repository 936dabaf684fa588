import {type ReactElement, memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type {RoutePoint} from '@/domain/route/route';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {PointRow} from '../components/PointRow';
import type {OpenSheet} from '../plannerSheet';
import {EmptyRoute} from './EmptyRoute';
import {FlightSettings} from './FlightSettings';
import {PointListFooter} from './PointListFooter';

interface PointListProps {
  /** False while suggestions take the space of the settings and the empty state. */
  isExpanded: boolean;
  openSheet: OpenSheet;
}

/** A point can be in a route several times, so its key includes the occurrence. */
function getPointKey(points: RoutePoint[], index: number): string {
  const {lat, lon} = points[index];
  const occurrence = points
    .slice(0, index)
    .filter(point => point.lat === lat && point.lon === lon).length;
  return `${lat},${lon},${occurrence}`;
}

/** Memoised, so that typing in the input renders no row again. */
export const PointList = memo(function PointListView({
  isExpanded,
  openSheet,
}: PointListProps): ReactElement {
  const {t} = useTranslation('planner');
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const {route, legs} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  // The list resets a dropped row only when it renders again, which a refused move does not cause.
  const [refusedMoveCount, setRefusedMoveCount] = useState(0);
  // Vertical only, which leaves the horizontal back gesture to the navigator. An active pan cancels
  // a press, so the offset is Android's touch slop.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  function movePoint(fromIndex: number, toIndex: number): void {
    if (!applyEdit({type: 'movePoint', fromIndex, toIndex})) {
      setRefusedMoveCount(count => count + 1);
    }
  }

  function openPoint(point: RoutePoint): void {
    if (point.refKind === 'AERODROME' && point.refId !== null) {
      navigation.navigate('Aerodrome', {aerodromeId: point.refId});
    } else {
      showOnMap({kind: 'point', position: point, label: point.label});
    }
  }

  return (
    <ReorderableList
      role="list"
      aria-label={t('point.list')}
      data={route.points}
      extraData={legs}
      panGesture={panGesture}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(_, index) =>
        `${refusedMoveCount}:${getPointKey(route.points, index)}`
      }
      onReorder={({from, to}) => movePoint(from, to)}
      ListHeaderComponent={
        isExpanded ? <FlightSettings openSheet={openSheet} /> : null
      }
      ListEmptyComponent={isExpanded ? <EmptyRoute /> : null}
      ListFooterComponent={
        route.points.length > 0 ? (
          <PointListFooter hasLegs={legs.length > 0} />
        ) : null
      }
      renderItem={({item, index}) => (
        <PointRow
          point={item}
          index={index}
          leg={legs[index]}
          onPress={() => openPoint(item)}
          openSheet={openSheet}
        />
      )}
    />
  );
});
