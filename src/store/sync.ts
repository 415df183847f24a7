import { shallowEqual } from 'react-redux';

import { imported, loaded } from './actions';
import { changesBetween } from './database/changes';
import { morningChanges } from './database/mornings';
import { derivePlan, planSources } from './plan';
import type { Statement } from './ports';
import { foldedOf } from './ringing/slice';
import { morningsWritten, syncEnded } from './session';
import type { Dispatch, RootState, Services, StartListening } from './state';
import { errorText } from './text';

const RETRY_MS = 5000;

/** A refusal brings new journal entries to fold in, so many in a row mean that the engine cannot take this plan. */
const MOST_REFUSALS = 20;

/**
 * Writes every change through to SQLite and then pushes the plan. The engine only ever hears of what is safely
 * written, so a kill at any point loses no count and revives no alarm. Returns `Services.synced`.
 */
export function keepInSync(
  listen: StartListening,
  store: { getState(): RootState; dispatch: Dispatch },
  { platform, database }: Omit<Services, 'synced'>,
): Services['synced'] {
  let written: RootState | null = null;
  let pushed: { stamp: string; sources: unknown[] } | null = null;
  let running: Promise<boolean> | null = null;
  let cancelRetry = (): void => {};
  const mornings: Statement[] = [];

  async function write(before: RootState, state: RootState): Promise<void> {
    const taken = mornings.slice();
    const statements = [...changesBetween(before, state), ...taken];
    if (statements.length > 0) await (await database()).write(statements);
    written = state;
    mornings.splice(0, taken.length);
    if (taken.length > 0) store.dispatch(morningsWritten());
  }

  /** Returns false if the engine refused the plan as stale. */
  async function push(state: RootState): Promise<boolean> {
    if (!state.status) {
      await platform.host.send({ type: 'woke' });
      return false;
    }
    const { journal, planStamp } = state.status;
    const header = { journalId: journal.id, folded: foldedOf(state.folded, journal.id) };
    const sources = planSources(state);
    if (pushed?.stamp === planStamp && shallowEqual(pushed.sources, sources)) {
      if (journal.entries.length > 0) await platform.host.send({ type: 'acknowledge', ...header });
      return true;
    }
    const plan = derivePlan(state, { ...header, stamp: platform.newId(), madeAt: platform.clock.now() });
    await platform.host.send({ type: 'plan', plan });
    pushed = { stamp: plan.stamp, sources };
    return store.getState().status?.planStamp === plan.stamp;
  }

  async function run(): Promise<boolean> {
    // Changes that are made together are written together.
    await Promise.resolve();
    cancelRetry();
    let fault: string | null = null;
    try {
      for (let refusals = 0, behind = true; behind && written;) {
        const state = store.getState();
        await write(written, state);
        refusals = (await push(state)) ? 0 : refusals + 1;
        if (refusals > MOST_REFUSALS) throw new Error('the alarms could not be armed');
        behind = refusals > 0 || mornings.length > 0 || needsSync(store.getState(), state);
      }
    } catch (error) {
      fault = errorText(error);
      cancelRetry = platform.clock.after(RETRY_MS, () => void sync());
    }
    running = null;
    store.dispatch(syncEnded(fault));
    return fault === null;
  }

  const sync = (): Promise<boolean> => (running ??= run());

  listen({
    predicate: (action, state, previous) =>
      loaded.match(action) || (written !== null && needsSync(state, previous)) || imported.match(action),
    effect: (action, { getState }) => {
      if (loaded.match(action)) written = getState();
      mornings.push(...morningChanges(action));
      void sync();
    },
  });

  return async () => written !== null && (running ?? store.getState().session.fault === null);
}

function needsSync(state: RootState, since: RootState): boolean {
  const parts = ({ alarms, tags, settings, stats, folded, status }: RootState): unknown[] => [
    alarms,
    tags,
    settings,
    stats,
    folded,
    status?.journal.id,
  ];
  return !shallowEqual(parts(state), parts(since));
}
