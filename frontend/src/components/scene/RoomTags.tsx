import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraContext } from '@/domain/scene/camera/moveCamera';
import { placeRoomTags } from '@/domain/scene/camera/placeRoomTags';
import type { SceneCamera } from '@/domain/scene/camera/sceneCamera';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { createStyleHook } from '@/theme/theme';
import { LEFT_TO_RIGHT_STYLE, RADII, TYPOGRAPHY } from '@/theme/tokens';
import type { Room } from '@/types/entities';

import type { CameraStore } from './cameraStore';
import { Text } from '../ui/Text';

const IDLE_DELAY_MS = 150;
const CHARACTER_WIDTH = 7;
const TAG_PADDING = 6;
const MAX_TAG_WIDTH = 110;

/** Null while the camera moves. Native views cannot keep in step with GL frames. */
function useIdleCamera(cameraStore: CameraStore): SceneCamera | null {
  const [camera, setCamera] = useState<SceneCamera | null>(null);
  useEffect(() => {
    const startTimeout = () => setTimeout(() => setCamera(cameraStore.getCamera()), IDLE_DELAY_MS);
    let timeoutId = startTimeout();
    const unsubscribe = cameraStore.subscribe(() => {
      setCamera(null);
      clearTimeout(timeoutId);
      timeoutId = startTimeout();
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [cameraStore]);
  return camera;
}

/** The names of the rooms over a cutaway. Taps pass through to the rooms. */
export function RoomTags({ context, cameraStore }: { context: CameraContext; cameraStore: CameraStore }) {
  const styles = useStyles();
  const { getPartName } = getEstimateLabels(context.design, useLocale());
  const camera = useIdleCamera(cameraStore);
  if (!camera) return null;

  const getTagSize = (room: Room) => ({
    width: Math.min(MAX_TAG_WIDTH, getPartName(room.id).length * CHARACTER_WIDTH + 2 * TAG_PADDING),
    height: TYPOGRAPHY.microStrong.lineHeight,
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, LEFT_TO_RIGHT_STYLE]}>
      {placeRoomTags(context, camera, getTagSize).map(({ room, left, top }) => (
        <View key={room.id} style={[styles.anchor, { left: left - MAX_TAG_WIDTH / 2, top }]}>
          <View style={styles.tag}>
            <Text variant="microStrong" numberOfLines={1} allowFontScaling={false}>
              {getPartName(room.id)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { pointerEvents: 'none' },
  anchor: { position: 'absolute', width: MAX_TAG_WIDTH, alignItems: 'center' },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: TAG_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.floating,
    opacity: 0.88,
  },
}));
