import type { Point } from '@/types/entities';

import type { MeshBuilder } from './MeshBuilder';
import {
  DOWN,
  type EdgeDistances,
  FAR_EDGE_M,
  liftPoint,
  type Material,
  UP,
  type Vector,
  type Vertex,
} from './sceneMesh';
import { createRange } from '../../collections';
import type { ItemPart } from '../../drawing/items/parts';
import { convertToRadians, getUnitVector } from '../../geometry/angle';
import { getRightNormal, offsetPoint, ORIGIN } from '../../geometry/point';
import { type Pose, transformPoint } from '../../geometry/pose';

interface OutlinePoint extends Point {
  readonly normal: Point;
}

/** A corner with a smaller radius is built square. */
const MIN_CORNER_RADIUS_M = 0.025;
const LARGE_RADIUS_M = 0.1;
const MAX_BEVEL_M = 0.04;
/** The camera is always higher than this above a floor. */
const MIN_VISIBLE_UNDERSIDE_M = 1;

/** The signs of x and y in each quadrant, anticlockwise on the plan from the positive x axis. */
const QUADRANTS: readonly Point[] = [
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];

/** Nearer than FAR_EDGE_M, so that the shade of a side fades gradually across a rounded edge. */
const TOP_EDGE_DISTANCES: EdgeDistances = [2, FAR_EDGE_M, 3, FAR_EDGE_M];

/** Sides are darker than tops and darkest at the bottom, which shows the form of an item in even light. */
function getSideEdgeDistances(heightAboveBottomM: number): EdgeDistances {
  return [0.4, FAR_EDGE_M, 0.1 + 2 * heightAboveBottomM, FAR_EDGE_M];
}

export function placePart(part: ItemPart, pose: Pose): ItemPart {
  const rotationDeg = pose.rotation + (pose.isMirrored ? -part.rotationDeg : part.rotationDeg);
  return { ...part, ...transformPoint(part, pose), rotationDeg };
}

function getCornerRadii({ shape, widthM, depthM, cornerRadiusM }: ItemPart): Point {
  if (shape === 'cylinder') return { x: widthM / 2, y: depthM / 2 };
  return cornerRadiusM < MIN_CORNER_RADIUS_M ? ORIGIN : { x: cornerRadiusM, y: cornerRadiusM };
}

/** Anticlockwise on the plan. A square corner is two coincident points, one with the normal of each side. */
function getOutline(part: ItemPart): OutlinePoint[] {
  const radii = getCornerRadii(part);
  const stepCount = radii.x === 0 ? 1 : radii.x < LARGE_RADIUS_M ? 2 : 5;
  const cosine = Math.cos(convertToRadians(part.rotationDeg));
  const sine = Math.sin(convertToRadians(part.rotationDeg));
  const outline: OutlinePoint[] = [];
  QUADRANTS.forEach((signs, quadrantIndex) => {
    for (let step = 0; step <= stepCount; step++) {
      const angleRad = (-(quadrantIndex + step / stepCount) * Math.PI) / 2;
      const normalX = Math.cos(angleRad);
      const normalY = Math.sin(angleRad);
      const x = signs.x * (part.widthM / 2 - radii.x) + normalX * radii.x;
      const y = signs.y * (part.depthM / 2 - radii.y) + normalY * radii.y;
      outline.push({
        x: part.x + x * cosine - y * sine,
        y: part.y + x * sine + y * cosine,
        normal: { x: normalX * cosine - normalY * sine, y: normalX * sine + normalY * cosine },
      });
    }
  });
  return outline;
}

/** A blade that arches from the stem, at the start of the part's width, to its tip. */
function addLeaf(builder: MeshBuilder, material: Material, part: ItemPart, floorM: number): void {
  const stepCount = 5;
  const angleRad = convertToRadians(part.rotationDeg);
  const along = getUnitVector(angleRad);
  const across = getRightNormal(along);
  const rings = createRange(stepCount + 1).map((step) => {
    const ratio = step / stepCount;
    const center = offsetPoint(part, along, (ratio - 0.5) * part.widthM);
    const heightM = floorM + part.topM * (1 - 0.55 * (ratio - 0.75) ** 2);
    const halfWidthM = Math.sin(ratio * Math.PI) * part.depthM * 0.6;
    return [-1, 1].map((side) => ({
      position: liftPoint(offsetPoint(center, across, side * halfWidthM), heightM + side * halfWidthM * 0.5),
      normal: UP,
    }));
  });
  builder.addLoft(material, rings);
}

/** `floorM` is the height of the floor that the item stands on. A box with rounded corners also gets a rounded top edge. */
export function addItemPart(builder: MeshBuilder, part: ItemPart, floorM: number): void {
  const material: Material = { shading: part.role === 'glass' ? 'clearGlass' : 'interior', color: part.color };
  if (part.role === 'leaf') return addLeaf(builder, material, part, floorM);

  const { bottomM, topM, cornerRadiusM } = part;
  const outline = getOutline(part);
  const createRing = (heightM: number, normal?: Vector, insetM = 0) =>
    outline.map((point): Vertex => ({
      position: liftPoint(offsetPoint(point, point.normal, -insetM), floorM + heightM),
      normal: normal ?? liftPoint(point.normal, 0),
      edgeDistances: normal ? TOP_EDGE_DISTANCES : getSideEdgeDistances(heightM - bottomM),
    }));
  if (part.role === 'decal') return builder.addConvexFace(material, createRing(topM, UP));

  const isRounded = cornerRadiusM >= MIN_CORNER_RADIUS_M;
  const bevelM = isRounded ? Math.min(MAX_BEVEL_M, cornerRadiusM * 0.6, (topM - bottomM) / 3) : 0;
  const topRing = createRing(topM, UP, bevelM);
  builder.addLoft(material, [createRing(bottomM), createRing(topM - bevelM), ...(isRounded ? [topRing] : [])]);
  builder.addConvexFace(material, topRing);
  if (bottomM > MIN_VISIBLE_UNDERSIDE_M) builder.addConvexFace(material, createRing(bottomM, DOWN).reverse());
}
