import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/stack/paths';
import endToEndConfig from '../e2e/playwright.config';

export default defineConfig({
  ...endToEndConfig,
  outputDir: path.join(ROOT_DIRECTORY, 'build/screenshot-results'),
  // One test visits every view of a state.
  timeout: 30 * 60_000,
  use: {
    ...endToEndConfig.use,
    deviceScaleFactor: Number(process.env.SCALE ?? 1),
  },
});
