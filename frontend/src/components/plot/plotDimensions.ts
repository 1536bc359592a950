import { listBoundaryGaps } from '@/domain/design/plot/boundaryGaps';
import { findDeedConflict, getMeasureSegment, listDeedMeasures } from '@/domain/design/plot/deed';
import type { PlotDraft } from '@/domain/design/plot/plotDraft';
import { isRectangle, setDeedLength } from '@/domain/design/plot/plotEdits';
import { setStepSideLength } from '@/domain/design/plot/stepOutline';
import { getEdges } from '@/domain/geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/domain/geometry/segment';
import type { Formatters } from '@/i18n/formatters';
import { tryDraftEdit } from '@/stores/plotStore';
import type { Polygon } from '@/types/entities';

import { getGapInput } from './BoundaryGapFields';
import { getMeasureName, getSideName } from './measureNames';
import { type DimensionItem, getOutsideOffset, listSideDimensions } from '../canvas/DimensionList';

type Translate = Formatters['t'];

/** On its line if there is room, and otherwise beside it. In points. */
const INLINE_OFFSETS = [0, -22, 22, -35, 35];

function getSideInput(label: string, index: number): DimensionItem['input'] {
  return { label, onSubmit: (lengthM) => tryDraftEdit((draft) => setStepSideLength(draft, index, lengthM)) };
}

function resizeAboutMiddle(segment: Segment, lengthM: number): Segment {
  const startM = (getSegmentLength(segment) - lengthM) / 2;
  return { start: getPointAtOffset(segment, startM), end: getPointAtOffset(segment, startM + lengthM) };
}

/** Each pill shows the typed length, which the drawing does not have while the lengths conflict. */
function listDeedDimensions(t: Translate, { deed, plot }: PlotDraft): DimensionItem[] {
  const conflictIndex = findDeedConflict(deed)?.measureIndex;
  return listDeedMeasures(deed).flatMap((measure): DimensionItem | [] => {
    const { index, kind, lengthM } = measure;
    if (lengthM === null) return [];
    return {
      id: `deed/${index}`,
      segment: resizeAboutMiddle(getMeasureSegment(plot.vertices, measure), lengthM),
      offsets: kind === 'side' ? [getOutsideOffset(plot.vertices, index)] : INLINE_OFFSETS,
      variant: index === conflictIndex ? 'danger' : 'neutral',
      input: {
        label: getMeasureName(t, measure),
        onSubmit: (typedM) => tryDraftEdit((draft) => setDeedLength(draft, index, typedM)),
      },
    };
  });
}

function listWallDimensions(t: Translate, footprint: Polygon): DimensionItem[] {
  return getEdges(footprint)
    .slice(0, isRectangle(footprint) ? 2 : undefined)
    .map((segment, index) => ({
      id: `wall/${index}`,
      segment,
      variant: 'accent',
      offsets: [0],
      input: getSideInput(t('structure.wallLength'), index),
    }));
}

/** The pills of the canvas, most important first. */
export function listPlotDimensions(t: Translate, draft: PlotDraft): DimensionItem[] {
  const { step, method, plot, sketch, footprint, house } = draft;
  if (sketch) return listSideDimensions(sketch).slice(0, -1);
  const sides = listSideDimensions(plot.vertices);
  if (step === 'plot') {
    if (method === 'deed') return listDeedDimensions(t, draft);
    return sides.map((side, index) => ({ ...side, input: getSideInput(getSideName(t, plot.vertices, index), index) }));
  }
  const gaps = listBoundaryGaps(plot.vertices, footprint).map((gap) => ({
    id: `gap/${gap.edgeIndex}`,
    segment: gap.segment,
    offsets: INLINE_OFFSETS,
    input: getGapInput(t, plot, gap),
  }));
  return [...(house ? [] : listWallDimensions(t, footprint)), ...gaps, ...sides];
}
