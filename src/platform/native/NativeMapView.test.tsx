import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, Text, View} from 'react-native';

import type {
  MapLayer,
  MapMarker,
  MapViewHandle,
  MapViewProps,
} from '@/platform/MapView';

import {DARK_MAP_STYLE} from './map/googleMapStyles';
import NativeMapView from './NativeMapView';

const mockMap = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
};
const mockRenderPolygon = jest.fn();

function mockCreateView(testID: string, props: object) {
  return <View {...props} testID={testID} />;
}

// The type checker holds the adapter to the library's props and methods; these tests check their values.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  PROVIDER_GOOGLE: 'google',
  default: function MapView({ref, ...props}: {ref: unknown}) {
    require('react').useImperativeHandle(ref, () => mockMap);
    return mockCreateView('map', props);
  },
  Marker: (props: object) => mockCreateView('marker', props),
  Polyline: (props: object) => mockCreateView('polyline', props),
  Polygon: (props: object) => {
    mockRenderPolygon();
    return mockCreateView('polygon', props);
  },
}));

const POSITION = {lat: 52, lon: 20};
const COORDINATE = {latitude: 52, longitude: 20};
const CAMERA = {center: POSITION, zoom: 9, headingDeg: 0};
const NATIVE_CAMERA = {center: COORDINATE, zoom: 9, heading: 0, pitch: 0};
const PRESS_EVENT = {
  nativeEvent: {coordinate: COORDINATE, position: {x: 100, y: 200}},
};
const MARKER: MapMarker = {
  key: 'epwa',
  position: POSITION,
  content: <Text>EPWA</Text>,
  contentKey: 'EPWA',
  size: {width: 40, height: 50},
  anchor: {x: 20, y: 10},
  zIndex: 1,
  isPressable: true,
};
const POLYGON = {
  key: 'ctr',
  outline: [POSITION],
  holes: [[POSITION]],
  strokeColor: '#2563C9',
  strokeWidth: 1.6,
  fillColor: '#2563C921',
  zIndex: 2,
};

function createLayer(fields: Partial<MapLayer>): MapLayer {
  return {key: 'layer', polygons: [], polylines: [], markers: [], ...fields};
}

function createMap(props: Partial<MapViewProps>) {
  return (
    <NativeMapView
      initialCamera={CAMERA}
      layers={[]}
      isDark={false}
      accessibilityLabel="Map"
      {...props}
    />
  );
}

/** Calls the prop that the library would call, without bubbling to the adapter's own props. */
function emitEvent(
  testID: string,
  propName: string,
  ...values: unknown[]
): Promise<void> {
  return act(async () => screen.getByTestId(testID).props[propName](...values));
}

function advanceTimers(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('uses Google Maps with the style of the theme and without tap zoom', () => {
  render(createMap({isDark: true}));
  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    customMapStyle: DARK_MAP_STYLE,
    initialCamera: NATIVE_CAMERA,
    zoomTapEnabled: false,
    moveOnMarkerPress: false,
  });
});

it('draws polygons that take no presses, and great-circle polylines', () => {
  const polyline = {
    key: 'route',
    positions: [POSITION],
    color: '#D6189B',
    width: 3,
    zIndex: 5,
  };
  render(
    createMap({
      layers: [createLayer({polygons: [POLYGON], polylines: [polyline]})],
    }),
  );
  expect(screen.getByTestId('polygon').props).toMatchObject({
    coordinates: [COORDINATE],
    holes: [[COORDINATE]],
    tappable: false,
  });
  expect(screen.getByTestId('polyline').props).toMatchObject({
    coordinates: [COORDINATE],
    strokeColor: '#D6189B',
    geodesic: true,
  });
});

it('does not render an unchanged polygon again', () => {
  render(createMap({layers: [createLayer({polygons: [POLYGON]})]}));
  screen.rerender(
    createMap({
      layers: [createLayer({polygons: [{...POLYGON}], markers: [MARKER]})],
      onPress: jest.fn(),
    }),
  );
  expect(mockRenderPolygon).toHaveBeenCalledTimes(1);
});

it('keeps the order of polygons when the layer reorders them', () => {
  const polygons = [POLYGON, {...POLYGON, key: 'tma', strokeWidth: 1}];
  const listStrokeWidths = () =>
    screen.getAllByTestId('polygon').map(({props}) => props.strokeWidth);
  render(createMap({layers: [createLayer({polygons})]}));
  const strokeWidths = listStrokeWidths();
  screen.rerender(
    createMap({layers: [createLayer({polygons: [...polygons].reverse()})]}),
  );
  expect(listStrokeWidths()).toEqual(strokeWidths);
});

it('remounts a polygon whose z-index changes', () => {
  render(createMap({layers: [createLayer({polygons: [POLYGON]})]}));
  const firstView = screen.getByTestId('polygon');
  screen.rerender(
    createMap({layers: [createLayer({polygons: [{...POLYGON, zIndex: 3}]})]}),
  );
  expect(screen.getByTestId('polygon') === firstView).toBe(false);
});

it('anchors a marker by fractions of its size', () => {
  render(createMap({layers: [createLayer({markers: [MARKER]})]}));
  expect(screen.getByTestId('marker').props).toMatchObject({
    anchor: {x: 0.5, y: 0.2},
    flat: false,
  });
});

it('tracks the view of a marker only after its content changes', () => {
  render(createMap({layers: [createLayer({markers: [MARKER]})]}));
  advanceTimers(1000);
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  screen.rerender(
    createMap({
      layers: [createLayer({markers: [{...MARKER, contentKey: 'EPWA VMC'}]})],
    }),
  );
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(true);
});

