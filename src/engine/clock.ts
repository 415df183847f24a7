import type { Occurrence } from './state';
import { SECOND, type Instant, type LocalTime } from './time';
import { save, type Turn } from './turn';

/** The two clocks are read a moment apart and drift a little. Less than this is not a change. */
const JITTER = 2 * SECOND;

export interface ClockChange {
  /** How far the clock was set, in milliseconds. 0 for a restart or a zone change alone. */
  shift: number;
  rebooted: boolean;
  /** What the clock would show now without the change. */
  localBefore: LocalTime;
}

/** Notices a restart or a change of clock or zone, and moves every running timer so that it keeps its length. */
export function observeClock(turn: Turn): ClockChange | null {
  const { now, uptime, bootId, zone } = turn.readings;
  const { clock, occurrences } = turn.state;
  const bootAt = now - uptime;
  const rebooted = bootId !== clock.bootId;
  // A phone with a flat battery can start up years in the past, and is put right by a forward change later.
  const moved = rebooted ? Math.min(0, now - clock.seenAt) : bootAt - clock.bootAt;
  const shift = Math.abs(moved) < JITTER ? 0 : moved;
  if (!rebooted && shift === 0 && zone === clock.zone) return null;

  save(turn, {
    clock: { ...clock, bootId, bootAt, zone },
    occurrences: occurrences.map((occurrence) => shifted(occurrence, shift)),
  });
  return { shift, rebooted, localBefore: now - shift + clock.offset };
}

function shifted(occurrence: Occurrence, shift: number): Occurrence {
  const { since, until, quietUntil } = occurrence;
  return {
    ...occurrence,
    since: since + shift,
    until: until + shift,
    quietUntil: quietUntil === null ? null : quietUntil + shift,
  };
}

export function wasOffAt(turn: Turn, instant: Instant, change: ClockChange | null): boolean {
  return change !== null && change.rebooted && instant < turn.state.clock.bootAt;
}
