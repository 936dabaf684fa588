import type {AirspaceZone} from '@/domain/airspace';
import {NM_PER_DEGREE} from '@/domain/geo';
import {EMPTY_TERRAIN} from '@/domain/terrain';
import type {Activation} from '@/generated';

import {
  analyzeFlight,
  createActivation,
  createStrip,
  createTerrain,
  createUsePlan,
  createZone,
  type FlightOptions,
  getNorthOfOrigin,
  ORIGIN,
  toTimeMs,
  toUtc,
} from '../../../test/fixtures/airspace';
import type {Crossing} from './assessCrossing';

const CTR = {type: 'CTR', upperFt: 2500, upperRef: 'AMSL'} as const;

function getCrossing(
  fields: Partial<AirspaceZone>,
  options: FlightOptions = {},
): Crossing {
  return analyzeFlight({zones: [createZone(fields)], ...options}).legs.flatMap(
    leg => leg.crossings,
  )[0];
}

function getReservedCrossing(...activations: Activation[]): Crossing {
  return getCrossing({}, {usePlans: [createUsePlan({activations})]});
}

describe('vertical limits', () => {
  it('gives the distance and time of entry and exit', () => {
    expect(getCrossing(CTR)).toMatchObject({
      severity: 'CONFLICT',
      phase: 'CRUISE',
      entryNm: expect.closeTo(20, 2),
      exitNm: expect.closeTo(30, 2),
      entryMs: expect.closeTo(toTimeMs('08:27'), -3),
      exitMs: expect.closeTo(toTimeMs('08:33'), -3),
    });
  });

  it.each([
    [2500, 'CONFLICT', null],
    [2600, 'CAUTION', 100],
    [2800, 'CAUTION', 300],
    [2900, 'CLEAR', 400],
  ])(
    'rates %i ft over a ceiling of 2,500 ft as %s',
    (altitudeFt, severity, marginFt) => {
      expect(getCrossing(CTR, {altitudesFt: [altitudeFt]})).toMatchObject({
        severity,
        position: {marginFt},
      });
    },
  );

  it('includes the floor', () => {
    expect(
      getCrossing({type: 'TMA', lowerFt: 2000, lowerRef: 'AMSL'}).severity,
    ).toBe('CONFLICT');
  });

  it.each([
    [8700, 'CAUTION'],
    [8400, 'CLEAR'],
  ])('rates %i ft under FL095 as %s', (altitudeFt, severity) => {
    expect(
      getCrossing(
        {type: 'TMA', lowerFt: 9500, lowerRef: 'FL'},
        {altitudesFt: [altitudeFt]},
      ),
    ).toMatchObject({severity, position: {relation: 'BELOW'}});
  });

  it('makes an advisory no conflict', () => {
    expect(getCrossing({type: 'OTHER'}).severity).toBe('ADVISORY');
  });
});

describe('AGL limits', () => {
  const zone = {type: 'R', upperFt: 1000, upperRef: 'AGL'} as const;

  it('conflicts only where the terrain reaches 1,000 ft', () => {
    // 600 ft at the entry, 1,000 ft at 25 NM, 1,400 ft at the exit.
    const terrain = createTerrain(lat =>
      Math.min(
        1400,
        Math.max(600, 600 + 80 * ((lat - ORIGIN.lat) * NM_PER_DEGREE - 20)),
      ),
    );
    const {severity, conflictRanges} = getCrossing(zone, {terrain});
    expect(severity).toBe('CONFLICT');
    expect(conflictRanges).toHaveLength(1);
    expect(conflictRanges[0].entryNm).toBeGreaterThan(24.3);
    expect(conflictRanges[0].entryNm).toBeLessThanOrEqual(25);
    expect(conflictRanges[0].exitNm).toBeCloseTo(30, 2);
  });

  it('passes above over low terrain', () => {
    expect(getCrossing(zone)).toMatchObject({
      severity: 'CLEAR',
      position: {relation: 'ABOVE', marginFt: expect.closeTo(500, -1)},
    });
  });

  it('is unknown without terrain', () => {
    expect(getCrossing(zone, {terrain: EMPTY_TERRAIN})).toMatchObject({
      severity: 'UNKNOWN',
      position: {relation: 'UNKNOWN'},
    });
  });

  it('needs no terrain for a floor at the surface', () => {
    expect(getCrossing(CTR, {terrain: EMPTY_TERRAIN}).severity).toBe(
      'CONFLICT',
    );
  });
});

