import {
  getNorthOfOrigin,
  ORIGIN,
  toTimeMs,
} from '../../../test/fixtures/airspace';
import {buildLegs} from '../../../test/fixtures/briefingData';
import {getDaylight} from './daylight';

// The flight takes 30 minutes. The sun rises at about 06:40Z and sets at about 14:50Z.
it.each([
  ['06:15', 'TAKE_OFF_BEFORE_SUNRISE'],
  ['10:00', 'DAYLIGHT'],
  ['14:05', 'NEAR_SUNSET'],
  ['14:40', 'ARRIVAL_AFTER_SUNSET'],
  ['22:45', 'ARRIVAL_AFTER_SUNSET'],
])('gives a take-off at %sZ on 12 January the status %s', (time, status) => {
  const legs = buildLegs([ORIGIN, getNorthOfOrigin(50)], toTimeMs(time));
  expect(getDaylight(legs)?.status).toBe(status);
});

it('is unknown in the polar night', () => {
  expect(
    getDaylight(
      buildLegs([
        {lat: 78, lon: 15},
        {lat: 79, lon: 15},
      ]),
    ),
  ).toBeNull();
});
