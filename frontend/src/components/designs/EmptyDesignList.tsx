import { StyleSheet, useWindowDimensions } from 'react-native';

import { createRange } from '@/domain/collections';
import { useLocale } from '@/hooks/useLocale';
import { loadDesignList, useDesignsStore } from '@/stores/designsStore';
import { RADII, SPACING } from '@/theme/tokens';

import { THUMBNAIL_WIDTH } from './DesignThumbnail';
import { HeroPicture } from './HeroPicture';
import { useStartActions } from './useStartActions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const SKELETON_CARD_COUNT = 4;
const PICTURE_HEIGHT_RATIO = 0.26;
/** In a shorter window the picture would push the buttons off the screen. */
const MIN_HEIGHT_FOR_PICTURE = 560;

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Skeleton width={THUMBNAIL_WIDTH} height={THUMBNAIL_WIDTH} borderRadius={RADII.control} />
        <Column flex={1} gap="md">
          <Skeleton width="55%" height={18} />
          <Skeleton width="85%" height={12} />
          <Skeleton width="45%" height={22} />
        </Column>
      </Row>
    </Card>
  );
}

/** What My Designs shows in place of cards: loading, a storage failure, or no designs yet. */
export function EmptyDesignList() {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const { startBlankDesign, startFromModel } = useStartActions();
  const status = useDesignsStore((state) => state.status);
  // On a new phone the designs are still on the server, and "No designs yet" would be untrue.
  const isAwaitingDownload = useDesignsStore((state) => state.syncOutcome === null);

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('designs.loadFailedTitle')}
        message={t('designs.loadFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={loadDesignList} />
      </EmptyState>
    );
  }
  if (status === 'loading' || isAwaitingDownload) {
    return (
      <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
        {createRange(SKELETON_CARD_COUNT).map((index) => (
          <CardSkeleton key={index} />
        ))}
      </Column>
    );
  }
  return (
    <EmptyState
      illustration={
        height >= MIN_HEIGHT_FOR_PICTURE && (
          <HeroPicture style={[styles.picture, { height: height * PICTURE_HEIGHT_RATIO }]} />
        )
      }
      title={t('designs.emptyTitle')}
      message={t('designs.emptyMessage')}
    >
      <Button label={t('designs.newBlank')} icon="add" onPress={startBlankDesign} />
      <Button label={t('designs.startFromModel')} icon="albums-outline" variant="tinted" onPress={startFromModel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md }, picture: { alignSelf: 'stretch' } });
