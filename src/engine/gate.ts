import type { Dismissal, MissReason, MorningRef, Outcome } from './journal';
import { enter, note, update } from './occurrences';
import { isGuarded } from './route';
import type { Occurrence } from './state';
import { MINUTE } from './time';
import { localOf, record, save, setCursor, type Turn } from './turn';
import { formatTime, MISS_TEXT, titleOf } from './words';

/** The one way for the user to end an occurrence. One that needs a tag yields to nothing else. */
export function release(turn: Turn, occurrence: Occurrence, by: Exclude<Dismissal, 'early'> | 'deletion'): void {
  if (isGuarded(occurrence) && by !== 'tag') return;

  const counted = count(turn, occurrence, by === 'deletion' ? { kind: 'deleted' } : { kind: 'dismissed', how: by });
  const { settings, route, phase, test } = counted;
  const checkFollows = settings.stayUpMinutes > 0 && phase !== 'checking' && !test && (by === 'tag' || by === 'button');
  if (!checkFollows) return close(turn, counted);

  // The check asks for the last tag alone: a minute is too short to walk a whole route.
  const scanned = Math.max(0, route.length - 1);
  update(turn, counted, { ...enter('resting', turn.now, settings.stayUpMinutes * MINUTE), scanned });
}

/** The one way for time to end an occurrence. */
export function miss(turn: Turn, occurrence: Occurrence, reason: MissReason): void {
  close(turn, count(turn, occurrence, { kind: 'missed', reason }));
}

/** Journals a morning's outcome, unless it has one. */
export function count(turn: Turn, occurrence: Occurrence, outcome: Outcome): Occurrence {
  if (occurrence.counted || occurrence.test) return occurrence;
  if (outcome.kind === 'missed') reportMiss(turn, occurrence.morning, outcome.reason);
  else note(turn, occurrence, outcome);
  return update(turn, occurrence, { counted: true });
}

export function reportMiss(turn: Turn, morning: MorningRef, reason: MissReason): void {
  record(turn, { kind: 'missed', reason, morning });
  const due = formatTime(localOf(turn, morning.dueAt), turn.readings.hour24);
  const title = `Missed: ${titleOf(morning.name)}, ${due}`;
  const id = `missed:${morning.alarmId}`;
  save(turn, { owed: turn.state.owed.concat({ type: 'alert', id, kind: 'missed', title, text: MISS_TEXT[reason] }) });
}

function close(turn: Turn, { morning }: Occurrence): void {
  save(turn, { occurrences: turn.state.occurrences.filter((other) => other.morning.id !== morning.id) });
  finishIfSpent(turn, morning.alarmId);
}

/** Switches an alarm off once it has no ring to come and no morning under way. */
export function finishIfSpent(turn: Turn, alarmId: string): void {
  const { cursors, occurrences } = turn.state;
  const cursor = cursors[alarmId];
  if (!cursor?.on || cursor.next !== null) return;
  if (occurrences.some(({ morning, test }) => morning.alarmId === alarmId && !test)) return;
  setCursor(turn, alarmId, { ...cursor, on: false });
  record(turn, { kind: 'finished', alarmId, revision: cursor.revision });
}
