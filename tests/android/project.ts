import { XML } from 'expo/config-plugins';
import { unzipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const run = (program, args, cwd = '.') =>
  execFileSync(process.execPath, [resolve('node_modules', program), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });

export const prebuild = (root, ...flags) =>
  run('expo/bin/cli', ['prebuild', '--platform', 'android', '--no-install', ...flags], root);

/** A project in a temporary folder, since prebuild writes beside app.json and may edit it. */
export function copyOfProject() {
  const root = mkdtempSync(join(tmpdir(), 'alarm-prebuild-'));
  for (const file of ['app.json', 'package.json']) cpSync(file, join(root, file));
  for (const folder of ['node_modules', 'modules', 'assets'])
    symlinkSync(resolve(folder), join(root, folder), 'junction');
  return root;
}

/** The native libraries that Gradle would link, by name: Expo's modules, ours among them, and React Native's. */
export function linkedLibraries() {
  const ask = (command) =>
    JSON.parse(
      run('expo-modules-autolinking/bin/expo-modules-autolinking.js', [command, '--platform', 'android', '--json']),
    );
  const libraries = { 'react-native': { sourceDir: resolve('node_modules/react-native/ReactAndroid') } };
  for (const { name, platforms } of Object.values(ask('react-native-config').dependencies))
    libraries[name] = platforms.android;
  for (const { packageName, projects } of ask('resolve').modules) {
    for (const project of projects) libraries[projects.length > 1 ? project.name : packageName] = project;
  }
  return libraries;
}

export const readXml = (file) => XML.parseXMLAsync(readFileSync(file, 'utf8'));

/** What a library brings to a release: its source's manifest, and that of any prebuilt archive that Gradle prefers. */
export async function manifestsOf({ sourceDir }) {
  const name = 'AndroidManifest.xml';
  const texts = [
    ...globSync(`src/{main,release}/${name}`, { cwd: sourceDir }).map((file) => readFileSync(join(sourceDir, file))),
    ...globSync('../local-maven-repo/**/*.aar', { cwd: sourceDir }).map((file) =>
      Buffer.from(unzipSync(readFileSync(join(sourceDir, file)), { filter: (entry) => entry.name === name })[name]),
    ),
  ];
  return Promise.all(texts.map(async (text) => (await XML.parseXMLAsync(text.toString())).manifest));
}

/** Every element with one of these names, at any depth. */
export function elements(node, ...names) {
  return Object.entries(node ?? {}).flatMap(([name, children]) =>
    Array.isArray(children)
      ? children.flatMap((child) => [
          ...(names.includes(name) ? [child] : []),
          ...elements(typeof child === 'object' ? child : {}, ...names),
        ])
      : [],
  );
}

/** An element's `android:` attribute. */
export const attribute = (element, name) => element.$?.[`android:${name}`];

/** The last part of each element's name, sorted and once each: INTERNET, MainActivity. */
export const shortNames = (list) =>
  [...new Set(list.map((element) => attribute(element, 'name').split('.').at(-1)))].sort();
