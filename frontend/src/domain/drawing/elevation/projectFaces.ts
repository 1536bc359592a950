import type { Design, Outdoor, Point, Polygon } from '@/types/entities';

import { type ElevationSide, getViewerDirection } from './elevationSides';
import { type Face, FACE_TOLERANCE_M, getDepthAt, type ProjectedEdge, sortBackToFront, type WallFace } from './face';
import { PARAPET_HEIGHT_M, RAILING_HEIGHT_M, SLAB_THICKNESS_M } from '../../design/constants';
import { getFloorLayout } from '../../design/floorLayout';
import { getFloorNumbers, getFootprint } from '../../design/selectors';
import { getCrossProduct, getDistance, getDotProduct } from '../../geometry/point';
import { getEdge, getInwardNormal } from '../../geometry/polygon';

/** Returns null for an edge that faces away from the viewer or is seen end-on. */
type ProjectEdge = (polygon: Polygon, edgeIndex: number) => ProjectedEdge | null;

function createProjection(design: Design, side: ElevationSide): ProjectEdge {
  const viewerDirection = getViewerDirection(design, side);
  const footprint = getFootprint(design, 1);
  const leftmostM = Math.min(...footprint.map((vertex) => getCrossProduct(vertex, viewerDirection)));
  const nearestM = Math.max(...footprint.map((vertex) => getDotProduct(vertex, viewerDirection)));
  const getX = (point: Point) => getCrossProduct(point, viewerDirection) - leftmostM;
  const getDepth = (point: Point) => nearestM - getDotProduct(point, viewerDirection);

  return (polygon, edgeIndex) => {
    const { start, end } = getEdge(polygon, edgeIndex);
    const widthM = Math.abs(getX(end) - getX(start));
    const isFacingAway = getDotProduct(getInwardNormal(polygon, edgeIndex), viewerDirection) > 0;
    if (isFacingAway || widthM < FACE_TOLERANCE_M) return null;

    const isReversed = getX(start) > getX(end);
    const [left, right] = isReversed ? [end, start] : [start, end];
    return {
      minX: getX(left),
      maxX: getX(right),
      leftDepthM: getDepth(left),
      rightDepthM: getDepth(right),
      scaleX: widthM / getDistance(start, end),
      isReversed,
    };
  };
}

/** The y of the underside of the slab of `floor`. */
function getSlabBottomY({ wallHeightM }: Design, floor: number): number {
  return (1 - floor) * (wallHeightM + SLAB_THICKNESS_M);
}

function projectWalls(design: Design, floor: number, projectEdge: ProjectEdge): WallFace[] {
  const { footprint, exteriorWalls } = getFloorLayout(design, floor);
  return exteriorWalls.flatMap((wall, edgeIndex) => {
    const edge = projectEdge(footprint, edgeIndex);
    if (!edge) return [];
    return {
      ...edge,
      kind: 'wall',
      wall,
      minY: getSlabBottomY(design, floor + 1),
      maxY: getSlabBottomY(design, floor),
    };
  });
}

function isStandingOn(upper: WallFace, lower: WallFace): boolean {
  const minX = Math.max(upper.minX, lower.minX);
  const maxX = Math.min(upper.maxX, lower.maxX);
  return (
    upper.wall.floor === lower.wall.floor + 1 &&
    maxX - minX > FACE_TOLERANCE_M &&
    [minX, maxX].every((x) => Math.abs(getDepthAt(upper, x) - getDepthAt(lower, x)) < FACE_TOLERANCE_M)
  );
}

/** A parapet tops every stretch of `face` that no wall of the next floor stands on. */
function projectParapets(face: WallFace, wallFaces: readonly WallFace[]): WallFace[] {
  const upperFaces = wallFaces.filter((upper) => isStandingOn(upper, face)).sort((a, b) => a.minX - b.minX);
  return [face.minX, ...upperFaces.map((upper) => upper.maxX)].flatMap((minX, index) => {
    const maxX = upperFaces[index]?.minX ?? face.maxX;
    if (maxX - minX < FACE_TOLERANCE_M) return [];
    return {
      ...face,
      kind: 'parapet',
      minX,
      maxX,
      leftDepthM: getDepthAt(face, minX),
      rightDepthM: getDepthAt(face, maxX),
      minY: face.minY - SLAB_THICKNESS_M - PARAPET_HEIGHT_M,
      maxY: face.minY,
    };
  });
}

function projectOutdoor(design: Design, outdoor: Outdoor, projectEdge: ProjectEdge): Face[] {
  const slabBottomY = getSlabBottomY(design, outdoor.floor);
  const floorY = slabBottomY - SLAB_THICKNESS_M;
  const isOnRoof = outdoor.kind === 'terrace' && outdoor.floor > 1;
  return outdoor.polygon.flatMap((_, edgeIndex) => {
    const edge = projectEdge(outdoor.polygon, edgeIndex);
    if (!edge) return [];
    const deck: Face = { ...edge, kind: 'deck', outdoor, minY: floorY, maxY: slabBottomY };
    const railing: Face = { ...edge, kind: 'railing', outdoor, minY: floorY - RAILING_HEIGHT_M, maxY: floorY };
    if (outdoor.floor === 1) return [deck];
    return isOnRoof ? [railing] : [deck, railing];
  });
}

/** Every face of the house that is turned to the viewer of `side`, in drawing order. */
export function projectFaces(design: Design, side: ElevationSide): Face[] {
  const projectEdge = createProjection(design, side);
  const wallFaces = getFloorNumbers(design).flatMap((floor) => projectWalls(design, floor, projectEdge));
  return sortBackToFront([
    ...wallFaces,
    ...wallFaces.flatMap((face) => projectParapets(face, wallFaces)),
    ...design.outdoors.flatMap((outdoor) => projectOutdoor(design, outdoor, projectEdge)),
  ]);
}
