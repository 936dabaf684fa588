import {DAY_MS} from '@/domain/time';

import {PERMANENT_END_SECONDS} from './formats/autorouter';
import {shiftNotamRow, shiftReport} from './shiftTimes';

function shiftText(raw: string, issuedUtc: string, nowUtc: string): string {
  return shiftReport(
    {station: 'EPWA', kind: 'TAF', raw, issuedUtc, fetchedAt: issuedUtc},
    Date.parse(nowUtc),
  ).raw;
}

it('moves the observation time and keeps the other groups', () => {
  expect(
    shiftText(
      'METAR EPWA 150830Z 14004KT 1500 R29/1500N Q1022',
      '2026-04-15T08:30:00Z',
      '2027-01-11T07:10:00Z',
    ),
  ).toBe('METAR EPWA 110630Z 14004KT 1500 R29/1500N Q1022');
});

it('moves forecast periods across a month end and hour 24', () => {
  expect(
    shiftText(
      'TAF EPWA 150830Z 1509/1609 CAVOK TEMPO 1522/1524 4000 FM160300 9999',
      '2026-04-15T08:30:00Z',
      '2027-01-31T20:45:00Z',
    ),
  ).toBe('TAF EPWA 312030Z 3121/0121 CAVOK TEMPO 0110/0112 4000 FM011500 9999');
});

it('keeps a permanent NOTAM permanent', () => {
  const row = {
    itema: ['EPWA'],
    startvalidity: 0,
    modified: 0,
    endvalidity: PERMANENT_END_SECONDS,
  };
  expect(shiftNotamRow(row, DAY_MS)).toMatchObject({
    startvalidity: 86_400,
    endvalidity: PERMANENT_END_SECONDS,
  });
});
