import { mdiCheck, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fab } from '@/ui/Fab';
import { Floating } from '@/ui/Floating';
import { IconButton } from '@/ui/IconButton';
import { column } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { size, space } from '@/ui/tokens';

interface Props {
  messages: ReactNode;
  onAdd: () => void;
  /** Given while a card is open. */
  onFinish?: () => void;
}

/** The "+" and the messages. They float over closed cards, but an open one is all targets, so they get a strip under it. */
export function ListFoot({ messages, onAdd, onFinish }: Props): ReactNode {
  const { colors } = useTheme();
  const docked = !!onFinish;
  return (
    <>
      {docked && (
        <View style={[styles.strip, { backgroundColor: colors.ground, borderColor: colors.line }]}>
          <Text variant="caption" maxScale={1.3} color="muted" style={[column, styles.hint]}>
            Every tap saves
          </Text>
        </View>
      )}
      <Floating style={[styles.row, docked && styles.docked]}>
        <View style={[styles.messages, !docked && styles.level]}>{messages}</View>
        {onFinish && (
          <IconButton
            icon={mdiCheck}
            ink="onAccent"
            label="Finish editing"
            onPress={onFinish}
            style={{ backgroundColor: colors.accent }}
          />
        )}
        <Fab icon={mdiPlus} label="Add alarm" docked={docked} onPress={onAdd} />
      </Floating>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { height: size.row + 1, justifyContent: 'center', borderTopWidth: 1 },
  hint: { paddingHorizontal: space.xl },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, padding: space.lg, paddingStart: space.sm },
  docked: { gap: space.xs, paddingBottom: (size.row - size.target) / 2, paddingEnd: space.sm },
  messages: { flex: 1, pointerEvents: 'box-none' },
  level: { paddingBottom: (size.fab - size.target) / 2 },
});
