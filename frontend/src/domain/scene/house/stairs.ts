import type { Point, Polygon, Stair } from '@/types/entities';

import type { FloorContext } from './floorContext';
import { MATERIALS } from './materials';
import { addGlassRailing, addStairRailing } from './railings';
import { findCatalogItem } from '../../catalog/lookup';
import { getCyclicItem } from '../../collections';
import { SLAB_THICKNESS_M } from '../../design/constants';
import { findRegionAt } from '../../design/layoutQueries';
import { getFloorStairs, getOccupiedBounds } from '../../design/placements/placementQueries';
import { shadeColor } from '../../drawing/color';
import { createItemParts } from '../../drawing/items/createItemParts';
import { getPartCorners, isPointInPart } from '../../drawing/items/partOutline';
import type { ItemPart } from '../../drawing/items/parts';
import { getBoundsPolygon } from '../../geometry/bounds';
import type { Interval } from '../../geometry/interval';
import { getDirection, getDotProduct, offsetPoint } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import {
  getOffsetAlongSegment,
  getSegmentDirection,
  getSegmentLength,
  getSegmentMidpoint,
  getSegmentNormal,
  offsetSegment,
  sliceSegment,
  type Segment,
} from '../../geometry/segment';
import { addItemPart, placePart } from '../mesh/itemSolids';
import { addVerticalFace } from '../mesh/solids';

const TREAD_SLAB_THICKNESS_M = 0.04;
const WALL_PROBE_DISTANCE_M = 0.15;
const TREAD_PROBE_DISTANCE_M = 0.05;
const RAILING_INSET_M = 0.04;
/** A longer side belongs to a landing, whose handrail is level. */
const MAX_TREAD_DEPTH_M = 0.45;
const MIN_GUARD_LENGTH_M = 0.2;
const MIN_PARALLEL_COSINE = 0.9;

function getStairwell({ catalog }: FloorContext, stair: Stair): Polygon {
  return getBoundsPolygon(getOccupiedBounds(stair, catalog));
}

/** The holes in the slab above `floor`. */
export function listStairwells(context: FloorContext, floor: number): Polygon[] {
  return getFloorStairs(context.design, floor).map((stair) => getStairwell(context, stair));
}

function listTreads({ design, catalog }: FloorContext, stair: Stair): ItemPart[] {
  const item = findCatalogItem(catalog, stair.catalogItemId);
  const parts = createItemParts(item && { ...item, heightM: design.wallHeightM + SLAB_THICKNESS_M });
  return parts.map((part) => placePart(part, stair));
}

/** A slab on a darker riser, so that the steps can be told apart in even light. */
function addTread({ builder, floorM }: FloorContext, tread: ItemPart): void {
  const slabBottomM = tread.topM - TREAD_SLAB_THICKNESS_M;
  addItemPart(builder, { ...tread, topM: slabBottomM, color: shadeColor(tread.color, -0.1) }, floorM);
  addItemPart(builder, { ...tread, bottomM: slabBottomM }, floorM);
}

/** `edge` belongs to a clockwise ring. A negative `distanceM` gives a point inside the ring. */
function getPointOutside(edge: Segment, distanceM: number): Point {
  return offsetPoint(getSegmentMidpoint(edge), getSegmentNormal(edge), -distanceM);
}

function isAlongWall({ layout }: FloorContext, edge: Segment): boolean {
  const findRegion = (distanceM: number) => findRegionAt(layout, getPointOutside(edge, distanceM));
  return findRegion(WALL_PROBE_DISTANCE_M) !== findRegion(-WALL_PROBE_DISTANCE_M);
}

/** True when someone who steps from `fromTread` to `toTread` walks straight towards `edge`. */
function isEdgeAhead(edge: Segment, fromTread: Point, toTread: Point): boolean {
  return getDotProduct(getSegmentNormal(edge), getDirection(fromTread, toTread)) < -MIN_PARALLEL_COSINE;
}

function addFlightRailings(context: FloorContext, treads: readonly ItemPart[]): void {
  const riseM = getCyclicItem(treads, 0).topM;
  treads.forEach((tread, index) => {
    const [previous = tread, next = tread] = [treads[index - 1], treads[index + 1]];
    const isWalkedOver = (edge: Segment) =>
      [previous, next].some((other) => isPointInPart(getPointOutside(edge, TREAD_PROBE_DISTANCE_M), other)) ||
      (previous === tread && isEdgeAhead(edge, next, tread)) ||
      (next === tread && isEdgeAhead(edge, previous, tread));

    for (const edge of getEdges(getPartCorners(tread))) {
      if (isWalkedOver(edge) || isAlongWall(context, edge)) continue;
      const slopeSign = Math.sign(getDotProduct(getSegmentDirection(edge), getDirection(previous, next)));
      const edgeRiseM = getSegmentLength(edge) > MAX_TREAD_DEPTH_M ? 0 : slopeSign * riseM;
      addStairRailing(context.builder, offsetSegment(edge, RAILING_INSET_M), context.floorM + tread.topM, edgeRiseM);
    }
  });
}

/** A railing around the stairwell on the upper floor, open where the last tread arrives. */
function addStairwellGuard(context: FloorContext, stair: Stair): void {
  const treads = listTreads(context, stair);
  const lastTread = getCyclicItem(treads, -1);
  for (const edge of getEdges(getStairwell(context, stair))) {
    const lengthM = getSegmentLength(edge);
    const exitOffsetsM = getPartCorners(lastTread).map((corner) => getOffsetAlongSegment(corner, edge));
    const spans: Interval[] = isEdgeAhead(edge, getCyclicItem(treads, -2), lastTread)
      ? [
          [0, Math.min(...exitOffsetsM)],
          [Math.max(...exitOffsetsM), lengthM],
        ]
      : [[0, lengthM]];
    for (const guard of spans.map((span) => sliceSegment(edge, span))) {
      if (getSegmentLength(guard) < MIN_GUARD_LENGTH_M || isAlongWall(context, guard)) continue;
      addGlassRailing(context.builder, offsetSegment(guard, -RAILING_INSET_M), context.floorM);
    }
  }
}

/** The stairs that rise from the floor, and the guards of those that arrive on it. */
export function addStairs(context: FloorContext): void {
  const { builder, design, layout, ceilingM, isCutaway } = context;
  for (const stair of getFloorStairs(design, layout.floor)) {
    const treads = listTreads(context, stair);
    for (const tread of treads) addTread(context, tread);
    if (!isCutaway) addFlightRailings(context, treads);
    for (const edge of getEdges(getStairwell(context, stair))) {
      addVerticalFace(builder, MATERIALS.plaster, edge, [ceilingM, ceilingM + SLAB_THICKNESS_M]);
    }
  }
  for (const stair of getFloorStairs(design, layout.floor - 1)) addStairwellGuard(context, stair);
}
