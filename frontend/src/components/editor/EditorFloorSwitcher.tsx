import { useCommittedDesign } from '@/hooks/useEditorView';
import { setFloor, setMode, useEditorStore } from '@/stores/editorStore';

import { FloorSwitcher } from '../canvas/FloorSwitcher';

export function EditorFloorSwitcher() {
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  return (
    <FloorSwitcher design={design} floor={floor} onChange={setFloor} onManageFloors={() => setMode('structure')} />
  );
}
