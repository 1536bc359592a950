import { useLocale } from '@/hooks/useLocale';
import { refreshCatalog, useCatalogStore } from '@/stores/catalogStore';

import { Notice } from '../../ui/Notice';

/** Replaces the controls that need the catalogue, until this phone has loaded it once. */
export function NoPricesNotice() {
  const { t } = useLocale();
  const isLoading = useCatalogStore((state) => state.status === 'loading');
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={t('common.noPrices')}
      action={isLoading ? undefined : { label: t('common.retry'), onPress: () => void refreshCatalog() }}
    />
  );
}
