import { addAlarm, button, expect, expectCounter, START, supplyNfc, test, waitUntilArmed } from './bedside';

test('a tag alarm survives a reload, sounds, refuses a wrong tag, and is dismissed by the right one', async ({
  page,
  ears,
}) => {
  const holdUp = await supplyNfc(page);
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);

  await button(page, 'Alarm options').tap();
  await page.getByRole('switch', { name: /^Require NFC/ }).tap();
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();
  await holdUp('04:a1:b2:c3:d4:e5:f6');
  await holdUp('04:a1:b2:c3:d4:e5:f6');
  await page.getByRole('textbox', { name: 'Label' }).fill('Bathroom');
  await button(page, 'Save').tap();
  await button(page, 'Done').tap();
  await waitUntilArmed(page, /"tags":("any"|\[")/);

  await page.reload();
  await expectCounter(page, 'Dismissed: 0');
  expect(await ears.peak()).toBe(0);
  await page.clock.fastForward('40:00');
  await ears.expectSound();
  await expect(page.getByText('Scan your tag to dismiss')).toBeVisible();
  await expect(button(page, 'Dismiss')).toHaveCount(0);

  await holdUp('04:b0:b1:b2:b3:b4:b5');
  await expect(page.getByText('Not the right tag')).toBeVisible();
  await ears.expectSound();
  await holdUp('04:a1:b2:c3:d4:e5:f6');
  await ears.expectSilence();
  await expectCounter(page, 'Dismissed: 1');

  await page.reload();
  await expectCounter(page, 'Dismissed: 1');
});
