import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { ToastHost } from '../components/common/ToastHost';
import { LastTouchContext } from '../context/LastTouchContext';
import { useServices } from '../context/ServicesContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { CrashScreen } from '../screens/CrashScreen';
import { createTheme } from '../theme/theme';
import { FONT_ASSETS } from '../theme/typography';
import { RootNavigator } from './RootNavigator';

/** Starts the app and surrounds the navigator with the theme, toasts and error boundary. */
export function AppShell() {
  useAppLifecycle();
  const { device } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const lastTouchRef = useRef(null);
  const isDark = useColorScheme() === 'dark';
  const isReduceMotionEnabled = useReduceMotion();
  const theme = useMemo(
    () => createTheme(isDark, isReduceMotionEnabled),
    [isDark, isReduceMotionEnabled],
  );

  // PaperProvider would overwrite the theme's animation scale, so its ThemeProvider is used alone.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="auto" />
      <LastTouchContext value={lastTouchRef}>
        <ToastHost>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={device.hideSplashScreen}>
            {(areFontsLoaded || fontError) && <RootNavigator />}
          </ErrorBoundary>
        </ToastHost>
      </LastTouchContext>
    </ThemeProvider>
  );
}
