import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BehindSheets } from '@/components/ui/Sheet';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLocale } from '@/hooks/useLocale';
import { dismissPassiveToast } from '@/stores/toastStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';

import { RootNavigator } from './RootNavigator';

/** The screens, with the sheets and toasts that show over them. */
export function AppNavigation() {
  const { colors, isDark } = useTheme();
  // I18nManager.forceRTL needs a restart, so the direction comes from state.
  const direction = useLocale().isRtl ? 'rtl' : 'ltr';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer direction={direction} theme={navigationTheme}>
      {/* One view keeps every screen, panel and sheet above the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        onTouchStart={dismissPassiveToast}
        style={[layoutStyles.fill, { direction, backgroundColor: colors.card }]}
      >
        {/* Insets are relative to their provider, so this one has no bottom inset above the keyboard. */}
        <SafeAreaProvider>
          <PortalProvider>
            <BehindSheets>
              <RootNavigator />
            </BehindSheets>
          </PortalProvider>
          <ToastHost />
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </NavigationContainer>
  );
}
