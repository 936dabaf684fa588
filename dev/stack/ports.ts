import {once} from 'node:events';
import {createServer} from 'node:net';

import {LOOPBACK_HOST} from '../fakeHttp/listen';
import {SetupError} from './runMain';

const DEFAULT_PORTS = {
  API_PORT: 8080,
  METRO_PORT: 8081,
  PREVIEW_PORT: 8090,
  PROVIDERS_PORT: 8091,
  FAKE_API_PORT: 8092,
  E2E_API_PORT: 8180,
  E2E_PREVIEW_PORT: 8190,
  E2E_PROVIDERS_PORT: 8191,
  DATASETS_API_PORT: 8280,
  DATASETS_PROVIDERS_PORT: 8291,
  BENCHMARK_API_PORT: 8380,
  BENCHMARK_NGINX_PORT: 8381,
  BENCHMARK_PROVIDERS_PORT: 8391,
};

export type PortSetting = keyof typeof DEFAULT_PORTS;

export function readPort(setting: PortSetting): number {
  const port = Number(process.env[setting] || DEFAULT_PORTS[setting]);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(
      `${setting} must be a port from 1 to 65535, not "${process.env[setting]}".`,
    );
  }
  return port;
}

/** Returns the port of `setting`, after checking that nothing listens on it. */
export async function readFreePort(setting: PortSetting): Promise<number> {
  const port = readPort(setting);
  const probe = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(probe, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is busy. Stop the program that uses it, or set ${setting} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}
