import type {LocationFix} from '@/domain/flightTracking';

export type {LocationFix};

export type LocationPermission = 'GRANTED' | 'APPROXIMATE' | 'DENIED';

/** `DENIED`: no permission, or location is switched off. `NO_SIGNAL`: no fix for now. */
export type LocationError = 'DENIED' | 'NO_SIGNAL';

export interface LocationService {
  /** Never prompts. `DENIED` until the pilot has been asked. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the pilot has not answered it yet. */
  requestPermission(): Promise<LocationPermission>;
  /** Never prompts. Resolves to `null` without permission or without a fix. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Delivers a fix every second until the returned function is called. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): () => void;
}
