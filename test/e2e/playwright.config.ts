import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/stack/paths';
import {findChromium} from './harness/findChromium';
import {IS_STACK_REUSED, PREVIEW_URL} from './harness/settings';

/** Includes a cold build of the server and of the preview. */
const STACK_START_TIMEOUT_MS = 20 * 60_000;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'build/e2e-results'),
  // The tests share one database and one set of fake providers.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--disable-sync',
        '--no-pings',
      ],
    },
  },
  webServer: IS_STACK_REUSED
    ? undefined
    : {
        command: 'node --import tsx test/e2e/harness/serveStack.ts',
        cwd: ROOT_DIRECTORY,
        url: PREVIEW_URL,
        timeout: STACK_START_TIMEOUT_MS,
        stdout: 'pipe',
        gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
      },
});
