import '@/config/polyfills';

import { App } from '@/App';
import { setAppServices } from '@/services/platform/appServices';
import { deviceServices } from '@/services/platform/deviceServices';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

import { browserServices } from './standIns/browserServices';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { suppressRetargetedClicks } from './suppressRetargetedClicks';

const SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '4000';

/** react-native-web mirrors start and end styles from the `dir` attribute, not from the `direction` style. */
function BrowserApp() {
  const directionProps = { dir: usePreferencesStore((state) => state.locale === 'ar') ? 'rtl' : 'ltr' };
  return (
    <View style={layoutStyles.fill} {...directionProps}>
      <App />
    </View>
  );
}

if (Platform.OS === 'web') {
  // Each end-to-end test passes the address of its own server.
  const apiUrl = new URLSearchParams(location.search).get('apiUrl') ?? `http://${location.hostname}:${SERVER_PORT}`;
  setAppServices({ ...browserServices, apiUrl, crashReporter: consoleCrashReporter });
  suppressRetargetedClicks();
  registerRootComponent(BrowserApp);
} else {
  // On a phone, localhost is the phone. The server runs on the computer that serves the bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0];
  setAppServices({
    ...deviceServices,
    apiUrl: `http://${hostname}:${SERVER_PORT}`,
    crashReporter: consoleCrashReporter,
  });
  registerRootComponent(App);
}
