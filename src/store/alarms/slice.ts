import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry } from '@/engine/journal';

import { imported, loaded, statusReceived, tagDeleted } from '../actions';
import type { Alarm } from '../model';
import { changeForTags } from './rules';

/** `ids` is the list's order. It is kept by hand: a sorting adapter would sort a thousand alarms at every edit. */
const adapter = createEntityAdapter<Alarm>();

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState: adapter.getInitialState({ pendingIds: [] as string[] }),
  reducers: {
    alarmCreated(state, { payload: { alarm, below } }: PayloadAction<{ alarm: Alarm; below?: string }>) {
      const index = below === undefined ? state.ids.length : state.ids.indexOf(below) + 1;
      for (const id of state.ids.slice(index)) {
        const later = state.entities[id];
        if (later) later.sortOrder += 1;
      }
      state.ids.splice(index, 0, alarm.id);
      state.entities[alarm.id] = alarm;
    },
    alarmEdited(state, { payload }: PayloadAction<Alarm>) {
      state.entities[payload.id] = payload;
    },
    alarmSwiped(state, { payload: id }: PayloadAction<string>) {
      adapter.updateOne(state, { id, changes: { pendingDelete: true } });
      state.pendingIds.push(id);
    },
    deletionUndone(state, { payload: id }: PayloadAction<string>) {
      adapter.updateOne(state, { id, changes: { pendingDelete: false } });
      state.pendingIds = state.pendingIds.filter((other) => other !== id);
    },
    alarmDeleted(state, { payload: id }: PayloadAction<string>) {
      adapter.removeOne(state, id);
      state.pendingIds = state.pendingIds.filter((other) => other !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (_, { payload: { alarms } }) => ({
        ids: alarms.map(({ id }) => id),
        entities: Object.fromEntries(alarms.map((alarm) => [alarm.id, alarm])),
        pendingIds: alarms.filter((alarm) => alarm.pendingDelete).map(({ id }) => id),
      }))
      .addCase(imported, (state, { payload }) => adapter.addMany(state, payload.alarms))
      .addCase(statusReceived, (state, { payload }) => {
        for (const entry of payload.entries) fold(state.entities, entry);
      })
      .addCase(tagDeleted, (state, { payload: { remaining } }) => {
        for (const alarm of Object.values(state.entities)) Object.assign(alarm, changeForTags(alarm, remaining));
      }),
});

function fold(alarms: Record<string, Alarm>, entry: Entry): void {
  const alarm = alarms['morning' in entry ? entry.morning.alarmId : entry.alarmId];
  if (!alarm) return;
  if ('revision' in entry && entry.revision === alarm.revision) alarm.enabled = entry.kind === 'rearmed';
  if (entry.kind === 'rang') alarm.soundFailed = false;
  if (entry.kind === 'fellBack' && entry.to === 'tone') alarm.soundFailed = true;
}

export const { alarmCreated, alarmEdited, alarmSwiped, deletionUndone, alarmDeleted } = alarmsSlice.actions;
