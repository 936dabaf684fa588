import {createFakeApp} from '../fakeHttp/createFakeApp';
import type {FakeState} from '../fakeHttp/FakeState';
import {
  listenOnLoopback,
  LOOPBACK_HOST,
  type RunningService,
} from '../fakeHttp/listen';
import type {ProviderData} from './ProviderData';
import {createAipRoutes} from './routes/aipRoutes';
import {createAirspaceRoutes} from './routes/airspaceRoutes';
import {createFuelRoutes} from './routes/fuelRoutes';
import {AUTOROUTER_CREDENTIALS, createNotamRoutes} from './routes/notamRoutes';
import {createWeatherRoutes} from './routes/weatherRoutes';

export function startFakeProviders(
  port: number,
  state: FakeState,
  data: ProviderData,
): Promise<RunningService> {
  const routes = [
    createAirspaceRoutes(state, data),
    createWeatherRoutes(data),
    createNotamRoutes(state, data),
    createAipRoutes(data),
    createFuelRoutes(),
  ];
  return listenOnLoopback(createFakeApp(state, routes), port);
}

/** The server settings that point every provider at the fakes on `port`. */
export function getFakeProviderEnvironment(
  port: number,
): Record<string, string> {
  const baseUrl = `http://${LOOPBACK_HOST}:${port}`;
  return {
    OPENAIP_BASE_URL: `${baseUrl}/openaip`,
    OURAIRPORTS_BASE_URL: `${baseUrl}/ourairports`,
    PANSA_BASE_URL: `${baseUrl}/pansa`,
    SKADI_BASE_URL: `${baseUrl}/skadi`,
    IMGW_BASE_URL: `${baseUrl}/imgw`,
    AVIATIONWEATHER_BASE_URL: `${baseUrl}/aviationweather`,
    AUTOROUTER_BASE_URL: `${baseUrl}/autorouter`,
    AUTOROUTER_CLIENT_ID: AUTOROUTER_CREDENTIALS.clientId,
    AUTOROUTER_CLIENT_SECRET: AUTOROUTER_CREDENTIALS.clientSecret,
    EAIP_BASE_URL: `${baseUrl}/ais`,
    FUEL_FEED_URL: `${baseUrl}/fuel/feed`,
  };
}
