import { BLANK_DRAFT, createPlacementDraft, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { createEditDraft } from '@/domain/design/plot/plotEdits';
import { i18n } from '@/i18n/instance';
import { storedPlotDraftSchema } from '@/services/storage/plotDraftSchema';
import type { Design } from '@/types/entities';

import { getUserValue } from './authStore';
import { finishSizeInput } from './plotSizeInput';
import { commitDraft, openDraft, usePlotStore } from './plotStore';
import { showStorageError } from './storageErrors';
import { showToast } from './toastStore';

export type PlotPurpose = 'newDesign' | 'editDesign' | 'placeModel';

function createInitialDraft(purpose: PlotPurpose, house: Design | null): PlotDraft {
  if (!house) return BLANK_DRAFT;
  return purpose === 'editDesign' ? createEditDraft(house) : createPlacementDraft(house);
}

/** One visit to the Plot screen. Its draft is stored on every change, and restored on the next visit. */
export function createPlotSession(purpose: PlotPurpose, house: Design | null) {
  const initialDraft = createInitialDraft(purpose, house);
  const origin = JSON.stringify(initialDraft);
  const storedValue = getUserValue(
    `plotDraft/${purpose === 'editDesign' ? house?.id : purpose}`,
    storedPlotDraftSchema,
  );
  let unsubscribe: (() => void) | undefined;

  const isChanged = (draft: PlotDraft) => JSON.stringify(draft) !== origin;

  async function readDraft(): Promise<PlotDraft | null> {
    const stored = await storedValue.read().catch(showStorageError);
    if (!stored) return null;
    if (stored.origin === origin) return stored.draft;
    if (purpose !== 'placeModel') return null;
    // The plot that was entered for another model is still the customer's plot.
    const { plot, method, deed } = stored.draft;
    return { ...initialDraft, plot, method, deed };
  }

  function storeDraft(draft: PlotDraft): void {
    (isChanged(draft) ? storedValue.write({ origin, draft }) : storedValue.remove()).catch(showStorageError);
  }

  return {
    readDraft,
    startOver: () => commitDraft(initialDraft),
    open(restoredDraft: PlotDraft | null) {
      openDraft(restoredDraft ?? initialDraft, house);
      unsubscribe = usePlotStore.subscribe(({ draft }, previousState) => {
        if (draft !== previousState.draft) storeDraft(draft);
      });
      if (restoredDraft) showToast({ kind: 'success', message: i18n.t('plot.draftRestored') });
    },
    close() {
      if (!unsubscribe) return;
      finishSizeInput();
      unsubscribe();
      if (purpose === 'editDesign' && isChanged(usePlotStore.getState().draft)) {
        showToast({ kind: 'success', message: i18n.t('plot.draftKept') });
      }
    },
    /** Call once the draft is part of a design. */
    discardDraft() {
      unsubscribe?.();
      unsubscribe = undefined;
      storeDraft(initialDraft);
    },
  };
}
