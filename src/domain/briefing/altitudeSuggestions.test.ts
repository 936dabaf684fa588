import fc from 'fast-check';

import type {AirspaceZone} from '@/domain/airspace';
import {analyzeRoute} from '@/domain/routeAnalysis';
import {EMPTY_TERRAIN} from '@/domain/terrain';

import {
  analyzeFlight,
  createActivation,
  createFlightInput,
  createStrip,
  createTerrain,
  createUsePlan,
  createZone,
  type FlightOptions,
  getNorthOfOrigin,
} from '../../../test/fixtures/airspace';
import {type AltitudeSuggestion, suggestAltitudes} from './altitudeSuggestions';
import {getTerminalEnd, listConflicts} from './terminalCrossings';

function getSuggestions(options: FlightOptions): AltitudeSuggestion[] {
  const input = createFlightInput(options);
  return suggestAltitudes(input, analyzeRoute(input));
}

function createRestriction(fields: Partial<AirspaceZone> = {}): AirspaceZone {
  return createZone({type: 'R', upperFt: 3000, upperRef: 'AMSL', ...fields});
}

it('suggests nothing without a conflict', () => {
  expect(getSuggestions({})).toEqual([]);
});

it('climbs past the caution margin of the ceiling', () => {
  expect(getSuggestions({zones: [createRestriction()]})).toEqual([
    {
      legIndex: 0,
      kind: 'FOUND',
      altitudeFt: 3400,
      edit: {type: 'setLegAltitude', legIndex: 0, altitudeFt: 3400},
    },
  ]);
});

it('descends when that is nearer', () => {
  const zones = [
    createRestriction({lowerFt: 2500, lowerRef: 'AMSL', upperFt: 5000}),
  ];
  expect(getSuggestions({zones, altitudesFt: [2600]})).toMatchObject([
    {altitudeFt: 2100},
  ]);
});

it('does not descend under the MSA', () => {
  const zones = [
    createRestriction({lowerFt: 1700, lowerRef: 'AMSL', upperFt: 4000}),
  ];
  expect(getSuggestions({zones})).toMatchObject([{altitudeFt: 4400}]);
});

it('keeps 1,000 ft from a flight level', () => {
  expect(
    getSuggestions({zones: [createRestriction({upperRef: 'FL'})]}),
  ).toMatchObject([{altitudeFt: 4100}]);
});

it('avoids a zone whose activity is unknown', () => {
  const dangerArea = createRestriction({
    id: 'danger',
    type: 'D',
    lowerFt: 3000,
    lowerRef: 'AMSL',
    upperFt: 4500,
  });
  expect(
    getSuggestions({zones: [createRestriction(), dangerArea]}),
  ).toMatchObject([{altitudeFt: 4900}]);
});

it('finds none for a zone up to FL095', () => {
  expect(
    getSuggestions({
      zones: [createRestriction({upperFt: 9500, upperRef: 'FL'})],
    }),
  ).toEqual([{legIndex: 0, kind: 'NONE'}]);
});

it('finds none for a zone that the climb cannot clear', () => {
  expect(
    getSuggestions({zones: [createRestriction({geometry: createStrip(4, 8)})]}),
  ).toEqual([{legIndex: 0, kind: 'NONE'}]);
});

it('suggests no altitude without terrain', () => {
  expect(
    getSuggestions({zones: [createRestriction()], terrain: EMPTY_TERRAIN}),
  ).toEqual([{legIndex: 0, kind: 'NO_MSA'}]);
});

it('ignores the zones around take-off and landing', () => {
  const zones = [
    createRestriction({id: 'departure', geometry: createStrip(-3, 3)}),
    createRestriction({id: 'destination', geometry: createStrip(47, 53)}),
  ];
  expect(getSuggestions({zones})).toEqual([]);
  expect(
    getSuggestions({zones: [...zones, createRestriction()]}),
  ).toMatchObject([{altitudeFt: 3400}]);
});

it('suggests one altitude for all legs when a zone surrounds a route point', () => {
  const positions = [0, 25, 50].map(getNorthOfOrigin);
  expect(
    getSuggestions({
      zones: [createRestriction()],
      positions,
      altitudesFt: [2000, 2000],
    }),
  ).toMatchObject([
    {legIndex: 0, kind: 'NONE'},
    {legIndex: 1, kind: 'NONE'},
    {legIndex: null, edit: {type: 'setAllAltitudes', altitudeFt: 3400}},
  ]);
});

