import { expect, test } from 'vitest';

import { statusReceived } from './actions';
import { messagesSlice } from './messages';

test('each scan is answered once, also by an engine that has started again and numbers them afresh', () => {
  const wrong = { kind: 'wrongTag', text: 'Not the right tag', serial: 1 };
  let state;
  const shown = [wrong, wrong, null, wrong].map((feedback) => {
    state = messagesSlice.reducer(state, statusReceived({ status: { feedback }, entries: [], now: 0 }));
    return state.serial;
  });
  expect(shown).toEqual([1, 1, 1, 2]);
});
