import { defineConfig } from '@playwright/test';
import { findBrowser } from '../../packages/cli/src/browser/findBrowser';

const SLOW = '**/*.slow.spec.ts';

const port = Number(process.env.SCREENS_PORT ?? 4781);
// Playwright empties it before each run.
const output = `test-results/screens-${port}`;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  projects: [
    { name: 'quick', testMatch: '**/*.spec.ts', testIgnore: SLOW },
    { name: 'slow', testMatch: SLOW },
  ],
  outputDir: `../../${output}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    storageState: {
      cookies: [],
      origins: [{ origin: baseURL, localStorage: [{ name: 'entitlement', value: '{"isPro":true}' }] }],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Each test would otherwise cache the whole build.
    serviceWorkers: 'block',
    locale: 'en-GB',
    // Not UTC, so that a time shown in the wrong zone differs from the right one.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Playwright's own Chromium has no H.264.
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: {
    // Every test comes from one address, so a rate limit would throttle them.
    command: `node packages/cli/bin/video-stamp.js --no-open --port ${port} --rate-limit 0 --data ${output}/payments`,
    cwd: '../..',
    url: baseURL,
  },
});
