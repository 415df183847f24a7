import type { Alarm, AlarmFields } from '@/store/model';
import { selectNextRing, selectOccurrenceOf } from '@/store/ringing/selectors';
import type { RootState } from '@/store/state';
import { selectTag, selectTags } from '@/store/tags/slice';
import { UIDS } from '../support/rig';

/** Scenarios name alarms and tags, and write the time as one field. These translate both ways. */

export function alarmNamed(state: RootState, name: string): Alarm | undefined {
  return Object.values(state.alarms.entities).find((alarm) => alarm.name === name);
}

export function tagIdOf(state: RootState, letter: string): string {
  const tag = selectTags(state).find(({ tagUid }) => tagUid === UIDS[letter as keyof typeof UIDS]);
  return tag?.id ?? `unregistered ${letter}`;
}

export function toFields(state: RootState, { time, ...fields }: Record<string, any>): Partial<AlarmFields> {
  if (time !== undefined) [fields.hour, fields.minute] = String(time).split(':').map(Number);
  if (fields.nfcTagId) fields.nfcTagId = tagIdOf(state, fields.nfcTagId);
  if (fields.tagRoute) fields.tagRoute = fields.tagRoute.map((letter: string) => tagIdOf(state, letter));
  return fields;
}

export function fromAlarm(state: RootState, alarm: Alarm): Record<string, unknown> {
  const letterOf = (id: string) => {
    const uid = selectTag(state, id)?.tagUid;
    return Object.entries(UIDS).find(([, known]) => known === uid)?.[0] ?? uid;
  };
  const occurrence = selectOccurrenceOf(state, alarm.id);
  return {
    ...alarm,
    time: [alarm.hour, alarm.minute].map((part) => String(part).padStart(2, '0')).join(':'),
    nfcTagId: alarm.nfcTagId && letterOf(alarm.nfcTagId),
    tagRoute: alarm.tagRoute.map(letterOf),
    nextTriggerAt: selectNextRing(state, alarm.id),
    snoozedUntil: occurrence?.phase === 'snoozed' ? occurrence.until : null,
  };
}
