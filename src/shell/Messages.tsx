import { useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectAlarm, selectPendingIds } from '@/store/alarms/selectors';
import { undoDelete } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clockFace } from '@/ui/clockFace';
import { Floating } from '@/ui/Floating';
import { Snackbar } from '@/ui/Snackbar';
import { size, space } from '@/ui/tokens';

import { ToastContext } from './ToastProvider';

/** `top` is for whatever has its main button at the bottom: a sheet, a dialog or the ringing screen. */
export type Place = 'top' | 'bottom' | 'aboveTabs' | 'besideFab';

/** In less height than this, a toast at the bottom of the list would lie on an open card's minutes. */
const ROOMY = 804;

/** The toast, and an Undo for each pending deletion. The oldest Undo is lowest, so that a new one moves nothing. */
export function Messages({ place, undo = true }: { place: Place; undo?: boolean }): ReactNode {
  const toast = useContext(ToastContext);
  const pendingIds = useAppSelector(selectPendingIds);
  const { top, bottom } = useSafeAreaInsets();
  const short = useWindowDimensions().height - top - bottom < ROOMY;
  const cornered = place === 'besideFab' && short;
  const edge = {
    top: { paddingTop: top + space.sm },
    bottom: [styles.rising, { paddingBottom: bottom + space.sm }],
    aboveTabs: styles.rising,
    besideFab: [styles.rising, styles.besideFab],
  }[place];
  return (
    <Floating style={[styles.stack, edge]}>
      {undo && pendingIds.map((id) => <Undo key={id} alarmId={id} />)}
      {toast && (
        <View style={[styles.toast, cornered && [styles.corner, { top: top + space.sm }]]}>
          <Snackbar message={toast.text} />
        </View>
      )}
    </Floating>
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
  stack: { gap: space.sm, padding: space.sm },
  toast: { pointerEvents: 'none' },
  corner: { position: 'absolute', start: space.sm, end: space.sm, alignItems: 'flex-end' },
  rising: { flexDirection: 'column-reverse' },
  besideFab: { paddingBottom: space.lg + (size.fab - size.target) / 2, paddingEnd: space.lg + size.fab + space.sm },
});
