import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './scripts/setup/tools.mjs';
import { buildFolder, BUILDS } from './scripts/web/build';

export default defineConfig({
  globalSetup: './tests/browser/serve-builds.ts',
  outputDir: buildFolder('test-results'),
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  // Touches are timed by the real clock, which a stalled CI machine can upset.
  retries: process.env.CI ? 1 : 0,
  // The checks share their cores, so a limit only has to catch a hang.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: BUILDS.map((build) => ({
    name: build,
    testDir: `tests/browser/${build}`,
    testMatch: '*.spec.ts',
    use: { baseURL: process.env[`URL_OF_${build}`] },
  })),
});
