import { spawnSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { jars, SHORT_LIVED } from '../maven';
import { shippedKotlin } from './sources';

const files = [...shippedKotlin(), ...globSync('{tests,bench}/**/*.kt')];
const args = [...SHORT_LIVED, '-jar', jars(/^ktlint/), '--relative', ...process.argv.slice(2), ...files];
process.exitCode = spawnSync('java', args, { stdio: 'inherit' }).status ?? 1;
