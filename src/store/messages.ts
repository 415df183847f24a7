import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { statusReceived } from './actions';
import type { Message, Thunk } from './state';

/** The latest thing that the user was told. `serial` tells a repeat from the one before. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { latest: null as Message | null, serial: 0, feedbackSerial: 0 },
  reducers: {
    messageShown(state, { payload }: PayloadAction<Message>) {
      state.latest = payload;
      state.serial += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(statusReceived, (state, { payload: { status } }) => {
      const { feedback } = status;
      // An engine that has started again has none, and numbers its answers afresh.
      if (!feedback) return void (state.feedbackSerial = 0);
      if (feedback.serial === state.feedbackSerial) return state;
      const latest: Message = { text: feedback.text, tone: feedback.kind === 'wrongTag' ? 'warning' : 'plain' };
      return { latest, serial: state.serial + 1, feedbackSerial: feedback.serial };
    }),
});

export const { messageShown } = messagesSlice.actions;

/** Tells the user why not, and hands back what the refused call should return. */
export function refuse<Result>(text: string, result: Result): Thunk<Result> {
  return (dispatch) => {
    dispatch(messageShown({ text, tone: 'warning' }));
    return result;
  };
}
