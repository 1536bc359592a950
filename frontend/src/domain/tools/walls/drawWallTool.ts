import type { Design, Point } from '@/types/entities';

import { findPartitionNear, moveWallTool } from './moveWallTool';
import { snapWallEnd, snapWallStart } from './wallSnapping';
import { getFloorLayout } from '../../design/floorLayout';
import { findRegionAt, findWallNear } from '../../design/layoutQueries';
import { getWallSegment } from '../../design/selectors';
import { addWall } from '../../design/walls/addWall';
import { getLayoutWall } from '../../design/walls/floorWalls';
import { getWallClearances } from '../../design/walls/wallMeasures';
import { getMidpoint } from '../../geometry/point';
import { isPointInPolygon } from '../../geometry/polygon';
import { getSegmentMidpoint, type Segment } from '../../geometry/segment';
import type { Drag, Tool, ToolContext, ToolOutcome } from '../tool';

/** The last corner of a chain of taps. It applies only to `design` and `floor`, so an undo ends the chain. */
export interface WallChain {
  readonly point: Point;
  readonly design: Design;
  readonly floor: number;
}

export function getChainPoint(chain: WallChain | null, design: Design, floor: number): Point | null {
  return chain?.design === design && chain.floor === floor ? chain.point : null;
}

function isOnHouse({ design, floor, hitRadiusM }: ToolContext, point: Point): boolean {
  const layout = getFloorLayout(design, floor);
  return isPointInPolygon(point, layout.footprint) || findWallNear(layout, point, hitRadiusM) !== null;
}

function measureNewWall(design: Design, floor: number, wallId: string): Segment[] {
  const layout = getFloorLayout(design, floor);
  const wall = getLayoutWall(layout, wallId);
  const segment = getWallSegment(wall);
  // A quarter of the way along, the clearances stay clear of the length at the middle and of the finger at the end.
  const { left, right } = getWallClearances(layout, wall, getMidpoint(segment.start, getSegmentMidpoint(segment)));
  return [segment, left, right].flatMap((measurement) => measurement ?? []);
}

function drawWall({ design, floor, hitRadiusM }: ToolContext, start: Point, point: Point) {
  const snap = snapWallEnd(getFloorLayout(design, floor), start, point, hitRadiusM);
  return { snap, result: addWall(design, floor, start, snap.point) };
}

function createDrawDrag(context: ToolContext, start: Point): Drag {
  let outcome: ToolOutcome = {};
  return {
    selection: null,
    move(point) {
      const { snap, result } = drawWall(context, start, point);
      if (!result.ok) {
        const draftSegment = { start, end: snap.point };
        outcome = { error: result.error };
        return { design: context.design, snap, draftSegment, measurements: [draftSegment], error: result.error };
      }
      const { design, createdId } = result;
      outcome = { design, selection: createdId ? { kind: 'wall', id: createdId } : null };
      return { design, snap, measurements: createdId ? measureNewWall(design, context.floor, createdId) : [] };
    },
    end: () => outcome,
  };
}

/** Draws a partition with each drag, or a chain of partitions with a tap on each corner. */
export function createDrawWallTool(chain: WallChain | null, setChain: (chain: WallChain | null) => void): Tool {
  const snapStart = ({ design, floor, hitRadiusM }: ToolContext, point: Point) =>
    snapWallStart(getFloorLayout(design, floor), point, hitRadiusM).point;

  const extendChain = (context: ToolContext, start: Point, point: Point): ToolOutcome => {
    const { snap, result } = drawWall(context, start, point);
    if (!result.ok) return { error: result.error };
    const hasFreeEnd =
      findRegionAt(getFloorLayout(context.design, context.floor), snap.point) !== null &&
      snap.kind !== 'wall' &&
      snap.kind !== 'corner';
    setChain(hasFreeEnd ? { point: snap.point, design: result.design, floor: context.floor } : null);
    return { design: result.design };
  };

  return {
    tap(context, point) {
      const { design, floor, selection } = context;
      const chainPoint = getChainPoint(chain, design, floor);
      if (chainPoint) return extendChain(context, chainPoint, point);
      if (selection || findPartitionNear(context, point)) return moveWallTool.tap(context, point);
      if (isOnHouse(context, point)) setChain({ point: snapStart(context, point), design, floor });
      return {};
    },
    startDrag: (context, point) =>
      isOnHouse(context, point) ? createDrawDrag(context, snapStart(context, point)) : null,
  };
}
