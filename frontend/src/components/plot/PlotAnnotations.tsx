import { StyleSheet } from 'react-native';

import { findDraftProblem, getStepArea } from '@/domain/design/plot/draftProblems';
import { getStepOutline, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { getLabelBox } from '@/domain/drawing/labelBox';
import { getStreetCenterLines } from '@/domain/drawing/plan/drawPlot';
import { getPerimeter } from '@/domain/geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/domain/geometry/segment';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { selectVisibleDraft, usePlotStore } from '@/stores/plotStore';
import { SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { CornerMarker } from './CornerMarker';
import { listPlotDimensions } from './plotDimensions';
import { useCanvas } from '../canvas/canvasContext';
import { DimensionList } from '../canvas/DimensionList';
import { Handle } from '../canvas/Handle';
import { PlanAnchor } from '../canvas/PlanAnchor';
import { SnapLabel } from '../canvas/SnapMarker';
import { Text } from '../ui/Text';

// In points.
const MIN_AREA_LABEL_WIDTH = 104;
const MIN_LABELED_STREET_LENGTH = 150;
/** Clear of the side's length, which is at the middle. */
const STREET_LABEL_RATIO = 0.18;

function AreaLabel({ draft }: { draft: PlotDraft }) {
  const { t, formatFixedArea } = useLocale();
  const { pointsPerMeter } = useCanvas();
  const areaM2 = getStepArea(draft);
  if (!areaM2) return null;
  const polygon = draft.sketch ?? getStepOutline(draft);
  const { center, widthM, heightM } = getLabelBox({ polygon, holes: [], areaM2, perimeterM: getPerimeter(polygon) });
  if (widthM * pointsPerMeter < MIN_AREA_LABEL_WIDTH || heightM * pointsPerMeter < 3 * TYPOGRAPHY.label.lineHeight)
    return null;
  return (
    <PlanAnchor point={center}>
      <Text variant="label" allowFontScaling={false}>
        {t(`plot.${draft.step}`)}
      </Text>
      <Text variant="micro" color="supportingText" allowFontScaling={false}>
        {formatFixedArea(areaM2)}
      </Text>
    </PlanAnchor>
  );
}

function StreetLabel({ centerLine }: { centerLine: Segment }) {
  const { t } = useLocale();
  const { street } = usePlanPalette();
  const { pointsPerMeter } = useCanvas();
  const lengthM = getSegmentLength(centerLine);
  if (lengthM * pointsPerMeter < MIN_LABELED_STREET_LENGTH) return null;
  const { start, end } = centerLine;
  const rotate = `${Math.atan((end.y - start.y) / (end.x - start.x))}rad`;
  return (
    <PlanAnchor point={getPointAtOffset(centerLine, lengthM * STREET_LABEL_RATIO)}>
      <Text
        variant="micro"
        allowFontScaling={false}
        style={[styles.streetName, { backgroundColor: street, transform: [{ rotate }] }]}
      >
        {t('plot.street')}
      </Text>
    </PlanAnchor>
  );
}

function Corners({ draft }: { draft: PlotDraft }) {
  const selection = usePlotStore((state) => state.selection);
  const invalidIndexes = findDraftProblem(draft)?.cornerIndexes ?? [];
  // The first corner of a sketch is the one to tap to close it.
  const activeIndex = draft.sketch ? 0 : selection?.kind === 'corner' && selection.index;
  return (draft.sketch ?? getStepOutline(draft)).map((point, index) => {
    const props = { point, isActive: index === activeIndex, isInvalid: invalidIndexes.includes(index) };
    return draft.step === 'plot' ? (
      <CornerMarker key={index} {...props} number={index + 1} />
    ) : (
      <Handle key={index} {...props} />
    );
  });
}

export function PlotAnnotations() {
  const { t } = useLocale();
  const draft = usePlotStore(selectVisibleDraft);
  const snap = usePlotStore((state) => state.preview?.snap);
  const { step, method, plot, sketch } = draft;
  const isBuildingStep = step === 'building';
  return (
    <>
      {(isBuildingStep || !sketch) &&
        getStreetCenterLines(plot).map((centerLine, index) => <StreetLabel key={index} centerLine={centerLine} />)}
      {(isBuildingStep ? !draft.house : method !== 'deed') && <AreaLabel draft={draft} />}
      {isBuildingStep &&
        plot.vertices.map((point, index) => <CornerMarker key={index} point={point} number={index + 1} isFixed />)}
      <DimensionList
        items={listPlotDimensions(t, draft)}
        handles={isBuildingStep && !sketch ? [...draft.footprint, ...plot.vertices] : []}
      />
      {!(isBuildingStep && draft.house) && <Corners draft={draft} />}
      {snap && <SnapLabel snap={snap} />}
    </>
  );
}

const styles = StyleSheet.create({ streetName: { paddingHorizontal: SPACING.xs } });
