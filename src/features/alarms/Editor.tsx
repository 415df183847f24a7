import { mdiAlarmSnooze, mdiContentCopy, mdiMusicNoteOutline, mdiTrashCanOutline, mdiVibrate } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneOf } from '@/engine/plan';
import { useAppSelector } from '@/store/hooks';
import { RANGES, type Alarm, type AlarmFields } from '@/store/model';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';
import { TimePicker } from '@/ui/TimePicker';
import { space } from '@/ui/tokens';

import { NameField } from './NameField';
import { ScheduleChips } from './ScheduleChips';
import { TestRow } from './TestRow';
import type { ListActions } from './useListActions';

interface Props {
  alarm: Alarm;
  actions: ListActions;
  onEdit: (change: Partial<AlarmFields>) => void;
}

const [SHORTEST, LONGEST] = RANGES.snoozeMinutes;
const SNOOZES = Array.from({ length: LONGEST - SHORTEST + 1 }, (_, index) => SHORTEST + index);

function soundName(alarm: Alarm): string {
  if (alarm.soundType === 'default') return toneOf(alarm).replace(/^./, (letter) => letter.toUpperCase());
  return alarm.soundLabel ?? (alarm.soundType === 'track' ? 'A track' : 'A folder');
}

/** What an open card adds. Every tap saves. */
export function Editor({ alarm, actions, onEdit }: Props): ReactNode {
  const { hour24, lacks } = useAppSelector((state) => state.phone);
  const { id } = alarm;
  return (
    <>
      <View style={styles.schedule}>
        <ScheduleChips alarm={alarm} onEdit={onEdit} />
        <TimePicker hour={alarm.hour} minute={alarm.minute} hour24={hour24} onChange={onEdit} />
        <View style={styles.name}>
          <NameField alarm={alarm} draft={actions.name} />
        </View>
      </View>
      <Divider />
      <Row
        icon={mdiMusicNoteOutline}
        label="Sound"
        value={soundName(alarm)}
        hint={alarm.soundFailed ? 'It would not play last time, so the default tone rang' : undefined}
        onPress={() => actions.pickSound(id)}
      />
      <SwitchRow
        icon={mdiVibrate}
        label="Vibrate"
        hint={lacks.includes('vibration') ? 'Needs the phone app' : undefined}
        value={alarm.vibrate}
        onChange={(vibrate) => onEdit({ vibrate })}
      />
      <Row
        icon={mdiAlarmSnooze}
        label="Snooze"
        trailing={
          <Stepper
            label="snooze length"
            values={SNOOZES}
            value={alarm.snoozeMinutes}
            format={(minutes) => `${minutes} min`}
            onChange={(snoozeMinutes) => onEdit({ snoozeMinutes })}
          />
        }
      />
      <TestRow alarmId={id} onStart={() => actions.test(id)} />
      <Divider />
      <View style={styles.buttons}>
        <Button variant="text" icon={mdiContentCopy} label="Duplicate" onPress={() => actions.copy(id)} />
        <Button
          variant="text"
          ink="danger"
          icon={mdiTrashCanOutline}
          label="Delete"
          onPress={() => actions.remove(id)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  schedule: { padding: space.sm, paddingTop: 0 },
  name: { padding: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
