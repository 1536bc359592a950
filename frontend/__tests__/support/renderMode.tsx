import { EditorCanvas } from '@/components/editor/EditorCanvas';
import { MODE_DEFINITIONS } from '@/components/editor/modes';
import { useCatalogStore } from '@/stores/catalogStore';
import { focusEditor, openDesign, useEditorStore } from '@/stores/editorStore';
import { dismissToast } from '@/stores/toastStore';

import { renderWithProviders } from './renderWithProviders';
import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';

function CurrentMode() {
  const mode = MODE_DEFINITIONS[useEditorStore((state) => state.mode)];
  return (
    <>
      <EditorCanvas mode={mode} />
      <mode.Panel />
    </>
  );
}

/** Renders the canvas and the panel of `mode`. The canvas stays empty until `layOutCanvas` is called. */
export function renderMode(mode, design, { selection = null, catalog = sampleCatalog, floor = 1 } = {}) {
  useCatalogStore.setState({ catalog, status: catalog ? 'loaded' : 'failed' });
  dismissToast();
  openDesign(design);
  focusEditor({ floor, mode, selection });
  renderWithProviders(<CurrentMode />);
}
