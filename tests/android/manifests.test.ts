import { globSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  attribute,
  copyOfProject,
  elements,
  linkedLibraries,
  manifestsOf,
  prebuild,
  readXml,
  shortNames,
} from './project';

let root, libraries, app, release, merged;
const appManifest = async (variant) =>
  (await readXml(join(root, 'android/app/src', variant, 'AndroidManifest.xml'))).manifest;

beforeAll(async () => {
  root = copyOfProject();
  prebuild(root);
  libraries = linkedLibraries();
  [app, release] = [await appManifest('main'), await appManifest('release')];
  merged = { manifest: [release, app, ...(await Promise.all(Object.values(libraries).map(manifestsOf))).flat()] };
});
afterAll(() => rmSync(root, { recursive: true }));

const permissions = (manifest) => elements(manifest, 'uses-permission', 'uses-permission-sdk-23');
const isRemoval = (element) => element.$['tools:node'] === 'remove';
const components = () => elements(merged, 'activity', 'activity-alias', 'service', 'receiver', 'provider');
const componentsWith = (name) => components().filter((component) => attribute(component, name) === 'true');
const component = (name) => components().find((each) => attribute(each, 'name').endsWith(`.${name}`));

describe('autolinking', () => {
  test('links the alarm host, and no library that is not listed here', () => {
    expect(Object.keys(libraries).sort()).toEqual([
      'alarm-host',
      'expo',
      'expo-asset',
      'expo-constants',
      'expo-font',
      'expo-keep-awake',
      'expo-modules-core',
      'expo-sqlite',
      'react-native',
      'react-native-gesture-handler',
      'react-native-reanimated',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-svg',
      'react-native-worklets',
    ]);
  });

  test("finds the host's module and its lifecycle package", () => {
    expect(libraries['alarm-host']).toMatchObject({
      modules: [{ classifier: expect.stringMatching(/^app\.nfcalarmclock\.host\..*AlarmHostModule$/) }],
      packages: [expect.stringMatching(/^app\.nfcalarmclock\.host\..*AlarmHostPackage$/)],
    });
  });
});

describe('permissions', () => {
  test('a release holds these and no others', () => {
    const removed = shortNames(permissions(release).filter(isRemoval));
    expect(shortNames(permissions(merged)).filter((name) => !removed.includes(name))).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each(['INTERNET', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO'])(
    'a release drops %s even if a library from Maven asks for it',
    (name) => expect(shortNames(permissions(release).filter(isRemoval))).toContain(name),
  );

  test.each(['READ_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM'])('%s ends with Android 12', (name) => {
    const requests = permissions(merged).filter((each) => attribute(each, 'name').endsWith(`.${name}`));
    expect(new Set(requests.map((each) => attribute(each, 'maxSdkVersion')))).toEqual(new Set(['32']));
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (variant) => {
    const requests = permissions({ manifest: [app, await appManifest(variant)] });
    expect(shortNames(requests)).toContain('INTERNET');
    expect(requests.filter(isRemoval)).toEqual([]);
  });

  test('a phone with no NFC can install the app', () => {
    expect(elements(merged, 'uses-feature').map(({ $ }) => $)).toEqual([
      { 'android:name': 'android.hardware.nfc', 'android:required': 'false' },
    ]);
  });
});

describe('other apps', () => {
  test('can open the app and set an alarm, and reach nothing else', () => {
    expect(shortNames(components().filter((each) => attribute(each, 'exported') !== 'false'))).toEqual([
      'MainActivity',
      'RequestActivity',
    ]);
    expect(attribute(component('RequestActivity'), 'permission')).toBe('com.android.alarm.permission.SET_ALARM');
  });

  test('cannot dismiss or snooze an alarm, which would be a way round the tag', () => {
    expect(shortNames(elements({ exported: componentsWith('exported') }, 'action'))).toEqual([
      'MAIN',
      'SET_ALARM',
      'SHOW_ALARMS',
    ]);
  });
});

describe('the lock screen', () => {
  test('is covered by the two ringing screens alone', () => {
    expect(shortNames(componentsWith('showWhenLocked'))).toEqual(['NativeRingActivity', 'RingingActivity']);
  });

  test('is woken by the React one, which has a task to itself', () => {
    expect(component('RingingActivity').$).toMatchObject({
      'android:turnScreenOn': 'true',
      'android:launchMode': 'singleInstance',
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:configChanges': attribute(component('MainActivity'), 'configChanges'),
    });
  });
});

describe('before the first unlock', () => {
  test('all that rings can run, and nothing that starts React Native', () => {
    expect(shortNames(componentsWith('directBootAware'))).toEqual([
      'NativeRingActivity',
      'NoticeReceiver',
      'RingService',
      'SystemReceiver',
      'WakeReceiver',
    ]);
    expect(elements(merged, 'application').filter((each) => attribute(each, 'directBootAware'))).toEqual([]);
    expect(shortNames(elements(component('SystemReceiver'), 'action'))).toContain('LOCKED_BOOT_COMPLETED');
  });

  test('no library has a provider, and none but ours runs code as the process starts', () => {
    const listens = ({ sourceDir }) =>
      globSync('src/main/**/*.{kt,java}', { cwd: sourceDir }).some((file) =>
        /override fun createApplicationLifecycleListeners|(?:implements|new) ApplicationLifecycleListener/.test(
          readFileSync(join(sourceDir, file), 'utf8'),
        ),
      );
    expect(Object.keys(libraries).filter((name) => listens(libraries[name]))).toEqual(['alarm-host']);
    expect(shortNames(elements(merged, 'provider'))).toEqual([]);
  });

  test('the application starts without creating the React host, which reads locked preferences', () => {
    const source = readFileSync(join(root, 'android/app/src/main/java/app/nfcalarmclock/MainApplication.kt'), 'utf8');
    expect(source.match(/\breactHost\b.*/g)).toEqual(['reactHost: ReactHost by lazy {']);
    expect(source.match(/fun onCreate\(\) {(.*?)\n {2}}/s)[1].match(/[\w.]+(?=\()/g)).toEqual([
      'super.onCreate',
      'ReleaseLevel.valueOf',
      'BuildConfig.REACT_NATIVE_RELEASE_LEVEL.uppercase',
      'loadReactNative',
      'ApplicationLifecycleDispatcher.onApplicationCreate',
    ]);
  });
});

describe('backup', () => {
  test('is off in every manifest that mentions it', () => {
    const settings = elements(merged, 'application').map((each) => attribute(each, 'allowBackup'));
    expect(settings.filter(Boolean)).toEqual(['false']);
  });

  test.each(['cloud-backup', 'device-transfer'])('rules leave every kind of storage out of a %s', async (route) => {
    const resource = attribute(app.application[0], 'dataExtractionRules').slice(1);
    const rules = (await readXml(join(root, `android/app/src/main/res/${resource}.xml`)))['data-extraction-rules'][
      route
    ][0];
    const folders = ['root', 'file', 'database', 'sharedpref'];
    const domains = [...folders, 'external', ...folders.map((folder) => `device_${folder}`)];
    expect(rules).toEqual({ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) });
  });
});
