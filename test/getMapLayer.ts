import {screen} from '@testing-library/react-native';

import type {MapLayer} from '@/platform/MapView';

/** A layer that the rendered `FakeMapView` has received. */
export function getMapLayer(key: string): MapLayer {
  return screen
    .getByTestId('map')
    .props.layers.find((layer: MapLayer) => layer.key === key);
}
