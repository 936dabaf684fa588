import {SEARCH_SOURCES} from '../../../test/fixtures/searchSources';
import {findNearestPoint} from './findNearestPoint';
import {buildSearchIndex} from './searchIndex';
import {POINT_CATEGORIES} from './searchItem';
import {type SearchQuery, searchItems} from './searchItems';

const index = buildSearchIndex(SEARCH_SOURCES);
const WARSAW = {lat: 52.2, lon: 20.9};

function searchLabels(query: SearchQuery): string[] {
  return searchItems(index, query).map(({item}) => item.label);
}

describe('searchItems', () => {
  it.each([
    ['lodz', 'EPLL'],
    ['ŁÓDŹ', 'EPLL'],
    ['maslow', 'EPKA'],
    ['ep bc', 'EPBC'],
    ['nowemia', 'Nowe Miasto'],
    ['balice krakow', 'EPKK'],
    ['most', 'Most'],
    ['TSA 2', 'EPTS2'],
    ['tsa02', 'EPTS2'],
    ['EPTS2', 'EPTS2'],
    ['TS 02B', 'EPTS2B'],
    ['r42', 'EPR 42'],
    ['matz', 'CTR EPDE'],
    ['mctr', 'CTR EPDE'],
    ['ctr krakow', 'CTR EPKK'],
  ])('finds %j as %s', (text, label) => {
    expect(searchLabels({text})[0]).toBe(label);
  });

  it('puts an exact code before a nearer match', () => {
    expect(
      searchLabels({
        text: 'epkk',
        origin: WARSAW,
        categories: POINT_CATEGORIES,
      }),
    ).toEqual(['EPKK', 'EPKK hangar']);
  });

  it('orders points of the same name by distance', () => {
    const hits = searchItems(index, {text: 'nov', origin: {lat: 50, lon: 20}});
    expect(hits.map(({item}) => item.id)).toEqual([
      'navPoint:EPKK-N',
      'navPoint:EPBC-N',
    ]);
  });

  it('narrows a VFR point by its aerodrome', () => {
    expect(
      searchItems(index, {text: 'epkk nov'}).map(({item}) => item.id),
    ).toEqual(['navPoint:EPKK-N']);
  });

  it('lists a category in numeric order for empty text', () => {
    expect(searchLabels({text: '', categories: ['TSA']})).toEqual([
      'EPTS2',
      'EPTS2B',
      'EPTS20',
    ]);
  });

  it('stops at the limit', () => {
    expect(searchLabels({text: 'ep', limit: 3})).toHaveLength(3);
  });

  it.each(['', 'e', '.*', 'qqq'])('finds nothing for %j', text => {
    expect(searchLabels({text})).toEqual([]);
  });
});

describe('findNearestPoint', () => {
  it('returns the nearest of several points within the radius', () => {
    expect(findNearestPoint(index, {lat: 52.28, lon: 20.9}, 10)?.label).toBe(
      'EPBC',
    );
  });

  it('returns null beyond the radius', () => {
    expect(findNearestPoint(index, {lat: 52.28, lon: 20.91}, 0.3)).toBeNull();
  });
});
