import {DAY_MS} from '@/domain/time';
import type {FuelPrice} from '@/generated';

const STALE_PRICE_AGE_MS = 7 * DAY_MS;

export function isPriceStale(price: FuelPrice, nowMs: number): boolean {
  return nowMs - Date.parse(price.priceUpdatedAt) > STALE_PRICE_AGE_MS;
}
