import { useIsFocused } from '@react-navigation/native';

import { useBackButton } from '@/hooks/useBackButton';
import { setSelection, useEditorStore } from '@/stores/editorStore';

import { EditorCanvas } from './EditorCanvas';
import { EditorControls } from './EditorControls';
import { EditorTips } from './EditorTips';
import { MODE_DEFINITIONS } from './modes';
import { Workspace } from '../canvas/Workspace';

export function EditorWorkspace() {
  const modeName = useEditorStore((state) => state.mode);
  const selectionKind = useEditorStore((state) => state.selection?.kind);
  useBackButton(useIsFocused() && selectionKind !== undefined, () => setSelection(null));
  const mode = MODE_DEFINITIONS[modeName];
  return (
    <Workspace
      panel={
        <>
          <EditorTips />
          <mode.Panel />
        </>
      }
      panelKey={`${modeName}/${selectionKind}`}
    >
      <EditorCanvas mode={mode} />
      {mode.Cover && <mode.Cover />}
      <EditorControls />
    </Workspace>
  );
}