describe('on random routes', () => {
  const terrains = [
    createTerrain(() => 500),
    createTerrain(lat => 1200 + 900 * Math.sin(lat * 9)),
  ];
  const createFeet = (min: number, max: number): fc.Arbitrary<number> =>
    fc.integer({min: min / 100, max: max / 100}).map(value => value * 100);
  const reference = fc.constantFrom('AMSL', 'AGL', 'FL');
  // No zone reaches either end of the route, so every conflict is en route.
  const zoneFields = fc.record({
    type: fc.constantFrom('R', 'TMA', 'TSA', 'D'),
    entryNm: fc.integer({min: 1, max: 85}),
    lengthNm: fc.integer({min: 1, max: 14}),
    lowerFt: fc.oneof(fc.constant(0), createFeet(500, 6000)),
    depthFt: createFeet(500, 3500),
    lowerRef: reference,
    upperRef: reference,
    isReserved: fc.boolean(),
  });
  const flights = fc
    .record({
      zoneList: fc.array(zoneFields, {minLength: 1, maxLength: 6}),
      turnsNm: fc.uniqueArray(fc.integer({min: 5, max: 95}), {maxLength: 3}),
      altitudesFt: fc.array(createFeet(1000, 7000), {
        minLength: 4,
        maxLength: 4,
      }),
      terrainIndex: fc.nat(terrains.length - 1),
    })
    .map(({zoneList, turnsNm, altitudesFt, terrainIndex}) => ({
      terrainIndex,
      zones: zoneList.map(
        (
          {type, entryNm, lengthNm, lowerFt, depthFt, lowerRef, upperRef},
          index,
        ) =>
          createZone({
            id: `zone-${index}`,
            type,
            lowerFt,
            lowerRef,
            upperFt: lowerFt + depthFt,
            upperRef,
            geometry: createStrip(entryNm, entryNm + lengthNm),
          }),
      ),
      usePlans: [
        createUsePlan({
          activations: zoneList.flatMap(({isReserved}, index) =>
            isReserved
              ? createActivation('08:00', '08:50', {zoneId: `zone-${index}`})
              : [],
          ),
        }),
      ],
      positions: [0, ...turnsNm, 100]
        .sort((first, second) => first - second)
        .map(getNorthOfOrigin),
      altitudesFt: altitudesFt.slice(0, turnsNm.length + 1),
    }));

  it('leaves a leg with no en-route conflict, at or above its MSA, and adds no conflict to another', () => {
    let appliedCount = 0;
    fc.assert(
      fc.property(flights, ({terrainIndex, ...flight}) => {
        const options = {...flight, terrain: terrains[terrainIndex]};
        const before = analyzeFlight(options);
        for (const suggestion of getSuggestions(options)) {
          if (suggestion.kind !== 'FOUND') {
            continue;
          }
          appliedCount++;
          const isChanged = (index: number): boolean =>
            (suggestion.legIndex ?? index) === index;
          const after = analyzeFlight({
            ...options,
            altitudesFt: flight.altitudesFt.map((altitudeFt, index) =>
              isChanged(index) ? suggestion.altitudeFt : altitudeFt,
            ),
          });
          const changedLegs = after.legs.filter(({leg}) =>
            isChanged(leg.index),
          );
          expect(
            changedLegs.filter(leg => leg.clearance !== 'AT_OR_ABOVE_MSA'),
          ).toEqual([]);
          expect(
            changedLegs
              .flatMap(leg => leg.crossings)
              .filter(({severity}) => severity !== 'CLEAR'),
          ).toEqual([]);
          expect(
            [...after.conflictZoneIds].filter(
              id => !before.conflictZoneIds.has(id),
            ),
          ).toEqual([]);
        }
      }),
      {seed: 20270112, numRuns: 400},
    );
    expect(appliedCount).toBeGreaterThan(100);
  });
});

it('counts a control zone as terminal until the flight first leaves it', () => {
  const {legs} = analyzeFlight({
    zones: [createRestriction({type: 'CTR', geometry: createStrip(-5, 10)})],
    positions: [0, 5, 30, 8, 50].map(getNorthOfOrigin),
    altitudesFt: [2000, 2000, 2000, 2000],
  });
  expect(
    listConflicts(legs).map(crossing => getTerminalEnd(crossing, legs)),
  ).toEqual(['TAKE_OFF', 'TAKE_OFF', null, null]);
});
