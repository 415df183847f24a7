import type { Source } from '@/engine/effects';
import { toneOf, type Sound } from '@/engine/plan';

import { AudioOutput } from '../browser/audioOutput';
import { PREVIEW_LEVEL, Speaker } from '../browser/speaker';
import { Voice } from '../browser/voice';
import type { SimulatedPhone } from '../simulated/SimulatedPhone';

/** The simulated phone's music is only a list of names, so this tone is heard for any track. */
const STAND_IN: Source = { kind: 'tone', tone: 'chimes' };

/** Makes real sound of what a simulated phone is playing and saying. */
export class Loudspeaker {
  /** What the sound picker is playing. */
  previewing: Sound | null = null;
  private readonly speaker = new Speaker(new AudioOutput(), async () => undefined);
  private readonly voice = new Voice();
  private heard: Source | Sound | null = null;
  private spoken: number;

  constructor(private readonly phone: SimulatedPhone) {
    this.spoken = phone.world.spoken.length;
  }

  follow(): void {
    const { process, world, level } = this.phone;
    const ring = process?.output.playing?.source;
    if (ring || !process) this.previewing = null;
    this.speaker.setLevel(this.previewing ? PREVIEW_LEVEL : level / 100);

    const wanted = ring ?? this.previewing;
    if (wanted !== this.heard) {
      this.heard = wanted;
      this.voice.stop();
      if (wanted) this.speaker.play(audible(wanted), true);
      else this.speaker.stop();
    }

    // After a jump in time, only the latest announcement is still true.
    const latest = world.spoken.slice(this.spoken).at(-1);
    this.spoken = world.spoken.length;
    const channel = process?.output.playing?.channel;
    if (latest && channel) void this.voice.speak(latest, world.volumes[channel] / 100);
  }
}

function audible(sound: Source | Sound): Source {
  if ('kind' in sound) return sound.kind === 'tone' ? sound : STAND_IN;
  return sound.soundType === 'default' ? { kind: 'tone', tone: toneOf(sound) } : STAND_IN;
}
