import { finishIfSpent, release } from './gate';
import { nextRing } from './nextRing';
import { enter, minuteOfDay, update } from './occurrences';
import { PLAN_FORMAT, type Plan, type PlannedAlarm } from './plan';
import { isGuarded } from './route';
import type { Cursor, Occurrence, State } from './state';
import type { Instant } from './time';
import { findAlarm, save, type Turn } from './turn';

/** Takes a plan, unless it was made without knowing the whole journal: such a plan could revive a finished alarm. */
export function offerPlan(turn: Turn, plan: Plan): void {
  const { journal, planStamp } = turn.state;
  if (plan.format !== PLAN_FORMAT || plan.stamp === planStamp) return;
  if (plan.journalId !== journal.id || plan.folded < journal.last) return;
  acknowledge(turn, plan.journalId, plan.folded);
  adopt(turn, plan, turn.now);
}

export function acknowledge(turn: Turn, journalId: string, folded: number): void {
  const { id, last, entries } = turn.state.journal;
  const left = entries.filter(({ seq }) => seq > folded);
  if (journalId !== id || (left.length === entries.length && folded <= last)) return;
  // The store is ahead only if a write of this state was lost. Numbers that it has seen must not be used again.
  save(turn, { journal: { id, last: Math.max(last, folded), entries: left } });
}

/** Brings the cursors and the occurrences into line with a plan. Changed alarms look for their first ring after `from`. */
export function adopt(turn: Turn, plan: Plan, from: Instant): void {
  const before = turn.state.cursors;
  const cursors: State['cursors'] = {};
  for (const alarm of plan.alarms) cursors[alarm.id] = cursorFor(turn, alarm, before[alarm.id], from);
  turn.plan = plan;
  save(turn, { planStamp: plan.stamp, cursors });

  for (const occurrence of turn.state.occurrences) followEdit(turn, occurrence, before[occurrence.morning.alarmId]);
  for (const alarm of plan.alarms) finishIfSpent(turn, alarm.id);
}

function cursorFor(turn: Turn, alarm: PlannedAlarm, old: Cursor | undefined, from: Instant): Cursor {
  const { revision, pausedUntil, enabled } = alarm;
  if (old?.revision === revision) {
    if (old.pausedUntil === pausedUntil) return old;
    const next = old.next && nextRing(alarm, from, turn.offsetAt, old.guards);
    return { ...old, pausedUntil, next, displaced: undefined };
  }
  const guards = old?.guards.filter(({ rang }) => rang) ?? [];
  return {
    revision,
    pausedUntil,
    on: enabled,
    next: enabled ? nextRing(alarm, from, turn.offsetAt, guards) : null,
    guards,
  };
}

/** An edit can race a ring, so the gate has the last word on one that needs a tag. */
function followEdit(turn: Turn, occurrence: Occurrence, old: Cursor | undefined): void {
  const alarm = findAlarm(turn, occurrence.morning.alarmId);
  if (!alarm) return release(turn, occurrence, 'deletion');

  const edited = old !== undefined && old.revision !== alarm.revision && !occurrence.test;
  if (edited && (!alarm.enabled || minuteOfDay(alarm) !== occurrence.minuteOfDay)) {
    return release(turn, occurrence, 'edit');
  }
  if (alarm.held !== occurrence.held && !isGuarded(occurrence)) {
    const stopped = occurrence.phase === 'ringing' ? enter('queued', occurrence.since) : {};
    update(turn, occurrence, { ...stopped, held: alarm.held });
  }
}
