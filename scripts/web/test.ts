// Runs Playwright with the given arguments, after bringing up to date the builds that they name.
import { spawnSync } from 'node:child_process';
import { BUILDS, ensureBuilt } from './build';

const args = process.argv.slice(2);
const named = BUILDS.filter((build) => args.some((arg) => arg.split(/[=/\\]/).includes(build)));
try {
  for (const build of named.length > 0 ? named : BUILDS) ensureBuilt(build);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

const playwright = require.resolve('@playwright/test/cli');
process.exitCode = spawnSync(process.execPath, [playwright, 'test', ...args], { stdio: 'inherit' }).status ?? 1;
