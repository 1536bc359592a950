import { useState } from 'react';
import { View } from 'react-native';

import { getSegmentLength, getSegmentMidpoint, getSegmentNormal, type Segment } from '@/domain/geometry/segment';
import { formatFixed } from '@/i18n/numberFormat';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { PlanAnchor } from './PlanAnchor';
import { NumberSheet, type SubmitNumber } from '../ui/NumberSheet';
import { PressableScale } from '../ui/PressableScale';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

const PILL_HIT_SLOP = { top: 11, bottom: 11, left: 2, right: 2 };

interface DimensionProps {
  segment: Segment;
  /** Shifts the pill to the right of `segment` as seen on the screen, in points. */
  offset?: number;
  variant?: 'neutral' | 'accent' | 'danger';
  /** Makes the pill a button that opens a sheet to type the length. */
  input?: { label: string; onSubmit: SubmitNumber };
}

/** A pill with the length of `segment`, at its middle. `drawDimensionLine` draws the matching line. */
export function Dimension({ segment, offset = 0, variant = 'neutral', input }: DimensionProps) {
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const lengthM = getSegmentLength(segment);
  const normal = getSegmentNormal(segment);
  const pill = (
    <View style={[styles.pill, styles[variant]]}>
      <Text
        variant="captionStrong"
        color={variant === 'neutral' ? 'text' : 'onFill'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatFixed(lengthM)}
      </Text>
    </View>
  );
  return (
    <PlanAnchor
      point={getSegmentMidpoint(segment)}
      offsetX={normal.x * offset}
      offsetY={normal.y * offset}
      isInteractive={input !== undefined}
    >
      {input ? (
        <>
          <PressableScale
            aria-label={`${input.label}: ${formatFixed(lengthM)}`}
            hitSlop={PILL_HIT_SLOP}
            onPress={() => setIsTyping(true)}
          >
            {pill}
          </PressableScale>
          <NumberSheet {...input} isOpen={isTyping} value={lengthM} onClose={() => setIsTyping(false)} />
        </>
      ) : (
        pill
      )}
    </PlanAnchor>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: { paddingHorizontal: SPACING.sm - 2, paddingVertical: 1, borderRadius: RADII.sm, borderWidth: 1 },
  neutral: { borderColor: colors.outline, backgroundColor: colors.card },
  accent: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  danger: { borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
}));
