import {i18n} from '.';
import {createFormatters} from './formatters';

const AVIATION_UNITS = {
  distanceUnit: 'NM',
  speedUnit: 'kt',
  altitudeUnit: 'ft',
};
const english = createFormatters(i18n.getFixedT('en'), 'en', AVIATION_UNITS);
const polishMetric = createFormatters(i18n.getFixedT('pl'), 'pl', {
  distanceUnit: 'km',
  speedUnit: 'km/h',
  altitudeUnit: 'm',
});
const NOW_MS = Date.parse('2027-01-11T13:00Z');

it('rounds a duration once', () => {
  expect(english.formatDuration(119.6)).toBe('2:00 h');
});

it.each([
  [0, '360°M'],
  [359.6, '360°M'],
  [7.2, '007°M'],
])('formats course %d as %s', (courseDeg, expected) => {
  expect(english.formatCourse(courseDeg)).toBe(expected);
});

it.each([
  [0, 'AGL', 'GND'],
  [1000, 'AGL', '1,000 ft AGL'],
  [2500, 'AMSL', '2,500 ft'],
  [9500, 'FL', 'FL095'],
  [99900, 'FL', 'UNL'],
])('formats limit %d %s as %s', (limitFt, reference, expected) => {
  expect(english.formatLimit(limitFt, reference)).toBe(expected);
});

it('converts to the chosen unit with the decimal mark of the language', () => {
  expect(polishMetric.formatDistance(10)).toBe('18,5 km');
});

it('keeps flight levels when altitudes are metric', () => {
  expect(polishMetric.formatLimit(9500, 'FL')).toBe('FL095');
});

it('shows no minus sign on a value that rounds to zero', () => {
  expect(english.formatDistance(-0.01)).toBe('0.0 NM');
});

it('adds the date to a time on another UTC day', () => {
  expect(
    english.formatUtcDateTime(Date.parse('2027-01-12T08:00Z'), NOW_MS),
  ).toBe('12 Jan 08:00Z');
});

it('names the day by Polish local time', () => {
  expect(english.formatLocalDay(Date.parse('2027-01-11T23:30Z'), NOW_MS)).toBe(
    'Tomorrow',
  );
});
