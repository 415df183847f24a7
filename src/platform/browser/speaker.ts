import type { Source } from '@/engine/effects';
import type { AudioOutput } from './audioOutput';

export type Report = (what: 'soundStarted' | 'soundEnded' | 'soundFailed') => void;

export const PREVIEW_LEVEL = 0.5;

/** Seconds in which a change of level gets two thirds of the way. A jump would click. */
const GLIDE = 0.02;

/** Plays one sound at a time. While sound waits for a tap, it counts as started and is heard from the tap on. */
export class Speaker {
  private readonly volume: GainNode;
  private playing = new AbortController();

  constructor(
    private readonly output: AudioOutput,
    private readonly readTrack: (ref: string) => Promise<Blob | undefined>,
  ) {
    this.volume = new GainNode(output.context, { gain: 0 });
    this.volume.connect(output.context.destination);
  }

  /** An amplitude from 0 to 1. */
  setLevel(level: number): void {
    this.volume.gain.setTargetAtTime(level, this.output.context.currentTime, GLIDE);
  }

  play(source: Source, loop: boolean, report: Report = () => undefined): void {
    this.stop();
    const { signal } = this.playing;
    const answer: Report = (what) => signal.aborted || report(what);
    const starting =
      source.kind === 'tone' ? this.playTone(source, signal) : this.playTrack(source.ref, loop, signal, answer);
    starting.then(
      () => answer('soundStarted'),
      () => answer('soundFailed'),
    );
  }

  stop(): void {
    this.playing.abort();
    this.playing = new AbortController();
  }

  /** A decoded buffer loops with no gap, which an audio element does not. */
  private async playTone({ tone }: Extract<Source, { kind: 'tone' }>, signal: AbortSignal): Promise<void> {
    const buffer = await this.output.tone(tone);
    signal.throwIfAborted();
    const node = new AudioBufferSourceNode(this.output.context, { buffer, loop: true });
    node.connect(this.volume);
    node.start();
    signal.addEventListener('abort', () => node.stop());
  }

  /** An audio element streams, so a long track starts as soon as a short one. */
  private async playTrack(ref: string, loop: boolean, signal: AbortSignal, answer: Report): Promise<void> {
    const file = await this.readTrack(ref);
    if (!file) throw new Error(`The track ${ref} is gone.`);
    const audio = await loadTrack(file, signal);
    const node = this.output.context.createMediaElementSource(audio);
    node.connect(this.volume);
    signal.addEventListener('abort', () => node.disconnect());

    // A refusal means that sound still needs its tap; a broken file shows as an error event.
    const start = (): void => void (audio.ended || audio.play().catch(() => undefined));
    audio.loop = loop;
    audio.addEventListener('ended', () => answer('soundEnded'));
    audio.addEventListener('error', () => answer('soundFailed'));
    // Media keys and unplugged headphones pause an element, and must not pause an alarm.
    audio.addEventListener('pause', start, { signal });
    this.output.onChange(start, signal);
    start();
  }
}

/** Resolves once the browser has decoded the start of the file. Aborting `signal` stops and frees the track. */
export function loadTrack(file: Blob, signal: AbortSignal): Promise<HTMLAudioElement> {
  signal.throwIfAborted();
  const url = URL.createObjectURL(file);
  const audio = new Audio(url);
  return new Promise((resolve, reject) => {
    audio.addEventListener('loadeddata', () => resolve(audio), { signal });
    audio.addEventListener('error', () => reject(new Error('The browser cannot play this file.')));
    signal.addEventListener('abort', () => {
      audio.removeAttribute('src');
      audio.load();
      URL.revokeObjectURL(url);
      reject(signal.reason);
    });
  });
}
