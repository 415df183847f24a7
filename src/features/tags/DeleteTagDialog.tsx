import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectAlarmsUsingTag } from '@/store/alarms/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Alarm, NfcTag } from '@/store/model';
import { selectOccurrences } from '@/store/ringing/selectors';
import { deleteTag } from '@/store/tags/thunks';
import { alarmTitle } from '@/ui/alarmTitle';
import { Banner } from '@/ui/Banner';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

const MOST_NAMED = 20;

export function DeleteTagDialog({ tag, onClose }: { tag: NfcTag; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const affected = useAppSelector((state) => selectAlarmsUsingTag(state, tag.id), shallowEqual);
  const last = useAppSelector((state) => state.tags.ids.length === 1);
  const underWay = useAppSelector((state) => selectOccurrences(state).some(({ guarded }) => guarded));
  const routed = affected.filter(({ tagRoute }) => tagRoute.length > 0);
  const plain = affected.filter(({ tagRoute }) => tagRoute.length === 0);

  function confirm(): void {
    dispatch(deleteTag(tag.id));
    onClose();
  }

  return (
    <Dialog
      title={`Delete ${tag.label}?`}
      message={affected.length === 0 ? 'No alarm asks for this tag by name.' : undefined}
      confirm={{ label: 'Delete', danger: true, onPress: confirm }}
      onClose={onClose}
    >
      <Affected alarms={plain} outcome={last ? 'will no longer need a tag' : 'will accept any registered tag'} />
      <Affected alarms={routed} outcome="will drop it from the route" />
      {underWay && <Banner message="An alarm that is already waiting for this tag still needs it" />}
    </Dialog>
  );
}

function Affected({ alarms, outcome }: { alarms: Alarm[]; outcome: string }): ReactNode {
  const hour24 = useAppSelector((state) => state.phone.hour24);
  if (alarms.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text color="muted">
        {alarms.length === 1 ? 'This alarm' : `These ${alarms.length} alarms`} {outcome}:
      </Text>
      {alarms.slice(0, MOST_NAMED).map((alarm) => (
        <Text key={alarm.id} variant="title">
          {alarmTitle(alarm, hour24)}
        </Text>
      ))}
      {alarms.length > MOST_NAMED && <Text color="muted">and {alarms.length - MOST_NAMED} more</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
