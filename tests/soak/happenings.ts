import { DAY, MINUTE, SECOND } from '@/engine/time';
import { selectAlarms } from '@/store/alarms/selectors';
import { copyAlarm, createAlarm, deleteAlarm, editAlarm, undoDelete } from '@/store/alarms/thunks';
import { toIsoDate } from '@/store/dates';
import { askEngine, skipNext, testAlarm } from '@/store/ringing/thunks';
import { changeSettings } from '@/store/settings/thunks';
import { deleteTag, registerTag } from '@/store/tags/thunks';
import { tagIdOf } from '../scenarios/fields';
import { UIDS } from '../support/rig';
import type { Bench } from './Bench';
import { localNow } from './checker/rules';

/** What each happening of a life does. */
export function happeningsOn(bench: Bench) {
  const { rig, checker, scene } = bench;
  const { phone } = rig;
  const { world } = phone;

  /** Whoever sees the app die under their finger opens it again. */
  async function inApp(use: (store) => unknown = () => {}) {
    if (world.locked) phone.unlock();
    if (!phone.app || bench.interrupted) {
      do {
        bench.interrupted = false;
        rig.start();
        await bench.wait(0);
      } while (!phone.app);
    }
    use(rig.start());
    await bench.wait(0);
    if (!phone.app) await inApp();
  }
  const dispatch = (make) => inApp((store) => store.dispatch(make(store.getState())));
  const onAlarm = (index: number, make) =>
    inApp((store) => {
      const alarms = selectAlarms(store.getState());
      if (alarms.length > 0) store.dispatch(make(alarms[index % alarms.length], store.getState()));
    });

  function translate(state, { sound, tags, ...set }) {
    for (const key of ['date', 'pausedUntil', 'awayUntil']) {
      if (typeof set[key] === 'number') set[key] = toIsoDate(Math.floor(localNow(scene) / DAY) + set[key]);
    }
    if (sound) [set.soundType, set.soundRef] = sound;
    if (tags === undefined) return set;
    const ids = (tags ?? []).map((letter) => tagIdOf(state, letter));
    return { ...set, nfcRequired: tags !== null, nfcTagId: ids[0] ?? null, tagRoute: ids.length > 1 ? ids : [] };
  }

  const under = (...phases: string[]) =>
    bench.state.occurrences.find(({ phase, held }) => !held && phases.includes(phase));

  /** Goes on to the next wake-up, give or take. */
  function approach({ ms }) {
    const at = under('ringing') ? undefined : world.armed.ring;
    return bench.wait(Math.max(0, (at === undefined ? 0 : at - phone.now()) + ms));
  }

  /** Does what the ring or the check asks for. The screen that scans is the host's own, and needs no app. */
  async function answer() {
    const asking = under('ringing') ?? under('checking');
    if (!asking) return;
    const uid = asking.route[asking.scanned]?.uids[0];
    phone.press(uid ? ({ type: 'tag', uid } as never) : { type: 'dismiss', occurrenceId: asking.morning.id });
    await bench.wait(0);
  }

  async function outage(ms: number, begin: () => void, end: () => unknown) {
    begin();
    const { excusedUntil } = checker;
    const stopped = world.power === 'off' || world.forceStopped;
    checker.excusedUntil = Infinity;
    world.time += ms;
    bench.look();
    checker.excusedUntil = Math.max(world.time, stopped ? 0 : excusedUntil);
    await end();
    bench.recover();
  }

  async function setClock(change: () => void) {
    // What was due by the old clock is the watchdog's business, and a change of clock would move the watchdog.
    phone.wake();
    bench.recover();
    await bench.wait(0);
    const from = localNow(scene);
    change();
    checker.jumped(from);
    phone.wake();
    bench.recover();
    await bench.wait(0);
  }

  return {
    async mornings({ count, seconds }) {
      // The app is seldom open at night.
      if (count > 3 && !bench.failing) bench.kill();
      for (let left = count; left > 0; left--) {
        await approach({ ms: seconds * SECOND });
        for (let tries = 0; tries < 30 && under('ringing', 'checking'); tries++) await answer();
      }
    },
    approach,
    answer,
    wait: ({ ms }) => bench.wait(ms),
    sleepOn: ({ minutes }) => bench.wait(minutes * MINUTE),
    tap({ type, which }) {
      const { occurrences } = bench.state;
      const occurrence = which === 0 ? under('ringing') : occurrences[which % occurrences.length];
      if (occurrence) phone.press({ type, occurrenceId: occurrence.morning.id });
    },
    scan: ({ tag }) => inApp(() => phone.emitTag(UIDS[tag])),
    edit: ({ alarm, set }) => onAlarm(alarm, ({ id }, state) => editAlarm(id, translate(state, set))),
    switch: ({ alarm }) => onAlarm(alarm, ({ id, enabled }) => editAlarm(id, { enabled: !enabled })),
    create: ({ set }) => dispatch((state) => createAlarm(translate(state, set))),
    copy: ({ alarm }) => onAlarm(alarm, ({ id }) => copyAlarm(id)),
    async swipe({ alarm, undoAfter }) {
      let swiped = '';
      await onAlarm(alarm, ({ id }) => deleteAlarm((swiped = id)));
      if (undoAfter === null) return;
      await bench.wait(undoAfter);
      await dispatch(() => undoDelete(swiped));
    },
    skip: ({ alarm }) => onAlarm(alarm, ({ id }) => skipNext(id)),
    unskip: ({ alarm }) => onAlarm(alarm, ({ id }) => askEngine({ type: 'unskip', alarmId: id })),
    test: ({ alarm }) => onAlarm(alarm, ({ id }) => testAlarm(id)),
    toggleTag: ({ tag }) =>
      dispatch((state) =>
        state.tags.entities[tagIdOf(state, tag)] ? deleteTag(tagIdOf(state, tag)) : registerTag(UIDS[tag], tag),
      ),
    settings: ({ set }) => dispatch((state) => changeSettings(translate(state, set))),
    open: () => inApp(),
    kill: () => bench.kill(),
    killMidway: ({ after }) => void (bench.fuse = after),
    restart: ({ ms }) =>
      outage(
        ms,
        () => (bench.kill(), phone.powerOff()),
        () => phone.powerOn(),
      ),
    forceStop: ({ ms }) => outage(ms, () => (bench.kill(), phone.forceStop()), inApp),
    /** Wake-ups come late. The wake lock of a ring keeps the phone from this. */
    doze: ({ ms }) =>
      under('ringing') ||
      outage(
        ms,
        () => {},
        () => bench.wait(0),
      ),
    /** A wake-up that is delivered twice leaves the one that is armed now alone. */
    wake({ slot }) {
      const armed = world.armed[slot];
      phone.fire(slot);
      if (!phone.process) world.armed[slot] ??= armed;
    },
    async shiftClock({ minutes, putRight }) {
      await setClock(() => (world.clockError += minutes * MINUTE));
      if (!putRight) return;
      await bench.wait(3 * SECOND);
      await setClock(() => (world.clockError -= minutes * MINUTE));
    },
    setZone: ({ zone }) => setClock(() => (world.zone = zone)),
    call() {
      world.inCall = !world.inCall;
      if (world.inCall) checker.callStarted();
    },
    silentMode: () => void (world.silentMode = !world.silentMode),
    setVolume({ channel, to }) {
      checker.volumeSet(channel, to);
      phone.setVolume(channel, to);
    },
    failWrites: ({ to }) => void (bench.failing = to),
  };
}
