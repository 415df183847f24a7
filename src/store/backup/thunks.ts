import { imported } from '../actions';
import { dateAt } from '../dates';
import { messageShown, refuse } from '../messages';
import type { PickedFile } from '../ports';
import type { Thunk } from '../state';
import { loadMornings } from '../statistics/thunks';
import { dropUnscannableTags } from '../tags/thunks';
import { errorText } from '../text';
import { counted, listed, Refusal, type Backup } from './backup';
import type { Outline } from './merge';

export interface ImportPreview extends Outline {
  fileName: string;
  backup: Backup;
  /** How many of its mornings are new here. */
  mornings: number;
}

/** Whatever goes wrong becomes a message, and `failed` is the result. */
function attempt<Result>(failure: string, failed: Result, work: Thunk<Promise<Result>>): Thunk<Promise<Result>> {
  return async (dispatch, getState) => {
    try {
      if (getState().session.stage !== 'ready') throw new Error('your alarms have not loaded');
      return await dispatch(work);
    } catch (error) {
      return dispatch(refuse(error instanceof Refusal ? error.message : `${failure}: ${errorText(error)}`, failed));
    }
  };
}

/** False if the user cancels, or if it failed with a message. */
export function exportBackup(): Thunk<Promise<boolean>> {
  return attempt('The backup was not saved', false, async (dispatch, getState, { platform: { clock, files } }) => {
    const { writeOwn, MOST_MORNINGS } = await import('./lazy');
    const newest = await dispatch(loadMornings({ limit: MOST_MORNINGS }));
    // One that is under way could never end on another phone.
    const mornings = newest.filter(({ outcome }) => outcome !== null);
    const name = `alarms-${dateAt(clock.now(), clock.offsetAt)}.json`;
    if (!(await files.save(name, writeOwn(getState(), mornings, clock.now())))) return false;
    const cut = newest.length === MOST_MORNINGS ? `, with the newest ${counted(MOST_MORNINGS, 'morning')}` : '';
    dispatch(messageShown({ text: `Backup saved${cut}`, tone: 'plain' }));
    return true;
  });
}

/** Null if the user cancels, or if the file was refused with a message. */
export function pickImport(): Thunk<Promise<ImportPreview | null>> {
  return attempt('The file could not be opened', null, async (dispatch, _, { platform }) => {
    const file = await platform.files.pick();
    return file && dispatch(previewImport(file));
  });
}

/** Reads a backup and changes nothing. Null if it was refused with a message. */
export function previewImport(file: PickedFile): Thunk<Promise<ImportPreview | null>> {
  return attempt<ImportPreview | null>('The file could not be read', null, async (dispatch, getState, { platform }) => {
    const { readBackup, mergeBackup } = await import('./lazy');
    const backup = await readBackup(file, platform);
    const newIds = new Set(backup.own?.mornings.map(({ id }) => id));
    if (newIds.size > 0) for (const { id } of await dispatch(loadMornings())) newIds.delete(id);
    const { outline } = mergeBackup(backup, getState(), platform);
    return { ...outline, fileName: file.name, backup, mornings: newIds.size };
  });
}

/** True once it is written and armed. It merges afresh, since things may have changed while the preview was open. */
export function applyImport({ backup, mornings }: ImportPreview): Thunk<Promise<boolean>> {
  return attempt('Nothing was imported', false, async (dispatch, getState, { platform, synced }) => {
    const { mergeBackup } = await import('./lazy');
    const { additions, outline } = mergeBackup(backup, getState(), platform);
    const before = getState().messages;
    // With no wait between them, the two are written in one transaction.
    dispatch(imported(additions));
    dispatch(dropUnscannableTags());
    const warning = getState().messages === before ? null : getState().messages.latest;
    if (!(await synced())) {
      return dispatch(refuse(`The import is not saved yet: ${getState().session.fault}`, false));
    }
    const done = resultOf(outline, mornings);
    dispatch(messageShown(warning ? { ...warning, text: `${done}. ${warning.text}` } : { text: done, tone: 'plain' }));
    return true;
  });
}

function resultOf({ arrivals, tags, changed }: Outline, mornings: number): string {
  const added = Object.entries({ alarm: arrivals.length, tag: tags.length, morning: mornings })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun));
  if (added.length > 0) return `Imported ${listed(added)}`;
  return changed.length > 0 ? 'Backup imported' : 'Nothing new to import';
}
