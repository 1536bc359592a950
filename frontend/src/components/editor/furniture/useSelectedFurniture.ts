import { useCommittedDesign } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';
import type { FurniturePlacement } from '@/types/entities';

/** The selected furniture item as last committed. */
export function useSelectedFurniture(): FurniturePlacement | undefined {
  const selectedId = useEditorStore(({ selection }) => (selection?.kind === 'furniture' ? selection.id : null));
  return useCommittedDesign().furniture.find(({ id }) => id === selectedId);
}
