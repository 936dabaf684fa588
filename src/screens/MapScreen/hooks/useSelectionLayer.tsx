import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {markedPositionAtom, type MapFocus} from '@/atoms/mapFocus';
import {MARKER_Z_INDICES} from '@/components/maps/zIndices';
import type {Position} from '@/domain/geo';
import type {MapLayer, MapMarker} from '@/platform/MapView';
import {useIsDarkTheme} from '@/theme';

import {
  POSITION_MARKER_SIZE,
  PositionMarkerView,
  type PositionMarkerKind,
} from '../components/PositionMarkerView';

/** Marks the focused point, the position of the zone sheet, and the position tapped in the profile. */
export function useSelectionLayer(
  focus: MapFocus | null,
  selectedPosition: Position | null,
): MapLayer {
  const {t} = useTranslation('map');
  const isDark = useIsDarkTheme();
  const profilePosition = useAtomValue(markedPositionAtom);

  return useMemo(() => {
    const markers: MapMarker[] = [];
    function addMarker(
      kind: PositionMarkerKind,
      position: Position,
      accessibilityLabel: string,
    ): void {
      markers.push({
        key: kind,
        position,
        content: <PositionMarkerView kind={kind} />,
        contentKey: `${kind}|${isDark}`,
        size: {width: POSITION_MARKER_SIZE, height: POSITION_MARKER_SIZE},
        anchor: {x: POSITION_MARKER_SIZE / 2, y: POSITION_MARKER_SIZE / 2},
        // The highlight ring lies under the point that it surrounds, which stays pressable.
        zIndex:
          kind === 'highlight'
            ? MARKER_Z_INDICES.areaLabel
            : MARKER_Z_INDICES.live,
        accessibilityLabel,
      });
    }
    if (focus?.kind === 'point') {
      addMarker(
        'highlight',
        focus.position,
        t('markers.highlight', {label: focus.label}),
      );
    }
    if (focus?.kind === 'ownPosition') {
      addMarker('ownPosition', focus.position, t('markers.ownPosition'));
    }
    if (selectedPosition) {
      addMarker(
        'selectedPosition',
        selectedPosition,
        t('markers.selectedPosition'),
      );
    }
    if (profilePosition) {
      addMarker(
        'profilePosition',
        profilePosition,
        t('markers.profilePosition'),
      );
    }
    return {key: 'selection', polygons: [], polylines: [], markers};
  }, [focus, selectedPosition, profilePosition, isDark, t]);
}
