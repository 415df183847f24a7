import { resolve } from 'node:path';
import { errorText } from '@/store/text';
import { play, readScenarios } from './play';

async function main(files: string[]) {
  const tally = { passed: 0, failed: 0 };
  const report = (title: string, failures: string[]) => {
    tally[failures.length > 0 ? 'failed' : 'passed'] += 1;
    if (failures.length > 0) console.log([`FAIL ${title}`, ...failures].join('\n  '));
  };

  if (files.length === 0) report('npm run scenario -- FILE...', ['no file was named']);
  for (const file of files) {
    try {
      const path = resolve(file);
      for (const scenario of readScenarios(path)) report(`${file}: ${scenario?.name}`, await play(scenario, path));
    } catch (error) {
      report(file, [`error: ${errorText(error)}`]);
    }
  }
  console.log(`${tally.passed} passed, ${tally.failed} failed`);
  process.exitCode = tally.failed > 0 ? 1 : 0;
}

// If a scenario never finishes, Node exits with nothing left to do, and that must not look like success.
process.exitCode = 1;
void main(process.argv.slice(2));
