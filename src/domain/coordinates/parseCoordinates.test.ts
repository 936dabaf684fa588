import fc from 'fast-check';

import type {Position} from '@/domain/geo';

import {formatCoordinates} from './formatCoordinates';
import {parseCoordinates} from './parseCoordinates';

function expectPosition(
  text: string,
  {lat, lon}: Position,
  digitCount = 4,
): void {
  expect(parseCoordinates(text)).toEqual({
    ok: true,
    position: {
      lat: expect.closeTo(lat, digitCount),
      lon: expect.closeTo(lon, digitCount),
    },
  });
}

describe('parseCoordinates', () => {
  it.each([
    '52.1656 20.9671',
    '52,1656 20,9671',
    '52.1656, 20.9671',
    '52,1656, 20,9671',
    '52.1656,20.9671',
    '52,1656;20,9671',
    'N52.1656 E20.9671',
    'n52.1656 e020.9671',
    '52.1656° N, 20.9671° E',
    '52.1656°, 20.9671°',
    'E20.9671 N52.1656',
    ' (52.1656,\u00a020.9671)\n',
  ])('reads decimal degrees in %j', text => {
    expectPosition(text, {lat: 52.1656, lon: 20.9671});
  });

  it.each([
    '521000N 0205800E',
    '521000n0205800e',
    '521000.00N 205800.00E',
    '5210N02058E',
    'N5210.0 E02058.0',
    `52°10'00"N 20°58'00"E`,
    '52°10′00″N, 020°58′00″E',
    '52°10’00’’N 20°58’00’’E',
    `N52°10.000' E020°58.000'`,
    '52 10 00 N 20 58 00 E',
    '52:10:00N/020:58:00E',
  ])('reads degrees and minutes in %j', text => {
    expectPosition(text, {lat: 52.16667, lon: 20.96667});
  });

  it.each(['-33.5 -70.25', '333000S 0701500W'])(
    'reads south and west in %j',
    text => {
      expectPosition(text, {lat: -33.5, lon: -70.25});
    },
  );

  it.each([
    ['526000N 0205800E', 'minutesOutOfRange'],
    ['521060N 0205800E', 'secondsOutOfRange'],
    ['91 20', 'latitudeOutOfRange'],
    ['52 181', 'longitudeOutOfRange'],
    ['52,1656', 'unrecognized'],
    [`52°10'`, 'unrecognized'],
    ['5210N 2058N', 'unrecognized'],
    ['EPWA', 'unrecognized'],
    ['', 'unrecognized'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseCoordinates(text)).toEqual({ok: false, error});
  });
});

describe('formatCoordinates', () => {
  it('writes the AIP form', () => {
    expect(formatCoordinates({lat: 52.1667, lon: 20.9667})).toBe(
      '521000N 0205800E',
    );
  });

  it('carries rounded seconds into the degrees', () => {
    expect(formatCoordinates({lat: 51.99999, lon: 19.99999})).toBe(
      '520000N 0200000E',
    );
  });

  it('writes any position so that it parses back', () => {
    const positions = fc.record({
      lat: fc.double({min: -90, max: 90, noNaN: true}),
      lon: fc.double({min: -180, max: 180, noNaN: true}),
    });
    fc.assert(
      fc.property(positions, position =>
        expectPosition(formatCoordinates(position), position, 3),
      ),
      {seed: 2027, numRuns: 1000},
    );
  });
});
