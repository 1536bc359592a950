import { useMemo } from 'react';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { tracePolygon } from '@/domain/drawing/path';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { createPath } from '@/domain/drawing/shape';
import { getBounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { useTheme } from '@/theme/theme';
import type { Design, Point } from '@/types/entities';

import { CanvasShapes } from '../canvas/CanvasShapes';
import { OverallDimensionLines, OverallDimensions } from '../canvas/OverallDimensions';
import { PlanCanvas } from '../canvas/PlanCanvas';
import { RoomLabels } from '../canvas/RoomLabels';

/** Clears the floating controls and the dimension pills. */
const CANVAS_PADDING = { top: 84, horizontal: 44, bottom: 12 };

interface ModelCanvasProps {
  design: Design;
  floor: number;
  selectedRoomId: string | null;
  /** Must keep its identity between renders. */
  onSelectRoom: (roomId: string | null) => void;
}

/** A furnished floor with the dimensions of the selected room, or of the whole floor when none is selected. */
export function ModelCanvas({ design, floor, selectedRoomId, onSelectRoom }: ModelCanvasProps) {
  const { t, getFloorName } = useLocale();
  const { colors } = useTheme();
  const palette = usePlanPalette();
  const catalog = useCatalogStore((state) => state.catalog);
  const layout = getFloorLayout(design, floor);
  const selectedRoom = layout.rooms.find(({ id }) => id === selectedRoomId);
  const measuredOutline = selectedRoom?.polygon ?? layout.footprint;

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
      {selectedRoom && <CanvasShapes shapes={[createPath(tracePolygon(selectedRoom.polygon), highlightStyle)]} />}
      <OverallDimensionLines outline={measuredOutline} />
    </>
  );

  return (
    <PlanCanvas
      label={t('models.planLabel', { name: design.name, floor: getFloorName(floor) })}
      contentBounds={getPlanBounds(design)}
      focusBounds={selectedRoom && getBounds(selectedRoom.polygon)}
      padding={CANVAS_PADDING}
      pointerHandler={pointerHandler}
      drawing={drawing}
    >
      <RoomLabels design={design} floor={floor} floorStyle="finish" />
      <OverallDimensions outline={measuredOutline} />
    </PlanCanvas>
  );
}
