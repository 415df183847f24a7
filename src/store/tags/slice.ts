import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import { imported, loaded, tagDeleted } from '../actions';
import type { NfcTag } from '../model';

const adapter = createEntityAdapter<NfcTag>();

export const tagsSlice = createSlice({
  name: 'tags',
  initialState: adapter.getInitialState(),
  reducers: { tagRegistered: adapter.addOne, tagRenamed: adapter.updateOne },
  extraReducers: (builder) =>
    builder
      .addCase(loaded, (state, { payload }) => adapter.setAll(state, payload.tags))
      .addCase(imported, (state, { payload }) => adapter.addMany(state, payload.tags))
      .addCase(tagDeleted, (state, { payload }) => adapter.removeOne(state, payload.id)),
});

export const { tagRegistered, tagRenamed } = tagsSlice.actions;

export const { selectAll: selectTags, selectById: selectTag } = adapter.getSelectors(
  (state: { tags: ReturnType<typeof tagsSlice.reducer> }) => state.tags,
);
