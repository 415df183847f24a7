import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeSettings } from '@/store/settings/thunks';
import { textWidth } from '@/ui/fonts';
import { Text } from '@/ui/Text';
import { DEFAULT_COLORS } from '@/ui/theme';
import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { COLOR_ROLES, type ColorRole } from './colors';
import { HexField } from './HexField';
import { Swatches } from './Swatches';

/** One set of swatches serves all five colours, which keeps the preview in sight while any of them changes. */
export function ColorEditor(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [role, setRole] = useState<ColorRole>(COLOR_ROLES[0]);
  const value = useAppSelector((state) => state.settings[role.key].toUpperCase());
  const change = (color: string): void => void dispatch(changeSettings({ [role.key]: color }));

  const adjusted = value !== DEFAULT_COLORS[role.key] && value !== colors[role.drawn].toUpperCase();
  const hint = adjusted ? 'Drawn lighter or darker here, so that it stays readable' : 'Or type any color';
  return (
    <View style={styles.editor}>
      <View role="radiogroup" aria-label="Color to change" style={styles.roles}>
        {COLOR_ROLES.map((each) => (
          <Touchable
            key={each.key}
            role="radio"
            label={`${each.label} color`}
            aria-checked={each === role}
            onPress={() => setRole(each)}
            style={[styles.role, each === role && { backgroundColor: colors.well, borderColor: colors.text }]}
          >
            <View style={[styles.sample, { backgroundColor: colors[each.drawn] }]} />
            <Text variant="caption" color={each === role ? 'text' : 'muted'}>
              {each.label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Swatches of={role} value={value} onChange={change} />
      <HexField key={role.key} label={`${role.label} hex value`} value={value} hint={hint} onChange={change} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.lg, padding: space.lg },
  roles: { flexDirection: 'row', flexWrap: 'wrap' },
  role: {
    flexGrow: 1,
    flexBasis: textWidth(52),
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  sample: { width: space.lg, height: space.lg },
});
