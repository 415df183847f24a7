import { createSelector } from '@reduxjs/toolkit';

import type { Alarm } from '../model';
import type { RootState } from '../state';
import { tagsOf } from './rules';

export function selectAlarm(state: RootState, id: string): Alarm | undefined {
  return state.alarms.entities[id];
}

/** The alarms awaiting Undo, oldest first. */
export function selectPendingIds(state: RootState): string[] {
  return state.alarms.pendingIds;
}

/** The list, in order. It stays the same array while alarms are only edited. */
export const selectAlarmIds = createSelector(
  [(state: RootState) => state.alarms.ids, selectPendingIds],
  (ids, pending) => ids.filter((id) => !pending.includes(id)),
);

export const selectAlarms = createSelector(
  [selectAlarmIds, (state: RootState) => state.alarms.entities],
  (ids, alarms) => ids.flatMap((id) => alarms[id] ?? []),
);

export function selectNextSortOrder(state: RootState): number {
  return (selectAlarm(state, state.alarms.ids.at(-1) ?? '')?.sortOrder ?? -1) + 1;
}

/** The alarms that deleting a tag would change: those that name it, or all that need a tag if it is the last. */
export function selectAlarmsUsingTag(state: RootState, tagId: string): Alarm[] {
  const last = state.tags.ids.length === 1;
  return selectAlarms(state).filter((alarm) => alarm.nfcRequired && (last || tagsOf(alarm).includes(tagId)));
}
