import type {FuelPrice} from '@/generated';

const STALE_PRICE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function isPriceStale(price: FuelPrice, nowMs: number): boolean {
  return nowMs - Date.parse(price.priceUpdatedAt) > STALE_PRICE_AGE_MS;
}
