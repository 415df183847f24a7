import { defineConfig } from '@playwright/test';

import tests from '../../../playwright.config';

/** The browser tests' phone, taking pictures in their place. */
export default defineConfig({
  ...tests,
  globalSetup: '../serve-builds.ts',
  timeout: 300_000,
  projects: [{ testMatch: '*.pictures.ts', use: { baseURL: process.env.URL_OF_simulated } }],
});
