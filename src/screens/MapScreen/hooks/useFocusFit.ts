import {useAtomValue, useStore} from 'jotai';
import {useState} from 'react';
import {match} from 'ts-pattern';

import {mapCameraAtom} from '@/atoms/mapCamera';
import {mapFocusAtom, type MapFocus} from '@/atoms/mapFocus';
import {activeRouteAtom} from '@/atoms/route';
import type {MapFit} from '@/components/maps/hooks/useMapCamera';
import {getZoneBoundingBox, type ZoneIndex} from '@/domain/airspace';
import {
  getBoundingBox,
  getGeometryBoundingBox,
  type Position,
} from '@/domain/geo';
import {
  MAX_ZOOM,
  POLAND_BOUNDS,
  type EdgeInsets,
  type MapCamera,
} from '@/domain/mapOverlays';
import {useAirspace} from '@/hooks/useAirspace';

const MAX_AREA_ZOOM = 11;
const POINT_ZOOM = 10;
const OWN_POSITION_ZOOM = 8.6;

/** Room for the labels of the outermost points and for the floating buttons. */
const FIT_MARGINS: EdgeInsets = {top: 16, right: 76, bottom: 72, left: 48};
const COUNTRY_MARGINS: EdgeInsets = {top: 0, right: 6, bottom: 24, left: 6};

type Target = Pick<MapFit, 'bounds' | 'maxZoom'>;

function getTarget(
  focus: MapFocus,
  routePoints: readonly Position[],
  zoneIndex: ZoneIndex | null,
): Target | null {
  return match(focus)
    .with({kind: 'route'}, () =>
      routePoints.length > 0
        ? {bounds: getBoundingBox(routePoints), maxZoom: POINT_ZOOM}
        : null,
    )
    .with({kind: 'zone'}, ({zoneId}) => {
      const zone = zoneIndex?.zonesById.get(zoneId);
      return zone
        ? {bounds: getZoneBoundingBox(zone), maxZoom: MAX_AREA_ZOOM}
        : null;
    })
    .with({kind: 'geometry'}, ({geometry}) => ({
      bounds: getGeometryBoundingBox(geometry),
      maxZoom: MAX_AREA_ZOOM,
    }))
    .with({kind: 'point'}, ({position}) => ({
      bounds: getBoundingBox([position]),
      maxZoom: POINT_ZOOM,
    }))
    .with({kind: 'ownPosition'}, ({position}) => ({
      bounds: getBoundingBox([position]),
      maxZoom: OWN_POSITION_ZOOM,
    }))
    .exhaustive();
}

interface FocusFit {
  focus: MapFocus | null;
  /** Where the map was left; `null` on the first launch. */
  initialCamera: MapCamera | null;
  fit: MapFit | null;
}

/** A fit is calculated once per focus, so that later route edits and data updates do not move the camera. */
export function useFocusFit(topInset: number): FocusFit {
  const store = useStore();
  const focus = useAtomValue(mapFocusAtom);
  const {index: zoneIndex} = useAirspace();

  function createFit(fitFocus: MapFocus): MapFit | null {
    const target = getTarget(
      fitFocus,
      store.get(activeRouteAtom).points,
      zoneIndex,
    );
    return (
      target && {
        ...target,
        insets: {...FIT_MARGINS, top: FIT_MARGINS.top + topInset},
      }
    );
  }

  const [state, setState] = useState((): FocusFit => {
    const initialCamera = store.get(mapCameraAtom);
    const countryFit = {
      bounds: POLAND_BOUNDS,
      maxZoom: MAX_ZOOM,
      insets: {...COUNTRY_MARGINS, top: topInset},
    };
    return {
      focus: null,
      initialCamera,
      fit: initialCamera ? null : (createFit({kind: 'route'}) ?? countryFit),
    };
  });
  if (focus !== state.focus) {
    setState({...state, focus, fit: focus && createFit(focus)});
  }
  return state;
}
