import { getAppServices } from '@/services/platform/appServices';
import { reportError } from '@/services/platform/reportError';

import { hasUnsavedEdit, loadDesign, saveDesign, useDesignsStore } from './designsStore';
import { openDesign, useEditorStore } from './editorStore';

/** Shows a newly downloaded copy of the open design, unless the editor has changed the copy that it replaces. */
async function reopenReplacedDesign(): Promise<void> {
  const { design } = useEditorStore.getState();
  const summary = useDesignsStore.getState().summaries.find(({ id }) => id === design?.id);
  if (!design || !summary || summary.baseVersion === design.version || hasUnsavedEdit(design.id)) return;

  const downloadedDesign = await loadDesign(design.id);
  if (useEditorStore.getState().design === design) openDesign(downloadedDesign);
}

/** Autosaves the editor's changes and brings downloads into it. Returns a function that stops. */
export function connectEditor(): () => void {
  const unsubscribeFromEditor = useEditorStore.subscribe(({ design, editCount }, previous) => {
    if (design && editCount !== previous.editCount) saveDesign(design);
    if (design?.id !== previous.design?.id) getAppServices().crashReporter.setDesignId(design?.id ?? null);
  });
  const unsubscribeFromDesigns = useDesignsStore.subscribe(({ summaries }, previous) => {
    if (summaries !== previous.summaries) reopenReplacedDesign().catch(reportError);
  });
  return () => {
    unsubscribeFromEditor();
    unsubscribeFromDesigns();
  };
}
