import { expect, test } from 'vitest';

import { connectNative } from './connectNative';
import { standIn } from './testing/standIn';

function connect() {
  const { native, phone } = standIn();
  return { phone, platform: connectNative(native) };
}

test('a subscriber hears the new state when the phone changes, until it stops', () => {
  const { phone, platform } = connect();
  const heard = [];
  const stop = platform.phone.subscribe(({ nfc }) => heard.push(nfc));
  phone.conditions.nfc = 'off';
  phone.emit('onPhoneChanged');
  stop();
  phone.emit('onPhoneChanged');
  expect(heard).toEqual(['off']);
});

test('notifications are asked for once, and after a refusal the fix is the system page', () => {
  const { phone, platform } = connect();
  phone.answer = 'refused';
  platform.phone.askForNotifications();
  platform.phone.askForNotifications();
  platform.phone.fix('notifications');
  expect(phone.shown).toEqual(['notifications prompt', 'notifications page']);
});

test('the fix for music is the prompt if it has never been shown, and then the page of the app', () => {
  const { phone, platform } = connect();
  phone.answer = 'refused';
  platform.phone.fix('sound');
  platform.phone.fix('sound');
  platform.phone.fix('unlock');
  expect(phone.shown).toEqual(['music prompt', 'app page', 'lock screen']);
});

test('subscribers know the answer by the time a request for music resolves, and a granted one is not repeated', async () => {
  const { phone, platform } = connect();
  const heard = [];
  platform.phone.subscribe(({ musicAccess }) => heard.push(musicAccess));
  await platform.music.requestAccess();
  expect(heard).toEqual(['granted']);
  await platform.music.requestAccess();
  expect(phone.shown).toEqual(['music prompt']);
});

test('each request is delivered once, including those that came while nobody listened', () => {
  const { phone, platform } = connect();
  const set = { action: 'SET_ALARM', extras: { 'android.intent.extra.alarm.HOUR': 6 } };
  const show = { action: 'SHOW_ALARMS', extras: {} };
  const heard = [];
  const arrive = (request) => {
    phone.requests.push(JSON.stringify(request));
    phone.emit('onRequest');
  };
  arrive(set);
  const stop = platform.phone.onRequest((request) => heard.push(request));
  arrive(show);
  stop();
  arrive(set);
  expect(heard).toEqual([set, show]);
  platform.phone.onRequest((request) => heard.push(request));
  expect(heard).toEqual([set, show, set]);
});

test('a screen that closes late does not take the reader from the one that followed it', () => {
  const { phone, platform } = connect();
  const heard = [];
  const stopFirst = platform.tags.capture((uid) => heard.push(`first ${uid}`));
  const stopSecond = platform.tags.capture((uid) => heard.push(`second ${uid}`));
  stopFirst();
  phone.emit('onTag', { uid: '04A1' });
  expect([heard, phone.capturing]).toEqual([['second 04A1'], true]);
  stopSecond();
  expect(phone.capturing).toBe(false);
});
