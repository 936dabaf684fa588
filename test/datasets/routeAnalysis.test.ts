import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {magvar} from 'magvar';

import {getDeclinationDeg} from '@/domain/geo';

import type {InspectedLeg} from '../../dev/inspect/kinds/route-analysis';

type ReferenceLeg = InspectedLeg & {msaFt: number; msaUpperBoundFt: number};
type ReferenceCrossing = InspectedLeg['crossings'][number];

const TOLERANCE_NM = 0.1;
const referenceDirectory = join(process.env.DATASET_DIRECTORY!, 'reference');

/** The crossings of `crossings`, longer than the tolerance, that have no counterpart in `others`. */
function findUnmatched(
  crossings: ReferenceCrossing[],
  others: ReferenceCrossing[],
): ReferenceCrossing[] {
  return crossings.filter(
    ({zoneId, entryNm, exitNm}) =>
      exitNm - entryNm >= TOLERANCE_NM &&
      !others.some(
        other =>
          other.zoneId === zoneId &&
          Math.abs(other.entryNm - entryNm) <= TOLERANCE_NM &&
          Math.abs(other.exitNm - exitNm) <= TOLERANCE_NM,
      ),
  );
}

describe('inspect route-analysis on the reference routes', () => {
  const routesPath = join(referenceDirectory, 'routes.json');
  const toLegs = <Leg>(json: string): Leg[] =>
    JSON.parse(json).flatMap((route: {legs: Leg[]}) => route.legs);
  const expectedLegs = toLegs<ReferenceLeg>(readFileSync(routesPath, 'utf8'));
  let legs: InspectedLeg[];

  beforeAll(() => {
    legs = toLegs(
      execFileSync(
        'npm',
        ['run', '--silent', 'inspect', '--', 'route-analysis', routesPath],
        {encoding: 'utf8'},
      ),
    );
  });

  it('prints every leg with its distance and true course', () => {
    expect(expectedLegs.length).toBeGreaterThan(0);
    expect(legs).toMatchObject(
      expectedLegs.map(leg => ({
        distanceNm: expect.closeTo(leg.distanceNm, 2),
        courseTrueDeg: expect.closeTo(leg.courseTrueDeg, 1),
      })),
    );
  });

  it('finds every reference crossing within 0.1 NM', () => {
    expect(
      expectedLegs.flatMap((expected, index) =>
        findUnmatched(expected.crossings, legs[index].crossings),
      ),
    ).toEqual([]);
  });

  it('finds no other crossing', () => {
    expect(
      expectedLegs.flatMap((expected, index) =>
        findUnmatched(legs[index].crossings, expected.crossings),
      ),
    ).toEqual([]);
  });

  it.each(expectedLegs.map((leg, index) => ({...leg, index})))(
    'gives leg $index an MSA from $msaFt to $msaUpperBoundFt ft',
    ({msaFt, msaUpperBoundFt, index}) => {
      expect(legs[index].msaFt).toBeGreaterThanOrEqual(msaFt);
      expect(legs[index].msaFt).toBeLessThanOrEqual(msaUpperBoundFt);
    },
  );
});

describe('WMM2025 test values', () => {
  const rows = readFileSync(
    join(referenceDirectory, 'WMM2025_TEST_VALUES.txt'),
    'utf8',
  )
    .split('\n')
    .filter(line => /^\s*\d/.test(line))
    .map(line => line.trim().split(/\s+/).map(Number));

  it('match the model within 0.02°', () => {
    expect(rows).toHaveLength(100);
    const errorsDeg = rows.map(([year, altitudeKm, lat, lon, expectedDeg]) =>
      Math.abs(magvar(lat, lon, altitudeKm, year) - expectedDeg),
    );
    expect(Math.max(...errorsDeg)).toBeLessThan(0.02);
  });

  it("match the app's sea-level declination within 0.2° for low points away from the poles", () => {
    const lowRows = rows.filter(
      ([, altitudeKm, lat]) => altitudeKm <= 20 && Math.abs(lat) <= 60,
    );
    expect(lowRows.length).toBeGreaterThan(5);
    for (const [year, , lat, lon, expectedDeg] of lowRows) {
      const timeMs = Date.UTC(Math.floor(year), Math.round((year % 1) * 12));
      expect(
        Math.abs(getDeclinationDeg({lat, lon}, timeMs) - expectedDeg),
      ).toBeLessThan(0.2);
    }
  });
});
