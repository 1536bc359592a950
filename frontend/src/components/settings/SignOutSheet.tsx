import { useEffect, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useDesignsStore } from '@/stores/designsStore';
import { signOut, syncDesigns } from '@/stores/sessionActions';

import { SaveFailureNotice } from '../sync/SaveFailureNotice';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Tries to sync when it opens, and warns about the edits that remain. */
export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocale();
  const unsyncedCount = useDesignsStore((state) => state.unsyncedCount);
  const saveState = useDesignsStore((state) => state.saveState);
  const [hasTriedSync, setHasTriedSync] = useState(false);
  useEffect(() => void syncDesigns().then(() => setHasTriedSync(true)), []);

  const isFullySynced = unsyncedCount === 0 && saveState === 'saved';
  const needsWarning = !isFullySynced && hasTriedSync;

  function getMessage(): string {
    if (isFullySynced) return t('settings.signOutMessage');
    if (!hasTriedSync) return t('settings.signOutSyncing');
    return saveState === 'failed'
      ? t('settings.signOutUnsaved')
      : t('settings.signOutUnsynced', { count: unsyncedCount });
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('settings.signOutTitle')}
      message={getMessage()}
      confirmLabel={t(needsWarning ? 'settings.signOutAnyway' : 'settings.signOut')}
      isDestructive={needsWarning}
      isLoading={!isFullySynced && !hasTriedSync}
      onConfirm={signOut}
      onClose={onClose}
    >
      {saveState === 'failed' && <SaveFailureNotice />}
    </ConfirmSheet>
  );
}
