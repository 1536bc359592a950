import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Text } from '../ui/Text';

/** One line over the picture on what to do next. */
export function SceneHint({ message }: { message: string }) {
  const styles = useStyles();
  const alignSelf = useIsWideLayout() ? 'flex-start' : 'center';
  return (
    <View style={[styles.hint, { alignSelf }]}>
      <Text variant="caption" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.floating,
    opacity: 0.9,
    pointerEvents: 'none',
  },
}));
