import { createRange } from '@/domain/collections';
import { useLocale } from '@/hooks/useLocale';
import { refreshCatalog, useCatalogStore } from '@/stores/catalogStore';
import { RADII } from '@/theme/tokens';

import { useStartActions } from '../designs/useStartActions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const SKELETON_ROW_COUNT = 2;

function GallerySkeleton({ columnCount }: { columnCount: number }) {
  const { t } = useLocale();
  return (
    <Column gap="xl" accessible role="progressbar" aria-label={t('common.loading')}>
      {createRange(SKELETON_ROW_COUNT).map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {createRange(columnCount).map((columnIndex) => (
            <Column key={columnIndex} flex={1} gap="md">
              <Skeleton height={204} borderRadius={RADII.card} />
              <Row justify="space-between">
                <Skeleton height={20} width="40%" />
                <Skeleton height={20} width="30%" />
              </Row>
              <Skeleton height={14} width="70%" />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** What the gallery shows in place of cards: loading, nothing cached, nothing published, or no match. */
export function EmptyGallery({ columnCount, onClearFilter }: { columnCount: number; onClearFilter: () => void }) {
  const { t } = useLocale();
  const { startBlankDesign } = useStartActions();
  const models = useCatalogStore((state) => state.models);
  const isLoading = useCatalogStore((state) => state.status === 'loading');

  if (!models && isLoading) return <GallerySkeleton columnCount={columnCount} />;
  if (!models) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('models.notLoadedTitle')}
        message={t('models.notLoadedMessage')}
      >
        <Button label={t('common.retry')} onPress={refreshCatalog} />
      </EmptyState>
    );
  }
  if (models.length === 0) {
    return (
      <EmptyState icon="albums-outline" title={t('models.noModelsTitle')} message={t('models.noModelsMessage')}>
        <Button label={t('designs.newBlank')} icon="add" onPress={startBlankDesign} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="search-outline" title={t('models.noMatchTitle')} message={t('models.noMatchMessage')}>
      <Button label={t('models.filters.clear')} variant="tinted" onPress={onClearFilter} />
    </EmptyState>
  );
}