describe('activations', () => {
  it('tests time and altitude band on the same activation', () => {
    const crossing = getReservedCrossing(
      createActivation('08:00', '09:00', {
        lowerFt: 3500,
        lowerRef: 'AMSL',
        upperFt: 9500,
        upperRef: 'FL',
      }),
      createActivation('12:00', '13:00', {
        lowerFt: 0,
        lowerRef: 'AGL',
        upperFt: 2500,
        upperRef: 'AMSL',
      }),
    );
    expect(crossing).toMatchObject({
      severity: 'CLEAR',
      activity: {state: 'ACTIVE'},
      position: {relation: 'BELOW', marginFt: 1500},
    });
  });

  it("uses the zone's limits for an activation without a band", () => {
    expect(
      getReservedCrossing(createActivation('08:00', '09:00')).severity,
    ).toBe('CONFLICT');
  });

  it("counts an activation anywhere in the leg's ETA window", () => {
    expect(
      getReservedCrossing(createActivation('08:40', '09:00')).severity,
    ).toBe('CONFLICT');
  });

  it.each([
    ['starts 10 min after the leg ends', '08:55', '10:00', 'CAUTION'],
    ['ends 30 min before the leg starts', '07:00', '07:45', 'CAUTION'],
    ['starts 31 min after the leg ends', '09:16', '10:00', 'CLEAR'],
  ])('rates an activation that %s', (_, from, to, severity) => {
    expect(getReservedCrossing(createActivation(from, to))).toMatchObject({
      severity,
      isNearInTime: severity === 'CAUTION',
    });
  });

  it('is unknown for a flight tomorrow before its AUP is published', () => {
    expect(getCrossing({}, {takeOffMs: toTimeMs('08:00', 1)})).toMatchObject({
      severity: 'UNKNOWN',
      activity: {reason: 'NO_PLAN'},
    });
  });

  describe('on a flight from 05:30Z to 06:54Z', () => {
    const flight = {
      takeOffMs: toTimeMs('05:30'),
      positions: [ORIGIN, getNorthOfOrigin(140)],
    };
    const yesterday = createUsePlan({}, -1);

    it('uses the plan that ends at 06:00Z', () => {
      const activations = [
        createActivation('05:00', '06:00', {fromUtc: toUtc('22:00', -1)}),
      ];
      expect(
        getCrossing(
          {},
          {...flight, usePlans: [{...yesterday, activations}, createUsePlan()]},
        ).severity,
      ).toBe('CONFLICT');
    });

    it('uses the plan that starts at 06:00Z', () => {
      const activations = [createActivation('06:30', '08:00')];
      expect(
        getCrossing(
          {},
          {...flight, usePlans: [yesterday, createUsePlan({activations})]},
        ).severity,
      ).toBe('CONFLICT');
    });

    it('is clear with both plans, and unknown with one', () => {
      expect(
        getCrossing({}, {...flight, usePlans: [yesterday, createUsePlan()]})
          .severity,
      ).toBe('CLEAR');
      expect(getCrossing({}, {...flight, usePlans: [yesterday]}).severity).toBe(
        'UNKNOWN',
      );
    });
  });
});

describe('climb and descent', () => {
  it.each([
    [4, {severity: 'CONFLICT', phase: 'CLIMB'}],
    [12, {severity: 'CLEAR', position: {relation: 'ABOVE', marginFt: 1000}}],
    [45, {severity: 'CONFLICT', phase: 'DESCENT'}],
  ])(
    'checks a zone GND–2,500 ft %i NM along a leg at 3,500 ft',
    (entryNm, expected) => {
      expect(
        getCrossing(
          {...CTR, geometry: createStrip(entryNm, entryNm + 1)},
          {altitudesFt: [3500]},
        ),
      ).toMatchObject(expected);
    },
  );

  it.each([
    [13, 'CLEAR'],
    [17, 'CONFLICT'],
    [32, 'CONFLICT'],
    [36, 'CLEAR'],
  ])(
    "rates a zone between two legs' altitudes at %i NM, with the point at 25 NM, as %s",
    (entryNm, severity) => {
      const zone = {
        type: 'TMA',
        lowerFt: 3000,
        lowerRef: 'AMSL',
        upperFt: 4000,
        upperRef: 'AMSL',
        geometry: createStrip(entryNm, entryNm + 1),
      } as const;
      const positions = [ORIGIN, getNorthOfOrigin(25), getNorthOfOrigin(80)];
      expect(
        getCrossing(zone, {positions, altitudesFt: [2000, 5000]}).severity,
      ).toBe(severity);
    },
  );

  it('continues the climb after a short first leg', () => {
    const positions = [ORIGIN, getNorthOfOrigin(2), getNorthOfOrigin(50)];
    expect(
      getCrossing(
        {...CTR, geometry: createStrip(6, 7)},
        {positions, altitudesFt: [3500, 3500]},
      ),
    ).toMatchObject({legIndex: 1, phase: 'CLIMB'});
  });
});
