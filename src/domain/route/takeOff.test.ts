import {parseTimeOfDay, resolveTakeOff} from './takeOff';

it.each([
  [null, {kind: 'now', timeMs: 1000}],
  [2000, {kind: 'planned', timeMs: 2000}],
  [500, {kind: 'expired', timeMs: 1000}],
])('resolves the saved take-off time %p', (takeOffMs, expected) => {
  expect(resolveTakeOff(takeOffMs, 1000)).toEqual(expected);
});

it.each(['09:05', '9.05', '0905', '905', ' 9:05 LT'])(
  'reads the time %j',
  text => {
    expect(parseTimeOfDay(text)).toEqual({hour: 9, minute: 5});
  },
);

it.each(['', '24:00', '09:60', '9:5', '0800Z'])('refuses the time %j', text => {
  expect(parseTimeOfDay(text)).toBeNull();
});
