/**
 * Time as plain numbers. An instant is milliseconds since 1970 UTC. A local time is an instant plus the zone's offset,
 * so that it reads like the clock on the wall. A day counts whole local days since 1970.
 */
export type Instant = number;
export type LocalTime = number;
export type Day = number;

/** The zone's offset from UTC at an instant, in milliseconds. The host supplies it. */
export type OffsetAt = (instant: Instant) => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function dayOf(local: LocalTime): Day {
  return Math.floor(local / DAY);
}

/** 0 is Sunday. 1 January 1970 was a Thursday. */
export function weekdayOf(day: Day): number {
  return (((day + 4) % 7) + 7) % 7;
}

export function clockOf(local: LocalTime): { hour: number; minute: number } {
  const minutes = Math.floor((local - dayOf(local) * DAY) / MINUTE);
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

/**
 * The instants at which the clock shows a local time, earliest first: two in a repeated hour, and the end of the gap
 * for a time that the clocks skip.
 */
export function instantsOf(local: LocalTime, offsetAt: OffsetAt): Instant[] {
  // Whole days, so that a thousand alarms ask for the same few offsets. No zone changes twice in three days.
  const midnight = dayOf(local) * DAY;
  const before = offsetAt(midnight - DAY);
  const after = offsetAt(midnight + 2 * DAY);
  if (before === after) return [local - before];

  const shown = [local - before, local - after].filter((instant) => instant + offsetAt(instant) === local);
  return shown.length > 0 ? shown : [endOfGap(local - after, local - before, offsetAt)];
}

function endOfGap(earliest: Instant, latest: Instant, offsetAt: OffsetAt): Instant {
  const offset = offsetAt(latest);
  let low = earliest;
  let high = latest;
  while (high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / 2 / MINUTE) * MINUTE;
    if (offsetAt(middle) === offset) high = middle;
    else low = middle;
  }
  return high;
}
