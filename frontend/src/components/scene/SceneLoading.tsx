import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SCENE_COLORS } from '@/theme/sceneColors';
import { useTheme } from '@/theme/theme';

/** The sky, until the first frame is drawn. */
export function SceneLoading() {
  const { isDark, colors } = useTheme();
  const { zenith, horizon, haze } = SCENE_COLORS[isDark ? 'dark' : 'light'];
  return (
    <LinearGradient colors={[zenith, horizon, haze]} style={[StyleSheet.absoluteFill, styles.sky]}>
      <ActivityIndicator size="large" color={colors.accent} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { justifyContent: 'center' },
});
