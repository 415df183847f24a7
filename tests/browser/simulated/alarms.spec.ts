import { alarmsOf, button, card, chip, choice, many, summary, top, WEEKDAYS } from './list';
import { expect, swipe, test } from './phone';

const EMPTY = 'No alarms yet. Tap + to add one.';

async function expectCounters(page, counters: string[]) {
  await page.getByRole('tab', { name: 'Statistics' }).tap();
  for (const counter of counters) await expect(page.getByLabel(counter, { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Alarms' }).tap();
}

test('Acceptance check 1: a fresh install shows the empty state, and all statistics are zero', async ({
  page,
  phone,
}) => {
  await phone.open();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expectCounters(page, ['Dismissed: 0', 'Snoozed: 0', 'Missed: 0', 'Created: 0', 'Deleted: 0']);
});

test('Acceptance check 2: "+" adds one enabled alarm at the next whole hour', async ({ page, phone }) => {
  await phone.open({ start: '2027-01-11T06:48:00+01:00' });
  await button(page, 'Add alarm').tap();
  await expect(card(page, '07:00').getByRole('switch', { name: '07:00' })).toBeChecked();
  await expect(summary(page)).toHaveCount(1);
  await expect(page.getByText('Rings in 12 min')).toBeVisible();
  await expectCounters(page, ['Created: 1']);
});

test('Acceptance check 3: a swipe to the right puts a disabled copy below', async ({ page, phone }) => {
  await phone.open({ alarms: [{ name: 'Gym' }] });
  await swipe(summary(page), { dx: 160 });
  const copy = card(page, '07:00 Gym (copy)');
  await expect(copy.getByRole('switch').first()).not.toBeChecked();
  expect(await top(copy)).toBeGreaterThan(await top(card(page, '07:00 Gym')));
  await expectCounters(page, ['Created: 1']);
});

test('Acceptance check 4: a swipe to the left deletes, unless Undo follows in time', async ({ page, phone }) => {
  await phone.open({ alarms: [{ name: 'Gym' }, { name: 'Work' }] });
  await swipe(summary(card(page, '07:00 Gym')), { dx: -160, x: 0.8 });
  await expect(card(page, '07:00 Gym')).toBeHidden();
  await phone.advance(3999);
  await expect(button(page, 'Undo')).toBeVisible();
  await phone.advance(1);
  await expect(button(page, 'Undo')).toBeHidden();
  await expectCounters(page, ['Deleted: 1']);

  await swipe(summary(card(page, '07:00 Work')), { dx: -160, x: 0.8 });
  await expect(page.getByText(EMPTY)).toBeVisible();
  await button(page, 'Undo').tap();
  await phone.advance(5000);
  await expect(card(page, '07:00 Work').getByRole('switch')).toBeChecked();
  await expectCounters(page, ['Deleted: 1']);
});

test('06:30 on weekdays takes four taps, and its weekend copy at 08:00 four more', async ({ page, phone }) => {
  await phone.open({ start: '2027-01-11T22:10:00+01:00' });
  await page.evaluate(() => addEventListener('touchstart', () => (window.touches = (window.touches ?? 0) + 1), true));
  // By position, since a locator's own tap would scroll to a target that is out of sight.
  async function tap(...targets) {
    for (const target of targets) {
      await expect(target).toBeInViewport({ ratio: 1 });
      const { x, y, width, height } = await target.boundingBox();
      await page.touchscreen.tap(x + width / 2, y + height / 2);
    }
  }

  await tap(button(page, 'Add alarm'), choice(page, 'Hour 06'), choice(page, 'Minute 30'), chip(page, 'Weekdays'));
  expect(await alarmsOf(phone)).toMatchObject([{ hour: 6, minute: 30, days: WEEKDAYS, enabled: true }]);
  expect(await page.evaluate(() => window.touches)).toBe(4);

  await swipe(summary(page), { dx: 160 });
  await expect.poll(() => top(card(page, '06:30 (copy)'))).toBe(8);
  await tap(choice(page, 'Hour 08'), choice(page, 'Minute 00'), chip(page, 'Weekend'));
  await phone.reload();
  expect(await alarmsOf(phone)).toMatchObject([
    { hour: 6, minute: 30, days: WEEKDAYS, enabled: true },
    { hour: 8, minute: 0, days: [0, 6], enabled: true },
  ]);
});

test('the slider never swipes its card, and scrolling from either moves only the list', async ({ page, phone }) => {
  await phone.open({ alarms: many(12) });
  const second = card(page, '07:00 No. 2');
  const slider = second.getByRole('slider');
  await swipe(slider, { dx: -260, x: 0.95 });
  await swipe(slider, { dx: 240, x: 0.2 });
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  await swipe(summary(second), { dx: -40 });

  for (const start of [slider, summary(second)]) {
    const before = await top(second);
    await swipe(start, { dy: -80 });
    await expect.poll(() => top(second)).toBeLessThan(before - 40);
  }
  expect((await alarmsOf(phone)).map(({ volume }) => volume)).toEqual([80, 100, ...Array(10).fill(80)]);
  expect((await phone.state()).alarms.pendingIds).toEqual([]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a mouse can swipe too, and a drag is never also a click', async ({ page, phone }) => {
  await phone.open({ alarms: many(2) });
  for (const distance of [30, 200]) {
    const { x, y } = await summary(card(page, '07:00 No. 1')).boundingBox();
    await page.mouse.move(x + 250, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 250 - distance, y + 20, { steps: 10 });
    await page.mouse.up();
    await expect(summary(page).first()).toHaveAttribute('aria-expanded', 'false');
  }
  await expect(button(page, 'Undo')).toHaveCount(1);
  await swipe(summary(page), { dx: -160, x: 0.8 });
  await expect(button(page, 'Undo')).toHaveCount(2);
});

test('among 1,000 alarms an edit renders one card, and no card opens out of place', async ({ page, phone }) => {
  await phone.open({ alarms: many(999) });
  const [first, second] = [card(page, '07:00 No. 1'), card(page, '07:00 No. 2')];
  // React keeps an element's latest props on its node, and each render makes new ones.
  const renderedCards = () =>
    page.getByRole('group').evaluateAll((nodes) =>
      nodes.flatMap((node) => {
        const props = node[Object.keys(node).find((key) => key.startsWith('__reactProps'))];
        const rendered = node.seenProps !== props;
        node.seenProps = props;
        return rendered ? node.ariaLabel : [];
      }),
    );
  await first.getByRole('switch').tap();
  expect((await renderedCards()).length).toBeLessThan(20);
  await second.getByRole('switch').tap();
  await expect(page.getByText('Alarm is off')).toBeVisible();
  await phone.advance(60_000);
  expect(await renderedCards()).toEqual(['07:00 No. 2']);

  await summary(first).tap();
  await button(page, 'Delete').tap({ trial: true });
  await summary(second).tap({ trial: true });
  const before = await top(second);
  await summary(second).tap();
  await expect(second.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(1);
  // With the first card closed, the top of the list can stop it from staying quite so low.
  await expect.poll(() => top(second)).toBeLessThanOrEqual(before);
  await expect(summary(second)).toBeInViewport({ ratio: 1 });

  await button(page, 'Add alarm').tap();
  await expect.poll(() => top(card(page, '07:00'))).toBe(8);
  await button(page, 'Add alarm').tap();
  await expect(page.getByText('The list is full')).toBeVisible();
});

test('a keyboard meets the cards in the order shown, after copies and scrolling', async ({ page, phone }) => {
  await phone.open({ alarms: many(30) });
  await swipe(summary(card(page, '07:00 No. 1')), { dx: 160 });
  await summary(card(page, '07:00 No. 1 (copy)')).tap();
  const tops = () => summary(page).evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().y));
  const inOrder = async () => (await tops()).every((y, index, all) => index === 0 || y > all[index - 1]);
  await expect.poll(inOrder).toBe(true);
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 2000);
  await expect(card(page, '07:00 No. 12')).toBeInViewport();
  await expect.poll(inOrder).toBe(true);
});

test('a name reaches the store only once it is typed, and is never lost', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Hall' }, alarms: [{ nfcRequired: true, days: WEEKDAYS }] });
  const names = async () => (await alarmsOf(phone)).map(({ name }) => name);
  const field = page.getByRole('textbox', { name: 'Name' });
  await summary(page).tap();
  await field.pressSequentially('Gym');
  expect(await names()).toEqual(['']);
  await phone.jump();
  await expect(field).toBeHidden();
  await phone.emitTag('A');
  await expect.poll(names).toEqual(['Gym']);

  await field.fill('🙂'.repeat(45));
  await field.press('Enter');
  await expect.poll(names).toEqual(['🙂'.repeat(40)]);

  // A tap waits out the moment after a ring in which the list takes no touch.
  await field.tap();
  await field.fill('Run');
  await swipe(summary(page), { dx: 160 });
  await expect.poll(names).toEqual(['Run', 'Run (copy)']);
});

test('the editor sets days, vibration and snooze, and has buttons for both swipes', async ({ page, phone }) => {
  await phone.open({ alarms: [{ name: 'Gym' }] });
  await page.getByRole('img', { name: 'Days: none' }).tap();
  await chip(page, 'Wednesday').tap();
  await expect(page.getByText('Rings in 2 d 1 h')).toBeVisible();
  await page.getByRole('switch', { name: 'Vibrate' }).tap();
  await button(page, 'Increase snooze length').tap();
  await button(page, 'Duplicate').tap();
  const edited = { days: [3], vibrate: false, snoozeMinutes: 10 };
  expect(await alarmsOf(phone)).toMatchObject([edited, { ...edited, name: 'Gym (copy)' }]);
  await button(page, 'Delete').tap();
  await phone.advance(4000);
  expect(await alarmsOf(phone)).toMatchObject([{ name: 'Gym' }]);
});
