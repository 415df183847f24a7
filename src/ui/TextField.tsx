import { useState, type ReactNode, type ComponentProps } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { opacity, radius, size, space } from './tokens';
import { typeProps } from './typography';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
  icon?: string;
}

export function TextField({ label, error, hint, icon, onFocus, onBlur, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const type = typeProps('body');
  const edge = focused ? colors.accent : colors.outline;
  return (
    <View style={styles.field}>
      <Text variant="overline" color={focused ? 'accentText' : 'muted'}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.well, borderColor: error ? colors.danger : edge },
          focused && styles.focused,
          rest.readOnly && styles.readOnly,
        ]}
      >
        {icon && <Icon path={icon} />}
        <TextInput
          {...type}
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[type.style, styles.input, { color: colors.text }]}
          {...rest}
        />
      </View>
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  // The padding gives up what the border gains, so that focus moves nothing.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  focused: { paddingBottom: 0, borderBottomWidth: 2 },
  readOnly: { opacity: opacity.disabled },
  input: { flex: 1, minWidth: 0, minHeight: size.target, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
