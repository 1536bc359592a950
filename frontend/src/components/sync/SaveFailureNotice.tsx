import { useLocale } from '@/hooks/useLocale';
import { flushAutosave } from '@/stores/designsStore';

import { Notice } from '../ui/Notice';

export function SaveFailureNotice() {
  const { t } = useLocale();
  return (
    <Notice
      tone="danger"
      message={t('sync.saveFailed')}
      action={{ label: t('common.retry'), onPress: flushAutosave }}
    />
  );
}
