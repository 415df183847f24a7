import { readFileSync } from 'node:fs';
import { MINUTE } from '@/engine/time';

const rowsOf = (name: string) =>
  readFileSync(`tests/fixtures/${name}.csv`, 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));

/**
 * Next-ring answers around real clock changes. The offsets that they rest on are kept beside them, from release 2025b
 * of the IANA time zone database, because later releases correct the past: 2026a moves Moldova's changes by an hour.
 */
export function readWakeTimes() {
  const changes = rowsOf('wake-time-offsets').map(([zone, from, minutes]) => ({
    zone,
    from: Date.parse(from),
    offset: Number(minutes) * MINUTE,
  }));
  return rowsOf('wake-times').map(([zone, now, time, days, next]) => {
    const [hour, minute] = time.split(':').map(Number);
    const own = changes.filter((change) => change.zone === zone);
    return {
      zone,
      now: Date.parse(now),
      next: Date.parse(next),
      schedule: { hour, minute, days: days ? days.split(' ').map(Number) : [], date: null, pausedUntil: null },
      changes: own,
      offsetAt: (instant: number) => own.findLast(({ from }) => from <= instant)!.offset,
    };
  });
}
