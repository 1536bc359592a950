import { useState } from 'react';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { getOpenDesign, useEditorStore } from '@/stores/editorStore';
import type { Design } from '@/types/entities';

/** The open design as last committed. It does not change during a drag. */
export function useCommittedDesign(): Design {
  // A sheet unmounts one render after its screen, when the design may already be closed.
  const [initialDesign] = useState(getOpenDesign);
  return useEditorStore((state) => state.design) ?? initialDesign;
}

/** What the editor shows now. During a drag `design` is the preview, so the caller renders on every step. */
export function useEditorView() {
  const committedDesign = useCommittedDesign();
  const design = useEditorStore((state) => state.preview?.design) ?? committedDesign;
  const floor = useEditorStore((state) => state.floor);
  const selection = useEditorStore((state) => state.selection);
  return { design, floor, selection, layout: getFloorLayout(design, floor) };
}

/** The current floor as last committed. */
export function useCommittedLayout() {
  const floor = useEditorStore((state) => state.floor);
  return getFloorLayout(useCommittedDesign(), floor);
}

export function useHasPreview(): boolean {
  return useEditorStore((state) => state.preview !== null);
}
