import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';

import {getDestination} from '@/domain/geo';
import {
  createProjection,
  NO_INSETS,
  type MapCamera,
} from '@/domain/mapOverlays';
import {createAerodromePoint} from '@/domain/route/routePoint';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {getMapLayer} from '../../../test/getMapLayer';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {
  AirspaceMap,
  type AirspaceMapProps,
  type MapControl,
} from './AirspaceMap';

const EPKK = getAerodrome('EPKK');
const CAMERA: MapCamera = {
  center: {lat: EPKK.lat, lon: EPKK.lon},
  zoom: 9,
  headingDeg: 0,
};
const FIT = {
  bounds: {south: 49.6, north: 50.6, west: 19.7, east: 19.9},
  insets: NO_INSETS,
  maxZoom: 12,
};

function resizeMap(height: number): void {
  fireEvent(screen.getByTestId('airspace-map'), 'layout', {
    nativeEvent: {layout: {width: 390, height}},
  });
}

async function renderMap(props: AirspaceMapProps): Promise<void> {
  renderWithProviders(<AirspaceMap initialCamera={CAMERA} {...props} />);
  resizeMap(700);
  await screen.findByText('Sample data – not for flight');
  await waitFor(() =>
    expect(getMapLayer('airspace').polygons).not.toHaveLength(0),
  );
}

const getCamera = (): MapCamera => screen.getByTestId('map').props.camera;

it('keeps the other layers when the live layer changes and the camera follows', async () => {
  const ref = createRef<MapControl>();
  await renderMap({ref});
  const [airspaceLayer, markerLayer] = [
    getMapLayer('airspace'),
    getMapLayer('markers'),
  ];
  const liveLayer = {key: 'live', polygons: [], polylines: [], markers: []};

  screen.rerender(
    <AirspaceMap ref={ref} initialCamera={CAMERA} liveLayer={liveLayer} />,
  );
  act(() =>
    ref.current!.moveCamera(
      {center: getDestination(EPKK, 90, 0.03), headingDeg: 2},
      1000,
    ),
  );

  expect(getMapLayer('live')).toBe(liveLayer);
  expect(getCamera().headingDeg).toBe(2);
  expect(getMapLayer('airspace')).toBe(airspaceLayer);
  expect(getMapLayer('markers')).toBe(markerLayer);
});

it('draws the active leg heavier than the route', async () => {
  const points = ['EPKA', 'EPKP', 'EPNT'].map(icao =>
    createAerodromePoint(getAerodrome(icao)),
  );
  await renderMap({route: {points}, activeLegIndex: 1});
  const [route, activeLeg] = ['route', 'activeLeg'].map(key =>
    getMapLayer('route').polylines.find(line => line.key === key)!,
  );
  expect(activeLeg.positions).toEqual(points.slice(1));
  expect(activeLeg.width).toBeGreaterThan(route.width);
});

it('reports the pressed aerodrome', async () => {
  const onAerodromePress = jest.fn();
  await renderMap({onAerodromePress});
  fireEvent.press(await screen.findByLabelText(/^EPKK/));
  expect(onAerodromePress).toHaveBeenCalledWith(
    expect.objectContaining({icao: 'EPKK'}),
  );
});

it('snaps only to a drawn point near the position', async () => {
  const ref = createRef<MapControl>();
  await renderMap({ref});
  await screen.findByLabelText(/^EPKK/);
  expect(ref.current!.findSnapPoint(getDestination(EPKK, 0, 1))?.label).toBe(
    'EPKK',
  );
  expect(ref.current!.findSnapPoint(getDestination(EPKK, 0, 3))).toBeNull();
});

it('keeps bounds fitted through a resize', async () => {
  await renderMap({fit: FIT});
  resizeMap(400);
  const project = createProjection({
    camera: getCamera(),
    size: {width: 390, height: 400},
  });
  expect(project({lat: FIT.bounds.south, lon: 19.8}).y).toBeCloseTo(400);
});

it('leaves the camera alone on a resize after a pan', async () => {
  await renderMap({fit: FIT});
  const camera = getCamera();
  fireEvent(screen.getByTestId('map'), 'userPan');
  resizeMap(400);
  expect(getCamera()).toBe(camera);
});
