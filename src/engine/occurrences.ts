import type { MorningFact, MorningRef } from './journal';
import { DEFAULT_SETTINGS, DEFAULT_TIMEOUT_MINUTES, type PlannedAlarm } from './plan';
import { routeFor } from './route';
import type { Occurrence, Phase, State } from './state';
import { MINUTE, type Instant, type LocalTime } from './time';
import { record, save, type Turn } from './turn';

export function timeoutMs(turn: Turn): number {
  return (turn.plan?.timeoutMinutes ?? DEFAULT_TIMEOUT_MINUTES) * MINUTE;
}

/** Freezes an alarm as it is now and queues it. With no alarm to go by, it rings with the defaults. */
export function open(
  turn: Turn,
  alarm: PlannedAlarm | null,
  morning: MorningRef,
  local: LocalTime,
  start: Partial<Occurrence> = {},
): void {
  const { plan } = turn;
  const occurrence: Occurrence = {
    morning,
    settings: alarm?.settings ?? DEFAULT_SETTINGS,
    route: plan && alarm ? routeFor(plan, alarm.settings, local) : [],
    timeoutMs: timeoutMs(turn),
    minuteOfDay: alarm ? minuteOfDay(alarm) : 0,
    order: plan && alarm ? plan.alarms.indexOf(alarm) : 0,
    test: false,
    phase: 'queued',
    since: morning.dueAt,
    until: morning.dueAt,
    held: false,
    sounded: false,
    call: 'none',
    quietUntil: null,
    rings: 0,
    snoozes: 0,
    retries: 0,
    scanned: 0,
    counted: false,
    fallbacks: [],
    ...start,
  };
  save(turn, { occurrences: turn.state.occurrences.concat(occurrence) });
}

export function minuteOfDay(alarm: PlannedAlarm): number {
  return alarm.hour * 60 + alarm.minute;
}

export function update(turn: Turn, occurrence: Occurrence, change: Partial<Occurrence>): Occurrence {
  const updated = { ...occurrence, ...change };
  const { id } = occurrence.morning;
  save(turn, { occurrences: turn.state.occurrences.map((other) => (other.morning.id === id ? updated : other)) });
  return updated;
}

export function enter(phase: Phase, since: Instant, length = 0): Pick<Occurrence, 'phase' | 'since' | 'until'> {
  return { phase, since, until: since + length };
}

/** A test leaves no trace in the journal. */
export function note(turn: Turn, occurrence: Occurrence, fact: MorningFact): void {
  if (!occurrence.test) record(turn, { ...fact, morning: occurrence.morning });
}

/** Those in the given phases, the one whose time comes first leading, and then in list order. */
export function inPhase(state: State, ...phases: Phase[]): Occurrence[] {
  return state.occurrences
    .filter((occurrence) => !occurrence.held && phases.includes(occurrence.phase))
    .sort((a, b) => a.until - b.until || a.order - b.order);
}

/** Those that the user can answer, most urgent first. Notices and scans both follow this order. */
export function answerable(state: State): Occurrence[] {
  return inPhase(state, 'ringing').concat(inPhase(state, 'checking'), inPhase(state, 'snoozed', 'waiting'));
}

/** Those that are silent until a timer runs out, the earliest first. */
export function onTimer(state: State): Occurrence[] {
  return inPhase(state, 'snoozed', 'waiting', 'resting', 'checking');
}

export function ringing(state: State): Occurrence | undefined {
  return state.occurrences.find((occurrence) => occurrence.phase === 'ringing');
}

/** Null when there is no limit. */
export function snoozesLeft({ settings, snoozes, test }: Occurrence): number | null {
  if (test) return 0;
  return settings.snoozeLimit === null ? null : settings.snoozeLimit - snoozes;
}
