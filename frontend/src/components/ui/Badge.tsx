import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="microStrong" color={tone} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.control },
});
