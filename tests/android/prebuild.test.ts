import { existsSync, globSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { fonts } from '@/ui/fonts';
import { palettes } from '@/ui/palette';
import { attribute, copyOfProject, elements, prebuild, readXml } from './project';

vi.mock('react-native', () => ({}));

let root, manifest;
const path = (file) => join(root, 'android', file);
const read = (file) => readFileSync(path(file), 'utf8');
const RES = 'app/src/main/res';

beforeAll(async () => {
  root = copyOfProject();
  prebuild(root);
  ({ manifest } = await readXml(path('app/src/main/AndroidManifest.xml')));
});
afterAll(() => rmSync(root, { recursive: true }));

async function valuesIn(folder, kind) {
  const files = await Promise.all(
    globSync(`${RES}/${folder}/*.xml`, { cwd: path('') }).map((file) => readXml(path(file))),
  );
  return Object.fromEntries(
    files.flatMap(({ resources }) => elements(resources, kind)).map((each) => [each.$.name, each]),
  );
}

/** A theme's setting, inherited or its own, with a colour's name replaced by its value. */
async function themed(theme, setting, folder = 'values') {
  const style = (await valuesIn('values', 'style'))[theme.replace('@style/', '')];
  const value = style.item.find(({ $ }) => $.name === `android:${setting}`)?._;
  if (!value) return themed(style.$.parent, setting, folder);
  const colors = { ...(await valuesIn('values', 'color')), ...(await valuesIn(folder, 'color')) };
  return colors[value.replace('@color/', '')]?._ ?? value;
}

const activity = (name) => elements(manifest, 'activity').find((each) => attribute(each, 'name') === `.${name}`);

test('the build is for Android 8 and later, targets 16, and neither minifies nor unpacks libraries', () => {
  expect(read('gradle.properties').split('\n')).toEqual(
    expect.arrayContaining([
      'android.minSdkVersion=26',
      'android.targetSdkVersion=36',
      'android.enableMinifyInReleaseBuilds=false',
      'android.enableShrinkResourcesInReleaseBuilds=false',
      'expo.useLegacyPackaging=false',
    ]),
  );
});

test('the ringing Activity is in the package where the host looks for it, and shows the "ringing" root', () => {
  const id = read('app/build.gradle').match(/applicationId '(.+)'/)[1];
  expect(id).toBe('app.nfcalarmclock');
  const source = read(`app/src/main/java/${id.replaceAll('.', '/')}/RingingActivity.kt`);
  expect(source).toContain(`package ${id}\n`);
  expect(source).toContain('getMainComponentName(): String = "ringing"');
});

test.each(['values', 'values-night'])('with %s, the ringing window and the splash are near-black', async (folder) => {
  const [ringing, splash] = ['RingingActivity', 'MainActivity'].map((name) => attribute(activity(name), 'theme'));
  expect(await themed(ringing, 'windowBackground', folder)).toBe(palettes.night.ground);
  expect(await themed(ringing, 'windowSplashScreenBackground', folder)).toBe(palettes.night.ground);
  expect(await themed(splash, 'windowSplashScreenBackground', folder)).toBe(palettes.night.ground);
  expect(await themed(splash, 'windowBackground', folder)).toBe('@drawable/splash');
});

test("the main window has the first screen's ground, in light and in dark", async () => {
  expect(await themed('AppTheme', 'windowBackground')).toBe(palettes.light.ground);
  expect(await themed('AppTheme', 'windowBackground', 'values-night')).toBe(palettes.dark.ground);
});

test('the launcher icon is adaptive, with a monochrome layer', async () => {
  const icon = (await readXml(path(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`)))['adaptive-icon'];
  expect(Object.keys(icon)).toEqual(['$', 'background', 'foreground', 'monochrome']);
});

test('every resource that the app project names exists', async () => {
  const texts = globSync('app/src/**/*.xml', { cwd: path('') }).map(read);
  const named = texts.flatMap((text) => [
    ...text.matchAll(/@(color|style|string|drawable|mipmap|xml)\/(?!abc_)([\w.]+)/g),
  ]);
  expect(named.length).toBeGreaterThan(10);
  for (const [reference, kind, name] of named) {
    const isFile = globSync(`${RES}/${kind}*/${name}.*`, { cwd: path('') }).length > 0;
    expect(isFile || name in (await valuesIn('values', kind)), reference).toBe(true);
  }
});

test('every typeface of the screens is embedded', () => {
  expect(Object.values(fonts).filter((name) => !existsSync(path(`app/src/main/assets/fonts/${name}.ttf`)))).toEqual([]);
});

// With predictive back on, React Native 0.88 hears no Back on Android 13 to 15.
test('Back reaches React Native, and the keyboard resizes the window', () => {
  expect(attribute(manifest.application[0], 'enableOnBackInvokedCallback')).toBe('false');
  expect(attribute(activity('MainActivity'), 'windowSoftInputMode')).toBe('adjustResize');
});

test("a release is signed from the environment, after the template's own settings", () => {
  expect(read('app/build.gradle')).toMatch(/\napply from: 'signing.gradle'\n$/);
  expect(read('app/signing.gradle')).toContain("System.getenv('ALARM_KEYSTORE')");
});

test("prebuild leaves the project's files alone, and a second run over its own result changes nothing", () => {
  const texts = () =>
    globSync('**/*.{xml,gradle,properties,kt}', { cwd: path('') })
      .sort()
      .map(read);
  const first = texts();
  prebuild(root, '--no-clean');
  expect(texts()).toEqual(first);
  for (const file of ['app.json', 'package.json'])
    expect(readFileSync(join(root, file), 'utf8')).toBe(readFileSync(file, 'utf8'));
});
