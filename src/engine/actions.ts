import type { OccurrenceAction } from './events';
import { miss, release } from './gate';
import { enter, note, open, snoozesLeft, update } from './occurrences';
import { isGuarded } from './route';
import type { Occurrence } from './state';
import { MINUTE, SECOND, type Instant } from './time';
import { findAlarm, localOf, newMorning, setCursor, type Turn } from './turn';

export const QUIET_WALK = 30 * SECOND;
export const TEST_DELAY = 10 * SECOND;

/** What the user may do with an occurrence now. Screens and notices offer exactly these. */
export function allowedActions(occurrence: Occurrence): OccurrenceAction['type'][] {
  const { phase, settings, quietUntil, call } = occurrence;
  const allowed: OccurrenceAction['type'][] = [];
  if (phase === 'ringing' && snoozesLeft(occurrence) !== 0) allowed.push('snooze');
  if (phase === 'ringing' && settings.quietWalk && quietUntil === null && call !== 'hushed') allowed.push('quiet');
  if (phase !== 'queued' && phase !== 'resting' && !isGuarded(occurrence)) allowed.push('dismiss');
  return allowed;
}

export function act(turn: Turn, { type, occurrenceId }: OccurrenceAction): void {
  const occurrence = turn.state.occurrences.find(({ morning, held }) => morning.id === occurrenceId && !held);
  if (!occurrence || !allowedActions(occurrence).includes(type)) return;

  if (type === 'dismiss') {
    release(turn, occurrence, 'button');
  } else if (type === 'quiet') {
    update(turn, occurrence, { quietUntil: turn.now + QUIET_WALK });
  } else {
    note(turn, occurrence, { kind: 'snoozed' });
    const length = occurrence.settings.snoozeMinutes * MINUTE;
    update(turn, occurrence, { ...enter('snoozed', turn.now, length), snoozes: occurrence.snoozes + 1 });
  }
}

/** Skips the ring at `at`, if that is still the alarm's next. It touches no morning that is already under way. */
export function skip(turn: Turn, alarmId: string, at: Instant): void {
  const cursor = turn.state.cursors[alarmId];
  if (cursor?.next?.at === at && cursor.skip !== cursor.next.local) {
    setCursor(turn, alarmId, { ...cursor, skip: cursor.next.local });
  }
}

export function unskip(turn: Turn, alarmId: string): void {
  const cursor = turn.state.cursors[alarmId];
  if (cursor?.skip !== undefined) setCursor(turn, alarmId, { ...cursor, skip: undefined });
}

/** Rings an alarm shortly, through the same path as a real morning, in place of any test before it. */
export function startTest(turn: Turn, alarmId: string): void {
  const alarm = findAlarm(turn, alarmId);
  if (!alarm || alarm.held) return;
  for (const occurrence of turn.state.occurrences) if (occurrence.test) miss(turn, occurrence, 'blocked');
  const morning = newMorning(turn, alarmId, alarm.settings.name, turn.now + TEST_DELAY);
  open(turn, alarm, morning, localOf(turn, turn.now), { ...enter('waiting', turn.now, TEST_DELAY), test: true });
}
