import { availableParallelism } from 'node:os';
import { stripVTControlCharacters, styleText } from 'node:util';
import { ensureTools } from '../setup/tools.mjs';
import { CHECKS } from './checks';
import { schedule, select } from './schedule';
import { execute, type Check } from './task';

/** Runs one check. A pass prints one line, with its count or its "Measured:" line; a failure prints all its output. */
async function runCheck(name: string, check: Check): Promise<boolean> {
  const started = performance.now();
  const { code, output } = await execute(check.run, ['ignore', 'pipe', 'pipe']);
  const label = `${name.padEnd(20)}${((performance.now() - started) / 1000).toFixed(0).padStart(4)} s`;
  if (code !== 0) {
    console.log(`${styleText('red', 'FAIL')}  ${label}\n\n${output.trimEnd()}\n`);
    return false;
  }
  const last = (pattern: RegExp): string | undefined =>
    [...stripVTControlCharacters(output).matchAll(pattern)].at(-1)?.[1];
  const figure = last(/^Measured: (.*)/gm) ?? last(/(\d+) passed/g)?.concat(' tests') ?? '';
  console.log(`${styleText('green', 'ok')}    ${label}   ${figure}`.trimEnd());
  return true;
}

/** Runs the named checks, or all of them, and resolves to the exit code. */
export async function test(names: string[]): Promise<number> {
  const checks = select(CHECKS, names);
  ensureTools([...checks.values()].flatMap((check) => check.needs ?? []));
  console.log(`Running ${[...checks.keys()].join(', ')}\n`);
  const passed = await schedule(checks, availableParallelism(), runCheck);
  const failed = [...checks.keys()].filter((name) => !passed.has(name));
  if (failed.length > 0) console.log(`\nFailed, or held up by a failure. To repeat: npm test -- ${failed.join(' ')}`);
  console.log(`\n${passed.size} passed, ${failed.length} failed`);
  return failed.length > 0 ? 1 : 0;
}
