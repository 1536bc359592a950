import type { ComponentProps } from 'react';

import { getSegmentMidpoint } from '@/domain/geometry/segment';
import { useEditorView } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';

import { RoomLabels } from '../canvas/RoomLabels';

/** The current floor's room labels. They follow a drag and avoid its measurements. */
export function LiveRoomLabels({
  pillPoints,
  ...options
}: Omit<ComponentProps<typeof RoomLabels>, 'design' | 'floor'>) {
  const { design, floor } = useEditorView();
  const measurements = useEditorStore((state) => state.preview?.measurements);
  return (
    <RoomLabels
      design={design}
      floor={floor}
      pillPoints={measurements?.map(getSegmentMidpoint) ?? pillPoints}
      {...options}
    />
  );
}
