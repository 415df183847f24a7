import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { bridge, database, phone } from './nativePhone';
import { openActivity, press, sleepUntilAlarm } from './user';

test('on Android, an alarm is added, rings, is dismissed and is counted', async () => {
  expect(Platform.OS).toBe('android');
  await openActivity('main');
  await press('Add alarm');
  expect(phone.world.armed.ring).toBe(Date.parse('2027-01-11T07:00+01:00'));
  expect(bridge.shown).toEqual(['notifications prompt']);
  expect(phone.level).toBe(0);

  await sleepUntilAlarm();
  expect(phone.level).toBeGreaterThan(0);
  expect(screen.queryByRole('button', { name: 'Add alarm' })).toBeNull();

  await press('Dismiss');
  expect(phone.level).toBe(0);
  expect(database.prepare('SELECT * FROM mornings').all()).toHaveLength(1);
  await press('Statistics', 'tab');
  expect(screen.getByLabelText('Dismissed: 1')).toBeOnTheScreen();
});

test('the settings open', async () => {
  await openActivity('main');
  await press('Settings', 'tab');
  expect(screen.getByRole('button', { name: /^Register tag/ })).toBeOnTheScreen();
});
