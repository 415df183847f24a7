import type { StoreEvent, UserEvent } from '@/engine/events';
import type { Sound } from '@/engine/plan';
import type { Health, Problem } from '@/engine/readiness';
import type { Status } from '@/engine/status';
import type { Instant, OffsetAt } from '@/engine/time';

export type Stop = () => void;

/** The engine, wherever it runs. */
export interface Host {
  /**
   * Resolves once the engine's state is saved, its effects are carried out and the subscribers have the status that
   * followed, which a `woke` always sends. Rejects if the engine failed, or a plan could not be saved or armed.
   */
  send(event: UserEvent | StoreEvent | { type: 'woke' }): Promise<void>;
  /** Statuses arrive in order. */
  subscribe(listener: (status: Status) => void): Stop;
}

export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

export interface Database {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** One transaction: all of the statements take effect, or none. */
  write(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Clock {
  now(): Instant;
  offsetAt: OffsetAt;
  after(ms: number, callback: () => void): Stop;
}

/** What only a phone can do in full. Screens say so beside each option that a host lacks. */
export type Feature = 'channels' | 'volumeLock' | 'vibration' | 'speech' | 'notifications' | 'ringsWhenClosed';

export interface PhoneState extends Omit<Health, 'soundReadable'> {
  hour24: boolean;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
  /** No tag is read while the phone is locked. */
  locked: boolean;
  musicAccess: 'granted' | 'refused' | 'unasked';
  /** A browser makes no sound until the page has had a tap. */
  soundNeedsTap: boolean;
  lacks: Feature[];
}

/** `sound` leads to the music permission. `nfc` leads to the system's switch, or starts a browser's reader. */
export type Fix = Exclude<Problem, 'volume'> | 'unlock';

/** What another app asked for, unchecked. The keys of `extras` are Android's own. */
export interface AppRequest {
  action: 'SET_ALARM' | 'SHOW_ALARMS';
  extras: Record<string, unknown>;
}

export interface Phone {
  state(): PhoneState;
  /** Also fires whenever the app comes to the front. */
  subscribe(listener: (state: PhoneState) => void): Stop;
  /** Opens the system's page or prompt for it. */
  fix(what: Fix): void;
  /** Prompts the first time, and does nothing after that. */
  askForNotifications(): void;
  /** Delivers each request once, including the one that launched the app. */
  onRequest(listener: (request: AppRequest) => void): Stop;
}

export interface TagReader {
  /** Until stopped, reads go to the listener and not to the engine. */
  capture(listener: (uid: string) => void): Stop;
}

export type MusicKind = 'track' | 'folder';

export interface MusicItem {
  ref: string;
  title: string;
  /** The artist, or how many tracks a folder holds. */
  detail: string;
}

export interface Music {
  requestAccess(): Promise<void>;
  /** One page, in order of title. */
  list(kind: MusicKind, page: { search: string; offset: number; limit: number }): Promise<MusicItem[]>;
  /** Present where music has to be handed over through a file picker. Null if the user cancels. */
  add?(kind: MusicKind): Promise<MusicItem | null>;
  canRead(sound: Sound): Promise<boolean>;
  /** Plays a sound until the next call, or until a ring starts. Null stops it. */
  preview(sound: Sound | null): void;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** False if the user cancels. */
  save(name: string, text: string): Promise<boolean>;
}

/** Everything that the app needs from a device. */
export interface Platform {
  host: Host;
  clock: Clock;
  phone: Phone;
  tags: TagReader;
  music: Music;
  files: Files;
  openDatabase(): Promise<Database>;
  /** Opens the bytes of an SQLite file in memory. */
  openDatabaseFrom(bytes: Uint8Array): Promise<Database>;
  newId(): string;
}
