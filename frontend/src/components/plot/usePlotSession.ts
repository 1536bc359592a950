import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { unwrapDesign } from '@/domain/design/commandResult';
import { createBlankDesign } from '@/domain/design/createDesign';
import { applyPlotDraft } from '@/domain/design/plot/plotDraft';
import { useDesignLimit } from '@/hooks/useDesignLimit';
import { useLocale } from '@/hooks/useLocale';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { createUniqueName } from '@/stores/designNames';
import { addDesign } from '@/stores/designsStore';
import { applyEdit } from '@/stores/editorStore';
import { createPlotSession, type PlotPurpose } from '@/stores/plotSession';
import { usePlotStore } from '@/stores/plotStore';
import { showStorageError } from '@/stores/storageErrors';
import type { Design } from '@/types/entities';

/** Keeps a draft open in the plot store while the caller is mounted. Only the first arguments are used. */
export function usePlotSession(purpose: PlotPurpose, house: Design | null) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const { runWithinLimit } = useDesignLimit();
  const [session] = useState(() => createPlotSession(purpose, house));
  const [status, setStatus] = useState<'loading' | 'open' | 'saving'>('loading');

  useEffect(() => {
    let isMounted = true;
    void session.readDraft().then((restoredDraft) => {
      if (!isMounted) return;
      session.open(restoredDraft);
      setStatus('open');
    });
    return () => {
      isMounted = false;
      session.close();
    };
  }, [session]);

  async function createDesign() {
    const { draft } = usePlotStore.getState();
    const design = house
      ? unwrapDesign(applyPlotDraft(house, draft))
      : createBlankDesign(t('plot.defaultName'), draft.plot, draft.footprint);
    setStatus('saving');
    try {
      await addDesign({ ...design, name: createUniqueName(design.name) });
      session.discardDraft();
      openEditor(design.id);
    } catch (error) {
      showStorageError(error);
      setStatus('open');
    }
  }

  function updateOpenDesign() {
    if (!applyEdit((design) => applyPlotDraft(design, usePlotStore.getState().draft)).ok) return;
    setStatus('saving');
    session.discardDraft();
    navigation.goBack();
  }

  const saveDraft = purpose === 'editDesign' ? updateOpenDesign : () => runWithinLimit(() => void createDesign());
  return { status, saveDraft, startOver: session.startOver };
}
