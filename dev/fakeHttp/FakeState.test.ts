import {FakeState} from './FakeState';

afterEach(() => jest.useRealTimers());

it.each([
  ['12:00', '12:59', '12:00'],
  ['12:00', '13:00', '13:00'],
  ['05:50', '06:00', '06:00'],
])('started at %sZ, at %sZ generates data for %sZ', (start, now, expected) => {
  const parseTime = (time: string): number =>
    Date.parse(`2027-01-11T${time}:00Z`);
  jest.useFakeTimers({now: parseTime(start)});
  expect(new FakeState().getSampleTimeMs(parseTime(now))).toBe(
    parseTime(expected),
  );
});
