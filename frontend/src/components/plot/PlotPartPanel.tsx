import { getStepArea } from '@/domain/design/plot/draftProblems';
import { toggleStreet, turnSideToBottom } from '@/domain/design/plot/orientation';
import { acceptDraft, getStepOutline } from '@/domain/design/plot/plotDraft';
import { setStepOutline, setStepSideLength } from '@/domain/design/plot/stepOutline';
import type { OutlinePart } from '@/domain/design/structure/outlineEdits';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocale } from '@/hooks/useLocale';
import { setSelectedPart, selectVisibleDraft, tryDraftEdit, updateDraft, usePlotStore } from '@/stores/plotStore';

import { getSideName } from './measureNames';
import { OutlinePartPanel } from '../outline/OutlinePartPanel';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';

function PlotSideControls({ index }: { index: number }) {
  const { t } = useLocale();
  const isStreet = usePlotStore((state) => state.draft.plot.streetEdgeIndexes?.includes(index) ?? false);
  return (
    <>
      <Chip
        role="checkbox"
        icon={isStreet ? 'checkmark' : 'mdi:road-variant'}
        label={t('plot.street')}
        isSelected={isStreet}
        onPress={() => updateDraft((draft) => toggleStreet(draft, index))}
      />
      <Button
        label={t('plot.turnToBottom')}
        variant="tinted"
        isCompact
        onPress={() => updateDraft((draft) => turnSideToBottom(draft, index))}
      />
    </>
  );
}

export function PlotPartPanel({ part }: { part: OutlinePart }) {
  const { t, formatArea } = useLocale();
  const outline = usePlotStore((state) => getStepOutline(state.draft));
  const isBuilding = usePlotStore((state) => state.draft.step === 'building');
  const areaM2 = usePlotStore((state) => getStepArea(selectVisibleDraft(state)));
  useBackButton(true, () => setSelectedPart(null));

  const plotPartName =
    part.kind === 'side' ? getSideName(t, outline, part.index) : t('plot.corner', { number: part.index + 1 });
  return (
    <OutlinePartPanel
      outline={outline}
      part={part}
      title={isBuilding ? t(`structure.parts.${part.kind}`) : plotPartName}
      subtitle={areaM2 === null ? '' : `${t(isBuilding ? 'plot.building' : 'plot.plot')}: ${formatArea(areaM2)}`}
      isBuilding={isBuilding}
      onReshape={(vertices) => tryDraftEdit((draft) => acceptDraft(setStepOutline(draft, vertices)))}
      onSubmitLength={(lengthM) => tryDraftEdit((draft) => setStepSideLength(draft, part.index, lengthM))}
      onSelect={setSelectedPart}
      sideControls={!isBuilding && <PlotSideControls index={part.index} />}
    />
  );
}
