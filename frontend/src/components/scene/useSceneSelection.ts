import { useMemo, useState } from 'react';

import { findTargetSurface } from '@/domain/design/finishes/finishScopes';
import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { resolveView, type ViewRequest } from '@/domain/scene/sceneView';
import type { Design } from '@/types/entities';

/** The view and the selected surface, both resolved against the current `design`. */
export function useSceneSelection(design: Design, initialFloor: number) {
  const [request, setRequest] = useState<ViewRequest>({ mode: 'outside', floor: initialFloor });
  const [selection, setSelection] = useState<{ surface: MeasuredSurface; design: Design } | null>(null);
  const view = useMemo(() => resolveView(design, request), [design, request]);
  const selectedSurface = useMemo(() => {
    if (!selection) return null;
    return selection.design === design ? selection.surface : (findTargetSurface(design, selection.surface) ?? null);
  }, [design, selection]);

  return {
    view,
    selectedSurface,
    selectSurface: (surface: MeasuredSurface | null) => setSelection(surface && { surface, design }),
    showView(nextRequest: ViewRequest) {
      setSelection(null);
      setRequest(nextRequest);
    },
  };
}
