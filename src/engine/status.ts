import { allowedActions } from './actions';
import type { Feedback } from './effects';
import type { OccurrenceAction } from './events';
import type { Journal } from './journal';
import { inPhase, snoozesLeft } from './occurrences';
import { isGuarded } from './route';
import type { Occurrence, Phase, UpcomingRing } from './state';
import type { Instant, OffsetAt } from './time';
import type { Engine } from './turn';
import { comingRing } from './upcoming';

/** An occurrence as a screen needs it. */
export interface OccurrenceView {
  id: string;
  alarmId: string;
  name: string;
  phase: Phase;
  /** When the phase runs out: a ring's timeout, a snooze's end, a check's start or its end. */
  until: Instant;
  test: boolean;
  /** Only the tag can end it, so its alarm cannot be changed. */
  guarded: boolean;
  /** The labels of the tags to scan, in order, and how many are done. A null label is any registered tag. */
  route: (string | null)[];
  scanned: number;
  actions: OccurrenceAction['type'][];
  snoozeMinutes: number;
  /** Null when there is no limit. */
  snoozesLeft: number | null;
  /** How many more times it rings if nobody answers. */
  retriesLeft: number;
  /** Set once this ring has used its quiet walk. */
  quietUntil: Instant | null;
  /** Only beeping, because of a phone call. */
  hushed: boolean;
}

/** All that the app knows of the engine. */
export interface Status {
  /** The stamp of the plan in force. */
  planStamp: string | null;
  journal: Journal;
  /** By alarm id: when it next sounds, a snooze included. */
  next: Record<string, Instant>;
  /** By alarm id: its next scheduled ring, if the user has skipped it. */
  skipped: Record<string, Instant>;
  /** By alarm id: its next scheduled ring, where that differs from `next` because of a snooze. */
  afterSnooze: Record<string, Instant>;
  /** The first scheduled ring of all. */
  upcoming: UpcomingRing | null;
  /** The ringing one first, then checks, the queue and the rest. */
  occurrences: OccurrenceView[];
  /** The answer to the latest scan. `serial` tells a repeat from the one before. */
  feedback: (Feedback & { serial: number }) | null;
}

export function statusOf({ plan, state, live }: Engine, offsetAt: OffsetAt): Status {
  const next: Status['next'] = {};
  const skipped: Status['skipped'] = {};
  const afterSnooze: Status['afterSnooze'] = {};
  for (const alarm of plan?.alarms ?? []) {
    const cursor = state.cursors[alarm.id];
    if (!cursor?.next) continue;
    const ring = comingRing(alarm, cursor, offsetAt);
    if (ring) next[alarm.id] = ring.at;
    if (cursor.skip === cursor.next.local) skipped[alarm.id] = cursor.next.at;
  }

  const paused = inPhase(state, 'snoozed', 'waiting');
  for (const { morning, until, test } of paused) {
    const scheduled = next[morning.alarmId];
    if (test || (scheduled ?? Infinity) <= until) continue;
    if (scheduled !== undefined) afterSnooze[morning.alarmId] = scheduled;
    next[morning.alarmId] = until;
  }

  const occurrences = inPhase(state, 'ringing')
    .concat(inPhase(state, 'checking'), inPhase(state, 'queued'), paused, inPhase(state, 'resting'))
    .map(viewOf);
  const { planStamp, journal } = state;
  const upcoming = state.upcoming[0] ?? null;
  return { planStamp, journal, next, skipped, afterSnooze, upcoming, occurrences, feedback: live.feedback };
}

function viewOf(occurrence: Occurrence): OccurrenceView {
  const { morning, phase, until, test, scanned, settings, quietUntil } = occurrence;
  return {
    id: morning.id,
    alarmId: morning.alarmId,
    name: morning.name,
    phase,
    until,
    test,
    guarded: isGuarded(occurrence),
    route: occurrence.route.map(({ label }) => label),
    scanned,
    actions: allowedActions(occurrence),
    snoozeMinutes: settings.snoozeMinutes,
    snoozesLeft: snoozesLeft(occurrence),
    retriesLeft: test ? 0 : settings.ringAgain - occurrence.retries,
    quietUntil,
    hushed: occurrence.call === 'hushed',
  };
}
