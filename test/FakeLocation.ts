import type {
  LocationError,
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/platform/LocationService';

/** A receiver that delivers what the test emits. */
export class FakeLocation implements LocationService {
  private watch: {
    onFix: (fix: LocationFix) => void;
    onError: (error: LocationError) => void;
  } | null = null;

  constructor(public permission: LocationPermission = 'GRANTED') {}

  get isWatching(): boolean {
    return this.watch !== null;
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  requestPermission(): Promise<LocationPermission> {
    return this.getPermission();
  }

  async getCurrentFix(): Promise<null> {
    return null;
  }

  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): () => void {
    this.watch = {onFix, onError};
    return () => {
      this.watch = null;
    };
  }

  emitFix(fix: LocationFix): void {
    this.watch?.onFix(fix);
  }

  emitError(error: LocationError): void {
    this.watch?.onError(error);
  }
}
