import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '../LocationService';

// The library's own iOS request never calls back once the pilot has answered, so react-native-permissions asks.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

// The defaults (100 m, 10 s, any cached fix) would read as "No GPS" in a parked aircraft.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};
const SINGLE_FIX_OPTIONS = {
  timeout: 15_000,
  maximumAge: 60_000,
};

function getSystemPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

async function getPermission(): Promise<LocationPermission> {
  const statuses = await checkMultiple(getSystemPermissions());
  if (!Object.values(statuses).includes(RESULTS.GRANTED)) {
    return 'DENIED';
  }
  const isPrecise =
    Platform.OS === 'ios'
      ? (await checkLocationAccuracy()) === 'full'
      : statuses[PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
  return isPrecise ? 'GRANTED' : 'APPROXIMATE';
}

function convertToFix({coords, timestamp}: GeolocationResponse): LocationFix {
  const isIos = Platform.OS === 'ios';
  // iOS marks an invalid value with a negative number. Android reports a missing altitude as 0.
  const hasAltitude = isIos
    ? (coords.altitudeAccuracy ?? -1) > 0
    : coords.altitude !== 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy < 0 ? Infinity : coords.accuracy,
    altitudeM: hasAltitude ? coords.altitude : null,
    altitudeDatum: isIos ? 'MSL' : 'ELLIPSOID',
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    trackTrueDeg:
      coords.heading !== null && coords.heading >= 0 ? coords.heading : null,
    timeMs: timestamp,
  };
}

function requestFix(enableHighAccuracy: boolean): Promise<LocationFix> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      position => resolve(convertToFix(position)),
      reject,
      {...SINGLE_FIX_OPTIONS, enableHighAccuracy},
    ),
  );
}

export const nativeLocation: LocationService = {
  getPermission,
  async requestPermission() {
    await requestMultiple(getSystemPermissions());
    return getPermission();
  },
  async getCurrentFix() {
    if ((await getPermission()) === 'DENIED') {
      return null;
    }
    // On Android each request uses one provider. GPS fails indoors or with approximate permission,
    // and the network provider fails offline.
    return Promise.any([requestFix(true), requestFix(false)]).catch(() => null);
  },
  watchFixes(onFix, onError) {
    const watchId = Geolocation.watchPosition(
      position => onFix(convertToFix(position)),
      error => {
        // Android reports switched-off location as POSITION_UNAVAILABLE, with this message.
        const isOff =
          error.code === error.PERMISSION_DENIED ||
          error.message.startsWith('No location provider');
        onError(isOff ? 'DENIED' : 'NO_SIGNAL');
      },
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
