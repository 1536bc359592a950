import fc from 'fast-check';

import { createRange } from '@/domain/collections';
import { detectRegions } from '@/domain/design/regions/detectRegions';
import { createWall } from '@/domain/design/walls/createWall';
import { rotatePoint, roundPoint } from '@/domain/geometry/point';

import { createBox, createPolygon, L_SHAPE, RECTANGLE } from '../../../support/houseFixtures';

const createWalls = (rows, transformVertex = (point) => point) =>
  rows.map(([x1, y1, x2, y2]) =>
    createWall(1, 'interior', { start: transformVertex({ x: x1, y: y1 }), end: transformVertex({ x: x2, y: y2 }) }),
  );

const detectSortedRegions = (rows, footprint = RECTANGLE) =>
  detectRegions(footprint, createWalls(rows)).sort((a, b) => a.areaM2 - b.areaM2);

const detectAreas = (rows, footprint) => detectSortedRegions(rows, footprint).map((region) => region.areaM2);

const createBoxRows = (min, max) => [
  [min, min, max, min],
  [max, min, max, max],
  [max, max, min, max],
  [min, max, min, min],
];

const VERTICAL = [5, 0.2, 5, 11.8];
const HORIZONTAL = [0.2, 6, 9.8, 6];

test('a house with no interior walls is one region inside its exterior walls', () => {
  expect(detectRegions(RECTANGLE, [])).toEqual([
    { polygon: createBox(0.2, 0.2, 9.8, 11.8), holes: [], areaM2: 111.36, perimeterM: 42.4 },
  ]);
});

test('the footprint can have either winding', () => {
  expect(detectAreas([VERTICAL], [...RECTANGLE].reverse())).toEqual([55.1, 55.1]);
});

test('a full partition gives two regions and no third', () => {
  expect(detectAreas([VERTICAL])).toEqual([55.1, 55.1]);
});

test('two crossing partitions give four regions', () => {
  expect(detectAreas([VERTICAL, HORIZONTAL])).toEqual([27.3125, 27.3125, 27.3125, 27.3125]);
});

test('a free-standing box is a region and a hole in the region around it', () => {
  expect(detectSortedRegions(createBoxRows(3, 6))).toMatchObject([
    { areaM2: 8.41, holes: [] },
    { areaM2: 101.75, holes: [expect.any(Array)], perimeterM: 54.8 },
  ]);
});

test('a box inside a box is a hole only in the inner region', () => {
  expect(detectAreas([...createBoxRows(2, 8), ...createBoxRows(3, 6)])).toEqual([8.41, 25.2, 74.15]);
});

test('a free-standing wall is cut flat at both ends', () => {
  expect(detectAreas([[3, 3, 6, 3]])).toEqual([111.06]);
});

test('a corridor with ten rooms on each side is one region', () => {
  const dividers = createRange(9).flatMap((index) => [
    [0.2, 1.5 + index, 4, 1.5 + index],
    [6, 1.5 + index, 9.8, 1.5 + index],
  ]);
  const regions = detectSortedRegions([[4, 0.2, 4, 11.8], [6, 0.2, 6, 11.8], ...dividers]);
  expect(regions).toHaveLength(21);
  expect(regions.at(-1)).toMatchObject({ polygon: createBox(4.05, 0.2, 5.95, 11.8), areaM2: 22.04 });
});

test('walls that meet at 135° are mitred on both faces', () => {
  const [inner, outer] = detectSortedRegions([
    [0.2, 5, 3, 5],
    [3, 5, 5, 3],
    [5, 3, 5, 0.2],
  ]);
  expect(inner.polygon).toEqual(createPolygon([0.2, 0.2], [4.95, 0.2], [4.95, 2.979], [2.979, 4.95], [0.2, 4.95]));
  expect(outer.polygon).toEqual(expect.arrayContaining(createPolygon([5.05, 3.021], [3.021, 5.05])));
});

test('walls that meet at 45° leave no gap, spike or sliver', () => {
  const regions = detectSortedRegions([
    [1.2, 0.2, 5, 4],
    [5, 4, 5, 0.2],
  ]);
  expect(regions.map((region) => region.polygon.length)).toEqual([3, 7]);
  expect(regions[0].polygon).toEqual(createPolygon([1.271, 0.2], [4.95, 0.2], [4.95, 3.879]));
});

test('a partition seals against a slanted exterior wall between millimetres', () => {
  const footprint = createPolygon([0, 0], [10, 3], [10, 12], [0, 12]);
  expect(detectSortedRegions([[5, 1.709, 5, 11.8]], footprint).map((region) => region.polygon.length)).toEqual([4, 4]);
});

test('a partition flush with the inner corner of an L leaves two rectangles', () => {
  expect(detectSortedRegions([[0.2, 5.15, 5.8, 5.15]], L_SHAPE).map((region) => region.polygon)).toEqual([
    createBox(0.2, 0.2, 5.8, 5.1),
    createBox(0.2, 5.2, 9.8, 11.8),
  ]);
});

test('a wall that only touches the face of another still divides the floor', () => {
  expect(detectAreas([VERTICAL, [0.2, 6, 4.95, 6]])).toEqual([27.3125, 27.3125, 55.1]);
});

test('two partitions face to face leave no region between them', () => {
  expect(detectAreas([VERTICAL, [5.1, 0.2, 5.1, 11.8]])).toEqual([53.94, 55.1]);
});

test('an end 4 mm short of a wall seals, wherever the house is', () => {
  const regionCounts = createRange(50).map((index) => {
    const x = index / 100;
    return detectAreas([[x + 0.204, 6, x + 9.796, 6]], createBox(x, 0, x + 10, 12)).length;
  });
  expect(new Set(regionCounts)).toEqual(new Set([2]));
});

test('rotating a plan keeps its regions and their areas', () => {
  const rows = [VERTICAL, HORIZONTAL, [5, 9, 8, 9], ...createBoxRows(1, 4)];
  const expectedAreas = [8.41, 17.7025, 27.0175, 27.3125, 27.3125];
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6283 }), (angleMrad) => {
      const transformVertex = (point) => roundPoint(rotatePoint(point, { x: 0, y: 0 }, angleMrad / 1000));
      const areas = detectRegions(RECTANGLE.map(transformVertex), createWalls(rows, transformVertex)).map(
        (region) => region.areaM2,
      );
      expect(areas.sort((a, b) => a - b)).toEqual(expectedAreas.map((areaM2) => expect.closeTo(areaM2, 1.4)));
    }),
    { seed: 4 },
  );
});
