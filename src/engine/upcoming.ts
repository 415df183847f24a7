import { isWavedOff } from './catchUp';
import { ringAfter } from './nextRing';
import type { PlannedAlarm } from './plan';
import { routeFor } from './route';
import type { Cursor, RingTime, UpcomingRing } from './state';
import { HOUR, type Instant, type OffsetAt } from './time';
import { save, type Turn } from './turn';

/** A week of a daily alarm: what a host falls back on if the engine fails. */
const KEPT = 7;

/** How long before a ring the notice shows, and the tag can end it. */
export const LEAD = HOUR;

/** The ring that will really sound next. */
export function comingRing(alarm: PlannedAlarm, cursor: Cursor, offsetAt: OffsetAt): RingTime | null {
  if (!cursor.next || alarm.held) return null;
  return isWavedOff(cursor, cursor.next) ? ringAfter(alarm, cursor.next, offsetAt) : cursor.next;
}

/** The rings that can be ended early. None unless the user asked, or trying out a new tag could cost them an alarm. */
export function withinLead(turn: Turn): UpcomingRing[] {
  return turn.plan?.noticeBefore ? turn.state.upcoming.filter(({ at }) => at - turn.now <= LEAD) : [];
}

/** Sums up the cursors, if any has changed, as the moment of the next work and the next few rings. */
export function refreshUpcoming(turn: Turn): void {
  const { plan } = turn;
  if (!plan || turn.state.cursors === turn.summed) return;
  turn.summed = turn.state.cursors;

  const earliest: { alarm: PlannedAlarm; ring: RingTime }[] = [];
  const offer = (alarm: PlannedAlarm, ring: RingTime | null): void => {
    if (!ring || (earliest[KEPT - 1]?.ring.at ?? Infinity) <= ring.at) return;
    earliest.splice(earliest.filter((other) => other.ring.at <= ring.at).length, 0, { alarm, ring });
    earliest.splice(KEPT);
  };

  let dueAt: Instant | null = null;
  for (const alarm of plan.alarms) {
    const cursor = turn.state.cursors[alarm.id];
    if (!cursor?.next || alarm.held) continue;
    if (dueAt === null || cursor.next.at < dueAt) dueAt = cursor.next.at;
    offer(alarm, comingRing(alarm, cursor, turn.offsetAt));
  }

  const upcoming: UpcomingRing[] = [];
  for (let head = earliest.shift(); head && upcoming.length < KEPT; head = earliest.shift()) {
    const { alarm, ring } = head;
    const needsTag = routeFor(plan, alarm.settings, ring.local).length > 0;
    upcoming.push({ ...ring, alarmId: alarm.id, name: alarm.settings.name, needsTag });
    offer(alarm, ringAfter(alarm, ring, turn.offsetAt));
  }
  save(turn, { dueAt, upcoming });
}
