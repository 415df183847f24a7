import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBuilt } from '../../scripts/web/build';

/** Property names, which survive minifying: of the simulated phone, of its process and of its world. */
const MARKS = ['emitTag', 'answerLater', 'clockError'];

function marksIn(build) {
  const folder = ensureBuilt(build);
  const scripts = globSync('**/*.js', { cwd: folder }).map((file) => readFileSync(join(folder, file), 'utf8'));
  assert(scripts.length > 0, `${folder} holds no script.`);
  return MARKS.filter((mark) => scripts.some((script) => script.includes(mark)));
}

assert.deepEqual(
  marksIn('simulated'),
  MARKS,
  'A mark has left the simulator, so its absence from the site proves nothing.',
);
assert.deepEqual(marksIn('site'), [], 'The shipped site holds simulator code.');
