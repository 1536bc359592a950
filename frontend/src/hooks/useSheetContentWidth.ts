import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';

/** The width between the gutters of a `Sheet`. */
export function useSheetContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}
