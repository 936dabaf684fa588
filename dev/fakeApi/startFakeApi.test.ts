import {once} from 'node:events';

import {WebSocket} from 'ws';

import type {FuelResponse} from '@/generated';
import * as schemas from '@/generated/zod.gen';

import type {RunningService} from '../fakeHttp/listen';
import {startFakeApi} from './startFakeApi';

let api: RunningService;

function sendRequest(
  method: string,
  path: string,
  body?: object,
  token: string = '',
): Promise<Response> {
  return fetch(`http://127.0.0.1:${api.port}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
    },
    body: body && JSON.stringify(body),
  });
}

async function signIn(email: string): Promise<string> {
  await sendRequest('POST', '/auth/code', {email, language: 'en'});
  const {code} = await (
    await sendRequest('GET', `/control/sign-in-codes/${email}`)
  ).json();
  return (
    await (await sendRequest('POST', '/auth/verify', {email, code})).json()
  ).token;
}

async function countPendingFuelPoints(token: string): Promise<number> {
  const {fuelPoints}: FuelResponse = await (
    await sendRequest('GET', '/fuel', undefined, token)
  ).json();
  return fuelPoints.filter(({status}) => status === 'PENDING').length;
}

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation();
  api = await startFakeApi(0);
});

afterEach(() => api.stop());

it.each([
  ['/health', schemas.zHealthResponse],
  ['/zones', schemas.zZonesResponse],
  ['/aerodromes', schemas.zAerodromesResponse],
  ['/navpoints', schemas.zNavPointsResponse],
  ['/activations?plan=UUP', schemas.zActivationsResponse],
  ['/weather/metar?station=EPWA', schemas.zWeatherResponse],
  ['/weather/taf', schemas.zWeatherResponse],
  ['/sigmet', schemas.zSigmetsResponse],
  ['/gamet', schemas.zGametsResponse],
  ['/sigwx', schemas.zSigwxResponse],
  ['/notams', schemas.zNotamsResponse],
  ['/aip', schemas.zAipResponse],
  ['/terrain', schemas.zTerrainResponse],
  ['/fuel', schemas.zFuelResponse],
])("answers %s in the server's schema", async (path, schema) => {
  expect(
    schema.safeParse(await (await sendRequest('GET', path)).json()).error,
  ).toBeUndefined();
});

it.each([401, 503])(
  'answers %i under the path prefix until it is reset',
  async status => {
    await sendRequest('PUT', '/control/faults', {
      status,
      pathPrefix: '/notams',
    });
    expect((await sendRequest('GET', '/notams')).status).toBe(status);
    expect((await sendRequest('GET', '/zones')).status).toBe(200);

    await sendRequest('POST', '/control/reset');
    expect((await sendRequest('GET', '/notams')).status).toBe(200);
  },
);

it('answers a delayed request after an undelayed one that was sent later', async () => {
  await sendRequest('PUT', '/control/faults', {
    delayMs: 600_000,
    pathPrefix: '/notams',
  });
  const delayed = sendRequest('GET', '/notams').catch(() => null);
  const first = await Promise.race([delayed, sendRequest('GET', '/health')]);
  expect(first?.url).toContain('/health');
});

it('announces a published UUP', async () => {
  const socket = new WebSocket(`ws://127.0.0.1:${api.port}/events`);
  await once(socket, 'open');
  const [[message]] = await Promise.all([
    once(socket, 'message'),
    sendRequest('POST', '/control/uup'),
  ]);
  expect(JSON.parse(String(message))).toEqual({dataset: 'activations'});
});

it('shows a pending fuel point to its submitter only', async () => {
  const [submitter, other] = [
    await signIn('a@trawers.test'),
    await signIn('b@trawers.test'),
  ];
  const report = {
    id: '3f0c1a52-7a1e-4c55-9d5b-0c6f1f6f2a10',
    aerodromeId: 'epnc',
    fuels: ['UL91'],
    note: null,
  };
  await sendRequest('POST', '/fuel-reports', report, submitter);

  expect(await countPendingFuelPoints(submitter)).toBe(1);
  expect(await countPendingFuelPoints(other)).toBe(0);
});
