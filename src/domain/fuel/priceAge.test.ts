import type {FuelPrice} from '@/generated';

import {isPriceStale} from './priceAge';

const price: FuelPrice = {
  fuel: 'UL91',
  pricePln: 10.9,
  quantityL: null,
  priceUpdatedAt: '2026-06-01T12:00:00Z',
};

it('keeps a price current at exactly 7 days', () => {
  expect(isPriceStale(price, Date.parse('2026-06-08T12:00:00Z'))).toBe(false);
});

it('marks a price stale after 7 days', () => {
  expect(isPriceStale(price, Date.parse('2026-06-08T12:00:01Z'))).toBe(true);
});
