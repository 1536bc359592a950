import { useLocale } from '@/hooks/useLocale';
import { refreshCatalog, useCatalogStore } from '@/stores/catalogStore';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoPricesState() {
  const { t } = useLocale();
  const isLoading = useCatalogStore((state) => state.status === 'loading');
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.noPrices')}
      message={t('estimate.noPricesMessage')}
    >
      <Button label={t('common.retry')} variant="tinted" isLoading={isLoading} onPress={refreshCatalog} />
    </EmptyState>
  );
}
