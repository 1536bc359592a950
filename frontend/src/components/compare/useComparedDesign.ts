import { useRevision } from '@/hooks/useRevision';
import { useRouteDesign } from '@/hooks/useRouteDesign';
import { useDesignSummary } from '@/stores/designsStore';
import { showStorageError } from '@/stores/storageErrors';
import type { Design } from '@/types/entities';

/** The customer's design or the model with the id `houseId`. Null while it loads, and when there is none. */
export function useComparedDesign(houseId = ''): Design | null {
  const storedDesign = useRevision(houseId, useDesignSummary(houseId)?.revisionId ?? null, showStorageError);
  return useRouteDesign(houseId) ?? storedDesign;
}