it('reports a press and a drop of a marker by its key', async () => {
  const handlers = {
    onMarkerPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
    onPress: jest.fn(),
  };
  render(createMap({layers: [createLayer({markers: [MARKER]})], ...handlers}));
  await emitEvent('marker', 'onPress');
  await emitEvent('map', 'onPress', {
    nativeEvent: {...PRESS_EVENT.nativeEvent, action: 'marker-press'},
  });
  await emitEvent('marker', 'onDragEnd', {
    nativeEvent: {coordinate: {latitude: 51, longitude: 19}},
  });
  advanceTimers(1000);
  expect(handlers.onMarkerPress).toHaveBeenCalledWith('epwa');
  expect(handlers.onMarkerDragEnd).toHaveBeenCalledWith('epwa', {
    lat: 51,
    lon: 19,
  });
  expect(handlers.onPress).not.toHaveBeenCalled();
});

it('applies a camera that was requested before the map was ready', async () => {
  const ref = createRef<MapViewHandle>();
  render(createMap({ref}));
  ref.current!.moveCamera({...CAMERA, headingDeg: 90}, 300);
  expect(mockMap.animateCamera).not.toHaveBeenCalled();
  await emitEvent('map', 'onMapReady');
  expect(mockMap.setCamera).toHaveBeenCalledWith({
    ...NATIVE_CAMERA,
    heading: 90,
  });
});

it('reports the camera when a movement ends', async () => {
  const onCameraIdle = jest.fn();
  mockMap.getCamera.mockResolvedValue({
    ...NATIVE_CAMERA,
    zoom: 7.5,
    heading: 45,
  });
  render(createMap({onCameraIdle}));
  await emitEvent('map', 'onMapReady');
  await emitEvent('map', 'onRegionChangeComplete');
  expect(onCameraIdle).toHaveBeenCalledWith({
    center: POSITION,
    zoom: 7.5,
    headingDeg: 45,
  });
});

it('reports a gesture as a user pan, but not an animation', async () => {
  const onUserPan = jest.fn();
  render(createMap({onUserPan}));
  await emitEvent('map', 'onRegionChangeStart', {}, {isGesture: false});
  expect(onUserPan).not.toHaveBeenCalled();
  await emitEvent('map', 'onRegionChangeStart', {}, {isGesture: true});
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

it('reports a long press', () => {
  const onLongPress = jest.fn();
  render(createMap({onLongPress}));
  fireEvent(screen.getByTestId('map'), 'longPress', PRESS_EVENT);
  expect(onLongPress).toHaveBeenCalledWith(POSITION);
});

describe('on iOS', () => {
  const handlers = {onPress: jest.fn(), onDoublePress: jest.fn()};

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(createMap(handlers));
  });

  it('reads two close presses as one double press', async () => {
    await emitEvent('map', 'onPress', PRESS_EVENT);
    advanceTimers(150);
    await emitEvent('map', 'onPress', PRESS_EVENT);
    advanceTimers(1000);
    expect(handlers.onDoublePress.mock.calls).toEqual([[POSITION]]);
    expect(handlers.onPress).not.toHaveBeenCalled();
  });

  it('reads two slow presses as single presses', async () => {
    await emitEvent('map', 'onPress', PRESS_EVENT);
    advanceTimers(400);
    await emitEvent('map', 'onPress', PRESS_EVENT);
    advanceTimers(400);
    expect(handlers.onPress).toHaveBeenCalledTimes(2);
    expect(handlers.onDoublePress).not.toHaveBeenCalled();
  });

  it('does not read two distant presses as a double press', async () => {
    await emitEvent('map', 'onPress', PRESS_EVENT);
    await emitEvent('map', 'onPress', {
      nativeEvent: {coordinate: COORDINATE, position: {x: 300, y: 200}},
    });
    expect(handlers.onDoublePress).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('reports a double press and undoes its zoom', async () => {
    const onDoublePress = jest.fn();
    render(createMap({onDoublePress}));
    await emitEvent('map', 'onMapReady');
    await emitEvent('map', 'onDoublePress', PRESS_EVENT);
    advanceTimers(1000);
    expect(onDoublePress).toHaveBeenCalledWith(POSITION);
    expect(mockMap.animateCamera).toHaveBeenCalledWith(
      NATIVE_CAMERA,
      expect.anything(),
    );
  });

  it('ends a double press on the camera that its handler asked for', async () => {
    const ref = createRef<MapViewHandle>();
    render(
      createMap({
        ref,
        onDoublePress: () => ref.current!.moveCamera({...CAMERA, zoom: 8}, 250),
      }),
    );
    await emitEvent('map', 'onMapReady');
    await emitEvent('map', 'onDoublePress', PRESS_EVENT);
    advanceTimers(1000);
    expect(mockMap.animateCamera.mock.calls).toEqual([
      [{...NATIVE_CAMERA, zoom: 8}, expect.anything()],
    ]);
  });

  it('applies a camera that was requested while the map was detached', async () => {
    const ref = createRef<MapViewHandle>();
    render(createMap({ref}));
    await emitEvent('map', 'onMapReady');
    ref.current!.moveCamera({...CAMERA, zoom: 11}, 350);
    await emitEvent('map', 'onMapReady');
    expect(mockMap.setCamera).toHaveBeenLastCalledWith({
      ...NATIVE_CAMERA,
      zoom: 11,
    });
  });

  it('reports a press on a label as a press on the map', async () => {
    const onPress = jest.fn();
    render(
      createMap({
        layers: [createLayer({markers: [{...MARKER, isPressable: false}]})],
        onPress,
      }),
    );
    await emitEvent('marker', 'onPress');
    expect(onPress).toHaveBeenCalledWith(POSITION);
  });
});
