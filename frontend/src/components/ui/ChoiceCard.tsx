import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** The space that the selection ring takes on each side of the picture. */
export const CHOICE_RING_WIDTH = 4;

interface ChoiceCardProps {
  title: string;
  titleLineCount?: number;
  /** `width` - 2 × CHOICE_RING_WIDTH wide. */
  picture: ReactNode;
  width: number;
  isSelected: boolean;
  onPress: () => void;
  /** Lines under the title, such as a size and a price. */
  children?: ReactNode;
}

export function ChoiceCard({
  title,
  titleLineCount = 2,
  picture,
  width,
  isSelected,
  onPress,
  children,
}: ChoiceCardProps) {
  const styles = useStyles();
  return (
    <PressableScale role="radio" aria-checked={isSelected} onPress={onPress} style={{ width }}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.picture}>{picture}</View>
        {isSelected && (
          <View style={styles.checkDisc}>
            <Icon name="checkmark" size={15} color="onFill" />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="captionStrong" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {children}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: {
    padding: CHOICE_RING_WIDTH / 2,
    borderWidth: CHOICE_RING_WIDTH / 2,
    borderColor: 'transparent',
    borderRadius: RADII.control + CHOICE_RING_WIDTH,
  },
  selectedRing: { borderColor: colors.accentFill },
  picture: { overflow: 'hidden', borderRadius: RADII.control, backgroundColor: colors.inset },
  checkDisc: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
  caption: { paddingHorizontal: CHOICE_RING_WIDTH, paddingTop: 2 },
}));
