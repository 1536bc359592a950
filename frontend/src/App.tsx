import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LocaleProvider } from '@/hooks/useLocale';
import { AppNavigation } from '@/navigation/AppNavigation';
import { useAuthStore } from '@/stores/authStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { startApp } from '@/stores/startApp';
import { FONT_SOURCES } from '@/theme/fonts';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/theme';

void preventAutoHideAsync();

/** The entry point calls `setAppServices` before it renders this. */
export function App() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useAuthStore((state) => state.status !== 'restoring');
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => startApp(), []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <LocaleProvider>
            <ErrorBoundary>
              <AppNavigation />
            </ErrorBoundary>
          </LocaleProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
