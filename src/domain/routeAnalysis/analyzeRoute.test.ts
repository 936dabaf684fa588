import {createZoneIndex} from '@/domain/airspace';
import {NM_PER_DEGREE} from '@/domain/geo';
import {EMPTY_TERRAIN, type Terrain} from '@/domain/terrain';

import {
  analyzeFlight,
  createActivation,
  createFlightInput,
  createStrip,
  createTerrain,
  createUsePlan,
  createZone,
  getNorthOfOrigin,
  ORIGIN,
} from '../../../test/fixtures/airspace';
import {analyzeRoute} from './analyzeRoute';
import {groupCrossings} from './crossingOrder';
import {createLegGeometryFinder} from './legGeometry';

describe('gaps', () => {
  it('has none when everything is checked', () => {
    expect(analyzeFlight({zones: [createZone()]}).gaps).toEqual([]);
  });

  it.each([
    ['NO_ZONES', {zones: null}],
    ['NO_PLAN', {usePlans: []}],
    ['OUTSIDE_FIR', {positions: [ORIGIN, {lat: 49.7, lon: 18.1}]}],
    ['ABOVE_FL095', {altitudesFt: [9600]}],
    ['UNKNOWN_ZONES', {zones: [createZone({type: 'D'})]}],
  ])('reports %s', (gap, options) => {
    expect(analyzeFlight(options).gaps).toEqual([gap]);
  });

  it('names a reservation without geometry only where its time and levels overlap the flight', () => {
    const activations = [
      createActivation('08:00', '09:00', {zoneId: 'overlapping'}),
      createActivation('12:00', '13:00', {zoneId: 'later'}),
      createActivation('08:00', '09:00', {
        zoneId: 'higher',
        lowerFt: 9500,
        lowerRef: 'FL',
      }),
    ];
    expect(
      analyzeFlight({usePlans: [createUsePlan({activations})]}),
    ).toMatchObject({
      gaps: ['UNLOCATED_RESERVATIONS'],
      unlocatedReservations: [{zoneId: 'overlapping'}],
    });
  });
});

describe('crossing lists', () => {
  it('lists FIS sectors apart from the crossings', () => {
    expect(
      analyzeFlight({zones: [createZone({type: 'FIS'})]}).legs[0],
    ).toMatchObject({crossings: [], fisCrossings: [{zone: {type: 'FIS'}}]});
  });

  it('counts a zone that two legs cross as one conflict', () => {
    const positions = [ORIGIN, getNorthOfOrigin(25), getNorthOfOrigin(50)];
    expect(
      analyzeFlight({
        zones: [createZone({type: 'P'})],
        positions,
        altitudesFt: [2000, 2000],
      }).conflictZoneIds.size,
    ).toBe(1);
  });

  it('puts conflicts first, and collapses inactive zones and those far above', () => {
    const zones = [
      createZone({id: 'inactive', geometry: createStrip(10, 12)}),
      createZone({
        id: 'far above',
        type: 'TMA',
        lowerFt: 6500,
        lowerRef: 'AMSL',
        geometry: createStrip(13, 15),
      }),
      createZone({
        id: 'just above',
        type: 'TMA',
        lowerFt: 3000,
        lowerRef: 'AMSL',
        geometry: createStrip(16, 18),
      }),
      createZone({id: 'unknown', type: 'D', geometry: createStrip(19, 21)}),
      createZone({id: 'conflict', type: 'P', geometry: createStrip(22, 24)}),
    ];
    const {relevant, collapsed} = groupCrossings(
      analyzeFlight({zones}).legs[0].crossings,
    );
    expect(relevant.map(({zone}) => zone.id)).toEqual([
      'conflict',
      'unknown',
      'just above',
    ]);
    expect(collapsed.map(({zone}) => zone.id)).toEqual([
      'inactive',
      'far above',
    ]);
  });
});

