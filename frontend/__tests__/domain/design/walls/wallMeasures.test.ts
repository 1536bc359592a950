import { getFloorLayout } from '@/domain/design/floorLayout';
import { setWallClearance } from '@/domain/design/walls/setWallClearance';
import { getWallClearances, getWallSpan } from '@/domain/design/walls/wallMeasures';

import { createHouse, getPartitions, getWallAt } from '../../../support/houseFixtures';

const design = createHouse([
  [0.2, 4.25, 9.8, 4.25],
  [3, 4.25, 3, 11.8],
  [3, 8.35, 9.8, 8.35],
]);
const layout = getFloorLayout(design, 1);
const wall = getWallAt(design, 1, 4.25);

test('a span runs between the junctions around the point', () => {
  expect(getWallSpan(layout, wall, { x: 6, y: 4 })).toEqual({ start: { x: 3, y: 4.25 }, end: { x: 9.8, y: 4.25 } });
});

test('clearances run face to face beside the point', () => {
  expect(getWallClearances(layout, wall, { x: 6, y: 4 })).toEqual({
    left: { start: { x: 6, y: 4.2 }, end: { x: 6, y: 0.2 } },
    right: { start: { x: 6, y: 4.3 }, end: { x: 6, y: 8.3 } },
  });
});

test('the outside of an exterior wall has no clearance', () => {
  expect(getWallClearances(layout, getWallAt(design, 5, 0)).left).toBeNull();
});

test.each([
  ['left', 3.42],
  ['right', 5.08],
])('a typed %s clearance moves the wall', (side, expectedY) => {
  const result = setWallClearance(design, wall.id, side, 3.17, { x: 6, y: 4 });
  expect(getPartitions(result.design)[0]).toEqual([0.2, expectedY, 9.8, expectedY]);
});
