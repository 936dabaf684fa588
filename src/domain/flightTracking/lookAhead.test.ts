import {
  type AirspaceZone,
  buildPlanTimeline,
  createZoneIndex,
  parsePlans,
} from '@/domain/airspace';
import {EMPTY_TERRAIN, type Terrain} from '@/domain/terrain';
import type {Activation, UsePlan} from '@/generated';

import {
  createActivation,
  createStrip,
  createTerrain,
  createUsePlan,
  createZone,
  getNorthOfOrigin,
  ORIGIN,
  TEST_FIR,
  toTimeMs,
} from '../../../test/fixtures/airspace';
import {createAircraft} from '../../../test/fixtures/flight';
import type {AircraftState} from './aircraftState';
import {calculateLookAhead, type LookAhead} from './lookAhead';

const CTR = createZone({type: 'CTR', upperFt: 2500, upperRef: 'AMSL'});
const AGL_ZONE = createZone({type: 'R', upperFt: 1000, upperRef: 'AGL'});

interface Scenario extends Partial<AircraftState> {
  zones?: AirspaceZone[] | null;
  activations?: Activation[];
  usePlans?: UsePlan[];
  terrain?: Terrain;
}

/** At 10:00Z, by default 3 min before the zone that lies 20 to 30 NM north of `ORIGIN`. */
function runLookAhead({
  zones = [CTR],
  activations = [],
  usePlans = [createUsePlan({activations})],
  terrain = EMPTY_TERRAIN,
  ...fields
}: Scenario): LookAhead {
  const sources = {
    index: zones && createZoneIndex([TEST_FIR, ...zones]),
    timeline: buildPlanTimeline(parsePlans(usePlans), null),
    terrain,
  };
  return calculateLookAhead(
    createAircraft(getNorthOfOrigin(14), fields),
    sources,
    toTimeMs('10:00'),
  );
}

function getEntryTimesMin(scenario: Scenario): number[] {
  return runLookAhead(scenario).alerts.map(alert =>
    Number(alert.timeToEntryMin.toFixed(1)),
  );
}

it.each<[string, Scenario, number[]]>([
  ['an active zone ahead', {}, [3]],
  [
    'a zone just within five minutes',
    {position: getNorthOfOrigin(10.2)},
    [4.9],
  ],
  ['no zone beyond five minutes', {position: getNorthOfOrigin(9.8)}, []],
  ['no zone behind', {trackTrueDeg: 180}, []],
  ['the zone that the aircraft is in', {position: getNorthOfOrigin(25)}, [0]],
  [
    'no zone while parked in it',
    {position: getNorthOfOrigin(25), groundSpeedKt: 0, trackTrueDeg: null},
    [],
  ],
  ['no zone well below the aircraft', {altitudeFt: 2801}, []],
  ['a zone within 300 ft', {altitudeFt: 2800}, [3]],
  [
    'a zone at any level without an altitude',
    {
      altitudeFt: null,
      zones: [createZone({type: 'TMA', lowerFt: 6500, lowerRef: 'FL'})],
    },
    [3],
  ],
  ['no unreserved TSA', {zones: [createZone()]}, []],
  ['no advisory zone', {zones: [createZone({type: 'OTHER'})]}, []],
  [
    'a TSA whose activity is unknown',
    {zones: [createZone()], usePlans: []},
    [3],
  ],
  [
    'a reserved TSA',
    {zones: [createZone()], activations: [createActivation('09:00', '11:00')]},
    [3],
  ],
  [
    'no reservation that ends before the entry',
    {zones: [createZone()], activations: [createActivation('09:00', '10:02')]},
    [],
  ],
  [
    'a reservation that starts during the crossing',
    {zones: [createZone()], activations: [createActivation('10:04', '11:00')]},
    [4],
  ],
  [
    'no reservation of other levels',
    {
      zones: [createZone()],
      activations: [createActivation('09:00', '11:00', {lowerFt: 3500})],
    },
    [],
  ],
  ['an AGL zone over unknown terrain', {zones: [AGL_ZONE]}, [3]],
  [
    'no AGL zone over low terrain',
    {zones: [AGL_ZONE], terrain: createTerrain(() => 300)},
    [],
  ],
  [
    'each zone once, soonest first',
    {
      zones: [
        CTR,
        createZone({id: 'p', type: 'P', geometry: createStrip(16, 17)}),
      ],
    },
    [1, 3],
  ],
])('announces %s', (_description, scenario, expectedTimesMin) => {
  expect(getEntryTimesMin(scenario)).toEqual(expectedTimesMin);
});

it('announces an AGL zone from where the terrain lifts it to the aircraft', () => {
  const terrain = createTerrain(lat =>
    lat > getNorthOfOrigin(22).lat ? 1200 : 300,
  );
  expect(getEntryTimesMin({zones: [AGL_ZONE], terrain})).toEqual([
    expect.closeTo(4, 0),
  ]);
});

it.each<[string | null, Scenario]>([
  [null, {}],
  [null, {groundSpeedKt: 0, trackTrueDeg: null}],
  ['NO_ZONES', {zones: null}],
  ['OUTSIDE_FIR', {position: {lat: 49.95, lon: ORIGIN.lon}}],
  ['LEAVING_FIR', {position: {lat: 54.9, lon: ORIGIN.lon}}],
  ['ABOVE_FL095', {altitudeFt: 9600}],
])('reports the gap %p for %j', (expected, scenario) => {
  expect(runLookAhead(scenario).gap).toBe(expected);
});

it.each([120, 0])(
  'finds the FIS sector at the position, not the one ahead, at %d kt',
  groundSpeedKt => {
    const zones = [
      createZone({id: 'ahead', type: 'FIS', geometry: createStrip(15, 40)}),
      createZone({id: 'here', type: 'FIS', geometry: createStrip(0, 15)}),
    ];
    const {fisSector, alerts} = runLookAhead({
      zones,
      groundSpeedKt,
      trackTrueDeg: groundSpeedKt ? 0 : null,
    });
    expect([fisSector?.id, alerts]).toEqual(['here', []]);
  },
);
