import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt, getOpeningRegions, getRegionLabel } from '@/domain/design/layoutQueries';
import { moveWall } from '@/domain/design/walls/moveWall';
import { getWallFreeIntervals, getWallPolygon } from '@/domain/design/walls/wallSolid';

import {
  addNamedRoom,
  addOpeningAt,
  addUpperFloor,
  createHouse,
  createPolygon,
  drawWalls,
  getRoomAt,
  getWallAt,
} from '../../support/houseFixtures';

const house = addNamedRoom(
  createHouse([
    [4.25, 0.2, 4.25, 11.8],
    [0.2, 4.25, 4.25, 4.25],
  ]),
  2,
  2,
  'kitchen',
);
const design = addOpeningAt(addUpperFloor(house), 2, 0);
const layout = getFloorLayout(design, 1);

test('an edit on another floor keeps the layout object', () => {
  expect(getFloorLayout(drawWalls(design, [[5, 0, 5, 12]], 2), 1)).toBe(layout);
});

test('a region that a wall edit does not touch keeps its object', () => {
  const moved = moveWall(design, getWallAt(design, 2, 4.25).id, 1).design;
  expect(findRegionAt(getFloorLayout(moved, 1), { x: 7, y: 6 })).toBe(findRegionAt(layout, { x: 7, y: 6 }));
});

test('rooms are found again in a stored design, also around a nested room', () => {
  const box = createHouse([
    [3, 4, 7, 4],
    [7, 4, 7, 8],
    [7, 8, 3, 8],
    [3, 8, 3, 4],
  ]);
  const stored = JSON.parse(JSON.stringify(addNamedRoom(addNamedRoom(box, 5, 6, 'bath'), 1, 1, 'living')));
  expect([getRoomAt(stored, 5, 6).type, getRoomAt(stored, 1, 1).type]).toEqual(['bath', 'living']);
});

test('a label is at the point farthest from the walls', () => {
  expect(getRegionLabel(findRegionAt(layout, { x: 1, y: 1 }))).toEqual({
    point: { x: expect.closeTo(2.2), y: expect.closeTo(2.2) },
    clearanceM: expect.closeTo(2),
  });
});

test('an opening in an exterior wall has a region on one side', () => {
  expect(getOpeningRegions(layout, design.openings[0])).toMatchObject({
    left: null,
    right: { room: { type: 'kitchen' } },
  });
});

test('free intervals run from face to face', () => {
  expect(getWallFreeIntervals(layout, getWallAt(design, 7, 0))).toEqual([
    { startM: 0.2, endM: 4.2 },
    { startM: 4.3, endM: 9.8 },
  ]);
});

test('the solid of a wall stops at the face that it ends on', () => {
  expect(getWallPolygon(layout, getWallAt(design, 2, 4.25))).toEqual(
    createPolygon([0.2, 4.2], [0.2, 4.3], [4.2, 4.3], [4.2, 4.2]),
  );
});
