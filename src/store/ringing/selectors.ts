import type { OccurrenceView } from '@/engine/status';
import type { Instant } from '@/engine/time';

import type { RootState } from '../state';

const NONE: OccurrenceView[] = [];

export function selectOccurrences(state: RootState): OccurrenceView[] {
  return state.status?.occurrences ?? NONE;
}

/** What fills the screen: the ring, or else a stay-up check. */
export function selectOnScreen(state: RootState): OccurrenceView | undefined {
  return selectOccurrences(state).find(({ phase }) => phase === 'ringing' || phase === 'checking');
}

/** An alarm's morning, while it is under way. */
export function selectOccurrenceOf(state: RootState, alarmId: string): OccurrenceView | undefined {
  return selectOccurrences(state).find((occurrence) => occurrence.alarmId === alarmId && !occurrence.test);
}

export function selectIsGuarded(state: RootState, alarmId: string): boolean {
  return selectOccurrences(state).some((occurrence) => occurrence.alarmId === alarmId && occurrence.guarded);
}

/** When an alarm next sounds. A snooze counts. */
export function selectNextRing(state: RootState, alarmId: string): Instant | null {
  return state.status?.next[alarmId] ?? null;
}

/** The ring that the user has skipped, until its time has passed. */
export function selectSkippedRing(state: RootState, alarmId: string): Instant | null {
  return state.status?.skipped[alarmId] ?? null;
}
