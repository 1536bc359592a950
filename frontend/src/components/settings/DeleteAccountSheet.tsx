import { useState } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useNetworkStore } from '@/stores/networkStore';
import { deleteAccount } from '@/stores/sessionActions';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocale();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const [requestState, setRequestState] = useState<'idle' | 'sending' | 'failed'>('idle');

  function confirmDeletion(): void {
    setRequestState('sending');
    deleteAccount().catch(() => setRequestState('failed'));
  }

  return (
    <Sheet
      isOpen
      title={t('settings.deleteTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('settings.deleteConfirm')}
            variant="danger"
            isDisabled={!isOnline}
            isLoading={requestState === 'sending'}
            onPress={confirmDeletion}
          />
          <Button
            label={t('common.cancel')}
            variant="outlined"
            isDisabled={requestState === 'sending'}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="supportingText">{t('settings.deleteMessage')}</Text>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t('settings.deleteOffline')} />}
      {isOnline && requestState === 'failed' && <Notice tone="danger" message={t('settings.deleteFailed')} />}
    </Sheet>
  );
}
