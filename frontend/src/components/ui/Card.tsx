import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { PressableScale, type PressableScaleProps } from './PressableScale';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function PressableCard({ style, ...pressableProps }: PressableScaleProps) {
  const styles = useStyles();
  return <PressableScale pressedScale={0.98} {...pressableProps} style={[styles.card, style]} />;
}

/** A card with a divider between its children. */
export function DividedCard({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card {...viewProps} style={[styles.dividedCard, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.card, boxShadow: SHADOWS.card },
  dividedCard: { paddingVertical: SPACING.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
