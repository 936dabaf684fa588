import {SEARCH_SOURCES} from '../../../test/fixtures/searchSources';
import {buildSearchIndex} from './searchIndex';
import {suggestPoints} from './suggestPoints';

const index = buildSearchIndex(SEARCH_SOURCES);

it.each([
  ['EPBC EPPT EPKP', ['EPBC', 'EPPT', 'EPKP']],
  ['epbc-eppt,epkp\r\n', ['EPBC', 'EPPT', 'EPKP']],
  ['EPBC DCT EPPT → EPKP', ['EPBC', 'EPPT', 'EPKP']],
  ['EPBC Nowe Miasto Kielce-Masłów', ['EPBC', 'Nowe Miasto', 'EPKA']],
  [
    'EPBC 521000N 0205800E 51,5 20,5 EPKP',
    ['EPBC', '521000N 0205800E', '513000N 0203000E', 'EPKP'],
  ],
  ['52.1667 20.9667', ['521000N 0205800E']],
])('resolves %j to its points', (text, labels) => {
  expect(suggestPoints(index, text, null)).toMatchObject({
    kind: 'points',
    points: labels.map(label => ({label})),
  });
});

it('resolves a repeated name to the point nearest the previous one', () => {
  expect(suggestPoints(index, 'N EPBC EPKK NOVEMBER', null)).toMatchObject({
    points: [
      {refId: 'EPBC-N'},
      {refId: 'EPBC'},
      {refId: 'EPKK'},
      {refId: 'EPKK-N'},
    ],
  });
});

it('suggests points but no zones for part of a name', () => {
  expect(suggestPoints(index, 'krak', null)).toMatchObject({
    kind: 'hits',
    hits: [{item: {label: 'EPKK'}}, {item: {label: 'EPKP'}}],
  });
});

it.each([
  ['EPBC QQQQQ EPKP', {code: 'unknownPoint', token: 'QQQQQ'}],
  [
    '526000N 0205800E',
    {code: 'invalidCoordinates', cause: 'minutesOutOfRange'},
  ],
  ['52.16', {code: 'invalidCoordinates', cause: 'unrecognized'}],
  ['EPBC EPPT '.repeat(26), {code: 'tooManyPoints'}],
])('names the cause for invalid input %#', (text, error) => {
  expect(suggestPoints(index, text, null)).toEqual({kind: 'error', error});
});

it.each(['E', '--'])('suggests nothing for %j', text => {
  expect(suggestPoints(index, text, null)).toEqual({kind: 'none'});
});
