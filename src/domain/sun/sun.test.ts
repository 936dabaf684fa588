import {getLocalClock} from '@/domain/time';

import {getSunTimes} from '.';

const WARSAW = {lat: 52.23, lon: 21.01};

it('uses the local day just after local midnight', () => {
  const {sunriseMs} = getSunTimes(WARSAW, Date.parse('2027-06-20T22:30Z'));

  expect(getLocalClock(sunriseMs).format('YYYY-MM-DD HH')).toBe(
    '2027-06-21 04',
  );
});

it('has no times in the polar night', () => {
  expect(
    getSunTimes({lat: 80, lon: 20}, Date.parse('2027-01-11T12:00Z')),
  ).toBeNull();
});
