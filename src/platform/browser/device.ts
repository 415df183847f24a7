import type { Slot } from '@/engine/effects';
import type { EngineEvent, Readings } from '@/engine/events';
import { CHANNELS, type Channel } from '@/engine/plan';
import type { Health } from '@/engine/readiness';
import type { Stop } from '@/store/ports';

import type { Device, DeviceEffect, EngineFile } from '../host/startHost';
import type { Library } from './library';
import { offsetAt, readLocale } from './locale';
import type { Nfc } from './nfc';
import type { Speaker } from './speaker';
import type { Timers } from './timers';
import { advance, uptimeOf, type Uptime } from './uptime';
import { Vibrator } from './vibrator';
import type { Voice } from './voice';
import { ScreenLock } from './wakeLock';

export interface Parts {
  timers: Timers;
  speaker: Speaker;
  voice: Voice;
  nfc: Nfc;
  library: Library;
  dispatch(event: EngineEvent): void;
  onRingStarted(): void;
}

const STEPS = 100;

const keyOf = (name: EngineFile | 'uptime'): string => `nfc-alarm-clock/${name}`;

/** Of all that can spoil an alarm on a phone, a page has a say in NFC alone. */
export function healthOf(nfc: Nfc): Omit<Health, 'soundReadable'> {
  const allowed = { exactAlarms: true, notifications: true, fullScreen: true, backgroundAllowed: true };
  return { ...allowed, alarmsAudible: true, batteryPercent: 100, charging: true, nfc: nfc.state };
}

function loadUptime(): Uptime {
  const [wall, lost] = (localStorage.getItem(keyOf('uptime')) ?? '').split(' ').map(Number);
  return { wall: wall || 0, lost: lost || 0 };
}

/** Carries out the engine's effects in a browser tab. */
export class BrowserDevice implements Device {
  readonly offsetAt = offsetAt;
  private uptime = loadUptime();
  /** A page cannot reach the system's volume, so each channel has one of our own. */
  private readonly volumes = Object.fromEntries(
    CHANNELS.map((channel) => [channel, { step: STEPS, min: 0, max: STEPS }]),
  ) as Readings['volumes'];
  private playing: { channel: Channel; gain: number } = { channel: 'alarm', gain: 0 };
  private readonly waits: Partial<Record<Slot | 'tick', Stop>> = {};
  private readonly screen = new ScreenLock();
  private readonly vibrator: Vibrator;

  constructor(private readonly parts: Parts) {
    this.vibrator = new Vibrator(parts.timers);
  }

  read(): Readings {
    const now = Date.now();
    const { zone, hour24 } = readLocale();
    this.uptime = advance(this.uptime, now);
    return {
      now,
      uptime: uptimeOf(this.uptime),
      // A closed tab is like a killed process, not a phone that is off.
      bootId: 'browser',
      zone,
      hour24,
      seed: Math.floor(Math.random() * 2 ** 31),
      mayRing: true,
      inCall: false,
      volumes: { ...this.volumes },
      blocked: [],
    };
  }

  load(file: EngineFile): string | null {
    return localStorage.getItem(keyOf(file));
  }

  write(file: EngineFile, text: string): void {
    localStorage.setItem(keyOf('uptime'), `${this.uptime.wall} ${this.uptime.lost}`);
    localStorage.setItem(keyOf(file), text);
  }

  engineFailed(error: unknown): void {
    reportError(error);
  }

  perform(effect: DeviceEffect): void {
    const { timers, speaker, voice, nfc, library, dispatch, onRingStarted } = this.parts;
    switch (effect.type) {
      case 'arm':
        this.waits[effect.slot]?.();
        if (effect.at !== null) this.waits[effect.slot] = timers.at(effect.at, () => dispatch({ type: 'woke' }));
        return;
      case 'tick':
        this.waits.tick?.();
        this.waits.tick = timers.after(effect.afterMs, () => dispatch({ type: 'tick' }));
        return;
      case 'stayAwake':
        if (effect.on) onRingStarted();
        return this.screen.hold(effect.on);
      case 'setVolume':
        this.volumes[effect.channel] = { step: effect.step, min: 0, max: STEPS };
        return speaker.setLevel(this.levelOf(this.playing));
      case 'play':
        this.playing = effect;
        speaker.setLevel(this.levelOf(effect));
        return speaker.play(effect.source, effect.loop, (type) => dispatch({ type, token: effect.token }));
      case 'setGain':
        this.playing = { ...this.playing, gain: effect.gain };
        return speaker.setLevel(this.levelOf(this.playing));
      case 'silence':
        this.playing = { ...this.playing, gain: 0 };
        speaker.stop();
        return voice.stop();
      case 'listFolder':
        return void library
          .tracksOf({ soundType: 'folder', soundRef: effect.ref })
          .then((tracks) => dispatch({ type: 'folderListed', token: effect.token, tracks }));
      case 'speak':
        return void voice
          .speak(effect.text, this.levelOf(effect))
          .finally(() => dispatch({ type: 'speechEnded', token: effect.token }));
      case 'vibrate':
        return this.vibrator.pulse(effect.on);
      case 'feedback':
        return this.vibrator.buzz(effect.kind);
      case 'reader':
        return nfc.listenForEngine(effect.on);
      case 'inspect':
        return void library
          .canRead(effect.sound)
          .then((soundReadable) => dispatch({ type: 'inspected', health: { ...healthOf(nfc), soundReadable } }));
      // A page is never in a call, and its own screens show all that a notification would.
      case 'beep':
      case 'notices':
      case 'alert':
        return;
    }
  }

  private levelOf({ channel, gain }: { channel: Channel; gain: number }): number {
    return (this.volumes[channel].step / STEPS) * gain;
  }
}
