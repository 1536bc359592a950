import { getFloorFurniture, getPlacementBounds } from '@/domain/design/placements/placementQueries';

const ITEM = { widthM: 2, depthM: 1 };

test.each([
  [0, { minX: 4, minY: 5.5, maxX: 6, maxY: 6.5 }],
  [270, { minX: 4.5, minY: 5, maxX: 5.5, maxY: 7 }],
])('the bounds of a 2 × 1 m item at %i°', (rotation, expectedBounds) => {
  expect(getPlacementBounds({ x: 5, y: 6, rotation }, ITEM)).toEqual(expectedBounds);
});

test('an item that is not in the catalogue covers 0.6 × 0.6 m', () => {
  expect(getPlacementBounds({ x: 0, y: 0, rotation: 0 }, undefined)).toEqual({
    minX: -0.3,
    minY: -0.3,
    maxX: 0.3,
    maxY: 0.3,
  });
});

test('furniture with no floor of its own is on the floor of its room', () => {
  const furniture = [
    { id: 'bed', roomId: 'bedroom' },
    { id: 'sofa', roomId: null },
    { id: 'plant', roomId: null, floor: 2 },
  ];
  const design = { rooms: [{ id: 'bedroom', floor: 2 }], furniture };
  expect(getFloorFurniture(design, 2).map(({ id }) => id)).toEqual(['bed', 'plant']);
});
