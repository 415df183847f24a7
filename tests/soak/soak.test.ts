import { expect, test } from 'vitest';
import { loadSimulation, type Fault } from './bundle';

test('a short run of random mornings breaks no property', async () => {
  const { tally, failure } = await (await loadSimulation())(1, 20);
  expect(failure).toBeUndefined();
  expect(tally.mornings).toBeGreaterThan(1000);
});

const FAULTS: [number, string, Fault][] = [
  [1, 'no watchdog', { file: 'src/engine/wakeUps.ts', from: 'watchdogAt(turn, ring, ringAt),', to: 'null,' }],
  [2, 'a switch that does nothing', { file: 'src/engine/adopt.ts', from: 'next: enabled ?', to: 'next: true ?' }],
  [3, 'a Dismiss button on a tag alarm', { file: 'src/engine/route.ts', from: 'route.length > 0 &&', to: 'false &&' }],
  [
    4,
    'a volume that is not put back',
    { file: 'src/engine/volume.ts', from: 'if (borrowed) save', to: 'if (false) save' },
  ],
  [
    5,
    'a journal entry folded in twice',
    { file: 'src/store/ringing/thunks.ts', from: 'seq > known', to: 'seq >= known' },
  ],
];

for (const [property, name, fault] of FAULTS) {
  test(`property ${property} catches ${name}`, async () => {
    const { failure } = await (await loadSimulation(fault))(1, 20, 0);
    expect(failure).toContain(`Property ${property}:`);
  });
}
