import fc from 'fast-check';
import { DAY, SECOND } from '@/engine/time';
import { Bench } from './Bench';
import { COUNTS_TRULY, ENDS_CLEANLY, hold, RINGS_ON_TIME } from './checker/rules';
import { happeningsOn } from './happenings';
import { life } from './lives';

/** The app forgets mornings after two years, and one more happening can take 30 weeks. */
const LONGEST_LIFE = 450 * DAY;

export type Tally = Record<string, number>;

/** Plays one life, and throws if it breaks a property. */
export async function live({ zone, start, settings, alarms, happenings }, tally: Tally) {
  const count = (what: string, times = 1) => void (tally[what] = (tally[what] ?? 0) + times);
  const bench = new Bench(zone, start, count);
  const actions = happeningsOn(bench);
  try {
    for (const tag of 'ABC') await actions.toggleTag({ tag });
    await actions.settings({ set: settings });
    for (const set of alarms) await actions.create({ set });

    let failFor = 0;
    for (const happening of happenings) {
      if (bench.amnesia || bench.scene.time - start > LONGEST_LIFE) break;
      count(`do ${happening.do}`);
      await actions[happening.do](happening);
      await bench.wait(0);
      failFor = happening.steps ?? failFor - 1;
      if (failFor <= 0) bench.failing = null;
    }
    await windDown(bench, actions);
    count('lives');
    count('mornings', bench.checker.fellDue);
    for (const [kind, times] of Object.entries(bench.checker.counts)) count(kind, times);
  } finally {
    bench.rig.sqlite.close();
  }
}

/** Mends the disk, sees the mornings under way to their end, and holds the app's books against the checker's. */
async function windDown(bench: Bench, actions: ReturnType<typeof happeningsOn>) {
  const { rig, checker } = bench;
  Object.assign(bench, { failing: null, fuse: Infinity });
  await actions.open();
  await bench.wait(9 * SECOND);
  for (let tries = 0; tries < 100 && rig.status()!.occurrences.length > 0; tries++) {
    await actions.mornings({ count: 1, seconds: 0 });
  }
  // A skipped time wakes nobody, so the list asks the engine afresh whenever it comes to the front.
  rig.phone.app!.phoneChanged();
  await bench.wait(0);
  const { awake, playing } = rig.phone.process!.output;
  hold(!awake && !playing && rig.status()!.occurrences.length === 0, ENDS_CLEANLY, 'a morning never ended');

  const state = rig.start()!.getState();
  hold(state.session.fault === null, RINGS_ON_TIME, `the store is stuck: ${state.session.fault}`);
  if (bench.amnesia) return;
  for (const { id, hour, minute, days, enabled, nfcRequired } of Object.values(state.alarms.entities)) {
    const { alarm, next } = checker.calendars.get(id) ?? {};
    const shown = [hour, minute, days, enabled, nfcRequired].join();
    const armed = [alarm?.hour, alarm?.minute, alarm?.days, Boolean(next), alarm?.settings.tags.length > 0].join();
    hold(shown === armed, RINGS_ON_TIME, `the list shows ${shown} for an alarm that is armed as ${armed}`);
  }
  const all = (sql: string) => rig.sqlite.prepare(sql).all();
  const [saved] = all(`SELECT data FROM singles WHERE id = 'stats'`);
  const outcomes = all('SELECT outcome, count(*) AS times, sum(snoozes) AS snoozes FROM mornings GROUP BY outcome');
  hold(
    outcomes.every(({ outcome }) => outcome),
    COUNTS_TRULY,
    'a recorded morning has no end',
  );
  const recorded = Object.fromEntries(outcomes.map(({ outcome, times }) => [outcome, times]));
  recorded.snoozed = outcomes.reduce((sum, { snoozes }) => sum + Number(snoozes), 0);
  checker.audit(saved ? JSON.parse(String(saved.data)) : state.stats, recorded, rig.phone.world.alerts);
}

/** Plays the lives of one seed. A failure is the smallest life that still fails, and why. */
export async function playSeed(
  seed: number,
  lives: number,
  shrinkMs = 120_000,
): Promise<{ tally: Tally; failure?: string }> {
  const tally: Tally = {};
  let first: { message: string; at: number } | undefined;
  const property = fc.asyncProperty(life, async (one) => {
    if (first && performance.now() > first.at + shrinkMs) return;
    await live(one, tally).catch((error) => {
      first ??= { message: error.message, at: performance.now() };
      // Shrinking keeps to the fault that it started with.
      if (error.message === first.message) throw error;
    });
  });
  const result = await fc.check(property, { seed, numRuns: lives, endOnFailure: shrinkMs === 0 });
  if (!result.failed) return { tally };
  return { tally, failure: `${result.errorInstance}\nSeed ${seed}: ${JSON.stringify(result.counterexample?.[0])}` };
}
