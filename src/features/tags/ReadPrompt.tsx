import { mdiAlertOutline, mdiCheckBold, mdiNfcVariant } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '@/store/tags/rules';
import { Flap } from '@/ui/Flap';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { size, space } from '@/ui/tokens';

/** A tile for each of the two reads, and what to do next. */
export function ReadPrompt({ reading }: { reading: Reading | null }): ReactNode {
  const once = reading?.stage === 'readOnce';
  const reason = reading?.stage === 'refused' ? reading.reason : null;
  return (
    <View style={styles.prompt}>
      <View style={styles.tiles}>
        <Tile look={reason ? 'refused' : once ? 'done' : 'next'} />
        <Tile look={once ? 'next' : 'later'} />
      </View>
      <View role="status" aria-live="polite" style={styles.words}>
        <Text variant="overline" color="muted" center>
          Scan {once ? 2 : 1} of 2
        </Text>
        <Text variant="headline" center>
          {once ? 'Now hold it there once more' : 'Hold a tag near the phone'}
        </Text>
        {reason ? (
          <Text variant="label" color="danger" center>
            {reason}
          </Text>
        ) : (
          <Text color="muted" center>
            {once
              ? 'Move it away first. The second scan shows that its ID stays the same.'
              : 'Any NFC sticker, card or key fob will do. The reader is usually on the back, near the top.'}
          </Text>
        )}
      </View>
    </View>
  );
}

const LOOKS = {
  next: { fill: 'accentSoft', color: 'accentText', path: mdiNfcVariant },
  later: { fill: 'card', color: 'outline', path: mdiNfcVariant },
  done: { fill: 'card', color: 'accentText', path: mdiCheckBold },
  refused: { fill: 'dangerSoft', color: 'danger', path: mdiAlertOutline },
} as const;

function Tile({ look }: { look: keyof typeof LOOKS }): ReactNode {
  const { fill, ...icon } = LOOKS[look];
  return (
    <Flap width={104} height={128} fill={fill}>
      <Icon {...icon} size={60} />
    </Flap>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.lg },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  // Room for the longest refusal, so that the tiles stay still.
  words: { alignSelf: 'center', gap: space.sm, width: '100%', maxWidth: size.dialog, minHeight: 200 },
});
