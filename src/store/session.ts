import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '@/engine/time';

import { loaded, statusReceived } from './actions';
import type { PhoneState } from './ports';

export interface Session {
  stage: 'loading' | 'ready' | 'failed';
  /** Why the database would not open, or why the latest change is not yet written or armed. */
  fault: string | null;
  /** Kept to the minute while the app is on screen. */
  now: Instant;
  morningsVersion: number;
}

const initialState: Session = { stage: 'loading', fault: null, now: 0, morningsVersion: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStarted: (state) => ({ ...state, stage: 'loading' as const, fault: null }),
    loadFailed: (state, { payload }: PayloadAction<string>) => ({ ...state, stage: 'failed' as const, fault: payload }),
    syncEnded: (state, { payload }: PayloadAction<string | null>) => void (state.fault = payload),
    morningsWritten: (state) => void (state.morningsVersion += 1),
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (state) => ({ ...state, stage: 'ready', fault: null }))
      .addCase(statusReceived, (state, { payload }) => void (state.now = payload.now)),
});

export const { loadStarted, loadFailed, syncEnded, morningsWritten } = sessionSlice.actions;

/** The store is created with the device's real state in place of this null. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: null as unknown as PhoneState,
  reducers: { phoneChanged: (_, { payload }: PayloadAction<PhoneState>) => payload },
});

export const { phoneChanged } = phoneSlice.actions;
