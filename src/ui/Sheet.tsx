import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { size, space } from './tokens';
import type { Action } from './tones';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Out of sight for now, as during a detour to another screen. */
  hidden?: boolean;
  /** Stays in view under the scrolling content. */
  action?: Action;
  children: ReactNode;
}

/** Open for as long as it is rendered. Its content has no padding, to suit rows. */
export function Sheet({ title, subtitle, onClose, hidden, action, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const header = (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="headline" maxScale={1.5}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" maxScale={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon={mdiClose} label="Close" onPress={onClose} />
      </View>
      <Divider />
    </>
  );
  const footer = action && (
    <>
      <Divider />
      <View style={styles.footer}>
        <Button {...action} />
      </View>
    </>
  );
  return (
    <Overlay
      label={title}
      onClose={onClose}
      hidden={hidden}
      docked={width <= size.content}
      maxWidth={size.content}
      header={header}
      footer={footer}
    >
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingVertical: space.md,
  },
  titles: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
