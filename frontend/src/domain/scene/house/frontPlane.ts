import type { Polygon } from '@/types/entities';

import type { Panel } from '../../drawing/fronts/frontPrimitives';
import type { Interval } from '../../geometry/interval';
import { offsetPoint, scaleVector, TOLERANCE_M } from '../../geometry/point';
import { orientClockwise } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentNormal, sliceSegment, type Segment } from '../../geometry/segment';
import type { MeshBuilder } from '../mesh/MeshBuilder';
import { liftPoint, type Material } from '../mesh/sceneMesh';
import { addBox } from '../mesh/solids';

/** Stands the front view of a door or window upright: x runs along `segment`, and y runs down from the height `topM`. */
export interface FrontPlane {
  readonly builder: MeshBuilder;
  readonly segment: Segment;
  readonly topM: number;
}

export function locatePanel({ segment, topM }: FrontPlane, { x, y, widthM, heightM }: Panel) {
  const heights: Interval = [topM - y - heightM, topM - y];
  return { segment: sliceSegment(segment, [x, x + widthM]), heights };
}

/** `depths` are distances to the right of the plane. */
export function addPanel(plane: FrontPlane, material: Material, panel: Panel, depths: Interval): void {
  const { segment, heights } = locatePanel(plane, panel);
  addBox(plane.builder, material, segment, depths, heights);
}

/** Fills the space between `outer` and `inner`. */
export function addFrame(plane: FrontPlane, material: Material, outer: Panel, inner: Panel, depths: Interval): void {
  const innerRight = inner.x + inner.widthM;
  const innerBottom = inner.y + inner.heightM;
  const members = [
    { ...outer, widthM: inner.x - outer.x },
    { ...outer, x: innerRight, widthM: outer.x + outer.widthM - innerRight },
    { ...inner, y: outer.y, heightM: inner.y - outer.y },
    { ...inner, y: innerBottom, heightM: outer.y + outer.heightM - innerBottom },
  ];
  for (const member of members) {
    if (member.heightM > TOLERANCE_M) addPanel(plane, material, member, depths);
  }
}

/** A flat convex `polygon` at `distanceM` on both sides of the plane. It is left out if it reaches above the cut. */
export function addDecal(plane: FrontPlane, material: Material, polygon: Polygon, distanceM: number): void {
  const { builder, segment, topM } = plane;
  if (polygon.some(({ y }) => topM - y > builder.cutM)) return;
  for (const side of [1, -1]) {
    const normal = scaleVector(getSegmentNormal(segment), side);
    const vertices = orientClockwise(polygon).map(({ x, y }) => ({
      position: liftPoint(offsetPoint(getPointAtOffset(segment, x), normal, distanceM), topM - y),
      normal: liftPoint(normal, 0),
    }));
    builder.addConvexFace(material, side === 1 ? vertices.reverse() : vertices);
  }
}
