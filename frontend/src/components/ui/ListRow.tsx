import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon tile. "danger" colours the title too. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column flex={1}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="supportingText">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale onPress={onPress} pressedScale={0.98} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="supportingText" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
});
