import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CompareScreen } from '@/screens/CompareScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { EstimateScreen } from '@/screens/EstimateScreen';
import { FitToBudgetScreen } from '@/screens/FitToBudgetScreen';
import { ModelPreviewScreen } from '@/screens/ModelPreviewScreen';
import { PlotScreen } from '@/screens/PlotScreen';
import { ReviewScreen } from '@/screens/ReviewScreen';
import type { SceneScreen } from '@/screens/SceneScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { useAuthStore } from '@/stores/authStore';

import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

// The back swipe would compete with drags on a canvas.
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false };

function loadSceneScreen(): typeof SceneScreen {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluates three on first use, not at start-up.
  return require('@/screens/SceneScreen').SceneScreen;
}

export function RootNavigator() {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Estimate" component={EstimateScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="FitToBudget" component={FitToBudgetScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Group screenOptions={CANVAS_SCREEN_OPTIONS}>
            <Stack.Screen name="Plot" component={PlotScreen} />
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="Scene" getComponent={loadSceneScreen} />
            <Stack.Screen name="ModelPreview" component={ModelPreviewScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
