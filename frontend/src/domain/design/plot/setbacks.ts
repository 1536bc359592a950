import type { PlanningRules, Plot, Polygon } from '@/types/entities';

import { createRange } from '../../collections';
import { subtractPolygons } from '../../geometry/clipping';
import { isPolygonInside } from '../../geometry/containment';
import { rotatePoint } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { offsetSegment, type Segment } from '../../geometry/segment';
import { simplifyRing } from '../../geometry/simplifyRing';
import { createDependencyCache } from '../../memoize';

const SEMICIRCLE_SEGMENT_COUNT = 12;

const getCachedZones = createDependencyCache<Polygon[]>();

/** The points within `radiusM` of `edge`. */
function createCapsule(edge: Segment, radiusM: number): Polygon {
  const anglesRad = createRange(SEMICIRCLE_SEGMENT_COUNT + 1).map(
    (index) => (index * Math.PI) / SEMICIRCLE_SEGMENT_COUNT,
  );
  return [
    ...anglesRad.map((angleRad) => rotatePoint(offsetSegment(edge, radiusM).start, edge.start, angleRad)),
    ...anglesRad.map((angleRad) => rotatePoint(offsetSegment(edge, -radiusM).end, edge.end, angleRad)),
  ];
}

/** The parts of a valid `plot` that lie behind the advised setbacks. Without `rules` that is the whole plot. */
export function getBuildableZones(plot: Plot, rules: PlanningRules | undefined): Polygon[] {
  if (!rules) return [plot.vertices];
  return getCachedZones(plot, [rules], () => {
    const setbacks = getEdges(plot.vertices).map((edge, index) =>
      createCapsule(edge, plot.streetEdgeIndexes?.includes(index) ? rules.streetSetbackM : rules.neighborSetbackM),
    );
    return subtractPolygons([plot.vertices], setbacks)
      .map(simplifyRing)
      .filter((zone) => zone.length >= 3);
  });
}

export function isWithinSetbacks(footprint: Polygon, plot: Plot, rules: PlanningRules | undefined): boolean {
  return getBuildableZones(plot, rules).some((zone) => isPolygonInside(footprint, zone));
}
