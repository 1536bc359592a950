import { createStyleHook } from '@/theme/theme';
import { RADII, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Stack';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** "checkbox" for a chip that toggles on its own. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <PressableScale role={role} aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <Row gap="xs" justify="center" style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
