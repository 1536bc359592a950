import { doPolygonsOverlap, isPolygonInside } from '@/domain/geometry/containment';
import { getOverlapArea } from '@/domain/geometry/overlapArea';
import { findPolygonDefect } from '@/domain/geometry/polygonValidity';

import { createBox, createPolygon, L_SHAPE, RECTANGLE } from '../../support/houseFixtures';

test('a polygon may touch the boundary that contains it', () => {
  expect(isPolygonInside(createBox(0, 0, 6, 12), L_SHAPE)).toBe(true);
});

test('an edge across a notch is outside although every vertex is inside', () => {
  expect(isPolygonInside(createPolygon([5, 1], [9, 6], [1, 11]), L_SHAPE)).toBe(false);
});

test.each([
  ['touching', createBox(10, 2, 12, 4), false],
  ['crossing', createBox(-1, 2, 11, 4), true],
  ['nested', createBox(2, 2, 4, 4), true],
  ['identical', RECTANGLE, true],
])('overlap of %s polygons', (_, polygon, expected) => {
  expect([doPolygonsOverlap(polygon, RECTANGLE), doPolygonsOverlap(RECTANGLE, polygon)]).toEqual([expected, expected]);
});

test('the overlap area follows slanted edges', () => {
  expect(getOverlapArea([createPolygon([0, -2], [2, 0], [0, 2], [-2, 0])], [createBox(0, -1, 5, 5)])).toBeCloseTo(
    3.5,
    9,
  );
});

test('the overlap area excludes holes', () => {
  expect(getOverlapArea([RECTANGLE, createBox(2, 2, 4, 4).reverse()], [createBox(0, 0, 3, 3)])).toBeCloseTo(8, 9);
});

test.each([
  [null, L_SHAPE],
  [{ kind: 'selfIntersection', edgeIndexes: [0, 2] }, createPolygon([0, 0], [4, 4], [4, 0], [0, 4])],
  [{ kind: 'repeatedVertex', vertexIndexes: [1, 2] }, createPolygon([0, 0], [4, 0], [4, 0], [0, 4])],
  [{ kind: 'spike', vertexIndex: 1 }, createPolygon([0, 0], [6, 0], [4, 0], [0, 4])],
])('finds the defect %j', (expectedDefect, polygon) => {
  expect(findPolygonDefect(polygon)).toEqual(expectedDefect);
});
