import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

export function createTheme(isDark: boolean, isReduceMotionEnabled: boolean) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: { ...base.colors, ...(isDark ? darkColors : lightColors) },
    animation: { scale: isReduceMotionEnabled ? 0 : 1 },
    isReduceMotionEnabled,
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export const useAppTheme = () => useTheme<AppTheme>();
