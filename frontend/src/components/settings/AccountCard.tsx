import { useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { DividedCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AccountCard() {
  const { t } = useLocale();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <DividedCard>
        <ListRow
          icon="log-out-outline"
          tone="danger"
          title={t('settings.signOut')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount')}
          trailing={null}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </DividedCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
