import { wasOffAt, type ClockChange } from './clock';
import { finishIfSpent, reportMiss } from './gate';
import { nextRing, ringAfter } from './nextRing';
import { open, timeoutMs } from './occurrences';
import type { PlannedAlarm } from './plan';
import type { Cursor, Guard, Jumped, RingTime } from './state';
import { dayOf, HOUR, type Instant } from './time';
import { newMorning, record, setCursor, type Turn } from './turn';

/** An alarm does not ring twice for one local time within this long, and still rings this long after a jump over it. */
const SAME_MORNING = 3 * HOUR;

/** A ring that the user has waved off: skipped, or on a date inside a pause. */
export function isWavedOff(cursor: Cursor, { local }: RingTime): boolean {
  return local === cursor.skip || (cursor.pausedUntil !== null && dayOf(local) < cursor.pausedUntil);
}

export function guardFor({ local }: RingTime, from: Instant, rang: boolean): Guard {
  return { local, until: from + SAME_MORNING, rang };
}

/**
 * Settles an alarm whose next ring has come, by the passing of time or by a jump of the clock, and moves it on. However
 * many of its rings have gone by, it is missed at most once, and rings if the latest is recent enough.
 */
export function catchUp(
  turn: Turn,
  alarm: PlannedAlarm,
  cursor: Cursor,
  due: RingTime,
  cause: ClockChange | 'jump' | null,
): void {
  const { now, offsetAt } = turn;
  const passed: Jumped[] = [];
  const pass = (ring: RingTime, was: Jumped['was']): Jumped['morning'] => {
    const morning = newMorning(turn, alarm.id, alarm.settings.name, ring.at);
    passed.push({ local: ring.local, morning, was });
    return morning;
  };
  let { guards, skip } = cursor;
  let first: RingTime | null = due;

  if (isWavedOff(cursor, due)) {
    record(turn, { kind: 'skipped', morning: pass(due, 'skipped') });
    guards = guards.concat(guardFor(due, due.at, false));
    skip = undefined;
    first = ringAfter(alarm, due, offsetAt, guards);
  }

  if (first && first.at <= now) {
    const off = cause !== 'jump' && wasOffAt(turn, first.at, cause);
    const tooOld = cause === 'jump' ? now - SAME_MORNING - 1 : now - timeoutMs(turn);
    const latest = first.at > tooOld ? first : alarm.days.length > 0 ? nextRing(alarm, tooOld, offsetAt, guards) : null;
    const ring = latest && latest.at <= now ? latest : null;
    const covered = off && !ring && turn.missedWhileOff.includes(alarm.id);
    const missed = (off || ring !== first) && !covered ? pass(first, 'missed') : null;
    if (missed) reportMiss(turn, missed, cause === 'jump' ? 'clock' : off ? 'off' : 'blocked');
    if (ring) {
      // A ring that fell due in the outage belongs to the morning just counted as missed.
      const counted = missed && cause !== 'jump' && wasOffAt(turn, ring.at, cause) ? missed : null;
      const start = { counted: counted !== null, since: ring.at, until: ring.at };
      open(turn, alarm, counted ?? pass(ring, 'rang'), ring.local, start);
      guards = guards.concat(guardFor(ring, now, true));
    }
  }

  guards = guards.filter(({ until }) => until > now);
  const next = alarm.days.length > 0 ? nextRing(alarm, now, offsetAt, guards) : null;
  const jumped = cause === 'jump' ? (cursor.jumped ?? []).concat(passed) : undefined;
  setCursor(turn, alarm.id, { ...cursor, next, guards, skip, jumped, displaced: undefined });
  finishIfSpent(turn, alarm.id);
}
