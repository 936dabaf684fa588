import {BRIEFING_NOW_MS, buildNotam} from '../../../test/fixtures/briefingData';
import {getNotamCategory, hasEstimatedEndPassed} from './category';

describe('getNotamCategory', () => {
  it.each([
    ['2027-01-11T13:00:00Z', 'ACTIVE'],
    ['2027-01-11T13:01:00Z', 'LATER_TODAY'],
    ['2027-01-11T23:59:00Z', 'LATER_TODAY'],
    ['2027-01-12T00:00:00Z', 'FUTURE'],
  ])('puts a start at %s in %s', (fromUtc, expectedCategory) => {
    expect(getNotamCategory(buildNotam({fromUtc}), BRIEFING_NOW_MS)).toBe(
      expectedCategory,
    );
  });

  it('moves through the categories with the clock', () => {
    const notam = buildNotam({
      fromUtc: '2027-01-12T08:00:00Z',
      toUtc: '2027-01-12T10:00:00Z',
    });
    const times = [
      '2027-01-11T23:59Z',
      '2027-01-12T00:00Z',
      '2027-01-12T08:00Z',
      '2027-01-12T10:00Z',
    ];
    expect(
      times.map(time => getNotamCategory(notam, Date.parse(time))),
    ).toEqual(['FUTURE', 'LATER_TODAY', 'ACTIVE', null]);
  });

  it('keeps PERM active', () => {
    expect(
      getNotamCategory(
        buildNotam({toUtc: null, permanent: true}),
        Date.parse('2040-01-01'),
      ),
    ).toBe('ACTIVE');
  });

  it('keeps a passed estimated end in force, marked', () => {
    const notam = buildNotam({
      toUtc: '2027-01-11T12:00:00Z',
      estimatedEnd: true,
    });
    expect(getNotamCategory(notam, BRIEFING_NOW_MS)).toBe('ACTIVE');
    expect(hasEstimatedEndPassed(notam, BRIEFING_NOW_MS)).toBe(true);
  });
});
