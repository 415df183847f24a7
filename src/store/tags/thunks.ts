import { tagDeleted } from '../actions';
import { changeForTags } from '../alarms/rules';
import { selectAlarms } from '../alarms/selectors';
import { alarmEdited } from '../alarms/slice';
import { messageShown, refuse } from '../messages';
import type { Thunk } from '../state';
import { faultInUid, labelFor } from './rules';
import { selectTags, tagRegistered, tagRenamed } from './slice';

/** Takes a UID that `judgeRead` confirmed. Returns the tag's id, or null if it was refused with a message. */
export function registerTag(uid: string, label: string): Thunk<string | null> {
  return (dispatch, getState, { platform }) => {
    const tags = selectTags(getState());
    const fault = faultInUid(uid, tags);
    if (fault) return dispatch(refuse(fault, null));
    const id = platform.newId();
    dispatch(tagRegistered({ id, tagUid: uid, label: labelFor(label, tags), createdAt: platform.clock.now() }));
    return id;
  };
}

export function renameTag(id: string, label: string): Thunk {
  return (dispatch, getState) => {
    const others = selectTags(getState()).filter((tag) => tag.id !== id);
    dispatch(tagRenamed({ id, changes: { label: labelFor(label, others) } }));
  };
}

/** Affects later mornings only: one that is under way keeps the tags that it was frozen with. */
export function deleteTag(id: string): Thunk {
  return (dispatch, getState) => {
    dispatch(tagDeleted({ id, remaining: getState().tags.ids.filter((other) => other !== id) }));
  };
}

/** On a device with no NFC, nothing could stop an alarm that needs a tag. */
export function dropUnscannableTags(): Thunk {
  return (dispatch, getState) => {
    if (getState().phone.nfc !== 'none') return;
    const affected = selectAlarms(getState()).filter((alarm) => alarm.nfcRequired);
    for (const alarm of affected) dispatch(alarmEdited({ ...alarm, nfcRequired: false }));
    if (affected.length === 0) return;
    const alarms = affected.length === 1 ? '1 alarm no longer needs' : `${affected.length} alarms no longer need`;
    dispatch(messageShown({ text: `This phone has no NFC, so ${alarms} a tag`, tone: 'warning' }));
  };
}

/** A tag whose row is damaged is treated as deleted, so that its alarms ask for another and can still be edited. */
export function forgetMissingTags(): Thunk {
  return (dispatch, getState) => {
    const { ids } = getState().tags;
    for (const alarm of selectAlarms(getState())) {
      const change = changeForTags(alarm, ids);
      if (change) dispatch(alarmEdited({ ...alarm, ...change }));
    }
  };
}
