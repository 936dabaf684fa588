import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/platform/LocationService';

const PARKED_POSITION = {lat: 52.269, lon: 20.907};

/** `?location=denied` in the preview's address denies the permission. */
async function getPermission(): Promise<LocationPermission> {
  return new URLSearchParams(window.location.search).get('location') ===
    'denied'
    ? 'DENIED'
    : 'GRANTED';
}

function createFix(): LocationFix {
  return {
    ...PARKED_POSITION,
    accuracyM: 5,
    altitudeM: 107,
    altitudeDatum: 'MSL',
    speedMps: 0,
    trackTrueDeg: null,
    timeMs: Date.now(),
  };
}

export const previewLocation: LocationService = {
  getPermission,
  requestPermission: getPermission,
  getCurrentFix: async () =>
    (await getPermission()) === 'DENIED' ? null : createFix(),
  watchFixes(onFix) {
    const timer = setInterval(() => onFix(createFix()), 1000);
    return () => clearInterval(timer);
  },
};
