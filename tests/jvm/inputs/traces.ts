import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { resolve } from 'node:path';
import { DEFAULT_SETTINGS, type PlannedAlarm } from '@/engine/plan';
import type { State } from '@/engine/state';
import { offsetIn } from '@/platform/simulated/zones';
import { play, readScenarios } from '../../scenarios/play';
import { readWakeTimes } from '../../support/wakeTimes';
import { Life } from './Life';
import { planOf, readingsAt } from './plans';

/** Every life of every scenario. Whether a scenario passes is for the `scenarios` check to say. */
export async function traceScenarios(): Promise<Life[]> {
  const lives: Life[] = [];
  for (const file of globSync('tests/scenarios/**/*.yaml').sort()) {
    for (const scenario of readScenarios(file)) {
      const before = lives.length;
      const failures = await play(scenario, resolve(file), {
        processStarted: (disk) => void lives.push(new Life(`${file}: ${scenario.name}`, { ...disk }, offsetIn)),
        observe: (event, readings) => void lives.at(-1)!.handle(event, readings),
      });
      assert.ok(lives.length > before, `${scenario.name} did not start: ${failures}`);
    }
  }
  return lives;
}

/** For each row, a plan with its alarm, which must arm the row's answer, and then an empty plan. */
export function traceWakeTimes(): Life[] {
  const rows = readWakeTimes();
  let [row] = rows;
  const life = new Life('wake times', {}, (_zone, instant) => row.offsetAt(instant));
  const { journal }: State = JSON.parse(life.handle({ type: 'woke' }, readingsAt(row.now, row.zone)).state!);
  let stamps = 0;
  const offer = (...alarms: PlannedAlarm[]) => {
    const plan = planOf(alarms, { stamp: String(stamps++), madeAt: row.now, journalId: journal.id });
    return life.handle({ type: 'plan', plan }, readingsAt(row.now, row.zone)).effects;
  };
  for (row of rows) {
    const effects = offer({
      ...row.schedule,
      id: 'a',
      revision: 1,
      enabled: true,
      held: false,
      settings: DEFAULT_SETTINGS,
    });
    assert.ok(effects.some((effect) => effect.type === 'arm' && effect.slot === 'ring' && effect.at === row.next));
    offer();
  }
  return [life];
}
