import { Loop, note, pitch, type Timbre } from './synth';

// Every tone keeps its weight between 500 Hz and 3 kHz: a phone's speaker gives little below, and ageing ears above.
// prettier-ignore
const TIMBRES = {
  felt: [[1, 1, 1], [2, 0.28, 1.8], [3, 0.09, 3], [1.003, 0.25, 1]],
  bar: [[1, 1, 1], [2, 0.12, 2], [2.76, 0.3, 3], [5.4, 0.08, 6]],
  reed: [[1, 1, 1], [2, 0.2, 1], [3, 0.33, 1.5], [5, 0.14, 2]],
  bell: [[1, 1, 1], [1.006, 0.4, 1], [1.52, 0.5, 1.5], [2.33, 0.45, 2], [3.41, 0.25, 4]],
} satisfies Record<string, Timbre>;

/** Slow, soft arpeggios that rise through D major and then G major. */
function dawn(): Int16Array {
  const loop = new Loop(7.2);
  [74, 78, 81, 86, 88, null, 74, 79, 83, 86, 90, null].forEach((key, beat) => {
    if (key) loop.addWithEcho(beat * 0.6, note(pitch(key), TIMBRES.felt, 0.05, 0.75), 1 - (beat % 6) * 0.06, 0.45);
  });
  return loop.master(1.1);
}

/** A pentatonic call and answer on struck bars. */
function chimes(): Int16Array {
  const loop = new Loop(4.8);
  [84, 88, 91, 93, 91, null, 88, null, 86, 88, 91, 96, 93, 91, null, null].forEach((key, beat) => {
    if (key) loop.addWithEcho(beat * 0.3, note(pitch(key), TIMBRES.bar, 0.003, 0.4), beat % 2 ? 0.8 : 1, 0.225);
  });
  [72, 76, 74, 79].forEach((key, bar) => loop.add(bar * 1.2, note(pitch(key), TIMBRES.felt, 0.01, 0.6), 0.6));
  return loop.master(1.5);
}

/** Bursts of four bright notes. Each climbs from C5, 523 Hz. */
function pulse(): Int16Array {
  const loop = new Loop(2.4);
  [72, 79, 84, 84, null, null, 72, 79, 84, 88, null, null].forEach((key, beat) => {
    if (key) loop.addWithEcho(beat * 0.2, note(pitch(key), TIMBRES.reed, 0.006, 0.35, 0.16), 1, 0.1);
  });
  return loop.master(1.8);
}

/** A wind-up clock: a hammer rattles between two bells 20 times a second, and stops for breath. */
function bells(): Int16Array {
  const loop = new Loop(2);
  for (let strike = 0; strike < 32; strike++) {
    const unevenness = 0.85 + 0.15 * Math.sin(strike * 2.4);
    loop.add(strike * 0.05, note(strike % 2 ? 1_663 : 1_397, TIMBRES.bell, 0.001, 0.13), unevenness);
  }
  return loop.master(3);
}

/** Two slow whoops, then four fast ones, each from 620 to 1,500 Hz. */
function siren(): Int16Array {
  const loop = new Loop(2.4);
  let start = 0;
  for (const seconds of [0.6, 0.6, 0.3, 0.3, 0.3, 0.3]) {
    const steady = note(620, TIMBRES.reed, 0.008, Infinity, seconds * 1.71);
    // Reading a steady note ever faster sweeps it: the speed goes from 1 to 2.42, and averages 1.71.
    loop.add(start, { seconds, at: (t) => steady.at(t + (0.71 * t * t) / seconds) });
    start += seconds;
  }
  return loop.master(2);
}

/** From gentle to harsh. */
export const TONES: Record<string, () => Int16Array> = { dawn, chimes, pulse, bells, siren };
