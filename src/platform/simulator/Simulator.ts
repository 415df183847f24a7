import type { Instant } from '@/engine/time';
import { createStore, type AppStore } from '@/store/createStore';
import type { Platform, Stop } from '@/store/ports';
import { start } from '@/store/start';

import { browserFiles } from '../browser/files';
import { becomeOnlyTab } from '../browser/onlyTab';
import { Timers } from '../browser/timers';
import type { App } from '../simulated/platform';
import { SimulatedPhone } from '../simulated/SimulatedPhone';
import { Loudspeaker } from './loudspeaker';
import { seed, type Seed } from './seed';
import { readSetup, type Setup } from './setup';
import { loadWorld, saveWorld, WatchedStorage } from './storage';

declare global {
  interface Window {
    simulator: Simulator;
  }
}

/** How often simulated time catches up with real time, in milliseconds. */
const BEAT = 100;

/** A simulated phone in a browser tab, with the app on it, real SQLite, real sound and time that runs. */
export class Simulator {
  readonly phone: SimulatedPhone;
  readonly storage: WatchedStorage;
  readonly loudspeaker: Loudspeaker;
  /** The app in this life of the process, numbered, or null while it is not running. */
  running: { store: AppStore; life: number; app: App } | null = null;
  /** Goes up whenever the phone may have changed. */
  version = 0;
  private lives = 0;
  private turns: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(readonly setup: Setup) {
    const saved = loadWorld();
    this.storage = new WatchedStorage(saved === null);
    this.phone = new SimulatedPhone({ ...this.storage, time: setup.time, conditions: setup.conditions });
    Object.assign(this.phone.world, saved);
    this.loudspeaker = new Loudspeaker(this.phone);
    addEventListener('pagehide', () => saveWorld(this.phone.world));
    this.phone.open();
    this.keepTime(new Timers(), performance.now());
  }

  /** Does something to the phone, and resolves once all that follows from it at this instant has happened. */
  act<Result>(action: (phone: SimulatedPhone) => Result): Promise<Awaited<Result>> {
    const turn = async (): Promise<Awaited<Result>> => {
      const result = await action(this.phone);
      await this.runUntil(this.phone.world.time);
      this.loudspeaker.follow();
      this.version++;
      this.listeners.forEach((listener) => listener());
      return result;
    };
    const result = this.turns.then(turn);
    this.turns = result.catch(() => undefined);
    return result as Promise<Awaited<Result>>;
  }

  advance(ms: number): Promise<void> {
    return this.act(({ world }) => this.runUntil(world.time + ms));
  }

  /** Lets time pass until the phone's clock shows an instant. */
  advanceTo(instant: Instant): Promise<void> {
    return this.act(({ world }) => this.runUntil(instant - world.clockError));
  }

  /** Lets time pass until the next ring, end of a snooze or stay-up check. */
  async jump(): Promise<void> {
    const at = await this.act(() => undefined).then(() => this.phone.world.armed.ring);
    if (at === undefined) throw new Error('No alarm is armed.');
    await this.advanceTo(at);
  }

  seed(data: Seed): Promise<void> {
    return this.act(() => {
      if (!this.running) throw new Error('The app is not running.');
      this.running.store.dispatch(seed(data));
    });
  }

  readonly subscribe = (listener: () => void): Stop => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private keepTime(timers: Timers, since: number): void {
    const now = performance.now();
    void this.advance(this.setup.manualClock ? 0 : Math.floor(now) - Math.floor(since)).finally(() =>
      timers.after(BEAT, () => this.keepTime(timers, now)),
    );
  }

  private runUntil(until: Instant): Promise<void> {
    return this.phone.runUntil(until, async () => {
      // As on Android, a ring opens the app's ringing screen, once the phone has been unlocked after its start.
      if (this.phone.process?.output.awake) this.phone.open();
      this.followApp();
      await this.storage.settle();
    });
  }

  private followApp(): void {
    const { app } = this.phone;
    if (app === (this.running?.app ?? null)) return;
    this.running = app && { app, life: ++this.lives, store: createStore(this.withBrowserParts(app.platform)) };
    void this.running?.store.dispatch(start());
  }

  private withBrowserParts(platform: Platform): Platform {
    return {
      ...platform,
      music: { ...platform.music, preview: (sound) => void (this.loudspeaker.previewing = sound) },
      files: {
        pick: () => (this.phone.world.fileToPick ? platform.files.pick() : browserFiles.pick()),
        save: async (name, text) => (await platform.files.save(name, text)) && browserFiles.save(name, text),
      },
    };
  }
}

/** Starts the phone that the page's query string describes, and hands it to tests as `window.simulator`. */
export async function startSimulator(onOtherTab: () => void): Promise<Simulator> {
  const setup = readSetup(location.search);
  await becomeOnlyTab(onOtherTab);
  const simulator = new Simulator(setup);
  await simulator.advance(0);
  return (window.simulator = simulator);
}
