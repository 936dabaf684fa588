import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';

import {AXIS_HEIGHT, getMaxAltitudeFt} from '@/domain/profile';
import type {RouteAnalysis} from '@/domain/routeAnalysis';

import {ALTITUDE_AXIS_WIDTH, AltitudeAxis} from './AltitudeAxis';
import type {ProfileAircraft} from './layers/AircraftMarker';
import {type LegDrag, LegHandle} from './LegHandle';
import {ProfileCanvas} from './ProfileCanvas';
import {useLabelFont} from './useLabelFont';
import {useProfileLayout} from './useProfileLayout';
import type {ProfileViewport} from './useProfileViewport';

export interface ProfileTap {
  routeNm: number;
  /** How far a finger can miss a zone at the present zoom. */
  toleranceNm: number;
}

interface ProfileChartProps {
  analysis: RouteAnalysis;
  width: number;
  plotHeight: number;
  viewport: ProfileViewport;
  aircraft?: ProfileAircraft;
  /** No drag handles, which would also cover the aircraft. */
  isLocked: boolean;
  markedNm: number | null;
  onTap: (tap: ProfileTap) => void;
  onAltitudeChange: (legIndex: number, altitudeFt: number) => void;
}

const TAP_TOLERANCE = 5;
const MAX_TAP_MOVEMENT = 8;

export function ProfileChart({
  analysis,
  width,
  plotHeight,
  viewport,
  aircraft,
  isLocked,
  markedNm,
  onTap,
  onAltitudeChange,
}: ProfileChartProps): ReactElement {
  const {t} = useTranslation('profile');
  const font = useLabelFont();
  const drag = useSharedValue<LegDrag | null>(null);
  const {distanceNm} = analysis;
  const {zoom, startFraction, scrollToFraction, createGesture} = viewport;
  const plotWidth = width - ALTITUDE_AXIS_WIDTH;
  const maxAltitudeFt = getMaxAltitudeFt(
    analysis,
    aircraft?.altitudeFt ?? null,
  );
  const scale = useMemo(
    () => ({
      width: plotWidth * zoom,
      height: plotHeight,
      distanceNm,
      maxAltitudeFt,
    }),
    [plotWidth, zoom, plotHeight, distanceNm, maxAltitudeFt],
  );
  const layout = useProfileLayout(analysis, scale, font);
  const aircraftNm = aircraft?.distanceNm;

  useEffect(() => drag.set(null), [drag, analysis]);

  useEffect(() => {
    if (aircraftNm !== undefined) {
      scrollToFraction(aircraftNm / distanceNm);
    }
  }, [aircraftNm, distanceNm, scrollToFraction]);

  const gesture = useMemo(() => {
    const nmPerPoint = scale.distanceNm / scale.width;
    const tapGesture = Gesture.Tap()
      .maxDistance(MAX_TAP_MOVEMENT)
      .runOnJS(true)
      .onStart(({x}) =>
        onTap({
          routeNm: startFraction.get() * scale.distanceNm + x * nmPerPoint,
          toleranceNm: TAP_TOLERANCE * nmPerPoint,
        }),
      );
    return Gesture.Race(createGesture(plotWidth), tapGesture);
  }, [createGesture, onTap, plotWidth, scale, startFraction]);

  const legHandles = useMemo(
    () =>
      analysis.legs.map(({leg}) => (
        <LegHandle
          key={leg.index}
          leg={leg}
          bar={layout.shapes.legBars[leg.index]}
          scale={layout.scale}
          viewport={viewport}
          drag={drag}
          onAltitudeChange={onAltitudeChange}
        />
      )),
    [analysis, layout, viewport, drag, onAltitudeChange],
  );

  return (
    <View className="flex-row">
      <AltitudeAxis layout={layout} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="overflow-hidden">
          <View
            accessible
            role="img"
            aria-label={t('chartLabel')}
            style={{width: plotWidth, height: plotHeight + AXIS_HEIGHT}}>
            {/* The font must never be a changed prop: React's development profiler would walk Skia's whole heap through it. */}
            {font && (
              <ProfileCanvas
                layout={layout}
                viewport={viewport}
                drag={drag}
                font={font}
                aircraft={aircraft}
                markedNm={markedNm}
              />
            )}
          </View>
          {!isLocked && legHandles}
        </View>
      </GestureDetector>
    </View>
  );
}
