import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message. With the "danger" tone it is announced as an alert. */
export function Notice({ message, tone, icon = 'alert-circle-outline', action }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <Row style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="detail"
        color={tone}
        style={[layoutStyles.fill, styles.message]}
      >
        {message}
      </Text>
      {action && (
        <PressableScale onPress={action.onPress} style={styles.action}>
          <Text
            variant="label"
            color={tone}
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.actionLabel, { backgroundColor: colors.card }]}
          >
            {action.label}
          </Text>
        </PressableScale>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  message: { paddingVertical: 10 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.sm, overflow: 'hidden' },
});
