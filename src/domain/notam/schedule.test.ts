import {
  BRIEFING_NOW_MS,
  buildLegs,
  buildNotam,
} from '../../../test/fixtures/briefingData';
import {getNotamCategory} from './category';
import {isDuringFlight} from './relevance';
import {getScheduleStatus} from './schedule';

const MORNING_NOTAM = buildNotam({
  schedule: '0800-1200',
  periods: [11, 12, 13, 14, 15].map(day => ({
    fromUtc: `2027-01-${day}T08:00:00Z`,
    toUtc: `2027-01-${day}T12:00:00Z`,
  })),
});
const POSITIONS = [
  {lat: 52, lon: 20},
  {lat: 53, lon: 20},
];

describe('getScheduleStatus', () => {
  it('stays in Active now between periods and names the next one', () => {
    expect(getNotamCategory(MORNING_NOTAM, BRIEFING_NOW_MS)).toBe('ACTIVE');
    expect(getScheduleStatus(MORNING_NOTAM, BRIEFING_NOW_MS)).toEqual({
      kind: 'NEXT',
      fromMs: Date.parse('2027-01-12T08:00:00Z'),
    });
  });

  it('is in effect throughout when the schedule was not parsed', () => {
    const notam = buildNotam({schedule: '0800-1000 1200 1400', periods: null});
    expect(getScheduleStatus(notam, BRIEFING_NOW_MS)).toEqual({
      kind: 'IN_EFFECT',
    });
  });

  it('is in effect after the expanded part of the schedule', () => {
    const notam = {
      ...MORNING_NOTAM,
      toUtc: null,
      permanent: true,
      periodsUntilUtc: '2027-01-16T00:00:00Z',
    };
    expect(
      getScheduleStatus(notam, Date.parse('2027-01-20T15:00:00Z')),
    ).toEqual({kind: 'IN_EFFECT'});
  });

  it('is in effect after a passed estimated end', () => {
    expect(
      getScheduleStatus(
        {...MORNING_NOTAM, estimatedEnd: true},
        Date.parse('2027-01-20T09:00:00Z'),
      ),
    ).toEqual({kind: 'IN_EFFECT'});
  });

  it('is finished after the last period', () => {
    const notam = {...MORNING_NOTAM, toUtc: '2027-01-16T00:00:00Z'};
    expect(
      getScheduleStatus(notam, Date.parse('2027-01-15T13:00:00Z')),
    ).toEqual({kind: 'FINISHED'});
  });
});

describe('isDuringFlight', () => {
  it('is false for a flight between two periods', () => {
    expect(isDuringFlight(MORNING_NOTAM, buildLegs(POSITIONS))).toBe(false);
  });

  it('is true for a flight that lands after a period starts', () => {
    expect(
      isDuringFlight(
        MORNING_NOTAM,
        buildLegs(POSITIONS, Date.parse('2027-01-12T07:45:00Z')),
      ),
    ).toBe(true);
  });
});
