import {isFarFromPoland} from './coverage';

it.each([
  ['Warsaw', {lat: 52.17, lon: 20.97}, false],
  ['Berlin', {lat: 52.36, lon: 13.5}, false],
  ['Vienna', {lat: 48.11, lon: 16.57}, true],
  ['Warsaw with swapped coordinates', {lat: 20.97, lon: 52.17}, true],
])('checks whether %s is beyond the margin', (_name, position, expected) => {
  expect(isFarFromPoland(position)).toBe(expected);
});
