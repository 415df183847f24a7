import { catchUp } from './catchUp';
import type { ClockChange } from './clock';
import { open, timeoutMs } from './occurrences';
import { retime } from './retime';
import { newMorning, save, type Turn } from './turn';

/** Deals with every alarm whose time has come. When none has, it looks at none. */
export function settleSchedules(turn: Turn, change: ClockChange | null): void {
  const { plan, now } = turn;
  const { dueAt } = turn.state;
  if (!change && (dueAt === null || dueAt > now)) return;
  if (!plan) return ringWithoutPlan(turn);

  for (const alarm of plan.alarms) {
    const cursor = turn.state.cursors[alarm.id];
    if (!cursor) continue;
    if (change) retime(turn, alarm, cursor, change);
    else if (cursor.next && cursor.next.at <= now && !alarm.held) catchUp(turn, alarm, cursor, cursor.next, null);
  }
}

/** The plan file is damaged. The state still knows the next few rings, and they keep going until the app is opened. */
function ringWithoutPlan(turn: Turn): void {
  const { now } = turn;
  const { upcoming, cursors } = turn.state;
  for (const { alarmId, name, at, local } of upcoming) {
    if (at <= now && now - at < timeoutMs(turn)) open(turn, null, newMorning(turn, alarmId, name, at), local);
  }
  const left = upcoming.filter(({ at }) => at > now);
  // The alarms that rang lose their cursors, so that the next plan starts them afresh and does not ring them again.
  const kept = { ...cursors };
  for (const { alarmId, at } of upcoming) if (at <= now) delete kept[alarmId];
  save(turn, { upcoming: left, dueAt: left[0]?.at ?? null, cursors: kept });
}
