import {useSetAtom} from 'jotai';
import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {markedPositionAtom} from '@/atoms/mapFocus';
import {getRouteLocation} from '@/domain/profile';
import {getLegTitle} from '@/domain/route/legs';
import {getCrossingKey, type RouteAnalysis} from '@/domain/routeAnalysis';
import {useFormatters} from '@/hooks/useFormatters';
import {BottomSheet} from '@/modals/BottomSheet';

import {CrossingRow} from '../airspace/CrossingRow';
import {DataFooter} from '../DataFooter';
import {Notice} from '../Notice';
import {Text} from '../Text';
import type {ProfileTap} from './ProfileChart';

interface RouteLocationSheetProps {
  analysis: RouteAnalysis;
  tap: ProfileTap;
  onClose: () => void;
}

/** The zones at the tapped part of the route. While it is mounted, the map marks the position. */
export function RouteLocationSheet({
  analysis,
  tap,
  onClose,
}: RouteLocationSheetProps): ReactElement {
  const {t} = useTranslation(['profile', 'airspace']);
  const {formatAltitude, formatDistance} = useFormatters();
  const setMarkedPosition = useSetAtom(markedPositionAtom);
  const location = useMemo(
    () => getRouteLocation(analysis, tap.routeNm, tap.toleranceNm),
    [analysis, tap],
  );
  const {crossings, terrainFt} = location;
  const {leg, leavesFir} = location.leg;
  const {lat, lon} = location.position;

  useEffect(() => {
    setMarkedPosition({lat, lon});
    return () => setMarkedPosition(null);
  }, [lat, lon, setMarkedPosition]);

  const subtitle = [
    getLegTitle(leg),
    formatAltitude(leg.altitudeFt),
    terrainFt === null
      ? t('noTerrain')
      : t('sheet.terrain', {elevation: formatAltitude(terrainFt)}),
  ].join(' · ');
  const hasNoZoneData = analysis.gaps.includes('NO_ZONES');

  return (
    <BottomSheet
      isVisible
      hasBackdrop={false}
      maxHeightFraction={0.45}
      title={t('sheet.title', {distance: formatDistance(tap.routeNm)})}
      subtitle={subtitle}
      onClose={onClose}>
      {(hasNoZoneData || leavesFir) && (
        <Notice
          className="mb-2"
          message={t(
            hasNoZoneData
              ? 'airspace:leg.airspaceNotChecked'
              : 'airspace:leg.outsideFir',
          )}
        />
      )}
      {!hasNoZoneData && analysis.gaps.includes('NO_NOTAMS') && (
        <Notice className="mb-2" message={t('airspace:route.noNotams')} />
      )}
      {crossings.length === 0 && !hasNoZoneData && !leavesFir && (
        <Text className="py-4 text-secondary">{t('sheet.noZones')}</Text>
      )}
      {crossings.map((crossing, index) => (
        <View
          key={getCrossingKey(crossing)}
          className={index > 0 ? 'border-t border-border' : undefined}>
          <CrossingRow
            crossing={crossing}
            leg={analysis.legs[crossing.legIndex].leg}
          />
        </View>
      ))}
      <DataFooter />
    </BottomSheet>
  );
}
