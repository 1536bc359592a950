import type { Point, Polygon } from '@/types/entities';

import { TOLERANCE_M } from './point';

/** True when the three points are collinear, which covers a repeated vertex and a zero-width spike too. */
function isRedundant(previous?: Point, vertex?: Point, next?: Point): boolean {
  if (!previous || !vertex || !next) return false;
  const inX = vertex.x - previous.x;
  const inY = vertex.y - previous.y;
  const outX = next.x - vertex.x;
  const outY = next.y - vertex.y;
  const cross = inX * outY - inY * outX;
  return cross * cross <= TOLERANCE_M * TOLERANCE_M * (inX * inX + inY * inY + outX * outX + outY * outY) * 2;
}

/** Drops each vertex that does not turn the boundary. Fewer than three vertices remain of a ring with no area. */
export function simplifyRing(ring: Polygon): Point[] {
  const vertices: Point[] = [];
  for (const vertex of ring) {
    while (vertices.length >= 2 && isRedundant(vertices[vertices.length - 2], vertices[vertices.length - 1], vertex))
      vertices.pop();
    vertices.push(vertex);
  }
  while (vertices.length >= 3) {
    if (isRedundant(vertices.at(-2), vertices.at(-1), vertices[0])) vertices.pop();
    else if (isRedundant(vertices.at(-1), vertices[0], vertices[1])) vertices.shift();
    else break;
  }
  return vertices;
}
