import {
  countActiveFilters,
  DEFAULT_LAYER_SETTINGS,
  parseCeiling,
} from './layerSettings';

it.each([
  ['2 500', 2500],
  ['4500 ft', 4500],
  ['FL65', 6500],
  ['0', 0],
  [' ', null],
])('reads the ceiling %j', (text, ceilingFt) => {
  expect(parseCeiling(text, 'ft')).toEqual({ceilingFt});
});

it.each(['high', '-100', '66001'])('refuses the ceiling %j', text => {
  expect(parseCeiling(text, 'ft')).toBeNull();
});

it('counts everything that is hidden', () => {
  expect(countActiveFilters(DEFAULT_LAYER_SETTINGS)).toBe(0);
  expect(
    countActiveFilters({
      hiddenZoneTypes: ['TSA', 'TRA'],
      hiddenPointLayers: ['IFR'],
      showsFuel: false,
      showsWeather: false,
      ceilingFt: 0,
    }),
  ).toBe(6);
});
