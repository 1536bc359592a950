import { useLocale } from '@/hooks/useLocale';
import { refreshCatalog, useCatalogStore } from '@/stores/catalogStore';
import { useNetworkStore } from '@/stores/networkStore';

import { Notice } from '../ui/Notice';

/** Says so when the models on screen are the cached ones, which may be out of date. */
export function GalleryNotice() {
  const { t } = useLocale();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const hasRefreshFailed = useCatalogStore((state) => state.status === 'failed');
  if (isOnline && !hasRefreshFailed) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={t(isOnline ? 'models.refreshFailed' : 'models.offline')}
      action={isOnline ? { label: t('common.retry'), onPress: refreshCatalog } : undefined}
    />
  );
}
