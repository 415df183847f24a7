import { mdiCheck } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkOn } from '@/ui/contrast';
import { Glyph } from '@/ui/Glyph';
import { SWATCHES } from '@/ui/swatches';
import { createTheme, DEFAULT_COLORS } from '@/ui/theme';
import { useTheme } from '@/ui/ThemeProvider';
import { size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import type { ColorRole } from './colors';

interface Props {
  of: ColorRole;
  value: string;
  onChange: (color: string) => void;
}

const PER_ROW = 5;

export function Swatches({ of, value, onChange }: Props): ReactNode {
  const { scheme } = useTheme();
  const swatches = [
    // A default text colour stands for the theme's own ink, so its swatch shows that.
    { label: 'Default', color: DEFAULT_COLORS[of.key], fill: createTheme(scheme, DEFAULT_COLORS).colors[of.drawn] },
    ...SWATCHES.map((swatch) => ({ ...swatch, fill: swatch.color })),
  ];
  return (
    <View role="radiogroup" aria-label={`Swatches for ${of.label}`} style={styles.grid}>
      {[swatches.slice(0, PER_ROW), swatches.slice(PER_ROW)].map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ label, color, fill }) => (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: fill }]}
            >
              {color === value && (
                <View aria-hidden>
                  <Glyph path={mdiCheck} fill={inkOn(fill)} size={size.icon} />
                </View>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  swatch: { flex: 1, alignItems: 'center' },
});
