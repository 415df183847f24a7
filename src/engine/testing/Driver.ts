import type { Effect } from '../effects';
import type { EngineEvent, Readings } from '../events';
import { CHANNELS, DEFAULT_SETTINGS, PLAN_FORMAT, type Plan, type PlannedAlarm } from '../plan';
import { openSession, type Reaction } from '../session';
import { HOUR } from '../time';

/** 07:00 UTC on a Monday. */
export const DUE = Date.parse('2027-01-11T07:00:00Z');

export const UID = '04A1B2C3D4E5F6';

export const volumesAt = (step: number, min = 0, max = 100) =>
  Object.fromEntries(CHANNELS.map((channel) => [channel, { step, min, max }])) as Readings['volumes'];

/** A daily alarm at `DUE`, named as its id. */
export function daily(id: string, settings = {}, rest = {}): PlannedAlarm {
  const schedule = { hour: 7, minute: 0, days: [0, 1, 2, 3, 4, 5, 6], date: null, pausedUntil: null };
  const all = { ...DEFAULT_SETTINGS, name: id, ...settings };
  return { id, revision: 0, enabled: true, held: false, ...schedule, settings: all, ...rest };
}

/** The engine with no host, so that a test gives each answer itself, or withholds it. It starts at 05:00 UTC. */
export class Driver {
  now = DUE - 2 * HOUR;
  bootAt = DUE - 5 * HOUR;
  offset = 0;
  readings: Partial<Readings> = {};
  disk: { plan?: string; state?: string } = {};
  reaction!: Reaction;
  private session = this.open();
  private plans = 0;

  constructor(alarms: PlannedAlarm[] = [], plan: Partial<Plan> = {}) {
    this.send({ type: 'woke' });
    this.push(alarms, plan);
  }

  get status() {
    return this.session.status()!;
  }

  get facts() {
    return this.status.journal.entries.map(({ kind }) => kind);
  }

  send(event: EngineEvent): Effect[] {
    const { now, bootAt } = this;
    const usual = { bootId: '1', zone: 'UTC', seed: 1, hour24: true, mayRing: true, inCall: false, blocked: [] };
    const readings = { now, uptime: now - bootAt, volumes: volumesAt(50), ...usual, ...this.readings };
    this.reaction = this.session.handle(event, readings);
    this.disk = { plan: this.reaction.plan ?? this.disk.plan, state: this.reaction.state ?? this.disk.state };
    return this.reaction.effects;
  }

  push(alarms: PlannedAlarm[], rest: Partial<Plan> = {}) {
    const { id: journalId, last: folded } = this.status.journal;
    const header = { format: PLAN_FORMAT, stamp: `plan ${++this.plans}`, madeAt: this.now, journalId, folded } as const;
    const tags = [{ id: 'door', uid: UID, label: 'Door' }];
    const settings = { timeoutMinutes: 10, awayUntil: null, noticeBefore: false };
    return this.send({ type: 'plan', plan: { ...header, alarms, tags, ...settings, ...rest } });
  }

  /** Sends an event this long after `DUE`. */
  at(ms: number, event: EngineEvent = { type: 'tick' }) {
    this.now = DUE + ms;
    return this.send(event);
  }

  tap(type: 'snooze' | 'dismiss' | 'quiet') {
    return this.send({ type, occurrenceId: this.status.occurrences[0].id });
  }

  /** Answers the last request to play. */
  answer(type: 'soundStarted' | 'soundEnded' | 'soundFailed', effects: Effect[]) {
    return this.send({ type, token: only('play', effects)[0].token });
  }

  shiftClock(ms: number) {
    this.now += ms;
    this.bootAt += ms;
    return this.send({ type: 'woke' });
  }

  kill() {
    this.session = this.open();
  }

  /** The phone comes back on this long after `DUE`. */
  restart(ms: number) {
    this.kill();
    this.bootAt = DUE + ms;
    this.readings.bootId = `boot at ${ms}`;
    return this.at(ms, { type: 'woke' });
  }

  private open() {
    return openSession(this.disk.plan ?? null, this.disk.state ?? null, () => this.offset);
  }
}

export function only<Type extends Effect['type']>(type: Type, effects: Effect[]) {
  return effects.filter((effect) => effect.type === type) as Extract<Effect, { type: Type }>[];
}

export const typesOf = (effects: Effect[]) => effects.map(({ type }) => type).filter((type) => type !== 'arm');

/** The slots that moved, in milliseconds from `DUE`. */
export const armed = (effects: Effect[]) =>
  Object.fromEntries(only('arm', effects).map(({ slot, at }) => [slot, at === null ? null : at - DUE]));
