import { useLocale } from '@/hooks/useLocale';
import { restoreUnreadableDesigns } from '@/stores/designActions';
import { useDesignsStore } from '@/stores/designsStore';
import { useNetworkStore } from '@/stores/networkStore';
import { syncAllData } from '@/stores/sessionActions';

import { SaveFailureNotice } from './SaveFailureNotice';
import { Notice } from '../ui/Notice';

function ConnectionNotice() {
  const { t } = useLocale();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const syncOutcome = useDesignsStore((state) => state.syncOutcome);
  const action = { label: t('common.retry'), onPress: syncAllData };

  if (syncOutcome === 'storageFailed')
    return <Notice tone="danger" message={t('sync.storageFailed')} action={action} />;
  if (!isOnline) return <Notice tone="warning" icon="cloud-offline-outline" message={t('common.offline')} />;
  if (syncOutcome !== 'serverFailed') return null;
  return <Notice tone="warning" icon="cloud-offline-outline" message={t('sync.serverFailed')} action={action} />;
}

/** Whatever keeps the designs from being saved, opened or synced. */
export function SyncNotices() {
  const { t } = useLocale();
  const hasSaveFailed = useDesignsStore((state) => state.saveState === 'failed');
  const unreadableCount = useDesignsStore((state) => state.unreadableCount);
  return (
    <>
      {hasSaveFailed ? <SaveFailureNotice /> : <ConnectionNotice />}
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          message={t('sync.unreadable', { count: unreadableCount })}
          action={{ label: t('sync.restore'), onPress: restoreUnreadableDesigns }}
        />
      )}
    </>
  );
}
