import {useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {activeRouteAtom} from '@/atoms/route';
import {AirspaceMap} from '@/components/maps/AirspaceMap';

import {MapControls} from '../components/MapControls';
import {StripField} from '../components/StripField';
import type {FlySheet} from '../flySheet';
import {useEteText} from '../hooks/useEteText';
import type {Flight} from '../hooks/useFlight';
import {useFollowCamera} from '../hooks/useFollowCamera';
import {useLiveLayer} from '../hooks/useLiveLayer';
import {usePresentPlanView} from '../hooks/usePresentPlanView';
import {Banners} from './Banners';

interface Props {
  flight: Flight;
  /** Height at the bottom edge that other views cover. */
  bottomInset: number;
  onOpenSheet: (sheet: FlySheet) => void;
}

/** In a lower map, a column of buttons would reach under the banners. */
const MIN_HEIGHT_FOR_BUTTON_COLUMN = 400;
/** Clears the provider's logo and the map's captions. */
const CONTROLS_MARGIN = 34;

export function FlightMap({
  flight,
  bottomInset,
  onOpenSheet,
}: Props): ReactElement {
  const {t} = useTranslation('fly');
  const [height, setHeight] = useState(0);
  const camera = useFollowCamera(flight.lastAircraft, height);
  const liveLayer = useLiveLayer(flight);
  const planView = usePresentPlanView();
  const getEteText = useEteText();
  const {points} = useAtomValue(activeRouteAtom);
  const isLow = height < MIN_HEIGHT_FOR_BUTTON_COLUMN;
  const {activeLeg, guidance} = flight;
  // On the last leg, the strip's ETE is the time to the destination.
  const showsDestination =
    activeLeg !== null && activeLeg.index < points.length - 2;

  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent: {layout}}) => setHeight(layout.height)}>
      <AirspaceMap
        ref={camera.mapRef}
        initialCamera={camera.initialCamera}
        activeLegIndex={activeLeg?.index}
        planView={planView}
        liveLayer={liveLayer}
        attributionInset={bottomInset}
        onUserPan={() => camera.setIsFollowing(false)}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 flex-row items-end"
        style={{bottom: bottomInset + CONTROLS_MARGIN}}>
        {showsDestination && (
          <View className="rounded-card border border-outline bg-panel px-3 pb-1 pt-1.5">
            <StripField
              label={t('strip.destination', {
                point: points[points.length - 1].label,
              })}
              tone={flight.signal === 'LIVE' ? 'normal' : 'stale'}
              {...getEteText(guidance?.destinationEteMin ?? null)}
            />
          </View>
        )}
        <MapControls camera={camera} isRow={isLow} onOpenSheet={onOpenSheet} />
      </View>
      <Banners flight={flight} isCompact={isLow} />
    </View>
  );
}
