import { useMemo } from 'react';

import { FindingList } from '@/components/review/FindingList';
import { Button } from '@/components/ui/Button';
import { DividedCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { reviewDesign } from '@/domain/checks/reviewDesign';
import { setStatus } from '@/domain/design/designProperties';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useShowInEditor } from '@/hooks/useShowInEditor';
import { useCatalogStore } from '@/stores/catalogStore';
import { applyEdit } from '@/stores/editorStore';
import type { Design } from '@/types/entities';

const changeStatus = (status: Design['status']) => applyEdit((design) => setStatus(design, status));

export function ReviewScreen() {
  const { t } = useLocale();
  const design = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  const review = useMemo(() => reviewDesign(design, catalog), [design, catalog]);
  const showInEditor = useShowInEditor();
  const hasRules = catalog?.planningRules !== undefined;

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} subtitle={design.name} />
      <ScreenScrollView>
        {review.totalCount === 0 && hasRules ? (
          <EmptyState
            icon="mdi:clipboard-check-outline"
            tone="success"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
          />
        ) : (
          <DividedCard>
            <ListRow
              icon="mdi:clipboard-text-outline"
              title={t('review.findingCount', { count: review.totalCount })}
              subtitle={t('review.disclaimer')}
            />
          </DividedCard>
        )}
        {!hasRules && <Notice tone="warning" icon="cloud-offline-outline" message={t('review.partial')} />}
        <FindingList design={design} review={review} onShow={showInEditor} />
      </ScreenScrollView>
      <ScreenFooter>
        {design.status === 'complete' ? (
          <Notice
            tone="success"
            icon="checkmark-circle"
            message={t('review.isComplete')}
            action={{ label: t('review.markDraft'), onPress: () => changeStatus('draft') }}
          />
        ) : (
          <Button
            label={t('review.markComplete')}
            icon="checkmark"
            variant={review.totalCount === 0 ? 'solid' : 'tinted'}
            onPress={() => changeStatus('complete')}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
