import { script, type Task } from './task';

export interface Command extends Task {
  /** Its arguments are files, named from the folder where the user typed the command. */
  takesFiles?: boolean;
}

/** The npm scripts other than `test`. Each has the line `node scripts/run.mjs NAME` in package.json. */
export const COMMANDS: Record<string, Command> = {
  start: { run: script('scripts/web/cli.ts', 'serve', 'site') },
  simulate: { run: script('scripts/web/cli.ts', 'serve', 'simulated') },
  'build:web': { run: script('scripts/web/cli.ts', 'build', 'site', 'dist') },
  browser: { run: script('scripts/web/test.ts'), needs: ['chromium'] },
  screenshots: { run: script('scripts/web/screenshots.ts'), needs: ['chromium'] },
  scenario: { run: script('tests/scenarios/cli.ts'), takesFiles: true },
  bench: { run: script('bench/cli.ts') },
  soak: { run: script('tests/soak/cli.ts') },
  mutate: { run: script('tests/mutation/cli.ts') },
  format: { run: ['prettier', '--write', '--log-level=warn', '.'] },
  'kotlin:format': { run: script('tests/jvm/kotlin/ktlint.ts', '--format'), needs: ['java', 'maven'] },
  'kotlin:names': { run: script('tests/jvm/kotlin/check.ts', '--update'), needs: ['java', 'maven'] },
  tones: { run: script('scripts/tones/cli.ts') },
  icons: { run: script('scripts/icons/cli.ts'), needs: ['chromium'] },
  android: { run: script('scripts/android/cli.ts', 'install') },
  apk: { run: script('scripts/android/cli.ts', 'apk') },
};
