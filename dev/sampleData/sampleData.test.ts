import {
  buildPlanTimeline,
  createZoneIndex,
  findZoneCrossings,
  findZonesAt,
  getZoneActivity,
  parsePlans,
} from '@/domain/airspace';
import {HOUR_MS, toInstant} from '@/domain/time';

import {AERODROMES, getAerodrome} from './aerodromes';
import {NAV_POINTS} from './navPoints';
import {createNotams} from './notams';
import {createPlan} from './plans';
import {SCENARIO} from './scenario';
import {createElevationGrid} from './terrain';
import {ZONES} from './zones';

const TIMES = [
  '00:00',
  '03:59',
  '05:10',
  '05:59',
  '06:00',
  '06:01',
  '13:37',
  '23:58',
];
const zoneIndex = createZoneIndex(ZONES);

function parseTime(time: string): number {
  return Date.parse(`2027-02-28T${time}:00Z`);
}

function listActiveZonesOnScenarioRoute(
  nowMs: number,
  flightMs: number,
): string[] {
  const plans = parsePlans(
    (['AUP', 'UUP', 'NEXT_AUP'] as const).map(planType =>
      createPlan(planType, nowMs),
    ),
  );
  const timeline = buildPlanTimeline(plans, null);
  return findZoneCrossings(
    zoneIndex,
    getAerodrome(SCENARIO.departure),
    getAerodrome(SCENARIO.destination),
  )
    .filter(
      ({zone}) =>
        getZoneActivity(zone, timeline, toInstant(flightMs)).state === 'ACTIVE',
    )
    .map(({zone}) => zone.name);
}

describe.each(TIMES)('at %sZ', time => {
  const nowMs = parseTime(time);

  it.each([0, 1, 2])(
    'has only the scenario TSA active on the scenario route after %i h',
    hours => {
      expect(
        listActiveZonesOnScenarioRoute(nowMs, nowMs + hours * HOUR_MS),
      ).toEqual([SCENARIO.designator]);
    },
  );

  it('has nothing active on the scenario route after three hours', () => {
    expect(listActiveZonesOnScenarioRoute(nowMs, nowMs + 3 * HOUR_MS)).toEqual(
      [],
    );
  });

  it('has a NOTAM that starts later on the same UTC day', () => {
    const laterNotams = createNotams(nowMs).filter(
      ({fromUtc}) =>
        Date.parse(fromUtc) > nowMs && fromUtc.startsWith('2027-02-28'),
    );
    expect(laterNotams).toHaveLength(3);
  });
});

it('has a zone of each of the 16 types', () => {
  expect(new Set(ZONES.map(zone => zone.type)).size).toBe(16);
});

it('gives every record its own id', () => {
  const ids = [...ZONES, ...AERODROMES, ...NAV_POINTS].map(({id}) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

it('places every aerodrome in the FIR and in one FIS sector', () => {
  const misplaced = AERODROMES.filter(
    aerodrome =>
      findZonesAt(zoneIndex, aerodrome).filter(
        ({type}) => type === 'FIR' || type === 'FIS',
      ).length !== 2,
  );
  expect(misplaced.map(({name}) => name)).toEqual([]);
});

it('has terrain above 2,000 m in the Tatras and sea level in the Baltic', () => {
  expect(Math.max(...createElevationGrid(49, 20, 61))).toBeGreaterThan(2000);
  expect(Math.max(...createElevationGrid(55, 17, 61))).toBe(0);
});
