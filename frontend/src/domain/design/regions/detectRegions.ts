import type { Polygon, Wall } from '@/types/entities';

import { insetFace } from './insetFace';
import type { Region } from './region';
import { traceFaces } from './traceFaces';
import { buildWallGraph, type WallGraph } from './wallGraph';
import { createWallLines, JUNCTION_TOLERANCE_M } from './wallLines';
import { findMinBy, getCyclicItem } from '../../collections';
import { getDistance } from '../../geometry/point';
import { getSignedArea, isPointInPolygon } from '../../geometry/polygon';

export type { Region };

/** Millimetre vertices give areas in steps of 0.5 mm², so this removes only floating-point error. */
function removeFloatError(value: number): number {
  return Math.round(value * 1e7) / 1e7;
}

/** Starts `ring` at its top left vertex, so that its side indexes do not depend on the order of the walls. */
function rotateToTopLeft(ring: Polygon): Polygon {
  const firstVertex = findMinBy(ring, ({ x, y }) => x + y);
  const firstIndex = ring.findIndex((vertex) => vertex === firstVertex);
  return ring.slice(firstIndex).concat(ring.slice(0, firstIndex));
}

function createRegion(outerRing: Polygon, holes: readonly Polygon[]): Region {
  let areaM2 = 0;
  let perimeterM = 0;
  for (const ring of [outerRing, ...holes]) {
    areaM2 += getSignedArea(ring);
    let previous = getCyclicItem(ring, -1);
    for (const vertex of ring) {
      perimeterM += getDistance(previous, vertex);
      previous = vertex;
    }
  }
  return {
    polygon: rotateToTopLeft(outerRing),
    holes: holes.map(rotateToTopLeft),
    areaM2: removeFloatError(areaM2),
    perimeterM: removeFloatError(perimeterM),
  };
}

/** Gives each hole among `rings` to the smallest outer ring around it. */
function assembleRegions(rings: readonly Polygon[]): Region[] {
  const outerRings: Polygon[] = [];
  const holes: Polygon[] = [];
  for (const ring of rings) {
    if (ring.length >= 3) (getSignedArea(ring) > 0 ? outerRings : holes).push(ring);
  }
  const findOuterRing = (hole: Polygon) =>
    findMinBy(
      outerRings.filter((ring) => isPointInPolygon(getCyclicItem(hole, 0), ring)),
      getSignedArea,
    );
  return outerRings.map((ring) =>
    createRegion(
      ring,
      holes.filter((hole) => findOuterRing(hole) === ring),
    ),
  );
}

/** Rounding can leave a strip with a mean width of a few millimetres between oblique solids that touch. */
function isRoundingArtifact({ areaM2, perimeterM }: Region): boolean {
  return (2 * areaM2) / perimeterM <= JUNCTION_TOLERANCE_M;
}

export function traceRegions(graph: WallGraph): Region[] {
  return traceFaces(graph)
    .flatMap((face) => assembleRegions(insetFace(face)))
    .filter((region) => !isRoundingArtifact(region));
}

/** Returns the connected pieces of floor between the wall faces. `footprint` is the outer face, in either winding. */
export function detectRegions(footprint: Polygon, interiorWalls: readonly Wall[]): Region[] {
  return traceRegions(buildWallGraph(createWallLines(footprint, interiorWalls)));
}
