import { MATERIALS } from './materials';
import { RAILING_HEIGHT_M } from '../../design/constants';
import { centerInterval, splitInterval, type Interval } from '../../geometry/interval';
import { offsetPoint, scaleVector } from '../../geometry/point';
import { getSegmentLength, getSegmentNormal, reverseSegment, sliceSegment, type Segment } from '../../geometry/segment';
import type { MeshBuilder } from '../mesh/MeshBuilder';
import { liftPoint } from '../mesh/sceneMesh';
import { addBox, addVerticalFace } from '../mesh/solids';

const POST_SPACING_M = 1.2;
const POST_WIDTH_M = 0.035;
const BALUSTER_WIDTH_M = 0.018;
const BALUSTER_SPACING_M = 0.26;
const HANDRAIL_RADIUS_M = 0.03;
const STAIR_RAILING_HEIGHT_M = 0.9;
const GLASS_GAP_M = 0.08;

function addPost(builder: MeshBuilder, edge: Segment, offsetM: number, widthM: number, heights: Interval): void {
  const segment = sliceSegment(edge, centerInterval(offsetM, widthM));
  addBox(builder, MATERIALS.railing, segment, centerInterval(0, widthM), heights);
}

function addHandrail(builder: MeshBuilder, edge: Segment, startHeightM: number, endHeightM: number): void {
  const side = getSegmentNormal(edge);
  const createRing = (end: keyof Segment, heightM: number) =>
    [0, 1, 2, 3, 4, 5].map((index) => {
      const cosine = Math.cos((index * Math.PI) / 3);
      const sine = -Math.sin((index * Math.PI) / 3);
      const point = offsetPoint(edge[end], side, cosine * HANDRAIL_RADIUS_M);
      return {
        position: liftPoint(point, heightM + sine * HANDRAIL_RADIUS_M),
        normal: liftPoint(scaleVector(side, cosine), sine),
      };
    });
  builder.addLoft(MATERIALS.railing, [createRing('start', startHeightM), createRing('end', endHeightM)]);
}

/** Glass panels between posts, on a floor at the height `floorM`. */
export function addGlassRailing(builder: MeshBuilder, edge: Segment, floorM: number): void {
  const topM = floorM + RAILING_HEIGHT_M;
  const panels = splitInterval([0, getSegmentLength(edge)], POST_SPACING_M);
  for (const offsetM of [0, ...panels.map(([, endM]) => endM)]) {
    addPost(builder, edge, offsetM, POST_WIDTH_M, [floorM, topM]);
  }
  for (const face of [edge, reverseSegment(edge)]) {
    addVerticalFace(builder, MATERIALS.clearGlass, face, [floorM + GLASS_GAP_M, topM - GLASS_GAP_M]);
  }
  addHandrail(builder, edge, topM, topM);
}

/** Balusters on a tread at the height `treadM`, under a handrail that climbs by `riseM` along `edge`. */
export function addStairRailing(builder: MeshBuilder, edge: Segment, treadM: number, riseM: number): void {
  const lengthM = getSegmentLength(edge);
  const getRailHeight = (offsetM: number) => treadM + STAIR_RAILING_HEIGHT_M + riseM * (offsetM / lengthM - 0.5);
  for (const [startM, endM] of splitInterval([0, lengthM], BALUSTER_SPACING_M)) {
    const offsetM = (startM + endM) / 2;
    addPost(builder, edge, offsetM, BALUSTER_WIDTH_M, [treadM, getRailHeight(offsetM)]);
  }
  addHandrail(builder, edge, getRailHeight(0), getRailHeight(lengthM));
}
