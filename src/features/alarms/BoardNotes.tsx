import { mdiBagSuitcaseOutline, mdiGestureTap, mdiNfcVariant, mdiPause, mdiTab } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEAD } from '@/engine/upcoming';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';
import { dateInSentence } from '@/ui/dayNames';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme';
import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

import { useWhen } from './useWhen';

function selectCanScanEarly({ status, session, phone, settings }: RootState): boolean {
  if (!settings.noticeBefore) return false;
  if (!status?.upcoming?.needsTag || status.occurrences.length > 0 || phone.nfc !== 'on') return false;
  return status.upcoming.at - session.now <= LEAD;
}

/** The lines at the foot of the board: whatever changes how the next ring goes. */
export function BoardNotes({ empty }: { empty?: boolean }): ReactNode {
  const { today } = useWhen();
  const { pausedUntil, awayUntil } = useAppSelector((state) => state.settings);
  const { soundNeedsTap, lacks } = useAppSelector((state) => state.phone);
  const canScanEarly = useAppSelector(selectCanScanEarly);
  return (
    <>
      {pausedUntil !== null && pausedUntil > today && (
        <Note
          icon={mdiPause}
          ink="warning"
          text={`All alarms are paused until ${dateInSentence(pausedUntil, today)}`}
        />
      )}
      {awayUntil !== null && awayUntil > today && (
        <Note icon={mdiBagSuitcaseOutline} text={`Away: no tag is needed until ${dateInSentence(awayUntil, today)}`} />
      )}
      {canScanEarly && <Note icon={mdiNfcVariant} text="Up already? Scan your tag to end it now" />}
      {/* One takes the other's line, so that the first tap moves nothing under the finger. */}
      {soundNeedsTap && !empty ? (
        <Note icon={mdiGestureTap} ink="warning" text="Tap anywhere to turn the sound on" />
      ) : (
        lacks.includes('ringsWhenClosed') && <Note icon={mdiTab} text="Rings only while this tab is open" />
      )}
    </>
  );
}

function Note({ icon, text, ink = 'muted' }: { icon: string; text: string; ink?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.note, { borderColor: colors.line }]}>
      <Icon path={icon} color={ink} size={18} />
      <Text variant="caption" color={ink} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
