import {convertLocalClockToMs, getLocalClock, getUtcClock} from '.';

const parseClock = text => getUtcClock(Date.parse(`${text}Z`));

it.each([
  ['2027-03-27T09:00', '2027-03-27T08:00Z'],
  ['2027-03-28T09:00', '2027-03-28T07:00Z'],
  ['2027-10-31T09:00', '2027-10-31T08:00Z'],
])('converts %s LT to %s', (localText, expectedUtc) => {
  expect(convertLocalClockToMs(parseClock(localText))).toBe(
    Date.parse(expectedUtc),
  );
});

it('agrees with the time zone database for every hour of a year', () => {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Warsaw',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const hours = Array.from({length: 365 * 24}, (_, index) =>
    Date.UTC(2027, 0, 1, index),
  );

  const mismatches = hours.filter(
    timeMs =>
      getLocalClock(timeMs).format('YYYY-MM-DD HH:mm') !==
      format.format(timeMs),
  );

  expect(mismatches).toEqual([]);
});
