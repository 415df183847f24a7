import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';
import { size, space } from '@/ui/tokens';

/** What a first visit says under the board. */
export function NoAlarms(): ReactNode {
  const hasNfc = useAppSelector((state) => state.phone.nfc !== 'none');
  return (
    <View style={styles.words}>
      <Text variant="headline" maxScale={1.5} center>
        No alarms yet. Tap + to add one.
      </Text>
      <Text color="muted" center>
        {hasNfc
          ? 'An alarm can keep ringing until you get up and scan an NFC tag in another room.'
          : 'An alarm can limit your snoozes, and check that you stayed up.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: size.dialog,
    padding: space.lg,
  },
});
