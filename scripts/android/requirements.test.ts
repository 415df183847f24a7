import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findKeystore, findSdk } from './requirements';

function emptyHome() {
  const home = mkdtempSync(join(tmpdir(), 'alarm-home-'));
  onTestFinished(() => rmSync(home, { recursive: true }));
  return home;
}

test('with no SDK, the error lists what to install, in the versions that React Native builds with', () => {
  expect(() => findSdk({}, emptyHome())).toThrow(
    /JDK 17.*Platform \d+\n.*Build-Tools [\d.]+\n.*NDK \(Side by side\) [\d.]+\n.*ANDROID_HOME/s,
  );
});

test("the SDK is found in Android Studio's folder, but never in place of a wrong ANDROID_HOME", () => {
  const home = emptyHome();
  mkdirSync(join(home, 'Android/Sdk'), { recursive: true });
  expect(findSdk({}, home)).toBe(join(home, 'Android/Sdk'));
  expect(() => findSdk({ ANDROID_HOME: join(home, 'typo') }, home)).toThrow(`no Android SDK at ${join(home, 'typo')}`);
});

const signing = { ALARM_KEYSTORE: 'requirements.ts', ALARM_KEYSTORE_PASSWORD: 'secret', ALARM_KEY_ALIAS: 'alarm' };

test('the keystore is named from the folder where the command was typed', () => {
  expect(findKeystore({ ...signing, INIT_CWD: 'scripts/android' })).toBe(resolve('scripts/android/requirements.ts'));
  expect(() => findKeystore(signing)).toThrow('requirements.ts, which does not exist');
});

test('empty signing settings, as unset secrets give, ask for no signing', () => {
  expect(findKeystore({ ALARM_KEYSTORE_PASSWORD: '', ALARM_KEY_ALIAS: '' })).toBeUndefined();
});

test.each(Object.keys(signing))('signing without %s is refused, and does not fall back on the debug key', (name) => {
  expect(() => findKeystore({ ...signing, [name]: '' })).toThrow(`also set ${name}.`);
});
