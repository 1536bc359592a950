import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';
import { Text } from './Text';

interface CheckboxRowProps {
  label: string;
  warning?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, warning, isChecked, onChange }: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      pressedScale={0.98}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'supportingText'}
      />
      <Column flex={1}>
        <Text variant="label">{label}</Text>
        {warning ? (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
