import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '@/engine/time';

import { imported, loaded, statusReceived } from '../actions';
import { alarmCreated, alarmDeleted } from '../alarms/slice';
import { zeroStats } from '../model';

export const statsSlice = createSlice({
  name: 'stats',
  initialState: zeroStats(0),
  reducers: {
    statsReset: (_, { payload: now }: PayloadAction<Instant>) => zeroStats(now),
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (_, { payload }) => payload.stats)
      .addCase(imported, (state, { payload }) => payload.stats ?? state)
      .addCase(alarmCreated, (state) => void (state.created += 1))
      .addCase(alarmDeleted, (state) => void (state.deleted += 1))
      .addCase(statusReceived, (state, { payload }) => {
        for (const entry of payload.entries) {
          if (entry.kind === 'dismissed' || entry.kind === 'snoozed' || entry.kind === 'missed') state[entry.kind] += 1;
          if (entry.kind === 'retracted' && entry.was === 'missed') state.missed = Math.max(0, state.missed - 1);
        }
      }),
});

export const { statsReset } = statsSlice.actions;
