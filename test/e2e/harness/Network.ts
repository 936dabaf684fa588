import {setTimeout as sleep} from 'node:timers/promises';

import type {BrowserContext, Route, WebSocketRoute} from '@playwright/test';

import {
  FAULT_BODIES,
  type FaultsInput,
  faultsSchema,
} from '../../../dev/fakeHttp/faults';
import {PREVIEW_URL} from './settings';

function isPreviewUrl(url: URL): boolean {
  return url.host === new URL(PREVIEW_URL).host;
}

function isRemoteUrl(url: URL): boolean {
  return !isPreviewUrl(url);
}

/** A phone has its code installed, so the preview's own files stay reachable while offline. */
async function servePreviewFile(route: Route): Promise<void> {
  await route.fulfill({response: await route.fetch()});
}

/** The connection between one browser context and the API. Other contexts are not affected. */
export class Network {
  private isOffline = false;
  private faults: FaultsInput | null = null;
  private readonly eventSockets = new Set<WebSocketRoute>();

  constructor(private readonly context: BrowserContext) {}

  async install(): Promise<void> {
    // Leaves webpack's live-reload socket unconnected, so saving a file does not reload a running test.
    await this.context.routeWebSocket(isPreviewUrl, () => {});
    // Chromium's offline mode does not close an open WebSocket.
    await this.context.routeWebSocket(isRemoteUrl, async socket => {
      if (this.isOffline) {
        await socket.close();
      } else {
        socket.connectToServer();
        this.eventSockets.add(socket);
      }
    });
  }

  /** Airplane mode. It lasts through `App.restart`. */
  async goOffline(): Promise<void> {
    this.isOffline = true;
    // Chromium counts a page served by `route.fulfill` as public, so it needs this to reach the local API.
    await this.context.grantPermissions(['local-network-access']);
    // The route stays installed: removing it would race with a request that it is serving.
    await this.context.route(isPreviewUrl, route =>
      this.isOffline ? servePreviewFile(route) : route.fallback(),
    );
    await this.context.setOffline(true);
    await Promise.all([...this.eventSockets].map(socket => socket.close()));
    this.eventSockets.clear();
  }

  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.context.setOffline(false);
  }

  /** The delay, 503 and 401 switches of the fakes, in front of the real server. `{}` clears them. */
  async setFaults(faults: FaultsInput): Promise<void> {
    const isRouteInstalled = this.faults !== null;
    this.faults = faults;
    if (isRouteInstalled) {
      return;
    }
    await this.context.route(isRemoteUrl, async route => {
      const {delayMs, status, pathPrefix} = faultsSchema.parse(this.faults);
      if (!new URL(route.request().url()).pathname.startsWith(pathPrefix)) {
        return route.fallback();
      }
      await sleep(delayMs);
      return status === null
        ? route.fallback()
        : route.fulfill({status, json: FAULT_BODIES[status]});
    });
  }

  /** The next request to `pathname` reaches the server, and its response never arrives. */
  async dropNextResponse(pathname: string): Promise<void> {
    await this.context.route(
      url => isRemoteUrl(url) && url.pathname === pathname,
      async route => {
        await route.fetch();
        await route.abort('connectionreset');
      },
      {times: 1},
    );
  }
}
