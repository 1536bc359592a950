import type { Appearance, CatalogItem, Opening, Point, Polygon } from '@/types/entities';

import { createRange } from '../../collections';
import { getDirection, offsetPoint, roundToMillimeter, scaleVector } from '../../geometry/point';
import { isClockwise } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentNormal, type Segment } from '../../geometry/segment';
import type { FloorLayout } from '../floorLayout';
import { getWallCenterLine } from '../layoutQueries';
import { getLayoutWall } from '../walls/floorWalls';

export type HingeSide = NonNullable<Opening['hingeSide']>;
export type SwingSide = NonNullable<Opening['swingSide']>;
export type DoorMechanism = 'single' | 'double' | 'sliding' | 'open';

export interface DoorLeaf {
  /** On the wall face of the swing side. */
  readonly hinge: Point;
  readonly closedTip: Point;
  /** The free edge of the leaf when it is open by 90°. */
  readonly openTip: Point;
  /** The convex quarter disc that the leaf sweeps. */
  readonly swingArea: Polygon;
}

const DEFAULT_WINDOW_HEAD_HEIGHT_M = 2.3;
const MIN_DOUBLE_DOOR_WIDTH_M = 1.3;
const SWING_ARC_SEGMENT_COUNT = 6;

export function getHingeSide(opening: Opening): HingeSide {
  return opening.hingeSide ?? 'start';
}

/** The side of every exterior wall of `layout` on which the house lies. */
export function getInteriorSide(layout: FloorLayout): SwingSide {
  return isClockwise(layout.footprint) ? 'right' : 'left';
}

/** By default a door in an exterior wall opens inward, and any other door opens to the right. */
export function getSwingSide(layout: FloorLayout, opening: Opening): SwingSide {
  if (opening.swingSide) return opening.swingSide;
  return getLayoutWall(layout, opening.wallId).kind === 'exterior' ? getInteriorSide(layout) : 'right';
}

/** Doors stand on the floor. By default all window heads line up, at a height that fits the lowest allowed wall. */
export function getSillHeight(opening: Pick<Opening, 'kind' | 'heightM' | 'sillHeightM'>): number {
  if (opening.kind !== 'window') return 0;
  return opening.sillHeightM ?? Math.max(0, roundToMillimeter(DEFAULT_WINDOW_HEAD_HEIGHT_M - opening.heightM));
}

/** The part of the wall's centre line that `opening` takes, in the wall's direction. */
export function getOpeningSegment(layout: FloorLayout, opening: Opening): Segment {
  const centerLine = getWallCenterLine(layout, getLayoutWall(layout, opening.wallId));
  return {
    start: getPointAtOffset(centerLine, opening.offsetM),
    end: getPointAtOffset(centerLine, opening.offsetM + opening.widthM),
  };
}

/** The unit normal of `segment` that points to `side`. */
export function getSideNormal(segment: Segment, side: SwingSide): Point {
  return scaleVector(getSegmentNormal(segment), side === 'right' ? 1 : -1);
}

export function getDoorMechanism(appearance: Appearance | undefined, widthM: number): DoorMechanism {
  if (appearance?.key === 'slidingDoor') return 'sliding';
  if (appearance?.key === 'archway') return 'open';
  return widthM >= MIN_DOUBLE_DOOR_WIDTH_M ? 'double' : 'single';
}

function createLeaf(hinge: Point, closedDirection: Point, openDirection: Point, widthM: number): DoorLeaf {
  const arc = createRange(SWING_ARC_SEGMENT_COUNT + 1).map((index) => {
    const angleRad = (index / SWING_ARC_SEGMENT_COUNT) * (Math.PI / 2);
    const pointOnFace = offsetPoint(hinge, closedDirection, widthM * Math.cos(angleRad));
    return offsetPoint(pointOnFace, openDirection, widthM * Math.sin(angleRad));
  });
  return {
    hinge,
    closedTip: offsetPoint(hinge, closedDirection, widthM),
    openTip: offsetPoint(hinge, openDirection, widthM),
    swingArea: [hinge, ...arc],
  };
}

/** The hinged leaves of `opening`. A window, a sliding door and an archway have none. */
export function getDoorLeaves(layout: FloorLayout, opening: Opening, item: CatalogItem | undefined): DoorLeaf[] {
  const mechanism = getDoorMechanism(item?.appearance, opening.widthM);
  if (opening.kind === 'window' || mechanism === 'sliding' || mechanism === 'open') return [];

  const segment = getOpeningSegment(layout, opening);
  const openDirection = getSideNormal(segment, getSwingSide(layout, opening));
  const faceDistanceM = getLayoutWall(layout, opening.wallId).thicknessM / 2;
  const hingeSides: HingeSide[] = mechanism === 'double' ? ['start', 'end'] : [getHingeSide(opening)];
  return hingeSides.map((side) =>
    createLeaf(
      offsetPoint(segment[side], openDirection, faceDistanceM),
      getDirection(segment[side], side === 'start' ? segment.end : segment.start),
      openDirection,
      opening.widthM / hingeSides.length,
    ),
  );
}
