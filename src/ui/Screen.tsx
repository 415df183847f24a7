import { mdiArrowLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { size, space } from './tokens';

interface Props {
  title?: string;
  onBack?: () => void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** False when the content is a list that scrolls itself: it then gets the full height and no padding. */
  scroll?: boolean;
  /** Such a list gets the full width too, so that a mouse wheel works beside it. It keeps its rows in `column`. */
  wide?: boolean;
  /** True above the tab bar, which already clears the system's bottom bar. */
  inTabs?: boolean;
  children: ReactNode;
}

export function Screen({ title, onBack, actions, scroll = true, wide, inTabs, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: inTabs ? 0 : bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.ground }]}>
      <View role="main" style={[styles.fill, safe]}>
        {!!title && (
          <View style={[column, styles.header]}>
            {onBack && <IconButton icon={mdiArrowLeft} ink="text" label="Back" onPress={onBack} />}
            <Text
              role="heading"
              aria-level={1}
              variant={onBack ? 'headline' : 'display'}
              maxScale={1.5}
              style={[styles.fill, !onBack && styles.title]}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[!wide && column, styles.fill]}>{children}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const { column } = StyleSheet.create({ column: { width: '100%', maxWidth: size.content, alignSelf: 'center' } });

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 64, padding: space.sm },
  title: { paddingStart: space.lg },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.xl },
});
