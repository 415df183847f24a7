import { Rig } from '../../../../tests/support/rig';
import { selectAlarms } from '../../alarms/selectors';
import { loadMornings } from '../../statistics/thunks';
import { selectTags } from '../../tags/slice';
import { applyImport, exportBackup, previewImport } from '../thunks';
import { bytesOf } from './files';

/** A fresh install on a simulated phone, at 06:00 on Monday 11 January 2027. */
export async function install(conditions = {}) {
  const rig = new Rig({ conditions: { zone: 'Europe/Berlin', ...conditions } });
  let store = await rig.open();
  const app = {
    rig,
    state: () => store.getState(),
    alarms: () => selectAlarms(store.getState()),
    tags: () => selectTags(store.getState()),
    async run(action) {
      const result: any = await store.dispatch(action);
      await rig.wait(0);
      return result;
    },
    preview(content) {
      const bytes = bytesOf(content);
      return app.run(previewImport({ name: 'backup', size: bytes.length, read: async () => bytes }));
    },
    /** Confirms the preview, and returns it. Null if the file was refused. */
    async import(content) {
      const preview = await app.preview(content);
      if (preview) await app.run(applyImport(preview));
      return preview;
    },
    async export() {
      await app.run(exportBackup());
      return rig.phone.world.savedFiles.at(-1).text;
    },
    async restart() {
      rig.phone.kill();
      store = await rig.open();
    },
    /** All that a backup must bring back. It does not go by the exporter, which could forget the same thing twice. */
    async everything() {
      const { settings, stats } = app.state();
      const alarms = app.alarms().map(({ sortOrder, revision, ...alarm }) => alarm);
      return { alarms, tags: app.tags(), settings, stats, mornings: await app.run(loadMornings()) };
    },
  };
  return app;
}
