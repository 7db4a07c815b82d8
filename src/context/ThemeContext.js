import { StatusBar } from 'expo-status-bar';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../styles/palettes.js';

const THEMES = {
  light: { colorScheme: 'light', colors: PALETTES.light },
  dark: { colorScheme: 'dark', colors: PALETTES.dark },
};

const ThemeContext = createContext(THEMES.light);

/** `preference` is `system`, `light` or `dark`. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet, built once for each theme. */
export function createThemedStyles(defineStyles) {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
