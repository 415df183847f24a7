import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import type { OccurrenceAction } from '@/engine/events';
import { MINUTE } from '@/engine/time';
import { copyAlarm, deleteAlarm, editAlarm, undoDelete } from '@/store/alarms/thunks';
import { applyImport, previewImport } from '@/store/backup/thunks';
import type { AppStore } from '@/store/createStore';
import { refuse } from '@/store/messages';
import { askEngine, skipNext, testAlarm } from '@/store/ringing/thunks';
import { changeSettings } from '@/store/settings/thunks';
import type { RootState, Thunk } from '@/store/state';
import { judgeRead, type Reading } from '@/store/tags/rules';
import { selectTags } from '@/store/tags/slice';
import { deleteTag, registerTag } from '@/store/tags/thunks';
import { UIDS, type Rig } from '../support/rig';
import { alarmNamed, tagIdOf, toFields } from './fields';
import type { ActionName, Arguments } from './format';

/** What each `do` does. `folder` is where the scenario's file lies. */
export function actionsOn(rig: Rig, folder: string): { [Name in ActionName]: (step: Arguments<Name>) => unknown } {
  const { phone } = rig;
  const deleted = new Map<string, string>();

  /** Before the first unlock the app is out of reach, and the user can do nothing in it. */
  const inApp = async (use: (store: AppStore) => unknown) => {
    const store = await rig.tryOpen();
    if (store) await use(store);
  };
  const dispatch = (make: (state: RootState) => Thunk<unknown>) =>
    inApp((store) => store.dispatch(make(store.getState())));
  const onAlarm = (name: string, make: (id: string, state: RootState) => Thunk<unknown>) =>
    dispatch((state) => {
      const id = alarmNamed(state, name)?.id ?? deleted.get(name);
      if (!id) throw new Error(`there is no alarm named "${name}"`);
      return make(id, state);
    });

  /** The request goes to the engine even where no screen would offer it, so that the engine is seen to refuse. */
  const ask = (type: OccurrenceAction['type'], name?: string) => {
    if (!phone.process) phone.wake();
    const occurrence = rig
      .status()
      ?.occurrences.find((view) => (name ? view.name === name : view.phase === 'ringing' || view.phase === 'checking'));
    if (occurrence) phone.press({ type, occurrenceId: occurrence.id });
  };

  return {
    snooze: ({ alarm }) => ask('snooze', alarm),
    dismiss: ({ alarm }) => ask('dismiss', alarm),
    quiet: ({ alarm }) => ask('quiet', alarm),
    press({ button }) {
      const action = phone.world.notices.flatMap(({ actions }) => actions).find(({ label }) => label === button);
      if (!action) throw new Error(`no notification has the button "${button}"`);
      phone.press(action.event);
    },
    scan({ tag, uid }) {
      const held = tag ? UIDS[tag] : uid;
      if (held === undefined) throw new Error('scan needs a tag or a uid');
      return inApp(() => phone.emitTag(held));
    },
    edit: ({ alarm, set }) => onAlarm(alarm, (id, state) => editAlarm(id, toFields(state, set))),
    copy: ({ alarm }) => onAlarm(alarm, copyAlarm),
    delete: ({ alarm }) => onAlarm(alarm, (id) => (deleted.set(alarm, id), deleteAlarm(id))),
    undo: ({ alarm }) => onAlarm(alarm, undoDelete),
    skip: ({ alarm }) => onAlarm(alarm, skipNext),
    unskip: ({ alarm }) => onAlarm(alarm, (alarmId) => askEngine({ type: 'unskip', alarmId })),
    test: ({ alarm }) => onAlarm(alarm, testAlarm),
    registerTag: ({ tag }) =>
      inApp((store) => {
        let reading = null as Reading | null;
        const stop = phone.app!.platform.tags.capture((uid) => {
          reading = judgeRead(uid, reading, selectTags(store.getState()));
        });
        phone.emitTag(UIDS[tag]);
        phone.emitTag(UIDS[tag]);
        stop();
        if (reading?.stage === 'refused') store.dispatch(refuse(reading.reason, null));
        if (reading?.stage === 'confirmed') store.dispatch(registerTag(reading.uid, tag));
      }),
    deleteTag: ({ tag }) => dispatch((state) => deleteTag(tagIdOf(state, tag))),
    setTimeout: ({ minutes }) => dispatch(() => changeSettings({ missedTimeoutMinutes: minutes })),
    settings: ({ set }) => dispatch(() => changeSettings(set)),
    lock: () => phone.lock(),
    unlock: () => phone.unlock(),
    open: () => rig.tryOpen(),
    kill: () => phone.kill(),
    killAfter: ({ effects }) => (rig.effectsToLive = effects),
    forceStop: () => phone.forceStop(),
    powerOff: () => phone.powerOff(),
    powerOn: () => phone.powerOn(),
    setZone: ({ zone }) => phone.set({ zone }),
    shiftClock: ({ minutes }) => phone.shiftClock(minutes * MINUTE),
    setVolume: ({ channel, to }) => phone.setVolume(channel, to),
    silentMode: ({ enabled }) => phone.set({ silentMode: enabled }),
    nfc: ({ enabled }) => phone.set({ nfc: enabled ? 'on' : 'off' }),
    musicPermission: ({ enabled }) => phone.set({ musicAccess: enabled ? 'granted' : 'refused' }),
    call: ({ enabled }) => phone.set({ inCall: enabled }),
    phone: ({ set }) => phone.set(set),
    setFiles: ({ files }) => phone.set({ files }),
    import: ({ file }) =>
      inApp(async (store) => {
        const bytes = new Uint8Array(readFileSync(resolve(folder, file)));
        const picked = { name: basename(file), size: bytes.length, read: async () => bytes };
        const preview = await store.dispatch(previewImport(picked));
        if (preview) await store.dispatch(applyImport(preview));
      }),
  };
}
