import { refuse } from '../messages';
import { faultIn, settingsSchema, type Settings } from '../model';
import type { Thunk } from '../state';
import { settingsChanged } from './slice';

/** Returns false if the change was refused with a message. */
export function changeSettings(change: Partial<Settings>): Thunk<boolean> {
  return (dispatch, getState) => {
    const fault = faultIn(settingsSchema, { ...getState().settings, ...change });
    if (fault) return dispatch(refuse(`Not saved: ${fault}`, false));
    dispatch(settingsChanged(change));
    return true;
  };
}
