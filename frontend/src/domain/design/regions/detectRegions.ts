import type { Polygon, Wall } from '@/types/entities';

import { insetFace } from './insetFace';
import type { Region } from './region';
import { traceFaces } from './traceFaces';
import { buildWallGraph, type WallGraph } from './wallGraph';
import { createWallLines } from './wallLines';
import { findMinBy, getCyclicItem } from '../../collections';
import { getDistance } from '../../geometry/point';
import { getSignedArea } from '../../geometry/polygon';
import { removeFloatError } from '../../rounding';

/** Starts `ring` at its top left vertex, so that its side indexes do not depend on the order of the walls. */
function rotateToTopLeft(ring: Polygon): Polygon {
  const firstVertex = findMinBy(ring, ({ x, y }) => x + y);
  const firstIndex = ring.findIndex((vertex) => vertex === firstVertex);
  return ring.slice(firstIndex).concat(ring.slice(0, firstIndex));
}

function hasArea(ring: Polygon): boolean {
  return ring.length >= 3;
}

function createRegion(rings: readonly Polygon[]): Region {
  let areaM2 = 0;
  let perimeterM = 0;
  for (const ring of rings) {
    areaM2 += getSignedArea(ring);
    let previous = getCyclicItem(ring, -1);
    for (const vertex of ring) {
      perimeterM += getDistance(previous, vertex);
      previous = vertex;
    }
  }
  return {
    polygon: rotateToTopLeft(getCyclicItem(rings, 0)),
    holes: rings.slice(1).map(rotateToTopLeft),
    areaM2: removeFloatError(areaM2),
    perimeterM: removeFloatError(perimeterM),
  };
}

export function traceRegions(graph: WallGraph): Region[] {
  return traceFaces(graph)
    .flatMap(insetFace)
    .map((rings) => rings.filter(hasArea))
    .filter((rings) => rings.length > 0)
    .map(createRegion);
}

/** Returns the connected pieces of floor between the wall faces. `footprint` is the outer face, in either winding. */
export function detectRegions(footprint: Polygon, interiorWalls: readonly Wall[]): Region[] {
  return traceRegions(buildWallGraph(createWallLines(footprint, interiorWalls)));
}
