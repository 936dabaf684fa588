import {WebSocketServer} from 'ws';

import type {DatasetEvent} from '@/generated';

import {createFakeApp} from '../fakeHttp/createFakeApp';
import {FakeState} from '../fakeHttp/FakeState';
import {listenOnLoopback, type RunningService} from '../fakeHttp/listen';
import {createAccountRoutes} from './accountRoutes';
import {createDataRoutes} from './dataRoutes';

const PLAN_CHANGE_EVENT: DatasetEvent = {dataset: 'activations'};

export async function startFakeApi(port: number): Promise<RunningService> {
  const state = new FakeState();
  const service = await listenOnLoopback(
    createFakeApp(state, [createDataRoutes(state), createAccountRoutes(state)]),
    port,
  );
  const events = new WebSocketServer({server: service.server, path: '/events'});
  state.on('change', () =>
    events.clients.forEach(client =>
      client.send(JSON.stringify(PLAN_CHANGE_EVENT)),
    ),
  );
  return {
    port: service.port,
    stop: () => {
      events.clients.forEach(client => client.terminate());
      return service.stop();
    },
  };
}
