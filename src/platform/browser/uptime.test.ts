import { expect, test } from 'vitest';

import { advance, uptimeOf } from './uptime';

test('uptime follows the clock forwards, and holds its place when the clock is set back', () => {
  let uptime = { wall: 0, lost: 0 };
  const readings = [1000, 9000, 2000, 2500].map((now) => uptimeOf((uptime = advance(uptime, now))));
  expect(readings).toEqual([1000, 9000, 9000, 9500]);
});
