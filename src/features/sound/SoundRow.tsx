import { mdiPlay, mdiStop } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sound } from '@/engine/plan';
import { IconButton } from '@/ui/IconButton';
import { RadioRow } from '@/ui/RadioRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { size, space } from '@/ui/tokens';

import { isSame, type Choice } from './choices';
import type { Audition } from './useAudition';

interface Props {
  choice: Choice;
  current: Sound;
  audition: Audition;
}

export function SoundRow({ choice, current, audition }: Props): ReactNode {
  const { colors } = useTheme();
  const playing = isSame(choice, audition.playing);
  return (
    <View style={playing && { backgroundColor: colors.accentSoft }}>
      <View style={styles.line}>
        <View style={styles.choice}>
          <RadioRow
            label={choice.title}
            hint={choice.detail}
            selected={isSame(choice, current)}
            onPress={() => audition.choose(choice)}
          />
        </View>
        <IconButton
          icon={playing ? mdiStop : mdiPlay}
          ink={playing ? 'accentText' : 'muted'}
          label={`${playing ? 'Stop' : 'Preview'} ${choice.title}`}
          onPress={() => audition.togglePreview(choice)}
        />
      </View>
      {isSame(choice, audition.unplayable) && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.fault}>
          {choice.soundType === 'folder' ? 'Nothing in this folder can be played.' : 'This track cannot be played.'}{' '}
          Choose another.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  choice: { flex: 1 },
  fault: { paddingStart: space.lg + size.icon + space.md, paddingEnd: space.lg, paddingBottom: space.sm },
});
