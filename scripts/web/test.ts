// Runs Playwright with the given arguments, after bringing up to date the builds that they name.
import { BUILDS } from './build';
import { runPlaywright } from './playwright';

const args = process.argv.slice(2);
const named = BUILDS.filter((build) => args.some((arg) => arg.split(/[=/\\]/).includes(build)));
process.exitCode = runPlaywright(named.length > 0 ? named : BUILDS, args);
