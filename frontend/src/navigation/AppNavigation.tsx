import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { Column } from '@/components/ui/Stack';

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
      <KeyboardAvoidingView behavior="padding" style={[layoutStyles.fill, { direction, backgroundColor: colors.card }]}>
        <Column flex={1}>
          <PortalProvider>
            <RootNavigator />
          </PortalProvider>
          <ToastHost />
        </Column>
      </KeyboardAvoidingView>
    </NavigationContainer>
  );
}
