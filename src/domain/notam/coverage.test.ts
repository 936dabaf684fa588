import {HOUR_MS} from '@/domain/time';

import {
  BRIEFING_NOW_MS,
  buildNotamsResponse,
} from '../../../test/fixtures/briefingData';
import {findNotamGap} from './coverage';

describe('findNotamGap', () => {
  it('finds none in a recent reply that covers every location', () => {
    expect(
      findNotamGap(
        buildNotamsResponse(),
        {icaoCodes: ['EPWA'], leavesFir: false},
        BRIEFING_NOW_MS,
      ),
    ).toBeNull();
  });

  it.each([
    ['NOT_LOADED', undefined],
    [
      'NOT_CONFIGURED',
      buildNotamsResponse({status: 'NOT_CONFIGURED', asOfUtc: null}),
    ],
    ['UNAVAILABLE', buildNotamsResponse({status: 'UNAVAILABLE'})],
    ['UNAVAILABLE', buildNotamsResponse({asOfUtc: null})],
  ])('reports %s for the whole source', (reason, response) => {
    expect(
      findNotamGap(
        response,
        {icaoCodes: [], leavesFir: false},
        BRIEFING_NOW_MS,
      ),
    ).toEqual({
      reason,
      locations: [],
    });
  });

  it('reports a list older than two hours', () => {
    expect(
      findNotamGap(
        buildNotamsResponse(),
        {icaoCodes: [], leavesFir: false},
        BRIEFING_NOW_MS + 2 * HOUR_MS,
      )?.reason,
    ).toBe('OUTDATED');
  });

  it('names an aerodrome that the source does not cover', () => {
    expect(
      findNotamGap(
        buildNotamsResponse(),
        {icaoCodes: ['EPWA', 'LKMT'], leavesFir: false},
        BRIEFING_NOW_MS,
      ),
    ).toEqual({reason: 'NOT_COVERED', locations: ['LKMT']});
  });

  it('reports a route that leaves the FIR', () => {
    expect(
      findNotamGap(
        buildNotamsResponse(),
        {icaoCodes: [], leavesFir: true},
        BRIEFING_NOW_MS,
      )?.reason,
    ).toBe('OUTSIDE_FIR');
  });
});
