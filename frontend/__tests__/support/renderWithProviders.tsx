import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { LocaleProvider } from '@/hooks/useLocale';

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen, with sheets, toasts and an empty editor to return to. */
export function renderWithProviders(element) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <NavigationContainer>
          <PortalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
              <Stack.Screen name="Editor">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </PortalProvider>
          <ToastHost />
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
    { wrapper: LocaleProvider },
  );
}
