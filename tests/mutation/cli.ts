// Stryker brings some 200 packages that nothing else needs, so it is installed apart, on first use.
import { spawnSync } from 'node:child_process';

const STRYKER = '@stryker-mutator/core@10.3.0';

function run(program: string, ...args: string[]) {
  const { status } = spawnSync(program, args, { stdio: 'inherit', shell: process.platform === 'win32' });
  if (status !== 0) process.exit(status ?? 1);
}

run('npm', 'install', '--prefix', '.tools/stryker', '--no-audit', '--no-fund', '--loglevel=error', STRYKER);
run('.tools/stryker/node_modules/.bin/stryker', 'run', 'tests/mutation/stryker.config.json', ...process.argv.slice(2));
