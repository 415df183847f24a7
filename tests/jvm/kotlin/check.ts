// Compiles all the Kotlin without the Android SDK, and holds the names that it cannot find against a reviewed list.
// With --update it rewrites the list: check each line that this adds against the platform's reference documentation.
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { parse, stringify } from 'yaml';
import { compile } from './compile';
import { faultsIn, namesIn, type Names } from './names';
import { shippedKotlin } from './sources';

const LIST = 'tests/jvm/kotlin/platform-names.yaml';

const diagnostics = compile('.');
if (process.argv.includes('--update')) writeFileSync(LIST, stringify(namesIn(diagnostics), { lineWidth: 0 }));
const reviewed: Names = parse(readFileSync(LIST, 'utf8'));

/** What the check finds in a copy of the Kotlin with one piece of text replaced. */
function faultsAfter(text: string, replacement: string): string {
  const root = mkdtempSync(join(tmpdir(), 'kotlin-'));
  try {
    for (const file of shippedKotlin()) {
      mkdirSync(dirname(join(root, file)), { recursive: true });
      writeFileSync(join(root, file), readFileSync(file, 'utf8').replace(text, replacement));
    }
    return faultsIn(compile(root), reviewed).join('\n');
  } finally {
    rmSync(root, { recursive: true });
  }
}

test('the compiler finds nothing wrong but the reviewed names of the platform', () => {
  const faults = faultsIn(diagnostics, reviewed);
  const advice = 'If a name is right, list it with `npm run kotlin:names`.';
  assert.ok(faults.length === 0, [...faults, advice].join('\n'));
});

if (!process.argv.includes('--update')) {
  test('a misspelt name fails the check', () => {
    assert.match(faultsAfter('.setAlarmClock(', '.setAlarmClok('), /not in the reviewed list: setAlarmClok/);
  });

  test('a missing method fails the check', () => {
    const faults = faultsAfter('override fun beep(', 'private fun unused(');
    assert.match(faults, /AndroidDevice\.kt:\d+: \[ABSTRACT_MEMBER_NOT_IMPLEMENTED\]/);
  });
}
