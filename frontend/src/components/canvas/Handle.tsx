import { View } from 'react-native';

import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS } from '@/theme/tokens';
import type { Point } from '@/types/entities';

import { PlanAnchor } from './PlanAnchor';

interface HandleProps {
  point: Point;
  isActive?: boolean;
  isInvalid?: boolean;
}

/** Marks a point that can be dragged. The tool does the hit test. */
export function Handle({ point, isActive, isInvalid }: HandleProps) {
  const styles = useStyles();
  return (
    <PlanAnchor point={point}>
      <View style={[styles.handle, isActive && styles.active, isInvalid && styles.invalid]} />
    </PlanAnchor>
  );
}

const useStyles = createStyleHook((colors) => ({
  handle: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.accentFill,
    backgroundColor: colors.onFill,
    boxShadow: SHADOWS.floating,
  },
  active: { borderColor: colors.onFill, backgroundColor: colors.accentFill },
  invalid: { borderColor: colors.dangerFill },
}));
