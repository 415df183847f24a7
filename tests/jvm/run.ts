// Runs the Kotlin host's tests, on the script that ships and on inputs made afresh from the TypeScript side.
import { globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { DAILY, savedWith } from './inputs/plans';
import { bridgeSamples } from './inputs/samples';
import { traceScenarios, traceWakeTimes } from './inputs/traces';
import { buildHost, maven, TARGET } from './maven';

const REPORTS = `${TARGET}/surefire-reports`;

const write = (name: string, ...lines: unknown[]) =>
  writeFileSync(`${TARGET}/${name}`, lines.map((line) => JSON.stringify(line)).join('\n'));

async function main() {
  mkdirSync(TARGET, { recursive: true });
  write('scenarios.jsonl', ...(await traceScenarios()));
  write('wake-times.jsonl', ...traceWakeTimes());
  write('samples.json', bridgeSamples());
  write('daily.json', savedWith([DAILY]));

  buildHost();
  rmSync(REPORTS, { recursive: true, force: true });
  maven('surefire:test');
  const counts = globSync(`${REPORTS}/*.txt`).map((file) => /Tests run: (\d+)/.exec(readFileSync(file, 'utf8'))![1]);
  console.log(`${counts.reduce((sum, count) => sum + Number(count), 0)} passed`);
  process.exitCode = 0;
}

// If a scenario never finishes, Node exits with nothing left to do, and that must not look like success.
process.exitCode = 1;
void main();
