import { globSync } from 'node:fs';
import { script, type Check } from './task';

/** What `npm test` runs. Checks start in this order as cores come free, so the slow ones lead. */
export const CHECKS: Record<string, Check> = {
  'build-site': { run: script('scripts/web/cli.ts', 'build', 'site') },
  'build-simulator': { run: script('scripts/web/cli.ts', 'build', 'simulated'), after: ['build-site'] },
  browser: {
    run: ['playwright', 'test'],
    needs: ['chromium'],
    after: ['build-site', 'build-simulator'],
    cores: 2,
  },
  'kotlin-tools': { run: script('tests/jvm/fetch.ts'), needs: ['java', 'maven'] },
  rhino: { run: script('tests/jvm/run.ts'), after: ['kotlin-tools'] },
  'kotlin-names': { run: script('tests/jvm/kotlin/check.ts'), after: ['kotlin-tools'] },
  ktlint: { run: script('tests/jvm/kotlin/ktlint.ts'), after: ['kotlin-tools'] },
  'android-bundle': { run: script('tests/android/checkBundle.ts') },
  'android-app': { run: ['jest'] },
  'shipped-site': { run: script('tests/android/checkSite.ts'), after: ['build-site', 'build-simulator'] },
  unit: { run: ['vitest', 'run'] },
  scenarios: { run: script('tests/scenarios/cli.ts', ...globSync('tests/scenarios/**/*.yaml').sort()) },
  lint: { run: ['eslint', '--max-warnings=0', '.'] },
  types: { run: ['tsc', '--noEmit'] },
  workflow: { run: ['actionlint'], needs: ['actionlint'] },
  cycles: { run: script('scripts/lint/cycles.ts') },
  format: { run: ['prettier', '--check', '--log-level=warn', '.'] },
};
