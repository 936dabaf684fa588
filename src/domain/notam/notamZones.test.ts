import {type AirspaceZone, parsePlans} from '@/domain/airspace';
import {analyzeRoute, type RouteAnalysis} from '@/domain/routeAnalysis';
import type {Notam, UsePlan} from '@/generated';

import {
  analyzeFlight,
  createActivation,
  createFlightInput,
  createStrip,
  createUsePlan,
  createZone,
  toTimeMs,
  toUtc,
} from '../../../test/fixtures/airspace';
import {buildNotam} from '../../../test/fixtures/briefingData';
import {addNotamZones} from './notamZones';

const DANGER_AREA = createZone({type: 'D', name: 'EPD21', designator: 'EPD21'});
const PLANNED_AREA: Partial<Notam> = {
  text: 'TEMPORARY RESERVED AREA EPTR373 WI 512000N 0203000E. TIME OF ACT ACCORDING TO AIRSPACE USE PLAN.',
  zoneDesignators: ['EPTR373'],
};

function addArea(
  fields: Partial<Notam>,
  zones: AirspaceZone[] = [],
  usePlans: UsePlan[] = [],
): AirspaceZone[] {
  const notam = buildNotam({
    qCode: 'QRTCA',
    geometry: createStrip(20, 30),
    exactGeometry: true,
    ...fields,
  });
  return addNotamZones(zones, [notam], parsePlans(usePlans), toTimeMs('06:00'));
}

function analyzeArea(
  fields: Partial<Notam>,
  zones: AirspaceZone[] = [],
  usePlan = createUsePlan(),
): RouteAnalysis {
  return analyzeFlight({
    zones: addArea(fields, zones, [usePlan]),
    usePlans: [usePlan],
  });
}

function listSeverities(analysis: RouteAnalysis): string[] {
  return analysis.legs[0].crossings.map(crossing => crossing.severity);
}

function createCircle(radiusNm: number): Partial<Notam> {
  return {exactGeometry: false, qCircle: {lat: 51.4, lon: 20.5, radiusNm}};
}

it.each(['QRTCA', 'QWPLW'])(
  'makes a %s area with an exact outline a conflict',
  qCode => {
    expect(listSeverities(analyzeArea({qCode}))).toEqual(['CONFLICT']);
  },
);

it.each(['QOBCE', 'QRTTT', 'QRDCD', null])(
  'adds no area for the Q-code %s',
  qCode => {
    expect(addArea({qCode})).toEqual([]);
  },
);

it('adds no area for an expired NOTAM', () => {
  expect(addArea({toUtc: toUtc('05:00')})).toEqual([]);
});

it('is clear above the levels of the NOTAM', () => {
  expect(listSeverities(analyzeArea({upper: {ft: 1500, ref: 'AMSL'}}))).toEqual(
    ['CLEAR'],
  );
});

it('is clear outside the periods of the NOTAM', () => {
  const periods = [{fromUtc: toUtc('12:00'), toUtc: toUtc('14:00')}];
  expect(listSeverities(analyzeArea({periods}))).toEqual(['CLEAR']);
});

it('makes a narrow Q-line circle unknown', () => {
  expect(listSeverities(analyzeArea(createCircle(5)))).toEqual(['UNKNOWN']);
});

it('makes a wide restriction an advisory that leaves the check incomplete', () => {
  const analysis = analyzeArea(createCircle(155));
  expect(listSeverities(analysis)).toEqual(['ADVISORY']);
  expect(analysis.gaps).toEqual(['WIDE_NOTAM_AREAS']);
});

it('makes a wide warning an advisory alone', () => {
  const analysis = analyzeArea({...createCircle(60), qCode: 'QWLLW'});
  expect(listSeverities(analysis)).toEqual(['ADVISORY']);
  expect(analysis.gaps).toEqual([]);
});

it('activates a listed zone in place of adding an area', () => {
  const analysis = analyzeArea(
    {
      ...createCircle(8),
      qCode: 'QRDCA',
      text: 'EPD21 - ACT.',
      zoneDesignators: ['EPD21'],
    },
    [DANGER_AREA],
  );
  expect(analysis.legs[0].crossings).toMatchObject([
    {
      severity: 'CONFLICT',
      zone: {id: DANGER_AREA.id, announcements: [{id: 'D0001/27'}]},
    },
  ]);
});

it('keeps an area whose text only excludes a listed zone', () => {
  const zones = addArea(
    {
      text: 'RESTRICTED AREA EXC EPD21 WI 512000N 0203000E',
      zoneDesignators: ['EPD21'],
    },
    [DANGER_AREA],
  );
  expect(zones.map(zone => zone.name)).toEqual(['EPD21', 'NOTAM D0001/27']);
});

it('leaves an area that follows the use plan inactive without a reservation', () => {
  expect(listSeverities(analyzeArea(PLANNED_AREA))).toEqual(['CLEAR']);
});

it('does not activate a listed zone that follows the use plan', () => {
  const zone = createZone({type: 'TRA', designator: 'EPTR373'});
  expect(listSeverities(analyzeArea(PLANNED_AREA, [zone]))).toEqual(['CLEAR']);
});

it('gives its outline to a reservation without geometry', () => {
  const activations = [
    createActivation('08:00', '09:00', {
      zoneId: 'plan-eptr373',
      designator: 'EPTR373',
    }),
  ];
  const analysis = analyzeArea(PLANNED_AREA, [], createUsePlan({activations}));
  expect(listSeverities(analysis)).toEqual(['CONFLICT']);
  expect(analysis.unlocatedReservations).toEqual([]);
});

it('leaves the check incomplete when NOTAMs are missing', () => {
  expect(
    analyzeRoute({...createFlightInput({}), areNotamsMissing: true}).gaps,
  ).toEqual(['NO_NOTAMS']);
});
