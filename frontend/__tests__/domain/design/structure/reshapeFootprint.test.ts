import { unwrapDesign } from '@/domain/design/commandResult';
import { getFootprint } from '@/domain/design/selectors';
import { reshapeFootprint } from '@/domain/design/structure/reshapeFootprint';
import { moveWall } from '@/domain/design/walls/moveWall';

import {
  addNamedRoom,
  addOpeningAt,
  addOutdoorArea,
  addUpperFloor,
  createBox,
  createHouse,
  createPolygon,
  getOpeningCenters,
  getPartitions,
  getWallAt,
  L_SHAPE,
  RECTANGLE,
} from '../../../support/houseFixtures';

const reshapeGround = (design, vertices, options) => unwrapDesign(reshapeFootprint(design, 1, vertices, options));

const PARTITION = [4, 0.2, 4, 11.8];

describe('moving an exterior wall 1 m outward', () => {
  const house = addUpperFloor(addOpeningAt(addNamedRoom(createHouse([PARTITION]), 2, 2, 'majlis'), 7, 0, 'window'));
  const before = addOutdoorArea(house, 2, 'balcony', createBox(2, -1.5, 6, 0));
  const after = unwrapDesign(moveWall(before, getWallAt(before, 5, 0).id, -1));

  test('moves its window', () => {
    expect(getOpeningCenters(after)).toEqual([{ x: 7, y: -1 }]);
  });

  test('extends the partition that ends on it, and the room beside that', () => {
    expect(getPartitions(after)).toEqual([[4, -0.8, 4, 11.8]]);
    expect(after.rooms).toMatchObject([{ id: before.rooms[0].id, areaM2: 47.25 }]);
  });

  test('moves the wall above it and its balcony', () => {
    expect(getFootprint(after, 2)).toEqual(createBox(0, -1, 10, 12));
    expect(after.outdoors[0].polygon).toEqual(expect.arrayContaining(createBox(2, -2.5, 6, -1)));
  });
});

test('a window on a stretched wall keeps its position', () => {
  const design = addOpeningAt(createHouse(), 7, 0, 'window');
  expect(getOpeningCenters(reshapeGround(design, createBox(-2, 0, 10, 12)))).toEqual([{ x: 7, y: 0 }]);
});

test('both walls at an inserted corner have the finish of the wall that they replace', () => {
  const house = createHouse();
  const design = {
    ...house,
    walls: house.walls.map((wall, index) => ({ ...wall, finishExteriorId: `finish-${index}` })),
  };
  const reshaped = reshapeGround(design, createPolygon([0, 0], [4, -2], [10, 0], [10, 12], [0, 12]));
  const walls = [getWallAt(reshaped, 2, -1), getWallAt(reshaped, 7, -1), getWallAt(reshaped, 10, 6)];
  expect(walls.map((wall) => wall.finishExteriorId)).toEqual(['finish-0', 'finish-0', 'finish-1']);
});

test('inserting and deleting a corner leaves the windows on both sides where they were', () => {
  const design = addOpeningAt(addOpeningAt(createHouse(), 2, 0, 'window'), 7, 0, 'window');
  const inserted = reshapeGround(design, createPolygon([0, 0], [4, 0], [10, 0], [10, 12], [0, 12]));
  expect(getOpeningCenters(reshapeGround(inserted, RECTANGLE))).toEqual([
    { x: 2, y: 0 },
    { x: 7, y: 0 },
  ]);
});

test('a new outline in the other winding takes a window back into its notch', () => {
  const design = addOpeningAt(createHouse(), 8, 0, 'window');
  expect(getOpeningCenters(reshapeGround(design, [...L_SHAPE].reverse()))).toEqual([{ x: 8, y: 5 }]);
});

test('a terrace slides along a wall that has become shorter', () => {
  const design = addOutdoorArea(createHouse(), 1, 'terrace', createBox(6, -2, 10, 0));
  expect(reshapeGround(design, createBox(0, 0, 9, 12)).outdoors[0].polygon).toEqual(
    expect.arrayContaining(createBox(5, -2, 9, 0)),
  );
});

describe('upper floors', () => {
  test('shrink with the ground floor', () => {
    const design = addUpperFloor(addUpperFloor(createHouse()));
    expect(getFootprint(reshapeGround(design, createBox(0, 0, 8, 9)), 3)).toEqual(createBox(0, 0, 8, 9));
  });

  test('follow only with the edges that coincided', () => {
    const design = addUpperFloor(createHouse(), createBox(0, 0, 10, 8));
    expect(getFootprint(reshapeGround(design, createBox(0, 0, 9, 14)), 2)).toEqual(createBox(0, 0, 9, 8));
  });

  test('stay when following would push a balcony off the plot', () => {
    const design = addOutdoorArea(addUpperFloor(createHouse()), 2, 'balcony', createBox(10, 2, 12, 6));
    expect(getFootprint(reshapeGround(design, createBox(0, 0, 19, 12)), 2)).toEqual(RECTANGLE);
  });

  test('stay on request', () => {
    const design = reshapeGround(addUpperFloor(createHouse()), createBox(0, 0, 12, 12), {
      shouldUpperFloorsFollow: false,
    });
    expect(getFootprint(design, 2)).toEqual(RECTANGLE);
  });

  test('cannot overhang the floor below', () => {
    expect(reshapeFootprint(addUpperFloor(createHouse()), 2, createBox(0, 0, 11, 12)).error.code).toBe(
      'floorOverhangs',
    );
  });
});

test.each([
  ['footprintOutsidePlot', createHouse(), createBox(0, 0, 21, 12)],
  ['outlineCrossesItself', createHouse(), createPolygon([0, 0], [10, 12], [10, 0], [0, 11])],
  ['outlineTooNarrow', createHouse(), createPolygon([0, 0], [10, 0], [5.1, 6], [10, 12], [0, 12], [4.9, 6])],
  ['wallStranded', createHouse([PARTITION]), createBox(5, 0, 10, 12)],
  ['openingOutsideWall', addOpeningAt(createHouse(), 9, 0, 'window'), createBox(0, 0, 8, 12)],
  ['roomTooSmall', addNamedRoom(createHouse([PARTITION]), 2, 2, 'bath'), createBox(3.6, 0, 10, 12)],
  [
    'stairStranded',
    { ...addUpperFloor(createHouse()), stairs: [{ id: 'stair', floor: 1, x: 8, y: 6 }] },
    createBox(0, 0, 6, 12),
  ],
])('refuses with %s', (code, design, vertices) => {
  expect(reshapeFootprint(design, 1, vertices).error.code).toBe(code);
});
