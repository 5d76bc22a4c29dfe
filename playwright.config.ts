import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium.mts';
import { PREVIEW_URL } from './scripts/previewAddress.mts';

export default defineConfig({
  outputDir: 'output/playwright',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      testIgnore: ['e2e/screenshots/**', 'e2e/benchmark/**'],
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.spec.ts' },
    // Parallel workers would compete for the CPU and distort the timings.
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.spec.ts', workers: 1 },
  ],
  webServer: { command: 'node scripts/servePreview.mts', url: PREVIEW_URL },
});
