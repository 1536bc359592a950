import { useEffect, useState } from 'react';

import { setPlot } from '@/domain/design/plot/plotEdits';
import { drawPlot } from '@/domain/drawing/plan/drawPlot';
import { getPlotBounds } from '@/domain/drawing/plan/planBounds';
import { expandBounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { loadDesign, useDesignsStore } from '@/stores/designsStore';
import { updateDraft } from '@/stores/plotStore';
import { showStorageError } from '@/stores/storageErrors';
import { RADII } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { PictureView } from '../plan/PictureView';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

type SavedPlot = Pick<Design, 'id' | 'name' | 'plot'>;

const PICTURE_SIZE = 56;

/** Reads the designs one at a time, newest first, and lists each distinct plot as it is found. */
function useSavedPlots() {
  const [savedPlots, setSavedPlots] = useState<SavedPlot[]>([]);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    let isMounted = true;
    async function loadPlots() {
      const plotsByOutline = new Map<string, SavedPlot>();
      for (const { id, name } of useDesignsStore.getState().summaries) {
        const design = await loadDesign(id).catch(showStorageError);
        if (!isMounted) return;
        if (!design) continue;
        const outlineKey = JSON.stringify(design.plot.vertices);
        if (!plotsByOutline.has(outlineKey)) plotsByOutline.set(outlineKey, { id, name, plot: design.plot });
        setSavedPlots([...plotsByOutline.values()]);
      }
      setIsLoading(false);
    }
    void loadPlots();
    return () => {
      isMounted = false;
    };
  }, []);

  return { savedPlots, isLoading };
}

export function SavedPlotList({ onChoose }: { onChoose: () => void }) {
  const { formatArea } = useLocale();
  const palette = usePlanPalette();
  const { savedPlots, isLoading } = useSavedPlots();
  return (
    <Column>
      {savedPlots.map(({ id, name, plot }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={formatArea(plot.areaM2)}
          leading={
            <PictureView
              picture={{ shapes: [drawPlot(plot, palette)], bounds: expandBounds(getPlotBounds(plot), 1) }}
              width={PICTURE_SIZE}
              height={PICTURE_SIZE}
            />
          }
          onPress={() => {
            updateDraft((draft) => setPlot(draft, plot));
            onChoose();
          }}
        />
      ))}
      {isLoading && <Skeleton height={PICTURE_SIZE} borderRadius={RADII.control} />}
    </Column>
  );
}
