import { mdiClose, mdiLockOutline, mdiNfcVariant, mdiNfcVariantOff } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OccurrenceView } from '@/engine/status';
import { useAppSelector, usePlatform } from '@/store/hooks';
import type { Fix, PhoneState } from '@/store/ports';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { radius, space } from '@/ui/tokens';

import { RingButton } from './RingButton';
import { RouteProgress } from './RouteProgress';
import { useIsFresh } from './useIsFresh';
import { tagInstruction } from './words';

interface Props {
  occurrence: OccurrenceView;
  /** Without the emblem, where room is short. */
  compact: boolean;
}

/** What stands between the phone and a scan. The system's NFC switch is itself behind the lock screen. */
function obstacleOf({ nfc, locked }: PhoneState): { icon: string; label: string; fix: Fix } | null {
  if (nfc === 'none') return null;
  if (locked) return { icon: mdiLockOutline, label: 'Unlock to scan', fix: 'unlock' };
  return nfc === 'off' ? { icon: mdiNfcVariantOff, label: 'Open NFC settings', fix: 'nfc' } : null;
}

/** Stands where Dismiss would. Nothing in it ends the ring. */
export function TagPrompt({ occurrence, compact }: Props): ReactNode {
  const { colors } = useTheme();
  const platform = usePlatform();
  const phone = useAppSelector((state) => state.phone);
  const feedback = useAppSelector((state) => state.status?.feedback);
  const wrong = useIsFresh(feedback?.serial) && feedback?.kind === 'wrongTag';
  const { route, scanned, phase } = occurrence;
  const wanted = route[scanned] ?? 'Any registered tag';
  const obstacle = obstacleOf(phone);
  const ink = wrong ? 'danger' : 'accentText';
  return (
    <View style={styles.prompt}>
      {!compact && (
        <View style={[styles.emblem, { borderColor: colors[ink] }, wrong && { backgroundColor: colors.dangerSoft }]}>
          <Icon path={wrong ? mdiClose : (obstacle?.icon ?? mdiNfcVariant)} color={ink} size={56} />
        </View>
      )}
      <View aria-live="assertive" style={styles.words}>
        <Text
          variant={wrong ? 'display' : 'headline'}
          maxScale={wrong ? 1.2 : 1.4}
          color={wrong ? 'danger' : 'text'}
          center
          style={styles.headline}
        >
          {wrong ? feedback.text : tagInstruction(occurrence, phone.nfc)}
        </Text>
        <Text variant="headline" maxScale={1.4} color="accentText" center>
          {/* Bare, the label would read as the name of the wrong tag. */}
          {wrong ? `Needed: ${wanted}` : wanted}
        </Text>
      </View>
      {phase === 'ringing' && route.length > 1 && <RouteProgress steps={route.length} done={scanned} />}
      {obstacle && <RingButton label={obstacle.label} onPress={() => platform.phone.fix(obstacle.fix)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignSelf: 'stretch', alignItems: 'center', gap: space.md },
  emblem: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
  },
  words: { alignSelf: 'stretch' },
  // One line of `display`, so that a wrong tag moves nothing.
  headline: { minHeight: 38 },
});
