import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Floating, FloatingTop } from './Floating';
import { useOverlay } from './OverlayProvider';
import { useTheme } from './ThemeProvider';
import { duration, radius, space } from './tokens';
import { useGlide } from './useGlide';
import { useKeptScroll } from './useKeptScroll';

interface Props {
  label: string;
  /** Android's Back, Escape, or a tap outside. */
  onClose: () => void;
  /** Against the bottom edge, rather than centred. */
  docked: boolean;
  /** Out of sight for now. It comes back scrolled as it was. */
  hidden?: boolean;
  maxWidth: number;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** What Dialog and Sheet share: a panel over a scrim, whose middle scrolls. */
export function Overlay({ label, onClose, docked, maxWidth, header, footer, children, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const { hidden, floating } = useOverlay(!!props.hidden);
  const scroll = useKeptScroll();
  const insets = useSafeAreaInsets();
  const translateY = useGlide(0, duration.enter, docked ? 96 : space.lg);
  const shape = docked ? [styles.docked, { paddingBottom: insets.bottom }] : { marginBottom: insets.bottom + space.lg };
  if (hidden) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* On Android a modal is a window of its own, which needs its own root for gestures. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.stage, docked ? styles.bottom : styles.middle, { paddingTop: insets.top + space.xl }]}>
            <Animated.View
              style={[styles.panel, shape, { maxWidth, backgroundColor: colors.card, transform: [{ translateY }] }]}
            >
              {header}
              <View style={styles.shrinking}>
                <ScrollView {...scroll} keyboardShouldPersistTaps="handled" style={styles.body}>
                  {children}
                </ScrollView>
                {/* A sheet can fill the screen, so messages go between its title and its button. */}
                {!!header && <Floating style={styles.messages}>{floating}</Floating>}
              </View>
              {footer}
            </Animated.View>
            {/* After the panel, so that the focus starts there. */}
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          </View>
        </KeyboardAvoidingView>
        {!header && <FloatingTop>{floating}</FloatingTop>}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', paddingHorizontal: space.lg },
  panel: { zIndex: 1, width: '100%', flexShrink: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  shrinking: { flexShrink: 1 },
  messages: { justifyContent: 'flex-end', padding: space.sm },
  body: { flexGrow: 0 },
});
