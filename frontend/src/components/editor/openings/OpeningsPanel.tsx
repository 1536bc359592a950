import { useEffect } from 'react';

import { useCommittedDesign } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';
import { resetOpeningMode } from '@/stores/openingModeStore';

import { AdditionPicker } from './AdditionPicker';
import { OpeningPanel } from './OpeningPanel';
import { OutdoorPanel } from './OutdoorPanel';

export function OpeningsPanel() {
  const { openings } = useCommittedDesign();
  const selection = useEditorStore((state) => state.selection);
  useEffect(() => resetOpeningMode, []);

  if (selection?.kind === 'outdoor') return <OutdoorPanel outdoorId={selection.id} />;
  const opening = selection?.kind === 'opening' && openings.find(({ id }) => id === selection.id);
  return opening ? <OpeningPanel opening={opening} /> : <AdditionPicker />;
}
