import {buildNotamList} from '@/domain/notam/notamList';
import {analyzeRoute} from '@/domain/routeAnalysis';
import {decodeTaf} from '@/domain/weather/decodeTaf';
import type {Activation, Notam} from '@/generated';

import {
  createActivation,
  createFlightInput,
  createUsePlan,
  createZone,
  ORIGIN,
  toTimeMs,
  toUtc,
} from '../../../test/fixtures/airspace';
import {buildNotam} from '../../../test/fixtures/briefingData';
import {
  type BriefingChange,
  type ChangeInput,
  createSnapshot,
  findChanges,
} from './changes';

interface Situation {
  activations?: Activation[];
  notams?: Notam[];
  taf?: string;
  takeOffMs?: number;
}

const NOW_MS = toTimeMs('07:00');
const MORNING = createActivation('08:00', '10:00');
const EVENING = createActivation('18:00', '20:00');

function createInput({
  activations = [],
  notams = [],
  taf,
  takeOffMs,
}: Situation): ChangeInput {
  const input = createFlightInput({
    zones: [createZone()],
    usePlans: [createUsePlan({activations})],
    takeOffMs,
  });
  return {
    analysis: analyzeRoute(input),
    timeline: input.timeline,
    notams: buildNotamList(
      notams.map(notam => ({notam, relation: {kind: 'AERODROME'}})),
      input.legs,
      NOW_MS,
    ),
    stations: [
      {
        ...ORIGIN,
        icao: 'EPRA',
        name: 'Radom',
        metar: null,
        taf: taf ? decodeTaf(taf, NOW_MS) : null,
      },
    ],
  };
}

function compareSituations(
  before: Situation,
  after: Situation,
): BriefingChange[] {
  return findChanges(
    createInput(after),
    createSnapshot(createInput(before), 'route', NOW_MS),
  );
}

it('reports a new activation during the flight', () => {
  expect(
    compareSituations(
      {activations: [EVENING]},
      {activations: [MORNING, EVENING]},
    ),
  ).toMatchObject([{kind: 'ACTIVATION', isNew: true}]);
});

it('reports an activation whose levels changed', () => {
  expect(
    compareSituations(
      {activations: [{...MORNING, upperFt: 1000}]},
      {activations: [MORNING]},
    ),
  ).toMatchObject([{kind: 'ACTIVATION', isNew: false}]);
});

it('ignores a reservation that a UUP repeats', () => {
  expect(
    compareSituations(
      {activations: [MORNING]},
      {activations: [{...MORNING, planType: 'UUP', status: 'ACTIVATED'}]},
    ),
  ).toEqual([]);
});

it('ignores an activation at another time', () => {
  expect(compareSituations({}, {activations: [EVENING]})).toEqual([]);
});

it('ignores an activation far above the flight', () => {
  expect(
    compareSituations(
      {},
      {activations: [{...MORNING, lowerFt: 9500, lowerRef: 'FL'}]},
    ),
  ).toEqual([]);
});

it('does not report known data after the take-off time changes', () => {
  const situation = {
    activations: [EVENING],
    notams: [buildNotam({fromUtc: toUtc('18:00')})],
  };
  expect(
    compareSituations(situation, {...situation, takeOffMs: toTimeMs('18:30')}),
  ).toEqual([]);
});

it('reports a new NOTAM only if it is in effect during the flight', () => {
  const notams = [
    buildNotam(),
    buildNotam({id: 'D0002/27', fromUtc: toUtc('18:00')}),
  ];
  expect(compareSituations({}, {notams})).toMatchObject([
    {kind: 'NOTAM', key: 'D0001/27', isNew: true},
  ]);
});

it('reports an amended TAF', () => {
  expect(
    compareSituations(
      {taf: 'TAF EPRA 120530Z 1206/1215 27005KT CAVOK'},
      {taf: 'TAF AMD EPRA 120650Z 1207/1215 27005KT 3000 BR BKN006'},
    ),
  ).toMatchObject([{kind: 'TAF', key: 'EPRA', isNew: false}]);
});
