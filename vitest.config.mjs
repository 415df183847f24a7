import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  // *.test.tsx renders components, which takes Jest's React Native preset; *.spec.ts belongs to Playwright.
  test: {
    include: ['{src,scripts,tests,modules,bench}/**/*.test.ts'],
    // The checks share their cores, so a limit only has to catch a hang.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
