import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

export interface TabsProps<Tab extends { value: string }> {
  label: string;
  tabs: readonly Tab[];
  value: Tab['value'];
  onChange: (value: Tab['value']) => void;
}

export function SegmentedTabs<Tab extends { value: string; label: string }>({
  label,
  tabs,
  value,
  onChange,
}: TabsProps<Tab>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, { backgroundColor: colors.card }]}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        const ink = selected ? 'onInverse' : 'muted';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            label={tab.label}
            aria-selected={selected}
            ink={ink}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && { backgroundColor: colors.inverse }]}
          >
            <Text variant="label" maxScale={1.5} color={ink} center>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', padding: 2, borderRadius: radius.card },
  tab: { flex: 1, paddingHorizontal: space.xs },
});
