import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import type { TabsProps } from './SegmentedTabs';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { size, space } from './tokens';
import { Touchable } from './Touchable';

/** The bar at the bottom of the app, for the navigator's `tabBar`. */
export function TabBar<Tab extends { value: string; label: string; icon: string }>({
  label,
  tabs,
  value,
  onChange,
}: TabsProps<Tab>): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: bottom, backgroundColor: colors.ground, borderColor: colors.line }]}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map((tab) => {
          const selected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              label={tab.label}
              aria-selected={selected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <View style={[styles.mark, selected && { backgroundColor: colors.accent }]} />
              <Icon path={tab.icon} color={selected ? 'text' : 'muted'} />
              <Text variant="overline" maxScale={1.3} color={selected ? 'text' : 'muted'}>
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.content },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: space.sm, borderRadius: 0 },
  mark: { width: size.target, height: 3, marginBottom: space.xs },
});
