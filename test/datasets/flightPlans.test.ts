import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parseFlightPlan} from '@/domain/flightPlan/parseFlightPlan';

const ROOT_DIRECTORY = path.join(
  process.env.DATASET_DIRECTORY!,
  'flight-plans',
);
const PROBLEM_CODES = {
  'fs2004-ini.pln': 'iniPlan',
  'msfs2024-no-coordinates.pln': 'missingCoordinates',
  'empty.lnmpln': 'emptyPlan',
};

const samples = readdirSync(ROOT_DIRECTORY).flatMap(format => {
  const {files} = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, format, 'expected.json'), 'utf8'),
  );
  return Object.entries(files).map(([name, {routes}]) => ({
    name,
    routes,
    bytes: readFileSync(path.join(ROOT_DIRECTORY, format, name)),
  }));
});

it.each(samples.filter(({name}) => !(name in PROBLEM_CODES)))(
  'reads $name',
  ({bytes, routes}) => {
    expect(parseFlightPlan(bytes)).toMatchObject(
      routes.map(route => ({
        points: route.points.map(({name, lat, lon}) => ({
          label: name,
          lat: expect.closeTo(lat, 5),
          lon: expect.closeTo(lon, 5),
        })),
        ...(route.leg_altitudes_ft && {legAltitudesFt: route.leg_altitudes_ft}),
      })),
    );
  },
);

it.each(samples.filter(({name}) => name in PROBLEM_CODES))(
  'names the cause for $name',
  ({name, bytes}) => {
    expect(() => parseFlightPlan(bytes)).toThrow(PROBLEM_CODES[name]);
  },
);
