import { mdiCogOutline, mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import type { Alarm, AlarmFields } from '@/store/model';
import { Badge } from '@/ui/Badge';
import { clockFace } from '@/ui/clockFace';
import { DayChips } from '@/ui/DayChips';
import { repeatName } from '@/ui/dayNames';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Slider } from '@/ui/Slider';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { TimeText } from '@/ui/TimeText';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { useBadges } from './useBadges';

interface Props extends Record<'onToggle' | 'onOpenOptions' | 'onCopy' | 'onDelete', () => void> {
  alarm: Alarm;
  title: string;
  open: boolean;
  onEdit: (change: Partial<AlarmFields>) => void;
}

const SWIPES = [
  { name: 'copy', label: 'Duplicate' },
  { name: 'delete', label: 'Delete' },
];

/** The three rows that a card shows both open and closed. */
export function CardFace({ alarm, title, open, onEdit, onToggle, onOpenOptions, onCopy, onDelete }: Props): ReactNode {
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const firstDay = useAppSelector((state) => state.phone.firstDayOfWeek);
  const badges = useBadges(alarm);
  const { name, days, enabled, volume } = alarm;
  const line = name || repeatName(days, firstDay);
  const words = [clockFace(alarm, hour24).text, line, ...badges.map(({ label }) => label)];
  const chips = { label: 'Days', days, firstDay, dimmed: !enabled };

  return (
    <View style={styles.face}>
      <View style={styles.row}>
        <Touchable
          label={`Edit ${words.join(', ')}`}
          aria-expanded={open}
          accessibilityActions={SWIPES}
          onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'delete' ? onDelete() : onCopy())}
          onPress={onToggle}
          style={styles.summary}
        >
          <TimeText hour={alarm.hour} minute={alarm.minute} hour24={hour24} dimmed={!enabled} />
          <View style={styles.line}>
            <Text variant="title" color={name && enabled ? 'name' : 'muted'} style={styles.name}>
              {line}
            </Text>
            {badges.map((badge) => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </View>
        </Touchable>
        <View style={styles.besideTime}>
          <Switch key={alarm.id} label={title} value={enabled} onChange={(on) => onEdit({ enabled: on })} />
        </View>
      </View>
      <View style={[styles.row, styles.volume]}>
        <Icon path={volume > 0 ? mdiVolumeHigh : mdiVolumeOff} size={20} />
        <Slider label="Volume" value={volume} dimmed={!enabled} onChange={(level) => onEdit({ volume: level })} />
        <IconButton icon={mdiCogOutline} label="Alarm options" onPress={onOpenOptions} />
      </View>
      {open ? (
        <DayChips {...chips} onChange={(chosen) => onEdit({ days: chosen })} />
      ) : (
        // The first row already opens the card for a keyboard and a screen reader.
        <Touchable label="" role="none" accessible={false} tabIndex={-1} onPress={onToggle}>
          <DayChips {...chips} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { padding: space.sm, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingHorizontal: space.sm },
  // Centred, it would slide away from the finger whenever a badge wrapped.
  besideTime: { alignSelf: 'flex-start', paddingTop: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  name: { maxWidth: '100%' },
  volume: { paddingStart: space.sm, gap: space.xs },
});
