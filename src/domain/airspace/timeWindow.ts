import type {TimeWindow} from '@/domain/time';

export type {TimeWindow};

export function toInstant(timeMs: number): TimeWindow {
  return {fromMs: timeMs, toMs: timeMs};
}

/**
 * Here `window` includes its end, so it can be an instant. `period` excludes
 * its end: a plan that ends at 06:00Z does not cover 06:00Z.
 */
export function overlapsWindow(
  period: TimeWindow,
  window: TimeWindow,
): boolean {
  return period.fromMs <= window.toMs && period.toMs > window.fromMs;
}
