import { isDeepStrictEqual } from 'node:util';
import { selectNextRing } from '@/store/ringing/selectors';
import { loadMornings } from '@/store/statistics/thunks';
import type { Rig } from '../support/rig';
import { alarmNamed, fromAlarm } from './fields';
import type { Expectations } from './format';

/** A line for each expectation that does not hold. */
export async function unmet(rig: Rig, expected: Expectations): Promise<string[]> {
  const failures: string[] = [];
  const compare = (what: string, wanted: unknown, actual: unknown, holds = isDeepStrictEqual(wanted, actual)) => {
    if (wanted !== undefined && !holds) {
      failures.push(`${what}: expected ${JSON.stringify(wanted)}, got ${JSON.stringify(actual)}`);
    }
  };
  const compareSome = (what: string, wanted: object | undefined, actual: Record<string, unknown> | undefined) => {
    for (const [key, value] of Object.entries(wanted ?? {})) compare(`${what}.${key}`, value, actual?.[key] ?? null);
  };
  const compareTexts = (what: string, wanted: string[] | undefined, actual: string[]) =>
    compare(
      what,
      wanted,
      actual,
      wanted?.length === actual.length && wanted.every((part, i) => actual[i]!.includes(part)),
    );

  const { stats, alarms, next, mornings } = expected;
  const store = stats || alarms || next || mornings ? await rig.open() : null;

  const { world, process, level } = rig.phone;
  const { playing = null, vibrating = false, awake = false } = process?.output ?? {};
  const occurrences = rig.status()?.occurrences ?? [];
  const ring = awake ? occurrences.find(({ phase }) => phase === 'ringing') : undefined;
  const near = expected.level === 0 ? level === 0 : level > 0 && Math.abs(level - (expected.level ?? 0)) <= 2;

  compare('ringing', expected.ringing, ring?.name ?? null);
  compare('level', expected.level, level, near);
  compare('sound', expected.sound, playing && (playing.source.kind === 'tone' ? 'tone' : playing.source.ref));
  compare('channel', expected.channel, playing?.channel ?? null);
  compare('vibrating', expected.vibrating, vibrating);
  compare('awake', expected.awake, awake);
  compareSome('systemVolume', expected.systemVolume, world.volumes);
  compare('spoken', expected.spoken, world.spoken);
  compare('message', expected.message, rig.message, rig.message?.includes(expected.message ?? '') ?? false);
  compareSome(
    'phase',
    expected.phase,
    Object.fromEntries(occurrences.map(({ name, phase }) => [name, phase]).reverse()),
  );
  compareTexts(
    'notices',
    expected.notices,
    world.notices.map(
      ({ title, text, actions }) => `${title}: ${text} [${actions.map(({ label }) => label).join(', ')}]`,
    ),
  );
  compareTexts(
    'alerts',
    expected.alerts,
    world.alerts.map(({ title, text }) => `${title}: ${text}`),
  );
  if (!store) return failures;

  const state = store.getState();
  const listed = (name: string) => [alarmNamed(state, name)].find((alarm) => !alarm?.pendingDelete);
  compareSome('stats', stats, state.stats);
  for (const [name, fields] of Object.entries(alarms ?? {})) {
    const alarm = listed(name);
    if (fields && alarm) compareSome(`alarms.${name}`, fields, fromAlarm(state, alarm));
    else compare(`alarms.${name}`, fields, alarm ? 'an alarm in the list' : null);
  }
  for (const [name, instant] of Object.entries(next ?? {})) {
    const at = selectNextRing(state, listed(name)?.id ?? '');
    compare(`next.${name}`, instant, at && new Date(at).toISOString(), at === (instant && Date.parse(instant)));
  }
  if (mornings) {
    const actual = (await store.dispatch(loadMornings())).reverse();
    compare('mornings.length', mornings.length, actual.length);
    mornings.forEach((morning, index) => compareSome(`mornings.${index}`, morning, actual[index]));
  }
  return failures;
}
