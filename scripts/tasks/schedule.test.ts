import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { schedule, select } from './schedule';

const table = { build: {}, browser: { after: ['build'] }, lint: {}, types: {} };

test('a named check brings along what it comes after', () => {
  expect([...select(table, ['browser']).keys()]).toEqual(['build', 'browser']);
});

test('an unknown name is refused with the list of checks', () => {
  expect(() => select(table, ['lnit'])).toThrow('no check "lnit". The checks are: build, browser, lint, types.');
});

test('a failure holds up what comes after it, and nothing else', async () => {
  const passed = await schedule(select(table, []), 2, async (name) => name !== 'build');
  expect([...passed]).toEqual(['lint', 'types']);
});

test('checks fill the cores, and no more', async () => {
  let [busy, busiest] = [0, 0];
  const passed = await schedule(select(table, []), 2, async () => {
    busiest = Math.max(busiest, ++busy);
    await setTimeout(1);
    busy--;
    return true;
  });
  expect([busiest, passed.size]).toEqual([2, 4]);
});
