import { mdiNfcVariant } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectAlarm } from '@/store/alarms/selectors';
import { editAlarm, SCAN_FIRST } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsGuarded, selectOccurrenceOf } from '@/store/ringing/selectors';
import { alarmTitle } from '@/ui/alarmTitle';
import { Dialog } from '@/ui/Dialog';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

import { ChannelOption } from './ChannelOption';
import { differs, type Changes, type TagDraftProps } from './draft';
import { GettingUpOptions } from './GettingUpOptions';
import { SoundOptions } from './SoundOptions';
import { TagOption } from './TagOption';

interface Props {
  alarmId: string;
  onClose: () => void;
  /** Draws nothing, and keeps the draft. */
  hidden: boolean;
  /** Resolves to the new tag's id, or to null if none was registered. */
  onRegisterTag: () => Promise<string | null>;
}

export function OptionsSheet({ alarmId, onClose, hidden, onRegisterTag }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const alarm = useAppSelector((state) => selectAlarm(state, alarmId));
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const guarded = useAppSelector((state) => selectIsGuarded(state, alarmId));
  const resting = useAppSelector((state) => selectOccurrenceOf(state, alarmId)?.phase === 'resting');
  // Only the changes are kept, so that Done undoes nothing that happened to the alarm meanwhile.
  const [changes, setChanges] = useState<Changes>({});
  const [asking, setAsking] = useState(false);
  if (!alarm) return null;

  const changed = differs(alarm, changes);
  const onChange = (more: Changes): void => setChanges((before) => ({ ...before, ...more }));
  const parts: TagDraftProps = {
    draft: { ...alarm, ...changes },
    onChange,
    onRegister: (changesFor) => void onRegisterTag().then((tagId) => tagId && onChange(changesFor(tagId))),
  };

  function save(): void {
    if (!changed || dispatch(editAlarm(alarmId, changes))) onClose();
  }

  return (
    <>
      <Sheet
        title="Alarm options"
        subtitle={alarmTitle(alarm, hour24)}
        hidden={hidden}
        action={guarded ? undefined : { label: 'Done', onPress: save }}
        onClose={changed ? () => setAsking(true) : onClose}
      >
        {guarded ? (
          <EmptyState
            icon={mdiNfcVariant}
            message={SCAN_FIRST}
            detail={`This alarm’s options can change once ${resting ? 'its stay-up check has passed' : 'it is dismissed'}.`}
          />
        ) : (
          <>
            <TagOption {...parts} wasRequired={alarm.nfcRequired} />
            <Divider />
            <SoundOptions {...parts} />
            <Divider />
            <ChannelOption {...parts} />
            <Text
              role="heading"
              aria-level={3}
              variant="overline"
              color="muted"
              style={[styles.group, { backgroundColor: colors.well }]}
            >
              Getting up
            </Text>
            <GettingUpOptions {...parts} />
          </>
        )}
      </Sheet>
      {asking && !hidden && (
        <Dialog
          title="Discard changes?"
          message="Your changes to this alarm’s options are not saved."
          closeLabel="Keep editing"
          confirm={{ label: 'Discard', danger: true, onPress: onClose }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
