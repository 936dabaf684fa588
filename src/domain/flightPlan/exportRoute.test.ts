import {
  createAerodromePoint,
  createCoordinatePoint,
} from '@/domain/route/routePoint';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {exportRoute} from './exportRoute';
import {parseFlightPlan} from './parseFlightPlan';

const EPBC = createAerodromePoint(getAerodrome('EPBC'));
const ROUTE = {
  name: 'Łódź <i> & "back"',
  points: [
    EPBC,
    createCoordinatePoint({lat: 52, lon: 20}, 'N'),
    createCoordinatePoint({lat: 51, lon: 20}, 'N'),
    createCoordinatePoint({lat: 51, lon: 21}, 'Góra & </most>'),
    EPBC,
  ],
  legAltitudesFt: [1500, 2500, 3500, 2000],
};

it.each(['GPX', 'FPL'])(
  'imports an exported %s file as the same route',
  format => {
    const [imported] = parseFlightPlan(
      Buffer.from(exportRoute(ROUTE, format).text),
    );

    expect(imported).toMatchObject({
      ...ROUTE,
      points: ROUTE.points.map(({label, lat, lon}) => ({
        label,
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
      })),
    });
  },
);

it('builds the file name from ASCII words only', () => {
  expect(exportRoute({...ROUTE, name: '../Łódź → Kraków'}, 'GPX').name).toBe(
    'LODZ-KRAKOW.gpx',
  );
});

it('writes each Garmin identifier once, in upper-case letters and digits', () => {
  expect(
    exportRoute(ROUTE, 'FPL').text.match(/(?<=<identifier>)[^<]*/g),
  ).toEqual(['EPBC', 'N02', 'N03', 'GORA04']);
});
