/**
 * The conflict that the sample always contains. The direct route between the two aerodromes
 * crosses the TSA, which is reserved from the ground to `upperFt` for about two more hours.
 * Nothing else on that route is active, so a climb or a later take-off clears it.
 */
export const SCENARIO = {
  departure: 'EPPT',
  destination: 'EPKA',
  designator: 'EPTS7',
  center: {lat: 51.14, lon: 20.21},
  upperFt: 3000,
} as const;
