import { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';
import { SimulatedPhone, type PhoneOptions } from '@/platform/simulated/SimulatedPhone';
import { createStore, type AppStore } from '@/store/createStore';
import type { Platform } from '@/store/ports';
import { start } from '@/store/start';
import { openDatabaseFrom, wrapDatabase } from './nodeSqlite';

/** A Monday. */
export const START = '2027-01-11T06:00:00+01:00';

export const UIDS = { A: '04A1B2C3D4E5F6', B: '04B0B1B2B3B4B5', C: '04C0C1C2C3C4C5' };

/** A simulated phone with the app installed: the real store, real SQLite and the real engine. */
export class Rig {
  readonly phone: SimulatedPhone;
  /** The latest message that the app showed, in any life of its process. */
  message: string | null = null;
  /** The process dies once it has carried out this many more effects. */
  effectsToLive = Infinity;
  private running: { platform: Platform; store: AppStore } | null = null;

  constructor(
    options: Partial<PhoneOptions> = {},
    readonly sqlite = new DatabaseSync(':memory:'),
  ) {
    const openDatabase = async () => wrapDatabase(sqlite);
    const beforeEffect = () => this.effectsToLive-- === 0 && this.phone.kill();
    const hooks = { beforeEffect, ...options.hooks };
    this.phone = new SimulatedPhone({ time: Date.parse(START), openDatabase, openDatabaseFrom, ...options, hooks });
  }

  /** The app's store, started afresh if its process has died. Null while the phone keeps the app out of reach. */
  start(): AppStore | null {
    const platform = this.phone.open();
    if (!platform) return null;
    if (this.running?.platform !== platform) {
      const store = createStore(platform);
      store.subscribe(() => (this.message = store.getState().messages.latest?.text ?? this.message));
      this.running = { platform, store };
      void store.dispatch(start());
    }
    return this.running.store;
  }

  /** As `start`, once the store has loaded. */
  async tryOpen(): Promise<AppStore | null> {
    const store = this.start();
    if (store) await this.wait(0);
    return store;
  }

  async open(): Promise<AppStore> {
    const store = await this.tryOpen();
    if (!store) throw new Error('The app is out of reach until the phone is on and unlocked');
    return store;
  }

  /** Lets real time pass. The app's work is all promises, so one turn of the event loop sees it through. */
  runUntil(time: number): Promise<void> {
    return this.phone.runUntil(time, async () => this.phone.app && setImmediate());
  }

  wait(ms: number): Promise<void> {
    return this.runUntil(this.phone.world.time + ms);
  }

  /** What the engine knows, without the app. Null while no process is running. */
  status() {
    return this.phone.process?.host.status() ?? null;
  }
}
