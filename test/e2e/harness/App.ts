import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import type {Settings} from '@/atoms/settings';
import type {Position} from '@/domain/geo';
import {DEFAULT_ALTITUDE_FT} from '@/domain/route/limits';
import {createEmptyRoute, type Route} from '@/domain/route/route';
import {
  createAerodromePoint,
  createCoordinatePoint,
} from '@/domain/route/routePoint';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {Network} from './Network';
import {PREVIEW_URL} from './settings';

const LAUNCH_TIMEOUT_MS = 90_000;
/** React logs this when an error boundary catches a render error. */
const CAUGHT_RENDER_ERROR_TEXT = 'error boundary you provided';
const BLANK_PAGE_PATH = '/e2e-blank';

export interface OpenOptions {
  /** ICAO codes of sample aerodromes, or positions. */
  route?: (string | Position)[];
  altitudeFt?: number;
  routeFields?: Partial<Route>;
  settings?: Partial<Settings>;
  /** Further values of persisted atoms by storage key; a list item's key is `<list key>/<id>`. */
  records?: Record<string, unknown>;
  /** Query string for the preview's stand-ins, such as `location=denied`. */
  query?: string;
}

export function createRoute({
  route = [],
  altitudeFt = DEFAULT_ALTITUDE_FT,
  routeFields,
}: OpenOptions): Route {
  return {
    ...createEmptyRoute(randomUUID(), Date.now()),
    points: route.map(point =>
      typeof point === 'string'
        ? createAerodromePoint(getAerodrome(point))
        : createCoordinatePoint(point),
    ),
    legAltitudesFt: route.slice(1).map(() => altitudeFt),
    ...routeFields,
  };
}

/** One installation of the app: a browser context with its own storage. */
export class App {
  readonly network: Network;
  /** Uncaught exceptions and render errors; any entry fails the test. */
  readonly pageErrors: string[] = [];

  private constructor(readonly page: Page) {
    this.network = new Network(page.context());
    page.on('pageerror', error =>
      this.pageErrors.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (message.text().includes(CAUGHT_RENDER_ERROR_TEXT)) {
        this.pageErrors.push(message.text());
      }
    });
  }

  static async install(page: Page): Promise<App> {
    const app = new App(page);
    await app.network.install();
    return app;
  }

  /** Opens the app as after installation, with nothing stored. */
  async openFirstLaunch(query: string = ''): Promise<void> {
    const url = new URL(PREVIEW_URL);
    new URLSearchParams(query).forEach((value, name) =>
      url.searchParams.set(name, value),
    );
    await this.page.goto(url.href, {timeout: LAUNCH_TIMEOUT_MS});
    await this.waitUntilRendered();
  }

  /** Opens the app past onboarding, on the map. */
  async open(options: OpenOptions = {}): Promise<void> {
    await this.storeRecords({
      settings: {
        disclaimerAcceptedAt: new Date().toISOString(),
        isOnboardingComplete: true,
        ...options.settings,
      },
      ...(options.route && {activeRoute: createRoute(options)}),
      ...options.records,
    });
    await this.openFirstLaunch(options.query);
  }

  /** Closes and reopens the app: only stored data survives. */
  async restart(): Promise<void> {
    await this.page.reload({timeout: LAUNCH_TIMEOUT_MS});
    await this.waitUntilRendered();
  }

  private async waitUntilRendered(): Promise<void> {
    const isRendered = async (): Promise<boolean> =>
      (await this.page.getByRole('button').count()) > 0;
    await expect
      .poll(async () => this.pageErrors.length > 0 || isRendered(), {
        timeout: LAUNCH_TIMEOUT_MS,
      })
      .toBe(true);
    expect(this.pageErrors).toEqual([]);
  }

  /** In a browser, MMKV keeps the instance `user` in localStorage under the prefix `user\`. */
  private async storeRecords(records: Record<string, unknown>): Promise<void> {
    await this.page.route(BLANK_PAGE_PATH, route =>
      route.fulfill({contentType: 'text/html', body: ''}),
    );
    await this.page.goto(BLANK_PAGE_PATH);
    await this.page.evaluate(entries => {
      entries.forEach(([key, value], index) =>
        localStorage.setItem(
          `user\\${key}`,
          JSON.stringify({version: 1, index, value}),
        ),
      );
    }, Object.entries(records));
    await this.page.unroute(BLANK_PAGE_PATH);
  }
}
