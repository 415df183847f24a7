import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();
async function complaints(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

test.each([
  ['src/engine/a.ts', "export * from 'zod';", 'imports no package'],
  ['src/engine/a.ts', "export * from '../store/ports';", 'no other folder'],
  ['src/engine/a.ts', 'export const a = Date.now();', 'from the host'],
  ['src/engine/a.ts', 'export const a = Math.random();', 'from the host'],
  ['src/ui/a.ts', "export * from '@/store';", 'but not src/store'],
  ['src/features/alarms/a.ts', "export * from '../tags/b';", 'but not src/features/tags/b'],
  ['src/features/alarms/a.ts', "export { Text } from 'react-native';", 'from @/ui'],
  ['src/store/a.ts', "export * from 'expo-sqlite';", 'belong in src/platform'],
  ['src/store/a.ts', 'export const a = new Date(0).getHours();', 'caches the time zone'],
  ['src/store/a.ts', 'export const a = new Date(2027, 0);', 'caches the time zone'],
  ['src/store/a.ts', 'export const a = new Intl.ListFormat();', 'Hermes lacks it'],
  ['src/store/a.ts', 'export function a() {}', 'Missing return type'],
  ['src/shell/a.ts', "export * from '@/platform/simulator';", 'out of shipped bundles'],
])('in %s, `%s` is refused', async (file, code, reason) => {
  expect(await complaints(file, code)).toContain(reason);
});

test.each([
  ['src/features/alarms/parts/a.ts', "export * from '../b';\nexport * from '@/ui';"],
  ['src/shell/a.simulated.tsx', "export * from '@/platform/simulator';"],
  ['src/store/a.ts', 'export const a = new Date(0).getUTCHours();'],
])('in %s, `%s` is allowed', async (file, code) => {
  expect(await complaints(file, code)).toBe('');
});
