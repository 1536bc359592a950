import { StyleSheet, View } from 'react-native';

import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useTheme } from '@/theme/theme';
import { RADII, SHADOWS } from '@/theme/tokens';
import type { Point } from '@/types/entities';

import { PlanAnchor } from '../canvas/PlanAnchor';
import { Text } from '../ui/Text';

interface CornerMarkerProps {
  point: Point;
  number: number;
  isActive?: boolean;
  isInvalid?: boolean;
  /** A corner that cannot be edited in this step. */
  isFixed?: boolean;
}

/** A plot corner with its number, by which fields and messages name the sides. */
export function CornerMarker({ point, number, isActive, isInvalid, isFixed }: CornerMarkerProps) {
  const { colors } = useTheme();
  const { plotLine } = usePlanPalette();
  const fill = (isInvalid && colors.dangerFill) || (isActive && colors.accentFill) || null;
  return (
    <PlanAnchor point={point}>
      <View
        style={[
          styles.marker,
          isFixed ? styles.fixed : styles.handle,
          { borderColor: fill ?? plotLine, backgroundColor: fill ?? colors.card },
        ]}
      >
        <Text variant="microStrong" color={fill ? 'onFill' : 'text'} allowFontScaling={false}>
          {number}
        </Text>
      </View>
    </PlanAnchor>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  handle: { width: 24, height: 24, borderWidth: 2.5, boxShadow: SHADOWS.floating },
  fixed: { width: 19, height: 19, borderWidth: 1 },
});
