import fc from 'fast-check';

import {
  createGpx,
  FILE_POSITIONS,
  FLIGHT_PLAN_FILES,
} from '../../../test/fixtures/flightPlanFiles';
import {ImportError} from './flightPlan';
import {parseFlightPlan} from './parseFlightPlan';

const {skyDemon, gpx, garmin, littleNavmap, msfs, kml} = FLIGHT_PLAN_FILES;
const parseText = text => parseFlightPlan(Buffer.from(text));

function getProblem(content) {
  try {
    parseText(content);
    return null;
  } catch (error) {
    return error.problem;
  }
}

describe.each(Object.entries(FLIGHT_PLAN_FILES))('%s', (_format, text) => {
  it('gives the positions in route order', () => {
    expect(parseText(text)[0].points).toMatchObject(
      FILE_POSITIONS.map(({lat, lon}) => ({
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      })),
    );
  });

  it.each([
    ['CRLF line ends', Buffer.from(text.replace(/\n/g, '\r\n'))],
    ['a BOM', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['a leading blank line', Buffer.from(`\n${text}`)],
    ['single quotes', Buffer.from(text.replace(/[=]"([^"]*)"/g, "='$1'"))],
    [
      'a namespace prefix',
      Buffer.from(text.replace(/<(\/?)(?=[A-Za-z])/g, '<$1ns:')),
    ],
  ])('gives the same result with %s', (_variant, bytes) => {
    expect(parseFlightPlan(bytes)).toEqual(parseText(text));
  });
});

it.each([
  ['SkyDemon, where MSL means the route level', skyDemon, [1500, 5500]],
  ['GPX, whose ele is not a planned altitude', gpx, [null, null]],
  ['ForeFlight', garmin, [3500, 3500]],
  ['Little Navmap', littleNavmap, [3500, 3500]],
  ['MSFS', msfs, [3500, 3500]],
])('reads the leg altitudes of %s', (_format, text, expected) => {
  expect(parseText(text)[0].legAltitudesFt).toEqual(expected);
});

it('decodes entities and Polish letters in a name', () => {
  expect(parseText(gpx)[0].points[1].label).toBe('Góra & most');
});

it('names a KML point after the placemark at its position', () => {
  expect(parseText(kml)[0].points.map(point => point.label)).toEqual([
    null,
    'MID',
    null,
  ]);
});

it('reads KML tuples that are separated by commas', () => {
  expect(parseText(kml.replace(/(100|900)\s+/g, '$1,'))).toEqual(
    parseText(kml),
  );
});

it('returns every route of a file in order', () => {
  expect(
    parseText(createGpx(FILE_POSITIONS, FILE_POSITIONS.slice(1))).map(
      route => route.points.length,
    ),
  ).toEqual([3, 2]);
});

it.each([
  ['fileTooLarge', Buffer.alloc(5 * 1024 * 1024 + 1, ' ')],
  ['emptyFile', ' \n'],
  ['notXml', 'PK\u0003\u0004'],
  ['iniPlan', '[flightplan]\ntitle=EPBC to EPKP'],
  ['unsupportedEncoding', Buffer.from(gpx, 'latin1')],
  [
    'entityDeclaration',
    '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>',
  ],
  ['malformedXml', gpx.slice(0, -20)],
  ['unknownFormat', '<html></html>'],
  ['emptyPlan', '<gpx><rte/></gpx>'],
  ['trackOnly', '<gpx><trk/></gpx>'],
  ['waypointsOnly', '<gpx><wpt lat="52" lon="20"/></gpx>'],
  ['missingCoordinates', gpx.replace('lat="52" ', '')],
  ['invalidCoordinates', gpx.replace('lat="52"', 'lat="95"')],
  ['ambiguousPoint', garmin.replace(/<route-point>.*\n/, '')],
])('refuses with %s', (code, content) => {
  expect(getProblem(content)).toMatchObject({code});
});

it('does not drop a departure that MSFS names without coordinates', () => {
  expect(
    getProblem(
      msfs.replace(
        '<CruisingAlt>',
        '<DepartureID>EPBC</DepartureID><CruisingAlt>',
      ),
    ),
  ).toEqual({code: 'missingCoordinates', point: 'EPBC'});
});

it('gives one altitude per leg or an ImportError for any damaged file', () => {
  const getOutcome = text => {
    try {
      return parseText(text).every(
        route => route.legAltitudesFt.length === route.points.length - 1,
      );
    } catch (error) {
      return error instanceof ImportError;
    }
  };
  const damagedFiles = fc
    .tuple(
      fc.constantFrom(...Object.values(FLIGHT_PLAN_FILES)),
      fc.nat(700),
      fc.nat(40),
      fc.string(),
    )
    .map(
      ([text, index, length, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + length),
    );

  expect(
    fc.check(fc.property(damagedFiles, getOutcome), {seed: 5, numRuns: 3000})
      .counterexample,
  ).toBeNull();
});
