import {parseTakeOff, resolveTakeOff} from './takeOff';

const NOW_MS = Date.parse('2027-03-27T06:00Z');
const CLOCK_CHANGE_DAY_MS = Date.parse('2027-03-28T10:00Z');

it.each([
  [null, {kind: 'now', timeMs: 1000}],
  [2000, {kind: 'planned', timeMs: 2000}],
  [500, {kind: 'expired', timeMs: 1000}],
])('resolves the saved take-off time %p', (takeOffMs, expected) => {
  expect(resolveTakeOff(takeOffMs, 1000)).toEqual(expected);
});

it.each(['09:00', '9.00', '0900', '900', '9', ' 9:00 LT'])(
  'reads %j as 08:00Z in winter time',
  text => {
    expect(parseTakeOff(NOW_MS, text, NOW_MS)).toEqual({
      ok: true,
      timeMs: Date.parse('2027-03-27T08:00Z'),
    });
  },
);

it('reads 09:00 as 07:00Z on the first day of summer time', () => {
  expect(parseTakeOff(CLOCK_CHANGE_DAY_MS, '09:00', NOW_MS)).toEqual({
    ok: true,
    timeMs: Date.parse('2027-03-28T07:00Z'),
  });
});

it('refuses the hour that the clock change skips', () => {
  expect(parseTakeOff(CLOCK_CHANGE_DAY_MS, '02:30', NOW_MS)).toEqual({
    ok: false,
    error: 'timeSkipped',
  });
});

it('refuses a time in the past', () => {
  expect(parseTakeOff(NOW_MS, '06:59', NOW_MS)).toEqual({
    ok: false,
    error: 'timeInPast',
  });
});

it.each(['', '24:00', '09:60', '9:5', '0800Z'])('refuses the time %j', text => {
  expect(parseTakeOff(NOW_MS, text, NOW_MS)).toEqual({
    ok: false,
    error: 'timeInvalid',
  });
});
