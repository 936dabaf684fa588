import {getPlanDay} from '@/domain/airspace';

export function floorTime(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}

/** Start of the use plan (06:00Z to 06:00Z) that covers `timeMs`. */
export function getPlanStartMs(timeMs: number): number {
  return getPlanDay(timeMs).fromMs;
}

export function formatIso(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', 'Z');
}

/** The `DDHHMM` group of weather messages. */
export function formatDayTime(timeMs: number): string {
  return formatIso(timeMs).slice(8, 16).replace(/\D/g, '');
}

export function convertToUnixSeconds(timeUtc: string): number {
  return Math.floor(Date.parse(timeUtc) / 1000);
}
