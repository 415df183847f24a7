import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { ensureTools } from '../setup/tools.mjs';
import { execute } from '../tasks/task';
import { buildFolder } from '../web/build';
import { findKeystore, findSdk } from './requirements';

const GRADLE = join('android', process.platform === 'win32' ? 'gradlew.bat' : 'gradlew');
const BUILT_APK = 'android/app/build/outputs/apk/release/app-release.apk';
// Phones are ARM. The template's two x86 builds would double the APK.
const FOR_PHONES = '-PreactNativeArchitectures=armeabi-v7a,arm64-v8a';

async function run(...command: string[]): Promise<void> {
  const { code } = await execute(command, 'inherit');
  if (code !== 0) throw new Error(`${command.join(' ')} failed, for the reason above.`);
}

/** `install` puts the app on the attached phone and opens it; `apk` only builds. Arguments go to Expo or to Gradle. */
async function main([goal, ...args]: string[]): Promise<void> {
  const keystore = findKeystore(process.env);
  Object.assign(process.env, { ANDROID_HOME: findSdk(process.env), ALARM_KEYSTORE: keystore ?? '' });
  ensureTools(['java']);

  // The android folder is generated afresh each time, so it cannot fall behind the configuration.
  await run('expo', 'prebuild', '--platform', 'android', '--no-install');
  if (goal === 'install') {
    // A release by default: a debug build has no screens once it is away from Metro.
    const variant = args.some((arg) => arg.startsWith('--variant')) ? [] : ['--variant', 'release', '--no-bundler'];
    return run('expo', 'run:android', '--no-install', ...variant, ...args);
  }
  await run(GRADLE, '--project-dir', 'android', ':app:assembleRelease', FOR_PHONES, ...args);
  const apk = buildFolder(keystore ? 'nfc-alarm-clock.apk' : 'nfc-alarm-clock-debug-key.apk');
  cpSync(BUILT_APK, apk);
  console.log(
    `\n${apk}\nSigned with ${keystore ?? 'the public debug key. To use your own, see docs/android-build.md'}`,
  );
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
