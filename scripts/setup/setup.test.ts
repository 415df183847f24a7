import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packagesAreCurrent } from './packages.mjs';

function project(wanted, installed) {
  const root = mkdtempSync(join(tmpdir(), 'alarm-setup-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(join(root, 'node_modules'));
  writeFileSync(join(root, 'package-lock.json'), JSON.stringify({ packages: { '': {}, ...wanted } }));
  if (installed) writeFileSync(join(root, 'node_modules/.package-lock.json'), JSON.stringify({ packages: installed }));
  return root;
}

const one = { a: { version: '1' } };

test.each([
  ['nothing is installed', one, undefined, false],
  ['a package is missing', one, {}, false],
  ['a version differs', one, { a: { version: '2' } }, false],
  ['only a build for another system is missing', { ...one, b: { version: '1', optional: true } }, one, true],
])('packages are judged rightly when %s', (_, wanted, installed, current) => {
  expect(packagesAreCurrent(project(wanted, installed))).toBe(current);
});

test('with no package manager at hand, a missing tool is named with what to install', () => {
  const code = `(await import('${new URL('tools.mjs', import.meta.url)}')).ensureTools(['maven'])`;
  const { status, stderr } = spawnSync(process.execPath, ['--input-type=module', '-e', code], {
    cwd: project({}),
    env: { PATH: '' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('Install Maven 3.8 or later');
});
