import type { Schedule } from './plan';
import type { Guard, RingTime } from './state';
import { DAY, dayOf, HOUR, instantsOf, MINUTE, weekdayOf, type Instant, type LocalTime, type OffsetAt } from './time';

/**
 * The earliest instant after `after` at which the clock shows the alarm's time on one of its days. Null only for a
 * date that has passed. A dated alarm is found even inside a pause, since it must lapse when its date goes by.
 */
export function nextRing(
  schedule: Schedule,
  after: Instant,
  offsetAt: OffsetAt,
  guards: Guard[] = [],
): RingTime | null {
  const { days, date, pausedUntil } = schedule;
  // From yesterday, since the clocks can go back across midnight; to eight days on, in case today's ring is guarded.
  const yesterday = dayOf(after + offsetAt(after)) - 1;
  const first = date ?? Math.max(yesterday, pausedUntil ?? yesterday);
  const last = date ?? first + 9;

  for (let day = first; day <= last; day++) {
    if (days.length > 0 && !days.includes(weekdayOf(day))) continue;
    const local = day * DAY + schedule.hour * HOUR + schedule.minute * MINUTE;
    for (const at of instantsOf(local, offsetAt)) {
      if (at > after && !isBarred(guards, local, at)) return { at, local };
    }
  }
  return null;
}

export function isBarred(guards: Guard[], local: LocalTime, at: Instant): boolean {
  return guards.some((guard) => guard.local === local && at < guard.until);
}

/** The ring that follows another, on a later day. A one-time alarm has none. */
export function ringAfter(
  schedule: Schedule,
  ring: RingTime,
  offsetAt: OffsetAt,
  guards: Guard[] = [],
): RingTime | null {
  if (schedule.days.length === 0) return null;
  return nextRing(schedule, ring.at, offsetAt, guards.concat({ local: ring.local, until: ring.at + DAY, rang: false }));
}
