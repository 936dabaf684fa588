import {z} from 'zod';

/** The names are those of the preview's query parameters. An invalid value falls back to its default. */
export const simulatorSettingsSchema = z.object({
  location: z
    .enum(['granted', 'denied', 'approximate', 'no-signal'])
    .catch('granted'),
  /** Simulated seconds per second. At 0 the fixes repeat one position. */
  rate: z.coerce.number().int().min(0).max(120).catch(1),
  /** NM right of the route; negative is left. */
  drift: z.coerce.number().catch(0),
  /** Degrees per second. */
  turnRate: z.coerce.number().positive().catch(3),
  /** In kt; null is the route's cruise speed. */
  speed: z.coerce.number().min(0).nullable().catch(null),
  /** In ft; null is the altitude of each leg. */
  altitude: z.coerce.number().nullable().catch(null),
});

export type SimulatorSettings = z.infer<typeof simulatorSettingsSchema>;

/** `window.flightSimulator`, for the browser console and Playwright. */
export interface SimulatorApi {
  configure(changes: Partial<SimulatorSettings>): void;
  /** Flies that long at once, with a fix for every simulated second. */
  advance(seconds: number): void;
  isWatching(): boolean;
}

declare global {
  interface Window {
    flightSimulator: SimulatorApi;
  }
}
