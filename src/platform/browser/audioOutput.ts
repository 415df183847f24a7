import { DEFAULT_TONE, type Tone } from '@/engine/plan';
import bells from '../../../assets/tones/tone_bells.wav';
import chimes from '../../../assets/tones/tone_chimes.wav';
import dawn from '../../../assets/tones/tone_dawn.wav';
import pulse from '../../../assets/tones/tone_pulse.wav';
import siren from '../../../assets/tones/tone_siren.wav';

const TONE_FILES: Record<Tone, string> = { dawn, chimes, pulse, bells, siren };

/** The page's one way to the loudspeaker, which a browser keeps shut until the first tap or key. */
export class AudioOutput {
  readonly context = new AudioContext({ latencyHint: 'playback' });
  private readonly tones = new Map<Tone, Promise<AudioBuffer>>();

  constructor() {
    for (const type of ['click', 'touchend', 'keydown']) {
      addEventListener(type, () => this.needsTap() && void this.context.resume(), { capture: true, passive: true });
    }
    // The last resort is kept in memory, since the server may be gone by morning. A failure here is tried again then.
    this.tone(DEFAULT_TONE).catch(() => undefined);
  }

  needsTap(): boolean {
    return this.context.state !== 'running';
  }

  /** Calls back when `needsTap` changes, until `signal` aborts. */
  onChange(listener: () => void, signal?: AbortSignal): void {
    this.context.addEventListener('statechange', listener, { signal });
  }

  tone(tone: Tone): Promise<AudioBuffer> {
    let buffer = this.tones.get(tone);
    if (!buffer) {
      buffer = fetch(TONE_FILES[tone])
        .then((response) => response.arrayBuffer())
        .then((bytes) => this.context.decodeAudioData(bytes));
      buffer.catch(() => this.tones.delete(tone));
      this.tones.set(tone, buffer);
    }
    return buffer;
  }
}
