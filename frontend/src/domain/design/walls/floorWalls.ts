import type { Opening, Point, Polygon, Wall } from '@/types/entities';

import { getCyclicItem } from '../../collections';
import { expandBounds, getBounds } from '../../geometry/bounds';
import { createSpatialIndex } from '../../geometry/spatialIndex';
import { memoizeByIdentity } from '../../memoize';
import { buildWallGraph, type HalfEdge, type WallGraph } from '../regions/wallGraph';
import { createWallLines, type WallLine } from '../regions/wallLines';

/** The walls of one floor and their openings. Commands pass it from step to step before it is validated. */
export interface FloorWalls {
  readonly floor: number;
  readonly footprint: Polygon;
  /** Wall `index` lies on footprint edge `index`. */
  readonly exteriorWalls: readonly Wall[];
  readonly interiorWalls: readonly Wall[];
  readonly openings: readonly Opening[];
}

export type WallEnd = 'start' | 'end';

export const WALL_ENDS: readonly WallEnd[] = ['start', 'end'];

const getLineFactory = memoizeByIdentity((interiorWalls: readonly Wall[]) =>
  memoizeByIdentity((footprint: Polygon) => createWallLines(footprint, interiorWalls)),
);
const getGraphOfLines = memoizeByIdentity(buildWallGraph);
const getLineGrid = memoizeByIdentity((lines: readonly WallLine[]) => createSpatialIndex(lines, (line) => line.bounds));
const getIndexesById = memoizeByIdentity((walls: readonly Wall[]) => {
  const indexById = new Map<string, number>();
  walls.forEach((wall, index) => indexById.set(wall.id, index));
  return indexById;
});

export function getOppositeEnd(end: WallEnd): WallEnd {
  return end === 'start' ? 'end' : 'start';
}

export function getWallLines({ footprint, interiorWalls }: FloorWalls): readonly WallLine[] {
  return getLineFactory(interiorWalls)(footprint);
}

export function getWallGraph(walls: FloorWalls): WallGraph {
  return getGraphOfLines(getWallLines(walls));
}

/** Returns the lines whose bounds are within `radiusM` of the bounds of `points`. */
export function findLinesNear(walls: FloorWalls, points: readonly Point[], radiusM: number): WallLine[] {
  return getLineGrid(getWallLines(walls)).findInBounds(expandBounds(getBounds(points), radiusM));
}

function getLineIndex({ floor, exteriorWalls, interiorWalls }: FloorWalls, wallId: string): number {
  const interiorIndex = getIndexesById(interiorWalls).get(wallId);
  const index =
    interiorIndex === undefined ? getIndexesById(exteriorWalls).get(wallId) : exteriorWalls.length + interiorIndex;
  if (index === undefined) throw new RangeError(`wallId "${wallId}" is not on floor ${floor}`);
  return index;
}

/** Returns the wall that `line` belongs to. */
export function getLineWall({ exteriorWalls, interiorWalls }: FloorWalls, { index }: Pick<WallLine, 'index'>): Wall {
  return exteriorWalls[index] ?? getCyclicItem(interiorWalls, index - exteriorWalls.length);
}

export function getLayoutWall(walls: FloorWalls, wallId: string): Wall {
  return getLineWall(walls, { index: getLineIndex(walls, wallId) });
}

export function getWallLine(walls: FloorWalls, wallId: string): WallLine {
  return getCyclicItem(getWallLines(walls), getLineIndex(walls, wallId));
}

/** Returns the parts of a wall between its junctions, from (x1, y1) to (x2, y2). */
export function getWallSpans(walls: FloorWalls, wallId: string): readonly HalfEdge[] {
  return getCyclicItem(getWallGraph(walls).spansByLine, getLineIndex(walls, wallId));
}

/** Returns the half-edge that leaves the given end of a wall along that wall. */
export function getEndEdge(spans: readonly HalfEdge[], end: WallEnd): HalfEdge {
  return end === 'start' ? getCyclicItem(spans, 0) : getCyclicItem(spans, -1).twin;
}

/** Returns the end of its wall that `edge` leaves, or null when the wall passes through the origin of `edge`. */
export function findEndAtOrigin(graph: WallGraph, edge: HalfEdge): WallEnd | null {
  const spans = getCyclicItem(graph.spansByLine, edge.line.index);
  return WALL_ENDS.find((end) => getEndEdge(spans, end) === edge) ?? null;
}
