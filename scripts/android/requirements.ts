import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

type Environment = Record<string, string | undefined>;

/** Where Android Studio puts the SDK on Linux, macOS and Windows, from the home folder. */
const USUAL_PLACES = ['Android/Sdk', 'Library/Android/sdk', 'AppData/Local/Android/Sdk'];
const SIGNING = ['ALARM_KEYSTORE', 'ALARM_KEYSTORE_PASSWORD', 'ALARM_KEY_ALIAS'];

function installAdvice(): string {
  const catalog = readFileSync('node_modules/react-native/gradle/libs.versions.toml', 'utf8');
  const version = (name: string): string | undefined => catalog.match(new RegExp(`^${name} = "(.+)"`, 'm'))?.[1];
  return `Install JDK 17, and Android Studio or its command-line tools from https://developer.android.com/studio
Then, in Android Studio's SDK Manager or with sdkmanager, accept the licences and install:

  Android SDK Platform ${version('compileSdk')}
  Android SDK Build-Tools ${version('buildTools')}
  Android SDK Platform-Tools
  NDK (Side by side) ${version('ndkVersion')}
  CMake

Set ANDROID_HOME to the SDK's folder and run this again. docs/android-build.md has more.
To try the app with no SDK: npm run simulate`;
}

/** The SDK's folder. It is never installed from here, since its licence is the user's to accept. */
export function findSdk(env: Environment, home = homedir()): string {
  const named = env.ANDROID_HOME || env.ANDROID_SDK_ROOT;
  const sdk = (named ? [named] : USUAL_PLACES.map((place) => join(home, place))).find(existsSync);
  if (sdk) return sdk;
  const cause = named ? `There is no Android SDK at ${named}.` : 'The Android SDK was not found.';
  throw new Error(`${cause}\n\n${installAdvice()}`);
}

/** The keystore's absolute path, or nothing if no signing was asked for. Half a setting must not sign with the debug key. */
export function findKeystore(env: Environment): string | undefined {
  const missing = SIGNING.filter((name) => !env[name]);
  if (missing.length === SIGNING.length) return undefined;
  if (missing.length > 0) throw new Error(`To sign with your own key, also set ${missing.join(' and ')}.`);
  const keystore = resolve(env.INIT_CWD ?? '.', env.ALARM_KEYSTORE ?? '');
  if (!existsSync(keystore)) throw new Error(`ALARM_KEYSTORE names ${keystore}, which does not exist.`);
  return keystore;
}
