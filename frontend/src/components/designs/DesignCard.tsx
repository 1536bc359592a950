import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DESIGN_COUNT } from '@/domain/design/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocale } from '@/hooks/useLocale';
import { formatEditTime } from '@/i18n/formatEditTime';
import type { DesignSummary } from '@/stores/designsStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { CardTotal } from './CardTotal';
import { DesignThumbnail } from './DesignThumbnail';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const NO_BREAK_SPACE = '\u00A0';
const EDIT_TIME_REFRESH_MS = 30_000;

const SYNC_BADGES = {
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  conflict: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

const STATUS_TONES = { draft: 'neutral', complete: 'accent' } as const;

const CardContent = memo(function CardContent({ summary }: { summary: DesignSummary }) {
  const formatters = useLocale();
  const { t, formatArea } = formatters;
  const nowMs = useCurrentTime(EDIT_TIME_REFRESH_MS);
  const { bedroomCount, syncState, status, rejection } = summary;
  const facts = [formatArea(summary.builtAreaM2), t('common.floorCount', { count: summary.floors })];
  if (bedroomCount > 0) facts.push(t('common.bedroomCount', { count: bedroomCount }));

  return (
    <Column gap="sm">
      <Row gap="md" align="stretch">
        <DesignThumbnail summary={summary} />
        <Column flex={1} justify="space-between">
          <Text variant="subheading" numberOfLines={2} style={[layoutStyles.userText, styles.name]}>
            {summary.name}
          </Text>
          <Text variant="caption" color="supportingText">
            {facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `)}
          </Text>
          <CardTotal summary={summary} />
          <Row gap="xs" justify="space-between" isWrapping style={styles.footer}>
            <Row gap="xs">
              <Badge label={t(`sync.states.${syncState}`)} {...SYNC_BADGES[syncState]} />
              <Badge label={t(`designs.statuses.${status}`)} tone={STATUS_TONES[status]} />
            </Row>
            <Text variant="micro" color="supportingText">
              {formatEditTime(formatters, summary.updatedAt, nowMs)}
            </Text>
          </Row>
        </Column>
      </Row>
      {rejection && (
        <Notice tone="warning" message={t(`sync.rejections.${rejection}`, { maxCount: MAX_DESIGN_COUNT })} />
      )}
    </Column>
  );
});

interface DesignCardProps {
  summary: DesignSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function DesignCard({ summary, onPress, onOpenMenu }: DesignCardProps) {
  const { t } = useLocale();
  return (
    <View testID="design-card">
      <PressableCard onPress={onPress} style={styles.card}>
        <CardContent summary={summary} />
      </PressableCard>
      {/* Screen readers cannot reach a button inside another button. */}
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('designs.menu', { name: summary.name })}
          variant="plain"
          color="supportingText"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  name: { marginEnd: SPACING.xxl },
  footer: { marginTop: SPACING.xs },
  menu: { position: 'absolute', top: 2, end: SPACING.xs },
});
