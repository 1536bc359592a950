// The actions of My Designs. Each one shows its own failure, so none of them rejects.
import type { CommandResult } from '@/domain/design/commandResult';
import { MAX_NAME_LENGTH } from '@/domain/design/constants';
import { cloneDesign } from '@/domain/design/createDesign';
import { i18n } from '@/i18n/instance';
import type { Design } from '@/types/entities';

import { getSession } from './authStore';
import { addDesign, discardUnsavedEdit, flushAutosave, loadDesign, saveDesign, useDesignsStore } from './designsStore';
import { openDesign, useEditorStore } from './editorStore';
import { showStorageError } from './storageErrors';
import { showCommandError } from './toastStore';

export type ConflictChoice = 'mine' | 'server';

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

/** "Villa (copy)", then "Villa (copy 2)". A long name is shortened to leave room for the suffix. */
function createCopyName(name: string): string {
  const takenNames = new Set(useDesignsStore.getState().summaries.map((summary) => summary.name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = ` (${i18n.t('designs.copy')}${copyNumber === 1 ? '' : ` ${copyNumber}`})`;
    const shortenedName = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
    const copyName = shortenedName.trimEnd() + suffix;
    if (!takenNames.has(copyName)) return copyName;
  }
}

export function openStoredDesign(designId: string): Promise<boolean> {
  return tryAction(async () => openDesign(await loadDesign(designId)));
}

/** Runs `command` on a design that is not open in the editor. */
export function editStoredDesign(designId: string, command: (design: Design) => CommandResult): Promise<boolean> {
  return tryAction(async () => {
    const result = command(await loadDesign(designId));
    if (result.ok) saveDesign(result.design);
    else showCommandError(result.error);
    await flushAutosave();
  });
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

/** If the design is open, the editor continues with the copy that is kept. */
export function resolveConflict(designId: string, choice: ConflictChoice): Promise<boolean> {
  const { syncEngine } = getSession();
  const reopenAs = async (keptDesignId: string) => {
    const keptDesign = await syncEngine.repository.readDesign(keptDesignId);
    if (keptDesign && useEditorStore.getState().design?.id === designId) openDesign(keptDesign);
  };

  return tryAction(async () => {
    const isSaved = await flushAutosave();
    if (choice === 'server') {
      await syncEngine.keepServer(designId);
      discardUnsavedEdit(designId);
      await reopenAs(designId);
    } else {
      if (!isSaved) throw new Error(`designId "${designId}" cannot be kept while edits are unsaved`);
      const keptDesignId = await syncEngine.keepMine(designId);
      if (keptDesignId !== designId) await reopenAs(keptDesignId);
    }
    void syncEngine.syncNow();
  });
}

export function restoreUnreadableDesigns(): Promise<boolean> {
  return tryAction(getSession().syncEngine.restoreUnreadableDesigns);
}
