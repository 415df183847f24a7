import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectAlarm, selectPendingIds } from '@/store/alarms/selectors';
import { undoDelete } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clockFace } from '@/ui/clockFace';
import { Snackbar } from '@/ui/Snackbar';
import { space } from '@/ui/tokens';

import { ToastContext } from './ToastProvider';

/**
 * The toast, and an Undo for each pending deletion, for their owner to place. The oldest Undo is lowest, so that a new
 * one moves nothing.
 */
export function Messages({ undo = true }: { undo?: boolean }): ReactNode {
  const toast = useContext(ToastContext);
  const pendingIds = useAppSelector(selectPendingIds);
  return (
    <View style={styles.stack}>
      {undo && pendingIds.map((id) => <Undo key={id} alarmId={id} />)}
      {toast && <Snackbar message={toast.text} />}
    </View>
  );
}

function Undo({ alarmId }: { alarmId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const alarm = useAppSelector((state) => selectAlarm(state, alarmId));
  const hour24 = useAppSelector((state) => state.phone.hour24);
  if (!alarm) return null;
  const action = { label: 'Undo', onPress: () => dispatch(undoDelete(alarmId)) };
  return <Snackbar message={`${clockFace(alarm, hour24).text} deleted`} action={action} />;
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'column-reverse', gap: space.sm, pointerEvents: 'box-none' },
});
