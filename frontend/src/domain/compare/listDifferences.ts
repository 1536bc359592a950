import type { Design } from '@/types/entities';

import { getPlacementFloor, type Placement } from '../design/placements/placementQueries';

const listPoses = (design: Design, placements: readonly Placement[]) =>
  placements.map((placement) => {
    const { catalogItemId, x, y, rotation, isMirrored = false } = placement;
    return [catalogItemId, getPlacementFloor(design, placement), x, y, rotation, isMirrored];
  });

/** Each part is a list of values, because the order of an object's keys does not survive the server. */
function getParts(design: Design) {
  const { plot, walls, rooms, openings, outdoors, stairs, furniture } = design;
  return [
    ['name', design.name],
    ['plot', [plot.vertices.map(({ x, y }) => [x, y]), plot.streetEdgeIndexes, plot.northAngleDeg]],
    ['wallHeight', design.wallHeightM],
    ['walls', walls.map(({ floor, x1, y1, x2, y2 }) => [floor, x1, y1, x2, y2])],
    ['rooms', rooms.map(({ type, name }) => [type, name])],
    [
      'openings',
      openings.map((opening) =>
        Object.entries(opening)
          .filter(([, value]) => value !== undefined)
          .sort(),
      ),
    ],
    ['outdoors', outdoors.map(({ floor, polygon }) => [floor, polygon.map(({ x, y }) => [x, y])])],
    ['stairs', listPoses(design, stairs)],
    ['facade', walls.flatMap(({ id, finishExteriorId }) => (finishExteriorId ? [id, finishExteriorId] : []))],
    [
      'finishes',
      [
        ...rooms.map(({ id, floorFinishId, wallFinishId, ceilingFinishId }) => [
          id,
          floorFinishId,
          wallFinishId,
          ceilingFinishId,
        ]),
        ...outdoors.map(({ id, finishId }) => [id, finishId]),
      ].filter(([, ...finishIds]) => finishIds.some(Boolean)),
    ],
    ['furniture', [listPoses(design, furniture), furniture.map(({ colorCode }) => colorCode)]],
    ['budget', design.budget ?? null],
  ] as const;
}

/** Names the parts in which two versions of one design differ. */
export function listDifferences(a: Design, b: Design) {
  const otherValues = new Map<string, unknown>(getParts(b));
  return getParts(a)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(otherValues.get(name)))
    .map(([name]) => name);
}
