import { sumBy } from '@/domain/collections';
import { getOpeningGap, setOpeningGap } from '@/domain/design/openings/openingGaps';
import { getSwingSide } from '@/domain/design/openings/openingGeometry';
import { getWallEndSide } from '@/domain/design/openings/wallEndSides';
import { getLayoutWall, WALL_ENDS } from '@/domain/design/walls/floorWalls';
import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { getSegmentLength } from '@/domain/geometry/segment';
import { useEditorView } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit } from '@/stores/editorStore';
import { useTheme } from '@/theme/theme';

import { useCanvas } from '../../canvas/canvasContext';
import { CanvasShapes } from '../../canvas/CanvasShapes';
import { Dimension } from '../../canvas/Dimension';

// In points.
const LINE_OFFSET = 10;
const PILL_OFFSETS = { left: 27, right: 27, top: 36, bottom: 36 };
const MIN_PILL_DISTANCE = 43;

/** The distances from the selected opening to both corners, on the side that its door does not swing to. */
function useOpeningGaps() {
  const { layout, selection } = useEditorView();
  const { pointsPerMeter } = useCanvas();
  const opening = selection?.kind === 'opening' && layout.openings.find(({ id }) => id === selection.id);
  if (!opening) return [];

  const wall = getLayoutWall(layout, opening.wallId);
  const gaps = WALL_ENDS.map((end) => ({ end, segment: getOpeningGap(layout, opening, end) }));
  const pillDistanceM = opening.widthM + sumBy(gaps, ({ segment }) => getSegmentLength(segment)) / 2;
  const wouldPillsOverlap = pillDistanceM * pointsPerMeter < MIN_PILL_DISTANCE;
  const offsetSign = getSwingSide(layout, opening) === 'right' ? -1 : 1;
  return gaps.map(({ end, segment }) => ({
    segment,
    side: getWallEndSide(wall, end),
    offsetSign: wouldPillsOverlap && end === 'end' ? -offsetSign : offsetSign,
    onSubmit: (gapM: number) => tryEdit((design) => setOpeningGap(design, opening.id, end, gapM)),
  }));
}

export function OpeningGapLines() {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const shapes = useOpeningGaps().map(({ segment, offsetSign }) =>
    drawDimensionLine(segment, colors.accent, pointsPerMeter, offsetSign * LINE_OFFSET),
  );
  return <CanvasShapes shapes={shapes} />;
}

export function OpeningGapPills() {
  const { t } = useLocale();
  return useOpeningGaps().map(({ segment, side, offsetSign, onSubmit }) => (
    <Dimension
      key={side}
      segment={segment}
      offset={offsetSign * PILL_OFFSETS[side]}
      variant="accent"
      input={{ label: t(`openings.gaps.${side}`), onSubmit }}
    />
  ));
}
