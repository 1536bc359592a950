import { insertCorner, moveSide, moveSquareCorner, setSideLength } from '@/domain/design/structure/outlineEdits';

import { createBox, createPolygon, L_SHAPE, RECTANGLE, ROTATED_RECTANGLE } from '../../../support/houseFixtures';
import { getSideLengths } from '../../../support/plotFixtures';

test('a square corner takes both of its sides along', () => {
  expect(moveSquareCorner(RECTANGLE, 0, { x: -1, y: 2 })).toEqual(createBox(-1, 2, 10, 12));
});

test('a side moves outward in either winding', () => {
  expect(moveSide([...RECTANGLE].reverse(), 1, 2)).toEqual(createBox(0, 0, 12, 12).reverse());
});

test('half of a split side moves out as a bay', () => {
  expect(moveSide(insertCorner(RECTANGLE, 0), 1, 2)).toEqual(
    createPolygon([0, 0], [5, 0], [5, -2], [10, -2], [10, 12], [0, 12]),
  );
});

test('a typed length keeps the right angles of an L', () => {
  expect(getSideLengths(setSideLength(L_SHAPE, 0, 7.25))).toEqual([7.25, 5, 2.75, 7, 10, 12]);
});

test('a typed length keeps a rotated rectangle rectangular', () => {
  expect(getSideLengths(setSideLength(ROTATED_RECTANGLE, 3, 13.33))).toEqual([10, 13.33, 10, 13.33]);
});

test.each([
  [0, [3, 7, 12, 10, 12]],
  [1, [5, 3, 12, 8, 12]],
  [4, [5, 5, 3, 10, 3]],
])('a typed length on side %d of a rectangle with a split side keeps its angles', (index, expectedLengths) => {
  expect(getSideLengths(setSideLength(insertCorner(RECTANGLE, 0), index, 3))).toEqual(expectedLengths);
});
