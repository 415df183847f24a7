import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Scheme } from './palette';
import { createTheme, DEFAULT_COLORS, type Theme, type UserColors } from './theme';

const ThemeContext = createContext({ theme: createTheme('dark', DEFAULT_COLORS), user: DEFAULT_COLORS });

interface Props {
  /** Without it, those of the provider above, or the defaults. */
  colors?: UserColors;
  /** Without it, the system's light or dark. "night" is the near-black ringing theme. */
  scheme?: Scheme;
  children: ReactNode;
}

export function ThemeProvider({ colors, scheme, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const inherited = useContext(ThemeContext).user;
  const { themeColor, nameColor, daysColor, timeColor, ampmColor } = colors ?? inherited;
  const shown = scheme ?? system;
  const value = useMemo(() => {
    const user = { themeColor, nameColor, daysColor, timeColor, ampmColor };
    return { theme: createTheme(shown, user), user };
  }, [shown, themeColor, nameColor, daysColor, timeColor, ampmColor]);
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext).theme;
}
