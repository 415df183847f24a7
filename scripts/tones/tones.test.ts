import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { WaveFile } from 'wavefile';
import { RATE } from './synth';
import { TONES } from './tones';

const read = (id) => [...new WaveFile(readFileSync(`assets/tones/tone_${id}.wav`)).getSamples()];
const decibels = (samples) => 10 * Math.log10(samples.reduce((sum, x) => sum + (x / 32768) ** 2, 0) / samples.length);
const largest = (values) => values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

/** A click is a sudden bend in the wave. This compares the bend at the seam with the bends just before it. */
function seamBend(samples) {
  const bend = (i) => samples.at(i - 1) - 2 * samples.at(i) + samples.at(i + 1);
  const before = Array.from({ length: 400 }, (_, i) => bend(-2 - i));
  // 100 of 32,768 is 50 dB down: the soft start of a note out of silence.
  return largest([bend(-1), bend(0)]) / (largest(before) + 100);
}

describe.each(Object.keys(TONES))('the tone %s', (id) => {
  const samples = read(id);

  test('is what the script composes', () => {
    const composed = TONES[id]();
    expect(samples.length).toBe(composed.length);
    expect(largest(samples.map((sample, i) => sample - composed[i]))).toBeLessThanOrEqual(1);
  });

  test('loops without a click', () => expect(seamBend(samples)).toBeLessThan(1.5));

  test('is loud from its first quarter second, and never clips', () => {
    expect(decibels(samples)).toBeGreaterThan(-13);
    expect(decibels(samples.slice(0, RATE / 4))).toBeGreaterThan(-13);
    expect(largest(samples)).toBeLessThan(32_000);
  });
});

test('the seam check hears a loop that is cut mid-note', () => {
  expect(seamBend(read('dawn').slice(0, RATE * 2))).toBeGreaterThan(1.5);
});

test('the harshest tone is at least 5 dB louder than the gentlest', () => {
  expect(decibels(read('siren')) - decibels(read('dawn'))).toBeGreaterThan(5);
});
