import {getGroupStatus} from './sourceGroups';

const metar = {
  source: 'metar',
  asOfUtc: '2026-06-01T12:00:00Z',
  lastError: null,
};
const taf = {
  source: 'taf',
  asOfUtc: '2026-06-01T09:00:00Z',
  lastError: 'provider answered 503',
};

it('reports the oldest time and any failure in the group', () => {
  expect(getGroupStatus(['metar', 'taf'], [metar, taf])).toEqual({
    asOfMs: Date.parse(taf.asOfUtc),
    isFailing: true,
  });
});

it('has no time while one source is missing', () => {
  expect(getGroupStatus(['metar', 'taf'], [metar]).asOfMs).toBeNull();
});
