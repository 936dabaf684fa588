import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/platform/LocationService';

/** Neither platform reports a change of the permission or of the location switch. */
const PERMISSION_POLL_INTERVAL_MS = 3000;

/**
 * Prompts once, then keeps a watch running whenever location is available. Switched-off location
 * is reported as `DENIED`. Returns the function that releases the receiver.
 */
export function watchLocation(
  location: LocationService,
  onFix: (fix: LocationFix) => void,
  onPermission: (permission: LocationPermission) => void,
): () => void {
  let isActive = true;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatch: (() => void) | null = null;
  /** The permission that the watch was started with; `DENIED` if it has failed or never started. */
  let watchPermission: LocationPermission = 'DENIED';

  function restartWatch(permission: LocationPermission): void {
    stopWatch?.();
    watchPermission = permission;
    stopWatch =
      permission === 'DENIED'
        ? null
        : location.watchFixes(
            fix => {
              onPermission(permission);
              onFix(fix);
            },
            error => {
              if (error === 'DENIED') {
                watchPermission = 'DENIED';
                // Android refuses a GPS watch under approximate permission with the same error.
                onPermission(
                  permission === 'APPROXIMATE' ? permission : 'DENIED',
                );
              }
            },
          );
  }

  async function pollPermission(
    request: Promise<LocationPermission>,
  ): Promise<void> {
    const permission = await request.catch(() => watchPermission);
    if (!isActive) {
      return;
    }
    // A new watch may fail again at once, so it counts only after a fix or a whole interval.
    if (permission === 'DENIED' || permission === watchPermission) {
      onPermission(permission);
    }
    if (permission !== watchPermission) {
      restartWatch(permission);
    }
    pollTimer = setTimeout(
      () => pollPermission(location.getPermission()),
      PERMISSION_POLL_INTERVAL_MS,
    );
  }

  void pollPermission(location.requestPermission());
  return () => {
    isActive = false;
    clearTimeout(pollTimer);
    stopWatch?.();
  };
}
