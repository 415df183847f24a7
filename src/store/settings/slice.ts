import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { imported, loaded } from '../actions';
import { NEW_SETTINGS, type Settings } from '../model';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: NEW_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (_, { payload }) => payload.settings)
      .addCase(imported, (state, { payload }) => payload.settings ?? state),
});

export const { settingsChanged } = settingsSlice.actions;
