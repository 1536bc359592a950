import { View } from 'react-native';

import type { CameraMove } from '@/domain/scene/camera/moveCamera';
import { useLocale } from '@/hooks/useLocale';
import { createStyleHook } from '@/theme/theme';
import { LEFT_TO_RIGHT_STYLE, RADII, SHADOWS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { IconButton } from '../ui/IconButton';

const COLUMN_COUNT = 5;

/** Each button does what a short drag or pinch does. */
const BUTTONS = [
  { name: 'turnLeft', icon: 'mdi:arrow-u-left-top', move: { kind: 'orbit', x: 100, y: 0 } },
  { name: 'moveForward', icon: 'mdi:arrow-up', move: { kind: 'pan', x: 0, y: 50 } },
  { name: 'turnRight', icon: 'mdi:arrow-u-right-top', move: { kind: 'orbit', x: -100, y: 0 } },
  { name: 'tiltUp', icon: 'mdi:chevron-double-up', move: { kind: 'orbit', x: 0, y: 40 } },
  { name: 'zoomIn', icon: 'add', move: { kind: 'zoom', factor: 1.3 } },
  { name: 'moveLeft', icon: 'mdi:arrow-left', move: { kind: 'pan', x: 50, y: 0 } },
  { name: 'moveBack', icon: 'mdi:arrow-down', move: { kind: 'pan', x: 0, y: -50 } },
  { name: 'moveRight', icon: 'mdi:arrow-right', move: { kind: 'pan', x: -50, y: 0 } },
  { name: 'tiltDown', icon: 'mdi:chevron-double-down', move: { kind: 'orbit', x: 0, y: -40 } },
  { name: 'zoomOut', icon: 'remove', move: { kind: 'zoom', factor: 1 / 1.3 } },
] as const;

export function CameraButtons({ onMove }: { onMove: (move: CameraMove) => void }) {
  const { t } = useLocale();
  return (
    <View style={[useStyles().pad, LEFT_TO_RIGHT_STYLE]}>
      {BUTTONS.map(({ name, icon, move }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`scene.camera.${name}`)}
          variant="plain"
          onPress={() => onMove(move)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pad: {
    width: COLUMN_COUNT * TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.card,
    backgroundColor: colors.floating,
    boxShadow: SHADOWS.floating,
  },
}));
