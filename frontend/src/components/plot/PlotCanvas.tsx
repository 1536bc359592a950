import { Keyboard } from 'react-native';

import { getStepOutline } from '@/domain/design/plot/plotDraft';
import { getBounds } from '@/domain/geometry/bounds';
import { getEdge } from '@/domain/geometry/polygon';
import { getSegmentMidpoint } from '@/domain/geometry/segment';
import { useLocale } from '@/hooks/useLocale';
import { finishSizeInput } from '@/stores/plotSizeInput';
import { selectIsTypingDeed, usePlotStore } from '@/stores/plotStore';
import { plotToolRunner } from '@/stores/plotToolRunner';

import { PlotAnnotations } from './PlotAnnotations';
import { getDraftBounds } from './plotBounds';
import { PlotDrawing } from './PlotDrawing';
import { PlanCanvas } from '../canvas/PlanCanvas';
import type { PointerHandler } from '../canvas/pointerSession';

// The floating controls take the top of the canvas in the plot step, and its sides in the building step.
const PADDINGS = {
  plot: { top: 76, horizontal: 64, bottom: 32 },
  deedForm: { top: 32, horizontal: 64, bottom: 18 },
  building: { top: 38, horizontal: 64, bottom: 28 },
};

const POINTER_HANDLER: PointerHandler = {
  ...plotToolRunner,
  tap(point, hitRadiusM) {
    Keyboard.dismiss();
    if (finishSizeInput()) plotToolRunner.tap(point, hitRadiusM);
  },
};

export function PlotCanvas() {
  const { t } = useLocale();
  const draft = usePlotStore((state) => state.draft);
  const selection = usePlotStore((state) => state.selection);
  const isTypingDeed = usePlotStore(selectIsTypingDeed);
  const side = selection && getEdge(getStepOutline(draft), selection.index);
  return (
    <PlanCanvas
      label={t('plot.canvasLabel')}
      contentBounds={getDraftBounds(draft)}
      focusBounds={side && getBounds([selection.kind === 'corner' ? side.start : getSegmentMidpoint(side)])}
      padding={PADDINGS[isTypingDeed ? 'deedForm' : draft.step]}
      pointerHandler={POINTER_HANDLER}
      drawing={<PlotDrawing />}
    >
      <PlotAnnotations />
    </PlanCanvas>
  );
}
