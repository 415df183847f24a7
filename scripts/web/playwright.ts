import { spawnSync } from 'node:child_process';
import { ensureBuilt, type Build } from './build';

/** Brings the builds up to date, runs Playwright, and returns its exit status. */
export function runPlaywright(builds: readonly Build[], args: string[]): number {
  try {
    for (const build of builds) ensureBuilt(build);
  } catch (error) {
    console.error((error as Error).message);
    return 1;
  }
  const playwright = require.resolve('@playwright/test/cli');
  return spawnSync(process.execPath, [playwright, 'test', ...args], { stdio: 'inherit' }).status ?? 1;
}
