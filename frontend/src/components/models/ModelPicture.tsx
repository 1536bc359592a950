import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getCyclicItem } from '@/domain/collections';
import { getMediaUrl } from '@/services/api/mediaUrl';
import { useCatalogStore } from '@/stores/catalogStore';
import { MODEL_BACKDROPS } from '@/theme/modelColors';
import { useTheme } from '@/theme/theme';
import type { ModelDesign } from '@/types/entities';

import { Icon } from '../ui/Icon';

/** The exterior of `model` in front of a sky. `style` gives the size. A missing image shows a house icon. */
export function ModelPicture({ model, style }: { model: ModelDesign; style: StyleProp<ViewStyle> }) {
  const { isDark } = useTheme();
  const modelIndex = useCatalogStore((state) => state.models?.indexOf(model) ?? 0);
  const status = useCatalogStore((state) => state.status);
  // A failure lasts until the next refresh changes `status`, so the image loads once the phone is online again.
  const [statusAtFailure, setStatusAtFailure] = useState<typeof status | null>(null);

  return (
    <LinearGradient
      aria-hidden
      colors={getCyclicItem(MODEL_BACKDROPS[isDark ? 'dark' : 'light'], modelIndex)}
      style={[styles.backdrop, style]}
    >
      {model.imageKey && statusAtFailure !== status ? (
        <Image
          testID="model-image"
          source={getMediaUrl(model.imageKey)}
          contentFit="contain"
          onLoad={() => setStatusAtFailure(null)}
          onError={() => setStatusAtFailure(status)}
          style={styles.image}
        />
      ) : (
        <Icon name="home-outline" size={40} color="supportingText" />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', top: '5%', right: '4%', bottom: '4%', left: '4%' },
});
