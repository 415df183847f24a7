import type { Effect, Slot } from './effects';
import { inspectionAt } from './evening';
import { onTimer } from './occurrences';
import type { Occurrence } from './state';
import { SECOND, type Instant } from './time';
import { remember, type Turn } from './turn';
import { LEAD } from './upcoming';

/** The watchdog stays 5 to 7 s ahead, since Android may hold back an alarm with less than 5 s of lead. */
const WATCHDOG_LEAD = 7 * SECOND;
const WATCHDOG_LEAST_LEAD = 5 * SECOND;

/** The `arm` effects for the slots that have to move. */
export function armWakeUps(turn: Turn, ring: Occurrence | undefined): Effect[] {
  const ringAt = nextWake(turn, ring);
  const slots: Record<Slot, Instant | null> = {
    watchdog: watchdogAt(turn, ring, ringAt),
    ring: ringAt,
    notice: noticeAt(turn),
  };
  const moved = (Object.keys(slots) as Slot[]).filter((slot) => slots[slot] !== turn.live.slots[slot]);
  if (moved.length > 0) remember(turn, { slots });
  // Earliest first, so that a kill half way through has not put off the wake-up that would mend it.
  moved.sort((a, b) => (slots[a] ?? Number.MAX_VALUE) - (slots[b] ?? Number.MAX_VALUE));
  return moved.map((slot) => ({ type: 'arm', slot, at: slots[slot] }));
}

function earliest(instants: (Instant | null | undefined)[]): Instant | null {
  const least = Math.min(...instants.map((instant) => instant ?? Infinity));
  return least === Infinity ? null : least;
}

function nextWake(turn: Turn, ring: Occurrence | undefined): Instant | null {
  if (ring && !turn.readings.mayRing) return turn.now;
  const paused = onTimer(turn.state)[0];
  return earliest([turn.state.upcoming[0]?.at, paused?.until]);
}

/** With nothing ringing it trails the next wake-up, in case the process dies just as that fires. */
function watchdogAt(turn: Turn, ring: Occurrence | undefined, ringAt: Instant | null): Instant | null {
  if (!ring && turn.state.owed.length === 0) return ringAt === null ? null : ringAt + WATCHDOG_LEAD;
  const armed = turn.live.slots.watchdog ?? -Infinity;
  const lead = armed - turn.now;
  return lead > WATCHDOG_LEAST_LEAD && lead <= WATCHDOG_LEAD ? armed : turn.now + WATCHDOG_LEAD;
}

function noticeAt(turn: Turn): Instant | null {
  const ring = turn.state.upcoming[0];
  const notice = ring && turn.plan?.noticeBefore ? ring.at - LEAD : null;
  return earliest([notice, inspectionAt(turn)].filter((at) => at !== null && at > turn.now));
}
