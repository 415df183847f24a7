import { createSlice } from '@reduxjs/toolkit';

import type { Status } from '@/engine/status';

import { loaded, statusReceived, type Folded } from '../actions';

export const statusSlice = createSlice({
  name: 'status',
  initialState: null as Status | null,
  reducers: {},
  extraReducers: (builder) => builder.addCase(statusReceived, (_, { payload }) => payload.status),
});

export const foldedSlice = createSlice({
  name: 'folded',
  initialState: { journalId: '', seq: 0 } as Folded,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (_, { payload }) => payload.folded)
      .addCase(statusReceived, (state, { payload: { status, entries } }) => {
        const newest = entries.at(-1);
        return newest ? { journalId: status.journal.id, seq: newest.seq } : state;
      }),
});

/** The number of the last entry folded in from a journal. A new journal starts from nothing. */
export function foldedOf(folded: Folded, journalId: string): number {
  return folded.journalId === journalId ? folded.seq : 0;
}
