import { expect, test } from 'vitest';
import { judgeRead, labelFor } from './rules';

const tag = (tagUid, label) => ({ id: label, tagUid, label, createdAt: 0 });
const twice = (first, second, tags = []) => judgeRead(second, judgeRead(first, null, tags), tags);

test('two reads of the same bytes confirm a tag, however they are spelt', () => {
  expect(judgeRead('04:a1:b2:c3', null, [])).toEqual({ stage: 'readOnce', uid: '04A1B2C3' });
  expect(twice('04:a1:b2:c3', '04A1B2C3')).toEqual({ stage: 'confirmed', uid: '04A1B2C3' });
});

test('a tag that could never stop an alarm is refused, with the reason', () => {
  expect(twice('04A1B2C3', '04A1B2C4').reason).toContain('The two reads differ');
  expect(twice('', '').reason).toContain('no ID');
  expect(twice('08A1B2C3', '08A1B2C3').reason).toContain('a new ID each time');
  expect(twice('08A1B2C3D4E5F6', '08A1B2C3D4E5F6').stage).toBe('confirmed');
});

test('a known tag, and the one after the hundredth, are refused', () => {
  expect(twice('04a1', '04a1', [tag('04A1', 'Sink')]).reason).toBe('Tag already registered as Sink');
  const full = Array.from({ length: 100 }, (_, n) => tag(`FF${n}`, `Tag ${n}`));
  expect(twice('04A1', '04A1', full).reason).toContain('room for 100 tags');
});

test('a blank label becomes a "Tag N" that is free', () => {
  expect(labelFor('  ', [])).toBe('Tag 1');
  expect(labelFor('', [tag('01', 'Tag 2')])).toBe('Tag 3');
});
