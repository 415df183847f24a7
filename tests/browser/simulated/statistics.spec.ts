import { DAY, MINUTE } from '@/engine/time';

import { expectPresentable } from '../presentable';
import { button } from './list';
import { expect, START, test } from './phone';
import { expectCounters, openTab, snooze, words } from './ring';

const daysAgo = (days: number) => Date.parse(START) - days * DAY;

test('A morning is charted and listed as it happened, and Reset clears it after a question', async ({
  phone,
  page,
}) => {
  await phone.open({
    tags: { A: 'Bathroom' },
    alarms: [{ name: 'Gym', days: [1, 2], nfcRequired: true, soundType: 'track', soundRef: 'Music/Gone.mp3' }],
    mornings: [{ dueAt: daysAgo(1), rangAt: null, outcome: 'missed', cause: 'off' }],
    stats: { missed: 1, created: 4, deleted: 3 },
  });
  await openTab(page, 'Statistics');
  await phone.jump();
  await snooze(page).tap();
  await phone.jump();
  await phone.advance(3 * MINUTE);
  await phone.emitTag('A');

  await expectCounters(page, 'Dismissed: 1', 'Snoozed: 1', 'Missed: 1', 'Created: 4', 'Deleted: 3');
  await expect(page.getByRole('img', { name: /^Week from/ })).toHaveAccessibleName(
    /Tuesday 5 January 2027: 12 min to dismiss on average, 1 snooze, 1 day with a miss\.$/,
  );
  await expect(page.getByRole('article')).toHaveText([
    /07:00.*Gym.*Today.*with the tag after 12\smin.*Rang at 07:00 · 1 snooze.*The tone played in place/,
    /06:00.*Yesterday.*Missed\. The phone was off.*Did not ring/,
  ]);
  await expectPresentable(page);

  await button(page, 'Reset').tap();
  await expectPresentable(page);
  await button(page, 'Cancel').tap();
  await expectCounters(page, 'Dismissed: 1');
  await button(page, 'Reset').tap();
  await button(page.getByRole('dialog'), 'Reset').tap();
  await expect(words(page, /^No mornings yet/)).toBeVisible();
  await phone.reload();
  await expectCounters(page, 'Dismissed: 0', 'Snoozed: 0', 'Missed: 0', 'Created: 0', 'Deleted: 0');
  await expect(words(page, /^No mornings yet/)).toBeVisible();
});

test('Two years of mornings load as the list scrolls, with only a few drawn at a time', async ({ phone, page }) => {
  await phone.open({ mornings: Array.from({ length: 730 }, (_, days) => ({ dueAt: daysAgo(days + 1) })) });
  await openTab(page, 'Statistics');
  await expect(page.getByRole('article').first()).toContainText('Yesterday');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    // Over a hundred days back, which is on the third page.
    await expect(words(page, /(Sep|Aug) 2026$/).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  expect(await page.getByRole('article').count()).toBeLessThan(80);
});
