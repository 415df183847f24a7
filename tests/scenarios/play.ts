import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parse } from 'yaml';
import type { Hooks } from '@/platform/simulated/process';
import { createAlarm } from '@/store/alarms/thunks';
import { changeSettings } from '@/store/settings/thunks';
import { registerTag } from '@/store/tags/thunks';
import { errorText } from '@/store/text';
import { Rig, UIDS } from '../support/rig';
import { actionsOn } from './actions';
import { unmet } from './expectations';
import { toFields } from './fields';
import { parseScenario, type Scenario } from './format';

export function readScenarios(file: string): { name?: string }[] {
  const scenarios = parse(readFileSync(file, 'utf8'), { merge: true });
  if (!Array.isArray(scenarios)) throw new Error('a scenario file holds a list');
  return scenarios;
}

/** Plays one scenario of a file, and returns what went wrong in it. */
export async function play(raw: unknown, file: string, hooks?: Hooks): Promise<string[]> {
  const failures: string[] = [];
  try {
    const scenario = parseScenario(raw);
    const rig = await setUp(scenario, hooks);
    const actions = actionsOn(rig, dirname(file));
    for (const step of scenario.steps) {
      if (step.time < rig.phone.world.time) throw new Error(`${step.at} is earlier than the step before it`);
      await rig.runUntil(step.time);
      if ('do' in step) await actions[step.do](step as never);
      else failures.push(...(await unmet(rig, step.expect)).map((failure) => `at ${step.at}, ${failure}`));
    }
    await rig.wait(0);
  } catch (error) {
    failures.push(`error: ${errorText(error)}`);
  }
  return failures;
}

async function setUp(scenario: Scenario, hooks?: Hooks): Promise<Rig> {
  const { zone, start, files, tags, alarms, settings, missedTimeoutMinutes } = scenario;
  const rig = new Rig({ time: Date.parse(start), conditions: { zone, files }, hooks });
  const { dispatch, getState } = await rig.open();
  const accepted = (result: unknown) => {
    if (!result) throw new Error(`the set-up was refused: ${rig.message}`);
  };
  accepted(dispatch(changeSettings({ ...settings, ...(missedTimeoutMinutes && { missedTimeoutMinutes }) })));
  for (const tag of tags) accepted(dispatch(registerTag(UIDS[tag], tag)));
  for (const [name, fields] of Object.entries(alarms)) {
    accepted(dispatch(createAlarm({ name, ...toFields(getState(), fields) })));
  }
  await rig.wait(0);
  return rig;
}
