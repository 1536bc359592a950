import type { Design, Point } from '@/types/entities';

import { snapWallOffset } from './wallSnapping';
import type { CommandResult } from '../../design/commandResult';
import { GRID_STEP_M } from '../../design/constants';
import { getFloorLayout } from '../../design/floorLayout';
import { findWallNear } from '../../design/layoutQueries';
import { getWallClearances } from '../../design/walls/wallMeasures';
import { getDotProduct, offsetPoint, roundToMillimeter, subtractPoints } from '../../geometry/point';
import type { Drag, DragPreview, ToolContext } from '../tool';

const MERGE_DISTANCE_M = 0.35;

interface Slide {
  /** Where the finger went down. */
  readonly grabPoint: Point;
  /** The point of the partition's centre line that is nearest to `grabPoint`. */
  readonly origin: Point;
  readonly normal: Point;
  readonly moveBy: (offsetM: number) => CommandResult;
  /** Where the partition merges into the next wall. A drag that comes near it or passes it ends there. */
  readonly mergedPosition?: Position | null;
}

interface Position {
  readonly offsetM: number;
  readonly design: Design;
}

/** Bisects in grid steps for the valid position nearest to `refusedOffsetM`, so a fast drag stops where a slow one does. */
function findLimit(moveBy: Slide['moveBy'], valid: Position, refusedOffsetM: number): Position {
  const stepCount = Math.floor(Math.abs(refusedOffsetM - valid.offsetM) / GRID_STEP_M + 0.5);
  if (stepCount <= 1) return valid;
  const offsetM = roundToMillimeter(
    valid.offsetM + Math.sign(refusedOffsetM - valid.offsetM) * Math.floor(stepCount / 2) * GRID_STEP_M,
  );
  const result = moveBy(offsetM);
  return result.ok
    ? findLimit(moveBy, { offsetM, design: result.design }, refusedOffsetM)
    : findLimit(moveBy, valid, offsetM);
}

/** Slides a partition along its normal, with the clear distance on both sides. It stops at the last valid position. */
export function createSlideDrag(
  { design, floor, hitRadiusM }: ToolContext,
  { grabPoint, origin, normal, moveBy, mergedPosition }: Slide,
): Drag {
  let position: Position = { offsetM: 0, design };
  let requestedOffsetM: number | null = null;
  let preview: DragPreview = { design };

  const measureClearances = () => {
    const layout = getFloorLayout(position.design, floor);
    const point = offsetPoint(origin, normal, position.offsetM);
    const wall = findWallNear(layout, point, hitRadiusM);
    return wall ? Object.values(getWallClearances(layout, wall, point)).flatMap((segment) => segment ?? []) : [];
  };

  return {
    move(point) {
      const pointerOffsetM = getDotProduct(subtractPoints(point, grabPoint), normal);
      const { offsetM, snap } = snapWallOffset(
        getFloorLayout(design, floor),
        origin,
        normal,
        pointerOffsetM,
        hitRadiusM,
      );
      if (offsetM === requestedOffsetM) return preview;
      requestedOffsetM = offsetM;

      if (mergedPosition && offsetM > Math.max(0, mergedPosition.offsetM - MERGE_DISTANCE_M)) {
        preview = { design: mergedPosition.design };
        return preview;
      }
      const result = moveBy(offsetM);
      if (result.ok) {
        position = { offsetM, design: offsetM === 0 ? design : result.design };
        preview = {
          design: position.design,
          measurements: measureClearances(),
          snap: snap.kind === 'guide' ? snap : undefined,
        };
      } else if (!preview.error) {
        position = findLimit(moveBy, position, offsetM);
        preview = { design: position.design, measurements: measureClearances(), error: result.error };
      }
      return preview;
    },
    end: () => ({ design: preview.design, error: preview.error }),
  };
}
