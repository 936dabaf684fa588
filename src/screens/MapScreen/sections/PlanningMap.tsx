import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mapCameraAtom} from '@/atoms/mapCamera';
import {mapFocusAtom} from '@/atoms/mapFocus';
import {mapLayersAtom} from '@/atoms/mapLayers';
import {AirspaceMap, type MapControl} from '@/components/maps/AirspaceMap';
import type {MarkerOverlay} from '@/domain/mapOverlays';
import {useFuelAerodromeIds} from '@/hooks/useFuelAerodromeIds';
import {useWeatherOverlays} from '@/hooks/useWeatherOverlays';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useFocusFit} from '../hooks/useFocusFit';
import {useMapEditing} from '../hooks/useMapEditing';
import {useMapSheets} from '../hooks/useMapSheets';
import {useSelectionLayer} from '../hooks/useSelectionLayer';
import {OpenSheet} from '../modals/OpenSheet';
import {MapButtons} from './MapButtons';
import {TOP_BAR_HEIGHT, TopBar} from './TopBar';

const CAPTION_HEIGHT = 36;

/** The map with its floating controls and sheets. Other views cover `bottomInset` points of it. */
export function PlanningMap({
  bottomInset,
}: {
  bottomInset: number;
}): ReactElement {
  const map = useRef<MapControl>(null);
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const {showsFuel, showsWeather} = useAtomValue(mapLayersAtom);
  const {stations, areas} = useWeatherOverlays(showsWeather);
  const fuelAerodromeIds = useFuelAerodromeIds();
  const saveCamera = useSetAtom(mapCameraAtom);
  const setFocus = useSetAtom(mapFocusAtom);
  const {focus, fit, initialCamera} = useFocusFit(topInset);
  const coveredInsets = useMemo(
    () => ({
      top: topInset,
      bottom: bottomInset + CAPTION_HEIGHT,
      left: 0,
      right: 0,
    }),
    [topInset, bottomInset],
  );
  const editing = useMapEditing(map);
  const sheets = useMapSheets(map, topInset);
  const zoneSheet = sheets.sheet?.kind === 'zones' ? sheets.sheet : null;
  const selectedPosition = zoneSheet?.position ?? null;
  const selectionLayer = useSelectionLayer(focus, selectedPosition);

  // After Fly mode the map opens where it was left, not on an old focus.
  useEffect(() => () => setFocus(null), [setFocus]);

  function handlePointPress(marker: MarkerOverlay): void {
    if (marker.kind === 'navPoint') {
      sheets.openSheet({kind: 'navPoint', navPoint: marker.navPoint});
    } else if (marker.kind === 'routePoint') {
      sheets.openSheet({kind: 'routePoint', pointIndex: marker.pointIndex});
    } else {
      editing.dropMarker(marker, marker.position);
    }
  }

  function clearSelection(): void {
    sheets.closeSheet();
    setFocus(null);
  }

  return (
    <View className="flex-1">
      <AirspaceMap
        ref={map}
        initialCamera={initialCamera}
        fit={fit}
        attributionInset={bottomInset}
        coveredInsets={coveredInsets}
        isRouteEditable
        selectedZoneId={
          zoneSheet?.selectedZoneId ??
          (focus?.kind === 'zone' ? focus.zoneId : null)
        }
        selectedPosition={selectedPosition}
        highlightedGeometry={focus?.kind === 'geometry' ? focus.geometry : null}
        fuelAerodromeIds={showsFuel ? fuelAerodromeIds : undefined}
        stations={stations}
        areas={areas}
        liveLayer={selectionLayer}
        onCameraIdle={saveCamera}
        onPress={clearSelection}
        onDoublePress={sheets.openZoneSheet}
        onLongPress={sheets.openZoneSheet}
        onAerodromePress={({id}) =>
          navigation.navigate('Aerodrome', {aerodromeId: id})
        }
        onPointPress={handlePointPress}
        onMarkerDragEnd={editing.dropMarker}
      />
      <TopBar />
      <MapButtons bottomInset={bottomInset} onUndo={editing.undo} />
      <OpenSheet sheets={sheets} editing={editing} />
    </View>
  );
}
