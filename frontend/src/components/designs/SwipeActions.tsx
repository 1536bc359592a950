import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import type { DesignActions } from './useDesignActions';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SWIPE_ACTION_NAMES = ['rename', 'duplicate', 'delete'] as const;
const BUTTON_WIDTH = 72;

export const SWIPE_ACTIONS_WIDTH = SWIPE_ACTION_NAMES.length * (BUTTON_WIDTH + SPACING.sm);

interface SwipeActionsProps {
  /** Null while the card covers the buttons, which keeps them from screen readers. */
  actions: ReturnType<DesignActions['getActions']> | null;
  onActionPressed: () => void;
}

/** The buttons that a swipe reveals at the end of a card. */
export function SwipeActions({ actions, onActionPressed }: SwipeActionsProps) {
  const { colors } = useTheme();
  if (!actions) return null;
  return (
    <Row flex={1} align="stretch" justify="flex-end">
      {SWIPE_ACTION_NAMES.map((actionName) => {
        const { title, icon, tone, onPress } = actions[actionName];
        return (
          <PressableScale
            key={actionName}
            aria-label={title}
            onPress={() => {
              onActionPressed();
              onPress();
            }}
            style={[styles.button, { backgroundColor: colors[`${tone}Tint`] }]}
          >
            <Icon name={icon} color={tone} />
            <Text variant="microStrong" color={tone} isCentered maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.card,
  },
});
