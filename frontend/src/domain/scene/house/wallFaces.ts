import type { Point, Polygon } from '@/types/entities';

import type { FloorContext } from './floorContext';
import type { FloorLayout } from '../../design/floorLayout';
import { getOpeningSegment, getSillHeight } from '../../design/openings/openingGeometry';
import { getLayoutWall } from '../../design/walls/floorWalls';
import { expandBounds, getSegmentBounds } from '../../geometry/bounds';
import type { Interval } from '../../geometry/interval';
import { getCrossProduct, TOLERANCE_M } from '../../geometry/point';
import { getEdge } from '../../geometry/polygon';
import {
  getOffsetAlongSegment,
  getSegmentLength,
  getSegmentNormal,
  getSignedDistanceToLine,
  sliceSegment,
  type Segment,
} from '../../geometry/segment';
import { createSpatialIndex } from '../../geometry/spatialIndex';
import { memoizeByIdentity } from '../../memoize';
import { type EdgeDistances, FAR_EDGE_M, type Material } from '../mesh/sceneMesh';
import { addVerticalFace } from '../mesh/solids';

const FACE_TOLERANCE_M = 0.01;
/** A shallower inside corner is not darkened. */
const MIN_CORNER_SINE = 0.5;
/** The shade under the projecting edge of a slab fades this many times faster than that under a ceiling. */
const SLAB_EDGE_FALLOFF = 4;

const getOpeningIndex = memoizeByIdentity((layout: FloorLayout) =>
  createSpatialIndex(
    layout.openings.map((opening) => ({
      opening,
      ...getOpeningSegment(layout, opening),
      thicknessM: getLayoutWall(layout, opening.wallId).thicknessM,
    })),
    ({ start, end, thicknessM }) => expandBounds(getSegmentBounds(start, end), thicknessM),
  ),
);

/** The openings of the wall on the left of `face`, in order along it. */
function findHoles(layout: FloorLayout, face: Segment) {
  return getOpeningIndex(layout)
    .findInBounds(getSegmentBounds(face.start, face.end))
    .filter(({ start, end, thicknessM }) =>
      [start, end].every((point) => Math.abs(getSignedDistanceToLine(point, face) + thicknessM / 2) < FACE_TOLERANCE_M),
    )
    .map(({ opening, start, end }) => {
      const offsetsM = [getOffsetAlongSegment(start, face), getOffsetAlongSegment(end, face)];
      const startM = Math.max(0, Math.min(...offsetsM));
      return { opening, startM, endM: Math.min(getSegmentLength(face), Math.max(...offsetsM)) };
    })
    .filter(({ startM, endM }) => endM - startM > TOLERANCE_M)
    .sort((a, b) => a.startM - b.startM);
}

function isInsideCorner(ring: Polygon, vertexIndex: number): boolean {
  const normalBefore = getSegmentNormal(getEdge(ring, vertexIndex - 1));
  return getCrossProduct(normalBefore, getSegmentNormal(getEdge(ring, vertexIndex))) > MIN_CORNER_SINE;
}

/** The wall face on one edge of `ring`, with its front on the right and a hole for each door and window. */
export function addWallFace(context: FloorContext, material: Material, ring: Polygon, edgeIndex: number): void {
  const { builder, layout, floorM, ceilingM } = context;
  const face = getEdge(ring, edgeIndex);
  const lengthM = getSegmentLength(face);
  const isInterior = material.shading === 'interior';
  const hasStartCorner = isInsideCorner(ring, edgeIndex);
  const hasEndCorner = isInsideCorner(ring, edgeIndex + 1);

  const getEdgeDistances = (point: Point, heightM: number): EdgeDistances => {
    const offsetM = getOffsetAlongSegment(point, face);
    return [
      hasStartCorner ? offsetM : FAR_EDGE_M,
      hasEndCorner ? lengthM - offsetM : FAR_EDGE_M,
      isInterior ? heightM - floorM : heightM,
      (ceilingM - heightM) * (isInterior ? 1 : SLAB_EDGE_FALLOFF),
    ];
  };
  const addPiece = (offsets: Interval, heights: Interval) => {
    if (offsets[1] > offsets[0])
      addVerticalFace(builder, material, sliceSegment(face, offsets), heights, getEdgeDistances);
  };

  let solidStartM = 0;
  for (const { opening, startM, endM } of findHoles(layout, face)) {
    const sillM = floorM + getSillHeight(opening);
    addPiece([solidStartM, startM], [floorM, ceilingM]);
    addPiece([startM, endM], [floorM, sillM]);
    addPiece([startM, endM], [sillM + opening.heightM, ceilingM]);
    solidStartM = endM;
  }
  addPiece([solidStartM, lengthM], [floorM, ceilingM]);
}
