import { mdiNfcVariant } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sound } from '@/engine/plan';
import { selectAlarm } from '@/store/alarms/selectors';
import { editAlarm, SCAN_FIRST } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsGuarded } from '@/store/ringing/selectors';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/Screen';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { space } from '@/ui/tokens';

import type { Choice } from './choices';
import { MusicTab } from './MusicTab';
import { ToneList } from './ToneList';

const TABS: { value: Sound['soundType']; label: string }[] = [
  { value: 'default', label: 'Tones' },
  { value: 'track', label: 'Tracks' },
  { value: 'folder', label: 'Folders' },
];

interface Props {
  alarmId: string;
  onDone: () => void;
}

export function SoundPickerScreen({ alarmId, onDone }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const alarm = useAppSelector((state) => selectAlarm(state, alarmId));
  const guarded = useAppSelector((state) => selectIsGuarded(state, alarmId));
  const granted = useAppSelector((state) => state.phone.musicAccess === 'granted');
  // Merely opening the picker must not bring up the permission prompt.
  const [tab, setTab] = useState(granted && alarm ? alarm.soundType : 'default');
  const chosen = useRef(false);

  function choose({ soundType, soundRef, title }: Choice): void {
    // A second tap can land while the screen slides away.
    if (chosen.current) return;
    const soundLabel = soundType === 'default' ? null : title;
    chosen.current = dispatch(editAlarm(alarmId, { soundType, soundRef, soundLabel }));
    if (chosen.current) onDone();
  }

  return (
    <Screen title="Sound" onBack={onDone} scroll={false}>
      <View style={styles.content}>
        <SegmentedTabs label="Kind of sound" tabs={TABS} value={tab} onChange={setTab} />
        {guarded && <Banner tone="accent" icon={mdiNfcVariant} message={SCAN_FIRST} />}
        {alarm && tab === 'default' && <ToneList current={alarm} onChoose={choose} />}
        {alarm && tab !== 'default' && <MusicTab key={tab} kind={tab} current={alarm} onChoose={choose} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: space.sm, paddingHorizontal: space.sm } });
