import { globSync } from 'node:fs';
import { expect, test } from 'vitest';
import { play, readScenarios } from '../scenarios/play';

// One test for each scenario, so that Stryker plays only those that reach a mutant.
for (const file of globSync('tests/scenarios/*.yaml').sort()) {
  for (const scenario of readScenarios(file)) {
    test(`${file}: ${scenario.name}`, async () => expect(await play(scenario, file)).toEqual([]));
  }
}
