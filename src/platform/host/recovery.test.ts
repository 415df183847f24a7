import { expect, test } from 'vitest';

import { daily, Driver, DUE, volumesAt } from '@/engine/testing/Driver';
import { HOUR, MINUTE } from '@/engine/time';

import { startHost } from './startHost';

/** A host at 06:00, on the files of one daily alarm at 07:00, with `damage` written over their values. */
function startOn(damage: { plan?: object; state?: object }, { recovers = true } = {}) {
  const saved = new Driver([daily('work')]).disk;
  const sound = JSON.parse(saved.plan!);
  const disk = {
    plan: JSON.stringify({ ...sound, ...damage.plan }),
    state: JSON.stringify({ ...JSON.parse(saved.state!), ...damage.state }),
  };
  const usual = { bootId: '1', zone: 'UTC', seed: 2, hour24: true, mayRing: true, inCall: false, blocked: [] };
  const device = { now: DUE - HOUR, armed: null, playing: false, errors: [], failNext: false, disk };
  const host = startHost({
    read: () => ({ now: device.now, uptime: device.now - DUE + 5 * HOUR, volumes: volumesAt(50), ...usual }),
    offsetAt() {
      if (!device.failNext) return 0;
      device.failNext = false;
      throw new Error('a passing fault');
    },
    load: (file) => disk[file],
    write: (file, text) => void (disk[file] = text),
    perform(effect) {
      if (effect.type === 'arm' && effect.slot === 'ring') device.armed = effect.at;
      if (effect.type === 'play' || effect.type === 'silence') device.playing = effect.type === 'play';
    },
    engineFailed: recovers ? (error) => device.errors.push(error) : undefined,
  });
  const wake = (now) => {
    device.now = now;
    return host.send({ type: 'woke' });
  };
  let plans = 0;
  /** As the store does: it offers a plan for the journal that it last saw, and tells whether that was taken. */
  async function offer(change = {}) {
    const { id: journalId, last: folded } = host.status()!.journal;
    const stamp = `offer ${++plans}`;
    await host.send({ type: 'plan', plan: { ...sound, stamp, madeAt: device.now, journalId, folded, ...change } });
    return host.status()!.planStamp === stamp;
  }
  return { device, host, wake, offer };
}

const partsOf = (file) => Object.keys(JSON.parse(new Driver([daily('work')]).disk[file])).filter((k) => k !== 'format');
const DAMAGE = ['plan', 'state'].flatMap((file) =>
  partsOf(file).flatMap((part) => [undefined, null].map((value) => [file, part, value])),
);

test.each(DAMAGE)('with the saved %s’s %s %s, the alarm rings and a plan is accepted', async (file, part, value) => {
  const { device, wake, offer } = startOn({ [file]: { [part]: value } });
  await wake(device.now);
  expect(device.armed).toBe(DUE);
  expect((await offer()) || (await offer())).toBe(true);
  await wake(DUE);
  expect(device.playing).toBe(true);
});

test('with both files of the wrong shape, the next plan rings', async () => {
  const { device, wake, offer } = startOn({ plan: { alarms: 7 }, state: { clock: null } });
  await wake(device.now);
  expect([await offer(), device.armed, device.errors.length]).toEqual([true, DUE, 1]);
});

test('a plan that fails only when its alarm is due gives way to the rings that the state remembers', async () => {
  const { device, wake } = startOn({ plan: { alarms: [{ ...daily('work'), settings: null }] } });
  await wake(DUE);
  expect([device.playing, device.errors.length]).toEqual([true, 1]);
});

test('an engine that throws during a ring rings on, and leaves no sound behind once the ring is over', async () => {
  for (const [after, playing] of [
    [MINUTE, true],
    [HOUR, false],
  ]) {
    const { device, wake } = startOn({});
    await wake(DUE);
    device.failNext = true;
    await wake(DUE + after);
    expect([device.playing, device.errors.length]).toEqual([playing, 1]);
  }
});

test('a plan that the engine cannot take costs the state once at most, and the old plan still rings', async () => {
  const { device, wake, offer } = startOn({});
  await wake(device.now);
  expect(await offer({ alarms: null })).toBe(false);
  const { state } = device.disk;
  await expect(offer({ alarms: null })).rejects.toThrow(TypeError);
  expect(device.disk.state).toBe(state);
  await wake(DUE);
  expect(device.playing).toBe(true);
});

test('on a device that takes no reports, as the simulated phone, an engine’s fault is not hidden', async () => {
  const { wake } = startOn({ state: { clock: null } }, { recovers: false });
  await expect(wake(DUE)).rejects.toThrow(TypeError);
});
