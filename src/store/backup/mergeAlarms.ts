import { nextRing } from '@/engine/nextRing';

import { applyEdit, makeAlarm, scheduleOf, tagsOf, withTags } from '../alarms/rules';
import { selectAlarms, selectNextSortOrder } from '../alarms/selectors';
import { LIMITS, type Alarm, type AlarmFields } from '../model';
import type { Clock, Platform } from '../ports';
import type { RootState } from '../state';
import { counted, Refusal, type Backup } from './backup';
import type { MergedTags } from './mergeTags';

export interface Arrival {
  alarm: Alarm;
  /** How it differs from the alarm in the file. */
  changes: string[];
}

/** Two alarms that agree in this are the same alarm. */
function likenessOf({ name, hour, minute, days, date }: AlarmFields): string {
  return JSON.stringify([name.normalize(), hour, minute, days, date]);
}

/** The alarms of a backup that are not here yet. Those that are here are never touched, so no import can free one. */
export function mergeAlarms(backup: Backup, state: RootState, tags: MergedTags, platform: Platform): Arrival[] {
  const { clock, newId } = platform;
  const present = selectAlarms(state);
  const presentIds = new Set(present.map(({ id }) => id));
  const incomingIds = new Set(backup.alarms.map(({ id }) => id));
  // An alarm that is known by its id stands for that one alone, so that a twin of it which was deleted comes back.
  const likenesses = new Set(present.filter(({ id }) => !incomingIds.has(id)).map(likenessOf));
  const takenIds = new Set(state.alarms.ids);
  const firstSortOrder = selectNextSortOrder(state);

  const arrivals: Arrival[] = [];
  for (const { id, createdAt, fields, importNote, changes } of backup.alarms) {
    if (id !== undefined && presentIds.has(id)) continue;
    const place = {
      id: id === undefined || takenIds.has(id) ? newId() : id,
      createdAt: createdAt ?? clock.now(),
      sortOrder: firstSortOrder + arrivals.length,
    };
    const alarm = { ...applyEdit(makeAlarm(fields, place), { name: fields.name.normalize() }, clock), importNote };
    const arrival = { alarm, changes: [...changes] };
    // Both before and after, since its date may have passed since the same file was last imported.
    if (likenesses.has(likenessOf(alarm))) continue;
    settleDate(arrival, backup, clock);
    if (likenesses.has(likenessOf(alarm))) continue;
    settleTags(arrival, tags, state.phone.nfc === 'none');

    takenIds.add(alarm.id);
    if (takenIds.size > LIMITS.alarms) {
      throw new Refusal(`Too many alarms: the list holds ${counted(LIMITS.alarms, 'alarm')} at most`);
    }
    arrivals.push(arrival);
  }
  return arrivals;
}

function settleDate({ alarm, changes }: Arrival, { pastDateMeansOnce }: Backup, clock: Clock): void {
  if (alarm.date === null || nextRing(scheduleOf(alarm, null), clock.now(), clock.offsetAt)) return;
  if (pastDateMeansOnce) {
    alarm.date = null;
    if (alarm.enabled) changes.push('Its date has passed, so it rings once, at the next such time.');
  } else if (alarm.enabled) {
    alarm.enabled = false;
    alarm.importNote = 'Its date has passed.';
    changes.push('Its date has passed. It arrives switched off.');
  }
}

function settleTags({ alarm, changes }: Arrival, tags: MergedTags, noNfc: boolean): void {
  const keys = tagsOf(alarm);
  const ids = [...new Set(keys.flatMap((key) => tags.ids.get(key) ?? []))];
  Object.assign(alarm, withTags(ids));
  if (!alarm.nfcRequired) return;

  if (tags.total === 0) {
    alarm.nfcRequired = false;
    changes.push('It needs no tag until you register one and require it.');
  } else if (noNfc) changes.push('It needs no tag, since this phone has no NFC.');
  else if (ids.length === 0 && keys.length > 0) changes.push('Its tag is left out, so it takes any registered tag.');
  else if (ids.length < keys.length) changes.push('A tag of its route is left out.');
}
