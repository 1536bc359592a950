import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PressableScale } from '../ui/PressableScale';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AmountRowProps {
  title: string;
  amountText: string;
  detail?: string;
  warning?: string;
  isStrong?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A name over its calculation, with the result at the end. */
export function AmountRow({ title, amountText, detail, warning, isStrong, isSelected, onPress }: AmountRowProps) {
  const textProps = { variant: isStrong ? 'label' : 'detail', color: isSelected ? 'accent' : 'text' } as const;
  const content = (
    <>
      <Column flex={1}>
        <Text {...textProps}>{title}</Text>
        {detail ? (
          <Text variant="caption" color="supportingText">
            {detail}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="captionStrong" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
      <Text {...textProps}>{amountText}</Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <PressableScale aria-selected={isSelected} pressedScale={0.98} onPress={onPress} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
});
