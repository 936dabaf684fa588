import {AxiosError, AxiosHeaders, type InternalAxiosRequestConfig} from 'axios';

import {createApiClient} from '@/api/apiClient';

import * as fixtures from '../dev/fakeApi/fixtures';

export interface FakeReply {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}
export type FakeRoute = (
  request: InternalAxiosRequestConfig,
) => FakeReply | Promise<FakeReply>;

const SAMPLE_ROUTES: Record<string, FakeRoute> = {
  '/zones': () => ({data: fixtures.createZonesResponse(Date.now())}),
  '/activations': ({params}) => ({
    data: fixtures.createActivationsResponse(Date.now(), params.plan),
  }),
  '/aerodromes': () => ({data: fixtures.createAerodromesResponse(Date.now())}),
  '/navpoints': () => ({data: fixtures.createNavPointsResponse(Date.now())}),
  '/weather/metar': () => ({
    data: fixtures.createWeatherResponse(Date.now(), 'METAR'),
  }),
  '/weather/taf': () => ({
    data: fixtures.createWeatherResponse(Date.now(), 'TAF'),
  }),
  '/sigmet': () => ({data: fixtures.createSigmetsResponse(Date.now())}),
  '/gamet': () => ({data: fixtures.createGametsResponse(Date.now())}),
  '/sigwx': () => ({data: fixtures.createSigwxResponse(Date.now())}),
  '/notams': () => ({data: fixtures.createNotamsResponse(Date.now())}),
  '/aip': () => ({data: fixtures.createAipResponse(Date.now())}),
  '/fuel': () => ({data: fixtures.createFuelResponse(Date.now())}),
  '/health': () => ({data: fixtures.createHealthResponse(Date.now())}),
};

export const failWithNetworkError: FakeRoute = request => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};

/** The app's client, answered in process. `routes` override the sample data by path; `*` overrides all of it. */
export function createFakeApiClient(routes: Record<string, FakeRoute> = {}) {
  const client = createApiClient('http://api.test');
  client.defaults.adapter = async config => {
    const path = config.url!.split('?')[0];
    const route =
      routes[path] ??
      routes['*'] ??
      SAMPLE_ROUTES[path] ??
      (() => ({status: 404}));
    const {status = 200, data, headers} = await route(config);
    const response = {
      status,
      statusText: '',
      data,
      headers: new AxiosHeaders(headers),
      config,
    };
    if (!config.validateStatus!(status)) {
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return client;
}
