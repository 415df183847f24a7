import type { UserEvent } from './events';
import type { Channel, Sound, Tone } from './plan';
import type { Instant } from './time';

/** `ring` and `watchdog` are exact and let the host ring; `notice` may be late. Each sends `woke`. */
export type Slot = 'ring' | 'watchdog' | 'notice';

export interface NoticeAction {
  label: string;
  /** The host sends this back as it is. */
  event: UserEvent;
}

/** A notification that stands for as long as its cause does. `ringing` and `check` also fill the screen. */
export interface Notice {
  id: string;
  kind: 'ringing' | 'check' | 'snoozed' | 'upcoming';
  title: string;
  text: string;
  needsTag: boolean;
  actions: NoticeAction[];
}

/** What the user is told after a scan. */
export interface Feedback {
  kind: 'wrongTag' | 'nextTag' | 'accepted';
  text: string;
}

export type SetVolume = { type: 'setVolume'; channel: Channel; step: number };

/** A notification that stays until the user clears it. One with the same id replaces it. */
export type Alert = { type: 'alert'; id: string; kind: 'missed' | 'problem'; title: string; text: string };

export type Source = { kind: 'tone'; tone: Tone } | { kind: 'track'; ref: string };

/** Hosts carry these out in order. A gain is an amplitude from 0 to 1. */
export type Effect =
  /** Replaces the slot's wake-up; null cancels it. It outlives the process, but not a restart. */
  | { type: 'arm'; slot: Slot; at: Instant | null }
  /** Send `tick` after this long, in place of any tick that is pending. */
  | { type: 'tick'; afterMs: number }
  /** Send `confirmed` at once. */
  | { type: 'confirm' }
  /** On for the length of a ring: hold the wake lock and keep the process alive. */
  | { type: 'stayAwake'; on: boolean }
  | SetVolume
  /** Replaces what is playing. Answer `soundStarted` or `soundFailed`, and `soundEnded` unless it loops. */
  | { type: 'play'; token: number; source: Source; channel: Channel; gain: number; loop: boolean }
  | { type: 'setGain'; gain: number }
  /** Beep quietly, in a way that suits a phone call, until `silence`. */
  | { type: 'beep' }
  /** Stops the player, the voice and the beeps. */
  | { type: 'silence' }
  /** Answer `folderListed` with every track in the folder and its subfolders. */
  | { type: 'listFolder'; token: number; ref: string }
  /** Answer `speechEnded`. */
  | { type: 'speak'; token: number; text: string; channel: Channel; gain: number }
  /** 1 s on, 1 s off. */
  | { type: 'vibrate'; on: boolean }
  /** All the notices that stand now. Take down any other. */
  | { type: 'notices'; notices: Notice[] }
  | Alert
  /** Whether to read tags, and send `tag`, while the app is in front. */
  | { type: 'reader'; on: boolean }
  /** Buzz, distinctly for a wrong tag. */
  | ({ type: 'feedback' } & Feedback)
  /** Answer `inspected`, having tried whether this sound can be read. */
  | { type: 'inspect'; sound: Sound };
