// The actions of My Designs. Each one shows a storage failure itself, so none of them rejects.
import type { CommandError, CommandResult } from '@/domain/design/commandResult';
import { cloneDesign } from '@/domain/design/createDesign';
import type { Design } from '@/types/entities';

import { getSession } from './authStore';
import { createCopyName } from './designNames';
import { addDesign, discardUnsavedEdit, flushAutosave, loadDesign, saveDesign } from './designsStore';
import { openDesign, useEditorStore } from './editorStore';
import { showStorageError } from './storageErrors';

/** Resolves with whether `runAction` succeeded. */
async function tryAction(runAction: () => Promise<void>): Promise<boolean> {
  try {
    await runAction();
    return true;
  } catch (error) {
    showStorageError(error);
    return false;
  }
}

/** Runs `command` on a design that is not open in the editor. Resolves with the command's refusal, if any. */
export async function editStoredDesign(
  designId: string,
  command: (design: Design) => CommandResult,
): Promise<CommandError | null> {
  try {
    const result = command(await loadDesign(designId));
    if (!result.ok) return result.error;
    saveDesign(result.design);
    await flushAutosave();
  } catch (error) {
    showStorageError(error);
  }
  return null;
}

export function duplicateDesign(designId: string): Promise<boolean> {
  return tryAction(async () => {
    const design = await loadDesign(designId);
    await addDesign(cloneDesign(design, { name: createCopyName(design.name), status: 'draft' }));
  });
}

export function deleteDesign(designId: string): Promise<boolean> {
  return tryAction(async () => {
    await getSession().syncEngine.deleteDesign(designId);
    discardUnsavedEdit(designId);
    await flushAutosave();
  });
}

/** `onResolved` gets the id of the design that remains, which is new if the server had deleted `designId`. */
export function keepMyDesign(designId: string, onResolved?: (keptDesignId: string) => void): Promise<boolean> {
  const { syncEngine } = getSession();
  return tryAction(async () => {
    if (!(await flushAutosave())) throw new Error(`designId "${designId}" cannot be kept while edits are unsaved`);
    const keptDesignId = await syncEngine.keepMine(designId);
    onResolved?.(keptDesignId);
    void syncEngine.syncNow();
  });
}

/** `onResolved` gets `designId`, or null if the server had deleted the design. */
export function keepServerDesign(
  designId: string,
  onResolved?: (keptDesignId: string | null) => void,
): Promise<boolean> {
  const { syncEngine } = getSession();
  return tryAction(async () => {
    await flushAutosave();
    await syncEngine.keepServer(designId);
    discardUnsavedEdit(designId);
    const serverDesign = await syncEngine.repository.readDesign(designId);
    if (serverDesign && useEditorStore.getState().design?.id === designId) openDesign(serverDesign);
    onResolved?.(serverDesign && designId);
  });
}

export function restoreUnreadableDesigns(): Promise<boolean> {
  return tryAction(getSession().syncEngine.restoreUnreadableDesigns);
}
