import { screen } from '@testing-library/react-native';
import { bridge, phone } from './nativePhone';
import { happen, openActivity, press, sleepUntilAlarm } from './user';

const TAG = '04A1B2C3D4E5F6';

const controls = () =>
  screen
    .queryAllByRole(/^(button|tab|switch|checkbox|radio|link|slider|adjustable)$/, { includeHiddenElements: true })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

const setLocked = (locked) =>
  happen(() => {
    phone.world.locked = bridge.conditions.locked = locked;
    bridge.emit('onPhoneChanged');
  });

test('over the lock screen there is nothing of the app but a ring, which only its tag ends', async () => {
  await openActivity('main');
  await press('Add alarm');
  await press('Alarm options');
  await press(/^Require NFC to dismiss/, 'switch');
  for (let reads = 0; reads < 2; reads++) await happen(() => bridge.emit('onTag', { uid: TAG }));
  await press('Bathroom');
  await press('Save');
  await press('Done');
  await screen.unmount();
  await setLocked(true);

  await openActivity('ringing');
  expect([controls(), screen.queryAllByText(/./, { includeHiddenElements: true })]).toEqual([[], []]);

  await sleepUntilAlarm();
  expect(screen.getByText('Bathroom')).toBeOnTheScreen();
  expect(controls()).toEqual(['Unlock to scan', expect.stringMatching(/^Snooze/)]);

  await press('Unlock to scan');
  expect(bridge.shown.at(-1)).toBe('lock screen');
  await setLocked(false);
  await happen(() => phone.emitTag('04000000000000'));
  expect(phone.level).toBeGreaterThan(0);
  await happen(() => phone.emitTag(TAG));
  expect(phone.level).toBe(0);
  expect([controls(), screen.queryAllByText(/./, { includeHiddenElements: true })]).toEqual([[], []]);
});
