import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {Express} from 'express';

export const LOOPBACK_HOST = '127.0.0.1';

export interface RunningService {
  port: number;
  stop: () => Promise<void>;
}

/** Port 0 takes a free port. */
export async function listenOnLoopback(
  app: Express,
  port: number,
): Promise<RunningService & {server: Server}> {
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
