import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
} from 'react-native-permissions';

import {nativeLocation} from './nativeLocation';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const COORDS = {
  latitude: 52,
  longitude: 20,
  accuracy: 5,
  altitude: 800,
  heading: 90,
  speed: 50,
};

function startWatch(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onFix = jest.fn();
  const onError = jest.fn();
  const stopWatch = nativeLocation.watchFixes(onFix, onError);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return {onFix, onError, stopWatch, emitPosition, emitError, options};
}

it('asks for a precise uncached fix every second, also when stationary', () => {
  expect(startWatch('android').options).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  });
});

it('releases the receiver when the watch stops', () => {
  startWatch('ios').stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

it('marks an Android altitude as ellipsoid height', () => {
  const {onFix, emitPosition} = startWatch('android');

  emitPosition({coords: COORDS, timestamp: 7});

  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({
      altitudeM: 800,
      altitudeDatum: 'ELLIPSOID',
      timeMs: 7,
    }),
  );
});

it('turns the negative values of iOS into null', () => {
  const {onFix, emitPosition} = startWatch('ios');

  emitPosition({
    coords: {...COORDS, altitudeAccuracy: -1, heading: -1, speed: -1},
    timestamp: 7,
  });

  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({
      altitudeM: null,
      speedMps: null,
      trackTrueDeg: null,
    }),
  );
});

it.each([
  [1, 'User denied access to location services.', 'DENIED'],
  [2, 'No location provider available.', 'DENIED'],
  [2, 'Provider gps is temporarily unavailable.', 'NO_SIGNAL'],
])('reports error %d "%s" as %s', (code, message, expected) => {
  const {onError, emitError} = startWatch('android');

  emitError({code, message, PERMISSION_DENIED: 1});

  expect(onError).toHaveBeenCalledWith(expected);
});

it('reports coarse-only permission on Android as approximate', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  checkMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await nativeLocation.getPermission()).toBe('APPROXIMATE');
});

it('reports reduced accuracy on iOS as approximate', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await nativeLocation.getPermission()).toBe('APPROXIMATE');
});

it('requests no fix without permission', async () => {
  checkMultiple.mockResolvedValueOnce({
    [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: 'blocked',
  });

  expect(await nativeLocation.getCurrentFix()).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

it('takes a network fix while GPS has no reply', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (emitPosition, _emitError, {enableHighAccuracy}) => {
      if (!enableHighAccuracy) {
        emitPosition({coords: COORDS, timestamp: 7});
      }
    },
  );

  expect(await nativeLocation.getCurrentFix()).toMatchObject({
    lat: 52,
    lon: 20,
  });
});

it('has no fix when both providers fail', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (_emitPosition, emitError) => emitError({code: 3}),
  );

  expect(await nativeLocation.getCurrentFix()).toBeNull();
});
