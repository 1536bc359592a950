import { useMemo } from 'react';

import { listBoundaryGaps } from '@/domain/design/plot/boundaryGaps';
import { findDeedConflict, getMeasureSegment, listDeedMeasures } from '@/domain/design/plot/deed';
import { findDraftProblem } from '@/domain/design/plot/draftProblems';
import { getStepOutline, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { getBuildableZones } from '@/domain/design/plot/setbacks';
import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { createTransform, tracePolygon, tracePolygons, tracePolyline, traceSegments } from '@/domain/drawing/path';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { drawPlot } from '@/domain/drawing/plan/drawPlot';
import { createGroup, createPath, type Shape } from '@/domain/drawing/shape';
import { getEdge } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { selectVisibleDraft, usePlotStore } from '@/stores/plotStore';
import { useTheme } from '@/theme/theme';
import type { Design, Polygon } from '@/types/entities';

import { usePlanningRules } from './usePlanningRules';
import { useCanvas } from '../canvas/canvasContext';
import { CanvasShapes } from '../canvas/CanvasShapes';
import { SnapDrawing } from '../canvas/SnapMarker';

const DASH = [6, 4];
/** Past the edge of the screen while the plot is fitted. */
const STREET_EXTENSION_M = 80;

function drawHighlight(segments: readonly Segment[], stroke: string): Shape {
  return createPath(traceSegments(segments), { stroke, strokeWidthPt: 4.5, lineCap: 'round' });
}

function SketchDrawing({ sketch }: { sketch: Polygon }) {
  const { selection } = useTheme().colors;
  const shapes = [
    createPath(tracePolygon(sketch), { fill: selection, fillOpacity: 0.1, stroke: selection, dashPt: DASH }),
    createPath(tracePolyline(sketch), { stroke: selection, strokeWidthPt: 2.5, lineCap: 'round' }),
  ];
  return <CanvasShapes shapes={shapes} />;
}

/** The diagonals, and the measure that is being typed. */
function DeedDrawing({ draft: { deed, plot } }: { draft: PlotDraft }) {
  const { colors } = useTheme();
  const { plotLine } = usePlanPalette();
  const measureIndex = usePlotStore((state) => state.measureIndex);
  const conflictIndex = findDeedConflict(deed)?.measureIndex;
  const shapes = listDeedMeasures(deed).flatMap((measure) => {
    const segment = getMeasureSegment(plot.vertices, measure);
    if (measure.index === conflictIndex) return drawHighlight([segment], colors.dangerFill);
    if (measure.index === measureIndex) return drawHighlight([segment], colors.selection);
    if (measure.kind === 'side' || measure.lengthM === null) return [];
    return createPath(traceSegments([segment]), { stroke: plotLine, dashPt: DASH });
  });
  return <CanvasShapes shapes={shapes} />;
}

/** The plan is drawn once, and a drag changes only its transform. */
function HouseDrawing({
  design,
  house: { pose, outdoors },
}: {
  design: Design;
  house: NonNullable<PlotDraft['house']>;
}) {
  const palette = usePlanPalette();
  const catalog = useCatalogStore((state) => state.catalog);
  const plan = useMemo(
    () => drawFloorPlan({ design, floor: 1, catalog, palette, floorStyle: 'roomType' }),
    [design, catalog, palette],
  );
  const shapes = [
    createPath(tracePolygons(outdoors), { stroke: palette.hatch, dashPt: DASH }),
    createGroup(plan, { transform: createTransform(pose, pose.rotation, pose.isMirrored) }),
  ];
  return <CanvasShapes shapes={shapes} />;
}

function BuildingDrawing({ draft: { plot, footprint, sketch, house } }: { draft: PlotDraft }) {
  const { colors } = useTheme();
  const { plotLine } = usePlanPalette();
  const { pointsPerMeter } = useCanvas();
  const rules = usePlanningRules();
  const design = usePlotStore((state) => state.house);

  const zones = rules ? getBuildableZones(plot, rules) : [];
  const gaps = sketch ? [] : listBoundaryGaps(plot.vertices, footprint);
  const shapes = [
    createPath(tracePolygons(zones), { stroke: plotLine, strokeOpacity: 0.6, dashPt: DASH }),
    ...gaps.map(({ segment }) => drawDimensionLine(segment, colors.supportingText, pointsPerMeter)),
  ];
  if (!sketch && !house) {
    shapes.push(
      createPath(tracePolygon(footprint), {
        fill: colors.accentTint,
        stroke: colors.selection,
        strokeWidthPt: 2.5,
        lineCap: 'round',
      }),
    );
  }
  return (
    <>
      {design && house && <HouseDrawing design={design} house={house} />}
      <CanvasShapes shapes={shapes} />
    </>
  );
}

/** The selected side, and in red what blocks Next. */
function MarkDrawing({ draft }: { draft: PlotDraft }) {
  const { colors } = useTheme();
  const { invalid } = usePlanPalette();
  const selection = usePlotStore((state) => state.selection);
  const { sideIndexes = [], outsideParts = [] } = findDraftProblem(draft) ?? {};
  const getSide = (index: number) => getEdge(getStepOutline(draft), index);
  const shapes = [
    drawHighlight(selection?.kind === 'side' ? [getSide(selection.index)] : [], colors.selection),
    drawHighlight(sideIndexes.map(getSide), invalid),
    createPath(tracePolygons(outsideParts), {
      fill: invalid,
      fillOpacity: 0.5,
      stroke: invalid,
      strokeWidthPt: 2.5,
      lineCap: 'round',
    }),
  ];
  return <CanvasShapes shapes={shapes} />;
}

export function PlotDrawing() {
  const palette = usePlanPalette();
  const draft = usePlotStore(selectVisibleDraft);
  const snap = usePlotStore((state) => state.preview?.snap);
  const { step, method, plot, sketch } = draft;
  return (
    <>
      {(step === 'building' || !sketch) && <CanvasShapes shapes={[drawPlot(plot, palette, STREET_EXTENSION_M)]} />}
      {step === 'plot' && method === 'deed' && <DeedDrawing draft={draft} />}
      {step === 'building' && <BuildingDrawing draft={draft} />}
      {sketch ? <SketchDrawing sketch={sketch} /> : <MarkDrawing draft={draft} />}
      {snap && <SnapDrawing snap={snap} />}
    </>
  );
}
