import type { Design, Opening, Polygon } from '@/types/entities';

import { storePlacements } from './placements/storePlacements';
import { getWallSegment } from './selectors';
import { getWallCoordinates } from './walls/createWall';
import { composePoses, type Pose, transformPoint, transformPolygon } from '../geometry/pose';

/** Mirroring swaps left and right. An exterior door without `swingSide` opens inward in either winding. */
function mirrorOpenings({ walls, openings }: Design): Opening[] {
  const exteriorWallIds = new Set(walls.filter((wall) => wall.kind === 'exterior').map((wall) => wall.id));
  return openings.map((opening) =>
    !opening.swingSide && exteriorWallIds.has(opening.wallId)
      ? opening
      : { ...opening, swingSide: opening.swingSide === 'left' ? 'right' : 'left' },
  );
}

/** Moves, rotates and mirrors every floor with its content. `design.plot` stays, and containment is not checked. */
export function transformHouse(design: Design, pose: Pose): Design {
  const transformArea = <T extends { readonly polygon: Polygon }>(area: T): T => ({
    ...area,
    polygon: transformPolygon(area.polygon, pose),
  });
  const transformPlacement = <T extends Pose>(placement: T): T => ({ ...placement, ...composePoses(placement, pose) });

  const transformedDesign = {
    ...design,
    footprints: design.footprints.map(({ floor, vertices }) => ({ floor, vertices: transformPolygon(vertices, pose) })),
    walls: design.walls.map((wall) => {
      const { start, end } = getWallSegment(wall);
      return { ...wall, ...getWallCoordinates({ start: transformPoint(start, pose), end: transformPoint(end, pose) }) };
    }),
    rooms: design.rooms.map(transformArea),
    openings: pose.isMirrored ? mirrorOpenings(design) : design.openings,
    outdoors: design.outdoors.map(transformArea),
    stairs: design.stairs.map(transformPlacement),
    furniture: design.furniture.map(transformPlacement),
  };
  // A centre that lies exactly on a wall face can test as inside its room before the transform and outside after it.
  return storePlacements(transformedDesign, transformedDesign.furniture);
}
