import {createLegCache, type LegEnds, listLegEnds} from './legCache';

function createLegs(latitudes: number[]): LegEnds[] {
  return listLegEnds(latitudes.map(lat => ({lat, lon: 20})));
}

function createCache() {
  const calculateValue = jest.fn(
    (source: string, {from, to}: LegEnds) => `${source} ${from.lat}-${to.lat}`,
  );
  return {calculateValue, getValues: createLegCache(calculateValue)};
}

it('calculates only the legs whose ends changed', () => {
  const {calculateValue, getValues} = createCache();
  getValues('old', createLegs([50, 51, 52]));
  calculateValue.mockClear();

  expect(getValues('old', createLegs([50, 51, 53]))).toEqual([
    'old 50-51',
    'old 51-53',
  ]);
  expect(calculateValue).toHaveBeenCalledTimes(1);
});

it('calculates every leg again for another source', () => {
  const {getValues} = createCache();
  getValues('old', createLegs([50, 51]));

  expect(getValues('new', createLegs([50, 51]))).toEqual(['new 50-51']);
});
