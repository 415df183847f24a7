import { act, skip, startTest, unskip } from './actions';
import { acknowledge, adopt, offerPlan } from './adopt';
import { observeClock, type ClockChange } from './clock';
import type { Effect } from './effects';
import { inspectIfDue, reportProblems } from './evening';
import type { EngineEvent, Readings } from './events';
import { showNotices } from './notices';
import { ringing, timeoutMs } from './occurrences';
import { advanceQueue } from './queue';
import { scan } from './scan';
import { settleSchedules } from './schedules';
import { driveSound } from './sound';
import type { OffsetAt } from './time';
import { settleTimers } from './timers';
import { beginTurn, remember, save, type Engine, type Turn } from './turn';
import { refreshUpcoming } from './upcoming';
import { armWakeUps } from './wakeUps';

/** The engine: a pure function from what was, and what happened, to what is and what to do about it. */
export function step(
  engine: Engine,
  event: EngineEvent,
  readings: Readings,
  offsetAt: OffsetAt,
): { engine: Engine; effects: Effect[] } {
  const turn = beginTurn(engine, readings, offsetAt);
  if (event.type === 'confirmed' && turn.state.owed.length > 0) save(turn, { owed: [] });
  // Whatever woke the host may have used up or wiped its armed slots.
  if (event.type === 'woke') remember(turn, { slots: {} });

  // What is due is settled first, under the old plan: no event can get in ahead of a ring whose time has come.
  settle(turn);
  const settled = turn.state;
  apply(turn, event);
  if (turn.state !== settled) {
    // Undo can bring back an alarm or a snooze that fell due meanwhile.
    refreshUpcoming(turn);
    settleDue(turn, null);
  }

  const effects = drive(turn, engine, event);
  if (turn.state !== engine.state) {
    save(turn, { clock: { ...turn.state.clock, seenAt: turn.now, offset: turn.offsetAt(turn.now) } });
  }
  return { engine: { plan: turn.plan, state: turn.state, live: turn.live }, effects };
}

function settle(turn: Turn): void {
  const change = observeClock(turn);
  const { plan, now } = turn;
  if (plan && plan.stamp !== turn.state.planStamp) {
    // The plan was saved and the state was not, or the state is lost. A ring that is due right now must still be found.
    adopt(turn, plan, Math.min(now, Math.max(plan.madeAt, now - timeoutMs(turn))));
    refreshUpcoming(turn);
  }
  settleDue(turn, change);
}

function settleDue(turn: Turn, change: ClockChange | null): void {
  settleTimers(turn, change);
  settleSchedules(turn, change);
  refreshUpcoming(turn);
  advanceQueue(turn);
}

function apply(turn: Turn, event: EngineEvent): void {
  switch (event.type) {
    case 'snooze':
    case 'dismiss':
    case 'quiet':
      return act(turn, event);
    case 'tag':
      return scan(turn, event.uid);
    case 'skip':
      return skip(turn, event.alarmId, event.at);
    case 'unskip':
      return unskip(turn, event.alarmId);
    case 'test':
      return startTest(turn, event.alarmId);
    case 'plan':
      return offerPlan(turn, event.plan);
    case 'acknowledge':
      return acknowledge(turn, event.journalId, event.folded);
    case 'inspected':
      return reportProblems(turn, event.health);
    default:
      // The rest only give the sound, or time itself, a reason to move on.
      return;
  }
}

function drive(turn: Turn, before: Engine, event: EngineEvent): Effect[] {
  const ring = ringing(turn.state);
  driveSound(turn, ring, event);
  if (event.type !== 'tick' || turn.state !== before.state) {
    showNotices(turn);
    inspectIfDue(turn);
  }

  // Wake-ups go first, so that a kill half way through leaves one armed; the wake lock goes last, for the same reason.
  const { owed } = turn.state;
  const effects = armWakeUps(turn, ring).concat(turn.effects, owed);
  if (owed.length > 0) effects.push({ type: 'confirm' });
  if (before.live.awake && !turn.live.awake) effects.push({ type: 'stayAwake', on: false });
  return effects;
}
