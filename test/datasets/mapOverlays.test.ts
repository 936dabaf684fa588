import {
  buildMapOverlays,
  MAX_MARKER_COUNT,
  MAX_POLYGON_COUNT,
  POLAND_CAMERA,
  type OverlayInput,
} from '@/domain/mapOverlays';
import {createCoordinatePoint} from '@/domain/route/routePoint';

import {fetchDataset} from '../../benchmarks/harness/loadDataset';
import {FIFTY_POINT_ROUTE} from '../../benchmarks/inputs/routes';
import {countPolygons, findLabelCollisions} from '../fixtures/overlayChecks';
import {createOverlayInput, PHONE_MAP_SIZE} from '../fixtures/overlayInput';

const TABLET_MAP_SIZE = {width: 1286, height: 1024};
const ZOOMS = [5.5, 6.9, 7.7, 8.5, 9.3, 10.5];
const CENTERS = [50, 51, 52, 53, 54].flatMap(lat =>
  [15, 17, 19, 21, 23].map(lon => ({lat, lon})),
);

let inputWithPlan: OverlayInput;
let inputWithoutPlan: OverlayInput;

beforeAll(async () => {
  const dataset = await fetchDataset(process.env.API_URL!);
  expect(dataset.zones.length).toBeGreaterThan(2 * MAX_POLYGON_COUNT);
  inputWithPlan = createOverlayInput(dataset, POLAND_CAMERA);
  inputWithoutPlan = createOverlayInput(
    {...dataset, usePlans: []},
    POLAND_CAMERA,
  );
});

it.each(ZOOMS)(
  'keeps the overlay limits, without label collisions, across the country at zoom %d',
  zoom => {
    const routePoints = FIFTY_POINT_ROUTE.map(position =>
      createCoordinatePoint(position),
    );
    for (const input of [inputWithPlan, {...inputWithoutPlan, routePoints}]) {
      for (const size of [PHONE_MAP_SIZE, TABLET_MAP_SIZE]) {
        for (const center of CENTERS) {
          const viewport = {camera: {center, zoom, headingDeg: 0}, size};
          const overlays = buildMapOverlays({...input, viewport});
          expect(countPolygons(overlays)).toBeLessThanOrEqual(
            MAX_POLYGON_COUNT,
          );
          expect(overlays.markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
          expect(findLabelCollisions(overlays, viewport)).toEqual([]);
        }
      }
    }
  },
);

it('reports the zones left out when no plan rules any of them out', () => {
  const overlays = buildMapOverlays(inputWithoutPlan);
  expect(countPolygons(overlays)).toBe(MAX_POLYGON_COUNT);
  expect(overlays.omittedZoneCount).toBeGreaterThan(0);
});
