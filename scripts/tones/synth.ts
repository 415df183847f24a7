/** Half of CD rate halves the files, and no tone has a partial above 10 kHz. */
export const RATE = 22_050;
const HIGHEST_PARTIAL = 10_000;
const PEAK = 0.95;

/** An instrument: a note's sample at `t` seconds, and how long the note lasts. */
export interface Note {
  seconds: number;
  at(t: number): number;
}

/** A partial's frequency as a multiple of the note's, its strength, and how much faster than the note it fades. */
export type Timbre = [ratio: number, strength: number, fade: number][];

/** The frequency of a MIDI note: 69 is A4, 440 Hz. */
export const pitch = (note: number): number => 440 * 2 ** ((note - 69) / 12);

const ease = (x: number): number => 0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, x)));

/** A note that swells for `attack` seconds and falls to 1/e every `decay` seconds. It starts and ends on zero. */
export function note(hertz: number, timbre: Timbre, attack: number, decay: number, seconds = decay * 6): Note {
  const partials = timbre.filter(([ratio]) => ratio * hertz < HIGHEST_PARTIAL);
  return {
    seconds,
    at(t) {
      let sum = 0;
      for (const [ratio, strength, fade] of partials) {
        sum += strength * Math.exp((-t * fade) / decay) * Math.sin(2 * Math.PI * hertz * ratio * t);
      }
      return sum * ease(t / attack) * ease((seconds - t) / 0.012);
    },
  };
}

/** A loop of sound. Whatever rings past its end comes round to its start, so it has no seam. */
export class Loop {
  private readonly samples: Float64Array;

  constructor(seconds: number) {
    this.samples = new Float64Array(Math.round(seconds * RATE));
  }

  add(start: number, sound: Note, gain = 1): void {
    const first = Math.round(start * RATE);
    for (let i = 0; i < sound.seconds * RATE; i++) {
      this.samples[(first + i) % this.samples.length]! += gain * sound.at(i / RATE);
    }
  }

  /** Adds fading repeats of a note, which give it some room. */
  addWithEcho(start: number, sound: Note, gain: number, delay: number): void {
    [1, 0.3, 0.11].forEach((strength, repeat) => this.add(start + repeat * delay, sound, gain * strength));
  }

  /** 16-bit samples near full scale. More `drive` rounds off the peaks, which makes the whole louder and harder. */
  master(drive: number): Int16Array {
    const peak = this.samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
    const scale = (PEAK * 32_767) / Math.tanh(drive);
    return Int16Array.from(this.samples, (sample) => Math.round(scale * Math.tanh((drive * sample) / peak)));
  }
}
