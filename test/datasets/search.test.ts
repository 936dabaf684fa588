import {type SearchIndex, buildSearchIndex} from '@/domain/search/searchIndex';
import {POINT_CATEGORIES} from '@/domain/search/searchItem';
import {MAX_SUGGESTION_COUNT, searchItems} from '@/domain/search/searchItems';
import {suggestPoints} from '@/domain/search/suggestPoints';
import type {AerodromesResponse, NavPointsResponse} from '@/generated';

import {fetchJson, fetchZones} from '../../dev/inspect/serverData';

const API_URL = process.env.API_URL!;
let index: SearchIndex;

beforeAll(async () => {
  const {aerodromes} = await fetchJson<AerodromesResponse>(
    API_URL,
    '/aerodromes',
  );
  const {navPoints} = await fetchJson<NavPointsResponse>(API_URL, '/navpoints');
  index = buildSearchIndex({
    aerodromes,
    navPoints,
    zones: await fetchZones(API_URL),
  });
});

it('finds every item by its label, or by its name if the label is one letter', () => {
  const missingItems = index.items.filter(item => {
    const text =
      item.kind === 'navPoint' && item.label.length === 1
        ? item.navPoint.name
        : item.label;
    return !searchItems(index, {text}).some(hit => hit.item === item);
  });
  expect(missingItems.map(item => item.label)).toEqual([]);
});

it('suggests every ICAO code first', () => {
  const codes = index.items.flatMap(item =>
    item.kind === 'aerodrome' ? (item.aerodrome.icao ?? []) : [],
  );
  const firstLabels = codes.map(
    text =>
      searchItems(index, {
        text,
        categories: POINT_CATEGORIES,
        origin: {lat: 52, lon: 19},
      })[0].item.label,
  );
  expect(firstLabels).toEqual(codes);
});

it.each([
  ['lodz', 'EPLL'],
  ['maslow', 'EPKA'],
  ['TSA 2', 'EPTS2B'],
  ['tsa02', 'EPTS2B'],
  ['EPTS2', 'EPTS2B'],
])('finds %j as %s', (text, label) => {
  const hits = searchItems(index, {text, limit: MAX_SUGGESTION_COUNT});
  expect(hits.map(hit => hit.item.label)).toContain(label);
});

it('suggests the NOVEMBER of the previous aerodrome first', () => {
  const [{item: aerodrome}] = searchItems(index, {text: 'EPLL'});
  const suggestions = suggestPoints(index, 'november', aerodrome.position);
  expect(suggestions.kind === 'hits' && suggestions.hits[0].item).toMatchObject(
    {
      parentAerodromes: expect.arrayContaining([
        expect.objectContaining({icao: 'EPLL'}),
      ]),
    },
  );
});
