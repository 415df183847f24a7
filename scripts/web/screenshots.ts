// Takes the README's pictures. With --all, takes every screen and state instead. Other arguments go to Playwright.
import { buildFolder } from './build';
import { runPlaywright } from './playwright';

const args = process.argv.slice(2);
const all = args.includes('--all');
const config = '--config=tests/browser/pictures/playwright.config.ts';
const rest = args.filter((arg) => arg !== '--all');

process.exitCode = all
  ? runPlaywright(['site', 'simulated'], [config, 'gallery', ...rest])
  : runPlaywright(['simulated'], [config, 'readme', ...rest]);
if (process.exitCode === 0) console.log(`The pictures are in ${all ? buildFolder('screenshots') : 'docs/screenshots'}`);
