import type { Effect } from '@/engine/effects';
import type { EngineEvent, Readings } from '@/engine/events';
import { openSession, type Reaction, type Session } from '@/engine/session';
import type { OffsetAt } from '@/engine/time';

export interface Saved {
  plan: string | null;
  state: string | null;
}

/** A new session takes the device to be quiet, and would never end what the failed one began. */
const HUSH: Effect[] = [
  { type: 'silence' },
  { type: 'vibrate', on: false },
  { type: 'reader', on: false },
  { type: 'stayAwake', on: false },
];

/**
 * A session that outlives an engine that throws. It reports the error and starts again from the plan alone, or else
 * from the state alone, or else from nothing: the engine knows how to ring with either file lost.
 */
export function openRecoveringSession(saved: Saved, offsetAt: OffsetAt, report: (error: unknown) => void): Session {
  let { plan, state } = saved;
  let session = openSession(plan, state, offsetAt);
  let fresh = true;
  let recovered = false;

  function handle(event: EngineEvent, readings: Readings): Reaction {
    const reaction = session.handle(event, readings);
    // Some damage shows only in the status.
    if (fresh && !session.status()?.journal) throw new TypeError('The saved state has no journal');
    fresh = false;
    return reaction;
  }

  function recover(event: EngineEvent, readings: Readings, error: unknown): Reaction {
    // The fault is then in the plan on offer. The store offers it again and again, and must not wipe the state each time.
    if (recovered && event.type === 'plan') throw error;
    const failed = session;
    for (const kept of [
      { plan, state: null },
      { plan: null, state },
      { plan: null, state: null },
    ]) {
      try {
        session = openSession(kept.plan, kept.state, offsetAt);
        fresh = true;
        const reaction = handle(event, readings);
        ({ plan, state } = kept);
        recovered = true;
        return { ...reaction, effects: HUSH.concat(reaction.effects) };
      } catch {
        session = failed;
      }
    }
    throw error;
  }

  return {
    handle(event, readings) {
      let reaction: Reaction;
      try {
        reaction = handle(event, readings);
      } catch (error) {
        report(error);
        reaction = recover(event, readings, error);
      }
      plan = reaction.plan ?? plan;
      state = reaction.state ?? state;
      return reaction;
    },
    status: () => session.status(),
  };
}
