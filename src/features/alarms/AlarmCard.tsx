import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectAlarm } from '@/store/alarms/selectors';
import { editAlarm } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AlarmFields } from '@/store/model';
import { Card } from '@/ui/Card';
import { clockFace } from '@/ui/clockFace';
import { column } from '@/ui/Screen';
import { space } from '@/ui/tokens';

import { CardFace } from './CardFace';
import { CardNotices } from './CardNotices';
import { Editor } from './Editor';
import { Swipe } from './Swipe';
import { TestRow } from './TestRow';
import type { ListActions } from './useListActions';

interface Props {
  id: string;
  open: boolean;
  actions: ListActions;
}

/** It reads its own alarm from the store, so an edit renders this card and no other. */
export const AlarmCard = memo(function AlarmCard({ id, open, actions }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const alarm = useAppSelector((state) => selectAlarm(state, id));
  const hour24 = useAppSelector((state) => state.phone.hour24);
  if (!alarm) return null;
  const title = `${clockFace(alarm, hour24).text} ${alarm.name}`.trim();
  const edit = (change: Partial<AlarmFields>): void => void dispatch(editAlarm(id, change));
  const copy = (): void => actions.copy(id);
  const remove = (): void => actions.remove(id);

  return (
    <View testID="alarm-card" style={[column, styles.place]}>
      <Swipe onCopy={copy} onDelete={remove}>
        <Card role="group" aria-label={title}>
          <CardFace
            alarm={alarm}
            title={title}
            open={open}
            onEdit={edit}
            onToggle={() => actions.toggle(id)}
            onOpenOptions={() => actions.openOptions(id)}
            onCopy={copy}
            onDelete={remove}
          />
          {open ? <Editor key={id} alarm={alarm} actions={actions} onEdit={edit} /> : <TestRow alarmId={id} />}
          <CardNotices alarm={alarm} />
        </Card>
      </Swipe>
    </View>
  );
});

const styles = StyleSheet.create({ place: { paddingHorizontal: space.sm, paddingBottom: space.sm } });
