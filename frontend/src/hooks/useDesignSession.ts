import { useEffect, useState } from 'react';

import { reportError } from '@/services/platform/reportError';
import { loadDesign } from '@/stores/designsStore';
import { closeDesign, openDesign, useEditorStore } from '@/stores/editorStore';

/** Keeps the stored design `designId` open in the editor store while the caller is mounted. */
export function useDesignSession(designId: string) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const isOpen = useEditorStore((state) => state.design?.id === designId);

  useEffect(() => {
    let isMounted = true;
    loadDesign(designId).then(
      (design) => {
        if (isMounted) openDesign(design);
      },
      (error: unknown) => {
        reportError(error);
        setFailedAttemptCount(attemptCount);
      },
    );
    return () => {
      isMounted = false;
      if (useEditorStore.getState().design?.id === designId) closeDesign();
    };
  }, [designId, attemptCount]);

  return { isOpen, hasFailed: failedAttemptCount === attemptCount, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
