import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SceneColors } from '@/theme/sceneColors';
import { useTheme } from '@/theme/theme';

/** The sky, until the first frame is drawn. */
export function SceneLoading({ colors: { zenith, horizon, haze } }: { colors: SceneColors }) {
  return (
    <LinearGradient colors={[zenith, horizon, haze]} style={[StyleSheet.absoluteFill, styles.sky]}>
      <ActivityIndicator size="large" color={useTheme().colors.accent} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { justifyContent: 'center' },
});
