import { View } from 'react-native';

import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Text } from '../ui/Text';

/** One line over the picture on what to do next. */
export function SceneHint({ message }: { message: string }) {
  return (
    <View style={useStyles().hint}>
      <Text variant="caption" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.floating,
    opacity: 0.9,
    pointerEvents: 'none',
  },
}));
