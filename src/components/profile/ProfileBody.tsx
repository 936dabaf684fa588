import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AXIS_HEIGHT} from '@/domain/profile';
import type {RouteAnalysis} from '@/domain/routeAnalysis';
import {useRouteEditor} from '@/hooks/useRouteEditor';

import {BadgeRow} from '../airspace/BadgeRow';
import {DataFooter} from '../DataFooter';
import type {ProfileAircraft} from './layers/AircraftMarker';
import {ProfileChart, type ProfileTap} from './ProfileChart';
import {ProfileLegend} from './ProfileLegend';
import {ProfileToolbar} from './ProfileToolbar';
import {RouteLocationSheet} from './RouteLocationSheet';
import {useProfileViewport} from './useProfileViewport';

interface ProfileBodyProps {
  analysis: RouteAnalysis;
  isExpanded: boolean;
  aircraft?: ProfileAircraft;
  isLocked: boolean;
  minPlotHeight: number;
}

/** Where the profile has no zone data, and its empty sky must not read as free airspace. */
const COVERAGE_GAPS = [
  {gap: 'OUTSIDE_FIR', labelKey: 'leg.outsideFir'},
  {gap: 'ABOVE_FL095', labelKey: 'leg.aboveFl095'},
] as const;

/** The plot takes what the map's controls and the panel's other rows leave of the window. */
function getPlotHeight(
  windowHeight: number,
  isExpanded: boolean,
  isLocked: boolean,
): number {
  const normalHeight = Math.min(
    200,
    Math.max(64, windowHeight * (isLocked ? 0.12 : 0.16)),
  );
  return Math.round(
    isExpanded
      ? Math.max(
          normalHeight,
          Math.min(420, windowHeight - (isLocked ? 640 : 520)),
        )
      : normalHeight,
  );
}

export function ProfileBody({
  analysis,
  isExpanded,
  aircraft,
  isLocked,
  minPlotHeight,
}: ProfileBodyProps): ReactElement {
  const {t} = useTranslation('airspace');
  const {applyEdit} = useRouteEditor();
  // The chart is laid out in a frame of its own, after the map has shown the edit.
  const chartAnalysis = useDeferredValue(analysis);
  const viewport = useProfileViewport();
  const plotHeight = Math.max(
    minPlotHeight,
    getPlotHeight(useWindowDimensions().height, isExpanded, isLocked),
  );
  const [width, setWidth] = useState(0);
  const [tap, setTap] = useState<ProfileTap | null>(null);
  const shownTap =
    tap !== null && tap.routeNm <= analysis.distanceNm ? tap : null;
  const setLegAltitude = useCallback(
    (legIndex: number, altitudeFt: number) =>
      applyEdit({type: 'setLegAltitude', legIndex, altitudeFt}),
    [applyEdit],
  );

  return (
    <>
      {isExpanded && <ProfileToolbar viewport={viewport} isLocked={isLocked} />}
      <View
        testID="profile-chart"
        className="ml-1 mr-3"
        style={{height: plotHeight + AXIS_HEIGHT}}
        // A screen under another one can be laid out with no width.
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 && setWidth(layout.width)
        }>
        {width > 0 && (
          <ProfileChart
            analysis={chartAnalysis}
            width={width}
            plotHeight={plotHeight}
            viewport={viewport}
            aircraft={aircraft}
            isLocked={isLocked}
            markedNm={shownTap?.routeNm ?? null}
            onTap={setTap}
            onAltitudeChange={setLegAltitude}
          />
        )}
      </View>
      <View className="px-2 pt-0.5">
        <BadgeRow
          className="justify-center pb-1"
          badges={COVERAGE_GAPS.filter(({gap}) =>
            analysis.gaps.includes(gap),
          ).map(({labelKey}) => ({label: t(labelKey), tone: 'caution'}))}
        />
        <ProfileLegend isComplete={isExpanded && !isLocked} />
        {isLocked ? (
          <View className="h-1" />
        ) : (
          <DataFooter className="pb-1 pt-0.5" />
        )}
      </View>
      {shownTap && (
        <RouteLocationSheet
          analysis={analysis}
          tap={shownTap}
          onClose={() => setTap(null)}
        />
      )}
    </>
  );
}
