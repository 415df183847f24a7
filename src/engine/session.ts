import type { Effect } from './effects';
import type { EngineEvent, Readings } from './events';
import { inPhase, ringing } from './occurrences';
import { PLAN_FORMAT, type Plan } from './plan';
import { BLANK_LIVE, newState, STATE_FORMAT, type State } from './state';
import { statusOf, type Status } from './status';
import { step } from './step';
import type { Instant, OffsetAt } from './time';
import type { Engine } from './turn';

/** Plain data for a host whose engine throws or hangs: it rings the bundled tone at these instants, and now if `ringing`. */
export interface Lifeline {
  rings: Instant[];
  ringing: boolean;
}

/**
 * A host writes `plan` (if present), then `state` and `lifeline` (if present), each atomically, and only then carries
 * out the effects. If a write fails it carries them out all the same, and tries the write again at the next event.
 */
export interface Reaction {
  plan?: string;
  state?: string;
  lifeline?: Lifeline;
  effects: Effect[];
  /** Whether the app, if it is running, should be given the status again. */
  statusChanged: boolean;
}

export interface Session {
  handle(event: EngineEvent, readings: Readings): Reaction;
  /** Null until the first event has been handled. */
  status(): Status | null;
}

/** The engine for the life of one process, started from the texts that a host last wrote. Either may be missing or damaged. */
export function openSession(planText: string | null, stateText: string | null, offsetAt: OffsetAt): Session {
  let engine: Engine | null = null;

  return {
    handle(event, readings) {
      const savedState = engine ? engine.state : read<State>(stateText, STATE_FORMAT);
      const before = engine ?? {
        plan: read<Plan>(planText, PLAN_FORMAT),
        state: savedState ?? newState(readings, offsetAt(readings.now)),
        live: BLANK_LIVE,
      };
      const { engine: after, effects } = step(before, event, readings, offsetAt);
      const changed = after.state !== savedState;
      const first = engine === null;
      const statusChanged = changed || first || after.live.feedback !== before.live.feedback;
      engine = after;
      return {
        plan: after.plan === before.plan ? undefined : JSON.stringify(after.plan),
        state: changed ? JSON.stringify(after.state) : undefined,
        // The last process may have died between writing the state and writing the lifeline.
        lifeline: changed || first ? lifelineOf(after.state) : undefined,
        effects,
        statusChanged,
      };
    },
    status: () => engine && statusOf(engine, offsetAt),
  };
}

function read<T extends { format: number }>(text: string | null, format: T['format']): T | null {
  try {
    const value = JSON.parse(text ?? '') as T | null;
    return value?.format === format ? value : null;
  } catch {
    return null;
  }
}

function lifelineOf(state: State): Lifeline {
  const paused = inPhase(state, 'snoozed', 'waiting').map(({ until }) => until);
  const rings = paused.concat(state.upcoming.map(({ at }) => at)).sort((a, b) => a - b);
  return { rings, ringing: ringing(state) !== undefined };
}
