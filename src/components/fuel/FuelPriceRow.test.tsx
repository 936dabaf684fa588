import {screen} from '@testing-library/react-native';

import {DAY_MS} from '@/domain/time';
import type {FuelPrice} from '@/generated';

import {renderWithProviders} from '../../../test/renderWithProviders';
import {FuelPriceRow} from './FuelPriceRow';

function renderPrice(fields: Partial<FuelPrice>) {
  renderWithProviders(
    <FuelPriceRow
      price={{
        fuel: 'UL91',
        pricePln: 10.9,
        quantityL: 3200,
        priceUpdatedAt: new Date().toISOString(),
        ...fields,
      }}
    />,
  );
}

it('shows a current price and quantity', () => {
  renderPrice({});
  expect(screen.getByText('10.90 zł/L')).toBeTruthy();
  expect(screen.getByText(/3,200 L available/)).toBeTruthy();
  expect(screen.queryByText('Stale')).toBeNull();
});

it('never shows an unknown quantity as 0 L', () => {
  renderPrice({quantityL: null});
  expect(screen.getByText(/Quantity unknown/)).toBeTruthy();
  expect(screen.queryByText(/0 L|Out of fuel/)).toBeNull();
});

it('flags an empty tank', () => {
  renderPrice({quantityL: 0});
  expect(screen.getByText('Out of fuel')).toBeTruthy();
});

it('flags a price older than 7 days', () => {
  renderPrice({
    priceUpdatedAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
  });
  expect(screen.getByText('Stale')).toBeTruthy();
});
