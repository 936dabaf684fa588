import {Router} from 'express';

import type {FakeState} from '../../fakeHttp/FakeState';
import {encodeConfiguration} from '../formats/pansa';
import type {PlanClock, ProviderData} from '../ProviderData';

const PLAN_PATHS = [
  ['AUP', 'aup'],
  ['UUP', 'uup'],
  ['NEXT_AUP', 'nextAup'],
] as const;

/** openAIP, OurAirports, PANSA's use plans and Skadi terrain. */
export function createAirspaceRoutes(
  state: FakeState,
  data: ProviderData,
): Router {
  const getClock = (): PlanClock => ({
    sampleTimeMs: state.getSampleTimeMs(),
    amendedAtMs: state.amendedAtMs,
  });
  const router = Router();
  for (const layer of ['asp', 'apt', 'rpp', 'nav'] as const) {
    router.get(`/openaip/pl_${layer}.geojson`, (_request, response) => {
      response.json(data.getOpenAipLayer(layer));
    });
  }
  for (const [planType, name] of PLAN_PATHS) {
    router.get(`/pansa/map-configuration/${name}`, (_request, response) => {
      response.json(data.getPlanFeatures(planType, getClock()));
    });
  }
  return router
    .get('/pansa/meta/configuration', (_request, response) => {
      response.json(encodeConfiguration(getClock()));
    })
    .get('/ourairports/airports.csv', (_request, response) => {
      response.type('csv').send(data.getAirportsCsv());
    })
    .get(
      /^\/skadi\/N\d\d\/(N\d\dE\d{3})\.hgt\.gz$/,
      (request, response, next) => {
        const tile = data.getSkadiTile(request.params[0]);
        if (tile) {
          response.type('application/x-gzip').send(tile);
        } else {
          next();
        }
      },
    );
}
