import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {flownTrackAtom} from '@/atoms/flightTracking';
import {MARKER_Z_INDICES, PATH_Z_INDICES} from '@/components/maps/zIndices';
import {
  type AircraftState,
  LOOK_AHEAD_MIN,
  splitTrack,
} from '@/domain/flightTracking';
import {getDestination, type Position} from '@/domain/geo';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import type {MapLayer, MapMarker, MapPolyline} from '@/platform/MapView';
import {type ThemeColors, useThemeColors} from '@/theme';

import {
  AIRCRAFT_MARKER_SIZE,
  AircraftMarkerView,
} from '../components/AircraftMarkerView';
import type {Gps} from './useGps';

const TRACK_WIDTH = 3;
const VECTOR_WIDTH = 2.5;
const VECTOR_CASING_WIDTH = 5.5;
const TICK_HALF_LENGTH_NM = 0.3;

function createTrackLine(
  key: string,
  positions: readonly Position[],
  colors: ThemeColors,
): MapPolyline {
  return {
    key,
    positions,
    color: colors.flownTrack,
    width: TRACK_WIDTH,
    zIndex: PATH_Z_INDICES.live,
  };
}

/** One line to where the aircraft will be in `LOOK_AHEAD_MIN`, which retraces a tick at every minute. */
function createVectorLines(
  {position, trackTrueDeg, groundSpeedKt}: AircraftState,
  colors: ThemeColors,
): MapPolyline[] {
  if (trackTrueDeg === null || groundSpeedKt === null) {
    return [];
  }
  const positions = [position];
  for (let minute = 1; minute <= LOOK_AHEAD_MIN; minute++) {
    const tick = getDestination(
      position,
      trackTrueDeg,
      (groundSpeedKt * minute) / 60,
    );
    positions.push(
      tick,
      getDestination(tick, trackTrueDeg - 90, TICK_HALF_LENGTH_NM),
      getDestination(tick, trackTrueDeg + 90, TICK_HALF_LENGTH_NM),
      tick,
    );
  }
  return [
    {
      key: 'vector:casing',
      positions,
      color: colors.mapHalo,
      width: VECTOR_CASING_WIDTH,
      zIndex: PATH_Z_INDICES.live,
    },
    {
      key: 'vector',
      positions,
      color: colors.foreground,
      width: VECTOR_WIDTH,
      zIndex: PATH_Z_INDICES.live + 1,
    },
  ];
}

/** The aircraft, its flown track and its direction vector. */
export function useLiveLayer({aircraft, lastAircraft, signal}: Gps): MapLayer {
  const {t} = useTranslation('fly');
  const colors = useThemeColors();
  const track = useAtomValue(flownTrackAtom);
  const silhouette = useActiveRoute().aircraft?.silhouette ?? 'high-wing';
  const isLive = aircraft !== null && signal === 'LIVE';
  const trackLines = useMemo(
    () =>
      splitTrack(track).map((segment, index) =>
        createTrackLine(`track:${index}`, segment, colors),
      ),
    [track, colors],
  );

  return useMemo(() => {
    const polylines = [...trackLines];
    const markers: MapMarker[] = [];
    if (lastAircraft) {
      const {position, trackTrueDeg} = lastAircraft;
      const color = isLive ? colors.foreground : colors.stalePosition;
      polylines.push(
        createTrackLine(
          'track:end',
          [track.at(-1) ?? position, position],
          colors,
        ),
      );
      polylines.push(
        ...(isLive ? createVectorLines(lastAircraft, colors) : []),
      );
      markers.push({
        key: 'aircraft',
        position,
        content: (
          <AircraftMarkerView
            silhouette={trackTrueDeg === null ? null : silhouette}
            color={color}
          />
        ),
        contentKey: `${trackTrueDeg === null ? 'stationary' : silhouette}:${color}`,
        size: {width: AIRCRAFT_MARKER_SIZE, height: AIRCRAFT_MARKER_SIZE},
        anchor: {x: AIRCRAFT_MARKER_SIZE / 2, y: AIRCRAFT_MARKER_SIZE / 2},
        rotationDeg: trackTrueDeg ?? 0,
        zIndex: MARKER_Z_INDICES.live,
        accessibilityLabel: t('aircraft'),
      });
    }
    return {key: 'live', polygons: [], polylines, markers};
  }, [trackLines, track, lastAircraft, isLive, silhouette, colors, t]);
}
