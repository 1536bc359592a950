import { View } from 'react-native';

import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

/** The bar at the top of a sheet or panel. */
export function DragHandle() {
  return <View style={useStyles().bar} />;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
}));
