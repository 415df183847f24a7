import type { StartListening } from '../state';
import { alarmDeleted, alarmSwiped, deletionUndone } from './slice';

const UNDO_MS = 4000;

/** Gives each deletion its own four seconds. */
export function listenForDeletions(listen: StartListening): void {
  listen({
    actionCreator: alarmSwiped,
    effect: async ({ payload: id }, { dispatch, condition, extra }) => {
      const cancel = extra.platform.clock.after(UNDO_MS, () => dispatch(alarmDeleted(id)));
      await condition(
        (action) => (deletionUndone.match(action) || alarmDeleted.match(action)) && action.payload === id,
      );
      cancel();
    },
  });
}