describe('terrain clearance', () => {
  function createRidge(distanceNm: number): Terrain {
    return createTerrain(lat =>
      Math.abs((lat - ORIGIN.lat) * NM_PER_DEGREE - distanceNm) < 0.5
        ? 1650
        : 500,
    );
  }

  it.each([
    [2100, 'TOO_LOW'],
    [2200, 'BELOW_MSA'],
    [2700, 'AT_OR_ABOVE_MSA'],
  ])('rates %i ft over a 1,650 ft ridge as %s', (altitudeFt, clearance) => {
    expect(
      analyzeFlight({terrain: createRidge(25), altitudesFt: [altitudeFt]})
        .legs[0],
    ).toMatchObject({msaFt: 2700, clearance});
  });

  it.each([1.5, 48.5])(
    'is not too low over a ridge at %d NM of 50, near take-off or landing',
    distanceNm => {
      expect(
        analyzeFlight({terrain: createRidge(distanceNm)}).legs[0].clearance,
      ).toBe('BELOW_MSA');
    },
  );

  it('is unknown without terrain', () => {
    expect(analyzeFlight({terrain: EMPTY_TERRAIN}).legs[0]).toMatchObject({
      msaFt: null,
      clearance: 'UNKNOWN',
    });
  });

  it('gives finite results for points 50 m apart', () => {
    const {legs} = analyzeFlight({
      positions: [getNorthOfOrigin(25), getNorthOfOrigin(25.027)],
      zones: [createZone({type: 'P'})],
    });
    expect(legs[0].msaFt).toBe(1500);
    expect(
      legs[0].crossings[0].exitMs - legs[0].crossings[0].entryMs,
    ).toBeCloseTo(972, -1);
  });
});

describe('geometry cache', () => {
  const index = createZoneIndex([createZone()]);
  const terrain = createTerrain(() => 500);
  const createLeg = (fromNm: number, toNm: number) => ({
    from: getNorthOfOrigin(fromNm),
    to: getNorthOfOrigin(toNm),
  });

  it('calculates only the legs whose ends changed', () => {
    const findGeometries = createLegGeometryFinder();
    const before = findGeometries(
      [createLeg(0, 25), createLeg(25, 50)],
      index,
      terrain,
    );
    const after = findGeometries(
      [createLeg(-5, 0), createLeg(0, 25), createLeg(25, 60)],
      index,
      terrain,
    );
    expect(after[1].airspace).toBe(before[0].airspace);
    expect(after[1].terrain).toBe(before[0].terrain);
    expect(after[2].airspace).not.toBe(before[1].airspace);
  });

  it('keeps the crossings and recalculates the MSA when terrain arrives', () => {
    const findGeometries = createLegGeometryFinder();
    const [before] = findGeometries([createLeg(0, 25)], index, EMPTY_TERRAIN);
    const [after] = findGeometries([createLeg(0, 25)], index, terrain);
    expect(after.airspace).toBe(before.airspace);
    expect([before.terrain.msaFt, after.terrain.msaFt]).toEqual([null, 1500]);
  });

  it('finds the crossings again when the zones change', () => {
    const findGeometries = createLegGeometryFinder();
    findGeometries([createLeg(0, 25)], createZoneIndex([]), terrain);
    expect(
      findGeometries([createLeg(0, 25)], index, terrain)[0].airspace?.crossings,
    ).toHaveLength(1);
  });
});

describe('use plans that may miss a reservation', () => {
  it('reports outdated plans as a gap', () => {
    const input = {...createFlightInput({}), arePlansOutdated: true};
    expect(analyzeRoute(input).gaps).toEqual(['OUTDATED_PLAN']);
  });

  it('reports a superseded plan that covers the flight as a gap', () => {
    const input = createFlightInput({});
    expect(
      analyzeRoute({...input, supersededPlan: input.timeline[0]}).gaps,
    ).toEqual(['SUPERSEDED_PLAN']);
  });

  it('ignores a superseded plan that ends before the flight', () => {
    const input = createFlightInput({});
    const supersededPlan = {fromMs: 0, toMs: input.legs[0].startMs};
    expect(analyzeRoute({...input, supersededPlan}).gaps).toEqual([]);
  });
});
