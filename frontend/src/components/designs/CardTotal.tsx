import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { reportError } from '@/services/platform/reportError';
import { useCatalogStore } from '@/stores/catalogStore';
import type { DesignSummary } from '@/stores/designsStore';
import { findCurrentTotal, updateDesignTotal } from '@/stores/designTotals';
import { TYPOGRAPHY } from '@/theme/tokens';

import { TotalText } from './TotalText';
import { Skeleton } from '../ui/Skeleton';

/** Shows the cached total, and prices the design again when it or the catalogue has changed since. */
export function CardTotal({ summary }: { summary: DesignSummary }) {
  const { id, revisionId } = summary;
  const catalogRevisionId = useCatalogStore((state) => state.catalogRevisionId);
  const [failedRevisionId, setFailedRevisionId] = useState<string | null>(null);
  const total = findCurrentTotal(summary, catalogRevisionId);
  const needsUpdate = useIsFocused() && !total;

  useEffect(() => {
    if (!needsUpdate || !catalogRevisionId) return;
    updateDesignTotal(id, revisionId).catch((error: unknown) => {
      reportError(error);
      setFailedRevisionId(revisionId);
    });
  }, [id, revisionId, catalogRevisionId, needsUpdate]);

  const isCalculating = !total && catalogRevisionId !== null && failedRevisionId !== revisionId;
  return isCalculating ? <Skeleton width={120} height={TYPOGRAPHY.heading.lineHeight} /> : <TotalText total={total} />;
}
