// Every npm script starts here. It runs on an old Node with nothing installed, so it and ./setup use no package.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';
import { ensurePackages } from './setup/packages.mjs';
import { ensureTools } from './setup/tools.mjs';

process.env.INIT_CWD ??= process.cwd();
process.chdir(fileURLToPath(new URL('..', import.meta.url)));
// Expo's commands need no network and report to nobody.
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' });

try {
  ensureTools(['node']);
  ensurePackages();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const task = spawn('node', ['--import', 'tsx', 'scripts/tasks/main.ts', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => task.kill(signal));
task.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));

// A signal sent to npm alone ends only the shell in between, which would leave a server running unseen.
const parent = process.ppid;
if (process.env.npm_lifecycle_event) setInterval(() => process.ppid === parent || task.kill(), 500).unref();
