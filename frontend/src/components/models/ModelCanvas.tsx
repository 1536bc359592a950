import { useMemo } from 'react';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { isRoomRegion } from '@/domain/design/regions/attachRooms';
import { tracePolygon } from '@/domain/drawing/path';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { createPath } from '@/domain/drawing/shape';
import { type Bounds, getBounds } from '@/domain/geometry/bounds';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { useTheme } from '@/theme/theme';
import type { Design, Point } from '@/types/entities';

import { ModelRoomLabel, SelectedRoomLabel } from './ModelRoomLabel';
import { CanvasShapes } from '../canvas/CanvasShapes';
import { OverallDimensionLines, OverallDimensions } from '../canvas/OverallDimensions';
import { PlanCanvas } from '../canvas/PlanCanvas';

/** The top clears the floating controls and the width's pill. */
const CANVAS_PADDING = { top: 84, horizontal: 12, bottom: 12 };
const LANDSCAPE_PHONE_PADDING = { ...CANVAS_PADDING, top: 52 };
/** The space for the depth's pill, left of the plan, as a ratio of the plan's width. */
const DIMENSION_MARGIN_RATIO = 0.11;

function getContentBounds(design: Design): Bounds {
  const bounds = getPlanBounds(design);
  return { ...bounds, minX: bounds.minX - DIMENSION_MARGIN_RATIO * (bounds.maxX - bounds.minX) };
}

interface ModelCanvasProps {
  design: Design;
  floor: number;
  selectedRoomId: string | null;
  /** Must keep its identity between renders. */
  onSelectRoom: (roomId: string | null) => void;
}

/** A furnished floor that pans and zooms. A tap on a room selects it and shows its size. */
export function ModelCanvas({ design, floor, selectedRoomId, onSelectRoom }: ModelCanvasProps) {
  const { t, getFloorName } = useLocale();
  const { colors } = useTheme();
  const isLandscapePhone = useIsLandscapePhone();
  const palette = usePlanPalette();
  const catalog = useCatalogStore((state) => state.catalog);
  const { footprint, regions } = getFloorLayout(design, floor);
  const roomRegions = regions.filter(isRoomRegion);
  const selectedRegion = roomRegions.find(({ room }) => room.id === selectedRoomId);

  const pointerHandler = useMemo(
    () => ({
      tap: (point: Point) => onSelectRoom(findRegionAt(getFloorLayout(design, floor), point)?.room?.id ?? null),
      startDrag: () => null,
    }),
    [design, floor, onSelectRoom],
  );

  const highlightStyle = { fill: colors.selection, fillOpacity: 0.12, stroke: colors.selection, strokeWidthPt: 2.5 };
  const drawing = (
    <>
      <CanvasShapes shapes={drawFloorPlan({ design, floor, catalog, palette, floorStyle: 'finish' })} />
      {selectedRegion && <CanvasShapes shapes={[createPath(tracePolygon(selectedRegion.polygon), highlightStyle)]} />}
      <OverallDimensionLines outline={footprint} />
    </>
  );

  return (
    <PlanCanvas
      label={t('models.planLabel', { name: design.name, floor: getFloorName(floor) })}
      contentBounds={getContentBounds(design)}
      focusBounds={selectedRegion && getBounds(selectedRegion.polygon)}
      padding={isLandscapePhone ? LANDSCAPE_PHONE_PADDING : CANVAS_PADDING}
      pointerHandler={pointerHandler}
      drawing={drawing}
    >
      {roomRegions
        .filter((region) => region !== selectedRegion)
        .map((region) => (
          <ModelRoomLabel key={region.room.id} design={design} region={region} />
        ))}
      <OverallDimensions outline={footprint} />
      {selectedRegion && <SelectedRoomLabel design={design} region={selectedRegion} />}
    </PlanCanvas>
  );
}
