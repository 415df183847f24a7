import { catchUp } from './catchUp';
import type { ClockChange } from './clock';
import { finishIfSpent } from './gate';
import { isBarred, nextRing } from './nextRing';
import type { PlannedAlarm } from './plan';
import type { Cursor, RingTime } from './state';
import { instantsOf, type LocalTime } from './time';
import { localOf, record, setCursor, type Turn } from './turn';

/** Works out an alarm's next ring afresh after a restart, or a change of clock or zone. */
export function retime(turn: Turn, alarm: PlannedAlarm, found: Cursor, change: ClockChange): void {
  const { now, offsetAt } = turn;
  const shifted = { ...found, guards: found.guards.map((guard) => ({ ...guard, until: guard.until + change.shift })) };

  if (found.next && found.next.at + change.shift <= now) {
    // It was due already, whatever the change did.
    const due = { ...found.next, at: found.next.at + change.shift };
    return alarm.held ? setCursor(turn, alarm.id, shifted) : catchUp(turn, alarm, shifted, due, change);
  }

  const cursor = undoJumps(turn, alarm, shifted);
  if (!cursor.next) return setCursor(turn, alarm.id, cursor);

  // Back where it was before it was set back, the clock has only passed mornings that never were.
  const setBacks = cursor.displaced ?? [];
  const awaited = (setBacks.find(({ from }) => localOf(turn, now) >= from) ?? cursor.next).local;
  const shown = lastShown(turn, awaited);
  const due = isBarred(cursor.guards, awaited, now) ? nextRing(alarm, shown.at, offsetAt, cursor.guards) : shown;
  if (due && due.at <= now) {
    return alarm.held ? setCursor(turn, alarm.id, { ...cursor, next: due }) : catchUp(turn, alarm, cursor, due, 'jump');
  }

  const next = nextRing(alarm, now, offsetAt, cursor.guards);
  const displaced = setBacks
    .concat({ local: cursor.next.local, from: change.localBefore })
    .filter(({ local }) => next !== null && next.local < local);
  setCursor(turn, alarm.id, { ...cursor, next, displaced: displaced.length > 0 ? displaced : undefined });
  finishIfSpent(turn, alarm.id);
}

function lastShown(turn: Turn, local: LocalTime): RingTime {
  return { local, at: Math.max(...instantsOf(local, turn.offsetAt)) };
}

/** If the clock is back before mornings that a jump passed, the jump was a mistake: they are still to come. */
function undoJumps(turn: Turn, alarm: PlannedAlarm, cursor: Cursor): Cursor {
  const localNow = localOf(turn, turn.now);
  const undone = cursor.jumped?.filter(({ local }) => local > localNow) ?? [];
  if (!undone[0]) return cursor;

  for (const { morning, was } of undone) if (was !== 'rang') record(turn, { kind: 'retracted', was, morning });
  if (!cursor.on) record(turn, { kind: 'rearmed', alarmId: alarm.id, revision: cursor.revision });
  return {
    ...cursor,
    on: true,
    next: lastShown(turn, undone[0].local),
    skip: undone.find(({ was }) => was === 'skipped')?.local ?? cursor.skip,
    guards: cursor.guards.filter((guard) => !undone.some(({ local }) => local === guard.local)),
    jumped: cursor.jumped?.filter((jump) => !undone.includes(jump)),
    displaced: undefined,
  };
}
