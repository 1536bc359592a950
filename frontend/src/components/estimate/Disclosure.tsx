import { Children, Fragment, isValidElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Divider } from '../ui/Card';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

export const CHEVRON_SIZE = 16;

interface DisclosureProps {
  header: ReactNode;
  isInitiallyExpanded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row that shows or hides the divided rows under it. */
export function Disclosure({ header, isInitiallyExpanded = false, contentStyle, children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <PressableScale
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {header}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} color="supportingText" />
      </PressableScale>
      {isExpanded && (
        <FadeIn style={contentStyle}>
          {Children.toArray(children)
            .filter(isValidElement)
            .map((child) => (
              <Fragment key={child.key}>
                <Divider />
                {child}
              </Fragment>
            ))}
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
