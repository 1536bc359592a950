import { MAX_DESIGN_COUNT } from '@/domain/design/constants';
import { playRejectionHaptic } from '@/services/haptics';
import { useDesignsStore } from '@/stores/designsStore';
import { showToast } from '@/stores/toastStore';

import { useLocale } from './useLocale';

export function useDesignLimit() {
  const { t } = useLocale();
  const isLimitReached = useDesignsStore((state) => state.summaries.length >= MAX_DESIGN_COUNT);
  const limitMessage = t('designs.limitReached', { maxCount: MAX_DESIGN_COUNT });

  /** Calls `startWork` if the user may add a design, and otherwise explains the limit. */
  function runWithinLimit(startWork: () => void): void {
    if (!isLimitReached) return startWork();
    playRejectionHaptic();
    showToast({ kind: 'error', message: limitMessage });
  }

  return { isLimitReached, limitMessage, runWithinLimit };
}
