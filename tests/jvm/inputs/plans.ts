import type { Readings } from '@/engine/events';
import { CHANNELS, DEFAULT_SETTINGS, PLAN_FORMAT, type Plan, type PlannedAlarm } from '@/engine/plan';
import { openSession } from '@/engine/session';
import type { State } from '@/engine/state';
import { HOUR, type Instant } from '@/engine/time';

/** 07:00 UTC on a Monday. FakePhone.kt has the same instant, and the same readings. */
export const DUE = Date.parse('2027-01-11T07:00:00Z');

export function readingsAt(now: Instant, zone = 'UTC'): Readings {
  const volumes = Object.fromEntries(CHANNELS.map((channel) => [channel, { step: 2, min: 0, max: 7 }]));
  return {
    now,
    uptime: now,
    bootId: '1',
    zone,
    seed: 1,
    hour24: true,
    mayRing: false,
    inCall: false,
    volumes: volumes as Readings['volumes'],
    blocked: [],
  };
}

export function planOf(alarms: PlannedAlarm[], header: Pick<Plan, 'stamp' | 'madeAt' | 'journalId'>): Plan {
  const tags = [{ id: 'bathroom', uid: '04A1B2C3D4E5F6', label: 'Bathroom' }];
  return {
    format: PLAN_FORMAT,
    ...header,
    folded: 0,
    alarms,
    tags,
    timeoutMinutes: 10,
    awayUntil: null,
    noticeBefore: false,
  };
}

/** Every day at `DUE`, with a tag, a ramp and the volume lock. */
export const DAILY: PlannedAlarm = {
  id: 'daily',
  revision: 1,
  enabled: true,
  held: false,
  hour: 7,
  minute: 0,
  days: [0, 1, 2, 3, 4, 5, 6],
  date: null,
  pausedUntil: null,
  settings: {
    ...DEFAULT_SETTINGS,
    name: 'Früh ⏰',
    soundRef: 'dawn',
    tags: ['bathroom'],
    rampSeconds: 60,
    volumeLocked: true,
  },
};

/** The texts that a host holds when these alarms were set two hours before `DUE`. */
export function savedWith(alarms: PlannedAlarm[]): { plan: string; state: string } {
  const readings = readingsAt(DUE - 2 * HOUR);
  const session = openSession(null, null, () => 0);
  const { journal } = JSON.parse(session.handle({ type: 'woke' }, readings).state!) as State;
  const plan = planOf(alarms, { stamp: 'first', madeAt: readings.now, journalId: journal.id });
  const reaction = session.handle({ type: 'plan', plan }, readings);
  return { plan: reaction.plan!, state: reaction.state! };
}
