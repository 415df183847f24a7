import type { Effect } from './effects';
import type { Readings } from './events';
import type { Fact, MorningRef } from './journal';
import type { Plan, PlannedAlarm } from './plan';
import type { Cursor, Live, State } from './state';
import type { Instant, LocalTime, OffsetAt } from './time';

export interface Engine {
  plan: Plan | null;
  state: State;
  live: Live;
}

/** The handling of one event. Rules replace its parts and never change them, so "changed" is a comparison of references. */
export interface Turn extends Engine {
  readonly now: Instant;
  readonly readings: Readings;
  readonly offsetAt: OffsetAt;
  readonly effects: Effect[];
  /** The cursors that `state.upcoming` sums up. They are never changed in place. */
  summed: State['cursors'];
  /** The alarms whose snooze this turn has found missed in an outage, which is their one miss for it. */
  readonly missedWhileOff: string[];
}

export function beginTurn(engine: Engine, readings: Readings, hostOffsetAt: OffsetAt): Turn {
  const offsets: Record<string, number> = {};
  const offsetAt: OffsetAt = (instant) => (offsets[instant] ??= hostOffsetAt(instant));
  const { plan, state, live } = engine;
  return {
    plan,
    state,
    live,
    now: readings.now,
    readings,
    offsetAt,
    effects: [],
    summed: state.cursors,
    missedWhileOff: [],
  };
}

export function save(turn: Turn, change: Partial<State>): void {
  turn.state = { ...turn.state, ...change };
}

export function remember(turn: Turn, change: Partial<Live>): void {
  turn.live = { ...turn.live, ...change };
}

/** Copies the cursors once, however many of them change. */
export function setCursor(turn: Turn, alarmId: string, cursor: Cursor): void {
  if (turn.state.cursors === turn.summed) save(turn, { cursors: { ...turn.summed } });
  turn.state.cursors[alarmId] = cursor;
}

export function record(turn: Turn, fact: Fact): void {
  const { id, last, entries } = turn.state.journal;
  const seq = last + 1;
  save(turn, { journal: { id, last: seq, entries: entries.concat({ ...fact, seq, at: turn.now }) } });
}

export function newMorning(turn: Turn, alarmId: string, name: string, dueAt: Instant): MorningRef {
  save(turn, { mornings: turn.state.mornings + 1 });
  return { id: `${turn.state.journal.id}-${turn.state.mornings}`, alarmId, name, dueAt };
}

/** Ties a host's answer to the request that it answers, so that a late one is ignored. */
export function newToken(turn: Turn): number {
  remember(turn, { tokens: turn.live.tokens + 1 });
  return turn.live.tokens;
}

export function localOf(turn: Turn, instant: Instant): LocalTime {
  return instant + turn.offsetAt(instant);
}

export function findAlarm(turn: Turn, alarmId: string): PlannedAlarm | undefined {
  return turn.plan?.alarms.find((alarm) => alarm.id === alarmId);
}
