import type { Design } from '@/types/entities';

import { drawOpening } from './drawOpening';
import { drawOutdoor } from './drawOutdoor';
import { drawPlacement } from './drawPlacement';
import { drawRegion } from './drawRegion';
import { type PlanStyle, resolvePlanStyle } from './planStyle';
import { type FloorLayout, getFloorLayout } from '../../design/floorLayout';
import { getInteriorSide } from '../../design/openings/openingGeometry';
import { getFloorPlacements, type Placement } from '../../design/placements/placementQueries';
import { getFootprint } from '../../design/selectors';
import { getLayoutWall } from '../../design/walls/floorWalls';
import { createDependencyCache } from '../../memoize';
import { tracePolygon, tracePolyline } from '../path';
import { createGroup, createPath, type Shape } from '../shape';

export interface FloorPlanOptions extends PlanStyle {
  readonly design: Design;
  readonly floor: number;
  /** The furniture and stairs to draw in red. */
  readonly invalidIds?: ReadonlySet<string>;
}

const getCachedStyle = createDependencyCache<PlanStyle>();
const getCachedRoof = createDependencyCache<Shape>();
const getCachedShape = createDependencyCache<Shape>();

function drawRoofBelow(design: Design, floor: number, { palette }: PlanStyle): Shape {
  const footprint = getFootprint(design, floor - 1);
  return getCachedRoof(footprint, [palette], () => {
    const roofStyle = {
      fill: palette.roof,
      stroke: palette.hatch,
      strokeWidthPt: 2,
      dashPt: [4, 3],
    };
    return createGroup([createPath(tracePolygon(footprint), roofStyle)], {
      key: 'roofBelow',
      clipPathData: tracePolygon(footprint),
    });
  });
}

/** The whole footprint in the wall colour. The regions cover all of it except the walls, so every join is exact. */
function drawWalls({ footprint }: FloorLayout, style: PlanStyle): Shape {
  return getCachedShape(footprint, [style], () =>
    createGroup([createPath(tracePolygon(footprint), { fill: style.palette.wall })], { key: 'walls' }),
  );
}

function drawRegions({ regions }: FloorLayout, style: PlanStyle): Shape {
  return getCachedShape(regions, [style], () => {
    const shapes = regions.map((region) =>
      getCachedShape(region, [style], () => {
        // An untyped region has no id, and no other region has its first edge.
        const key = region.room?.id ?? tracePolyline(region.polygon.slice(0, 2));
        return createGroup(drawRegion(region, style), { key });
      }),
    );
    return createGroup(shapes, { key: 'regions' });
  });
}

function drawOpenings(layout: FloorLayout, style: PlanStyle): Shape {
  return getCachedShape(layout, [style], () => {
    const interiorSide = getInteriorSide(layout);
    const shapes = layout.openings.map((opening) =>
      getCachedShape(opening, [style, interiorSide, getLayoutWall(layout, opening.wallId)], () =>
        createGroup(drawOpening(layout, opening, style), { key: opening.id }),
      ),
    );
    return createGroup(shapes, { key: 'openings' });
  });
}

function drawOutdoors({ outdoors }: Design, { floor, footprint }: FloorLayout, style: PlanStyle): Shape {
  const shapes = outdoors
    .filter((outdoor) => outdoor.floor === floor)
    .map((outdoor) =>
      getCachedShape(outdoor, [style, footprint], () =>
        createGroup(drawOutdoor(outdoor, footprint, style), { key: outdoor.id }),
      ),
    );
  return createGroup(shapes, { key: 'outdoors' });
}

function drawPlacements({ design, floor, invalidIds }: FloorPlanOptions, style: PlanStyle): Shape {
  const placements = getFloorPlacements(design, floor);
  const drawCached = (placement: Placement, isInvalid: boolean) =>
    getCachedShape(placement, [style, floor, isInvalid], () => drawPlacement(placement, floor, isInvalid, style));
  // Invalid items come last, so that they show above the items that they collide with.
  const shapes = [
    ...placements.filter(({ id }) => !invalidIds?.has(id)).map((placement) => drawCached(placement, false)),
    ...placements.filter(({ id }) => invalidIds?.has(id)).map((placement) => drawCached(placement, true)),
  ];
  return createGroup(shapes, { key: 'placements' });
}

/** One floor as keyed layers. The group of each object keeps its identity while that object is unchanged. */
export function drawFloorPlan(options: FloorPlanOptions): Shape[] {
  const { design, floor, catalog, palette, floorStyle } = options;
  const style = getCachedStyle(palette, [catalog, floorStyle], () => resolvePlanStyle(options));
  const layout = getFloorLayout(design, floor);
  return [
    ...(floor > 1 ? [drawRoofBelow(design, floor, style)] : []),
    drawOutdoors(design, layout, style),
    drawWalls(layout, style),
    drawRegions(layout, style),
    drawOpenings(layout, style),
    drawPlacements(options, style),
  ];
}
