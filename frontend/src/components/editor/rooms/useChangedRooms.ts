import { useMemo } from 'react';

import { findChangedRooms } from '@/domain/design/rooms/findChangedRooms';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';
import type { Room } from '@/types/entities';

/** The other rooms that changed size when the last edit resized the selected room. */
export function useChangedRooms(): Room[] {
  const design = useCommittedDesign();
  const previousDesign = useEditorStore((state) => state.previousDesign);
  const roomId = useEditorStore(({ selection }) => (selection?.kind === 'room' ? selection.id : null));
  return useMemo(() => {
    const rooms = previousDesign && roomId ? findChangedRooms(previousDesign, design).map(({ after }) => after) : [];
    return rooms.some(({ id }) => id === roomId) ? rooms.filter(({ id }) => id !== roomId) : [];
  }, [design, previousDesign, roomId]);
}
