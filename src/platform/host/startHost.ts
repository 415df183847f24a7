import type { Effect } from '@/engine/effects';
import type { EngineEvent, Readings } from '@/engine/events';
import { openSession, type Reaction } from '@/engine/session';
import type { Status } from '@/engine/status';
import type { OffsetAt } from '@/engine/time';
import type { Host } from '@/store/ports';

import { openRecoveringSession } from './recovery';

export type EngineFile = 'plan' | 'state';

/** The plan goes first: an engine can catch up with a newer plan, and not with a newer state. */
const FILES: EngineFile[] = ['plan', 'state'];

export type DeviceEffect = Exclude<Effect, { type: 'confirm' }>;

/** What the engine runs on, where it shares the app's JavaScript. */
export interface Device {
  read(): Readings;
  offsetAt: OffsetAt;
  load(file: EngineFile): string | null;
  /** Atomic. Throws if it fails. */
  write(file: EngineFile, text: string): void;
  /** It may answer through `dispatch` at once: events wait their turn. */
  perform(effect: DeviceEffect): void;
  /** Sees each step before it is saved. */
  observe?(event: EngineEvent, readings: Readings, reaction: Reaction): void;
  /** Hears of an engine that threw, which is then started again. Without this, the error goes to whoever sent the event. */
  engineFailed?(error: unknown): void;
}

export interface RunningHost extends Host {
  /** For the device's own events. */
  dispatch(event: EngineEvent): void;
  status(): Status | null;
}

export function startHost(device: Device): RunningHost {
  const saved = { plan: device.load('plan'), state: device.load('state') };
  const session = device.engineFailed
    ? openRecoveringSession(saved, device.offsetAt, (error) => device.engineFailed?.(error))
    : openSession(saved.plan, saved.state, device.offsetAt);
  const listeners = new Set<(status: Status) => void>();
  const queue: EngineEvent[] = [];
  const unwritten: Partial<Record<EngineFile, string>> = {};
  let writeError: unknown = null;
  let busy = false;

  /** A full disk must not stop a ring, so a failed write waits for the next event. */
  function write(reaction: Reaction): void {
    for (const file of FILES) unwritten[file] = reaction[file] ?? unwritten[file];
    try {
      for (const file of FILES) {
        const text = unwritten[file];
        if (text !== undefined) device.write(file, text);
        unwritten[file] = undefined;
      }
      writeError = null;
    } catch (error) {
      writeError = error;
    }
  }

  /** Returns whether the app should hear the status. */
  function handle(event: EngineEvent): boolean {
    const readings = device.read();
    const reaction = session.handle(event, readings);
    device.observe?.(event, readings, reaction);
    write(reaction);
    for (const effect of reaction.effects) {
      if (effect.type === 'confirm') queue.unshift({ type: 'confirmed' });
      else device.perform(effect);
    }
    return reaction.statusChanged || event.type === 'woke';
  }

  function dispatch(event: EngineEvent): void {
    queue.push(event);
    if (busy) return;
    busy = true;
    try {
      for (let next = queue.shift(); next; next = queue.shift()) {
        const status = handle(next) && listeners.size > 0 && session.status();
        if (status) listeners.forEach((listener) => listener(status));
      }
    } finally {
      busy = false;
    }
  }

  return {
    dispatch,
    status: session.status,
    async send(event) {
      // A subscriber may be the sender, and its event must not wait in the queue past this promise.
      if (busy) await Promise.resolve();
      dispatch(event);
      if (writeError && event.type === 'plan') throw writeError;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
