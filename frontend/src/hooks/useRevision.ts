import { useEffect, useEffectEvent, useState } from 'react';

import { getSession } from '@/stores/authStore';
import type { Design } from '@/types/entities';

/** Loads one stored revision of a design. Returns null until it is loaded, and when that fails. */
export function useRevision(designId: string, revisionId: string | null, onError: (error: unknown) => void) {
  const [content, setContent] = useState<{ revisionId: string; design: Design | null } | null>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!revisionId) return;
    getSession()
      .syncEngine.repository.readRevision(designId, revisionId)
      .then((design) => setContent({ revisionId, design }), handleError);
  }, [designId, revisionId]);

  return content?.revisionId === revisionId ? content.design : null;
}
