import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MAX_DESIGN_COUNT } from '@/domain/design/constants';
import { useDesignLimit } from '@/hooks/useDesignLimit';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { useAuthStore } from '@/stores/authStore';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { useStartActions } from './useStartActions';
import { SyncNotices } from '../sync/SyncNotices';
import { PressableCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { LargeHeader } from '../ui/ScreenHeader';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface StartCardProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function StartCard({ label, icon, tone, onPress }: StartCardProps) {
  const isWideLayout = useIsWideLayout();
  return (
    <PressableCard
      aria-label={label}
      onPress={onPress}
      style={[styles.startCard, isWideLayout && styles.wideStartCard]}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="label">{label}</Text>
    </PressableCard>
  );
}

export function DesignListHeader({ designCount }: { designCount: number }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isLimitReached, limitMessage } = useDesignLimit();
  const { startBlankDesign, startFromModel } = useStartActions();
  const name = useAuthStore((state) => state.user?.displayName);
  const hasDesigns = designCount > 0;
  const greeting = name
    ? t('designs.welcomeName', { name })
    : t(hasDesigns ? 'designs.welcomeBack' : 'designs.welcome');

  return (
    <Column gap="md">
      <LargeHeader title={t('designs.title')} subtitle={greeting}>
        {hasDesigns && (
          <IconButton
            icon="mdi:compare-horizontal"
            label={t('designs.compare')}
            onPress={() => navigation.navigate('Compare')}
          />
        )}
      </LargeHeader>
      <SyncNotices />
      {isLimitReached && <Notice tone="warning" message={limitMessage} />}
      {hasDesigns && (
        <>
          <Row gap="md" align="stretch">
            <StartCard label={t('designs.newBlank')} icon="add" tone="accent" onPress={startBlankDesign} />
            <StartCard
              label={t('designs.startFromModel')}
              icon="albums-outline"
              tone="violet"
              onPress={startFromModel}
            />
          </Row>
          <Row justify="space-between" style={styles.sectionHeader}>
            <Text role="heading" variant="heading">
              {t('designs.recent')}
            </Text>
            <Text variant="caption" color="supportingText">
              {t('designs.usage', { designCount, maxCount: MAX_DESIGN_COUNT })}
            </Text>
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  startCard: { flex: 1, gap: SPACING.sm, padding: 14 },
  wideStartCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  sectionHeader: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
