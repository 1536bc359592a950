import { addWall } from '@/domain/design/walls/addWall';

import {
  addNamedRoom,
  addOpeningAt,
  addPlantAt,
  createHouse,
  drawWalls,
  getOpeningCenters,
  getPartitions,
  getRoomAt,
  getWallAt,
  setFloorFinish,
} from '../../../support/houseFixtures';

const tryAddWall = (design, x1, y1, x2, y2) => addWall(design, 1, { x: x1, y: y1 }, { x: x2, y: y2 });

const PARTITION = [4.25, 0.2, 4.25, 11.8];

test('the result names the new wall', () => {
  const { design, createdId } = tryAddWall(createHouse(), ...PARTITION);
  expect(getWallAt(design, 4.25, 6)).toMatchObject({ id: createdId, kind: 'interior', thicknessM: 0.1 });
});

test('a wall drawn through the exterior walls is trimmed to their inner faces', () => {
  expect(getPartitions(createHouse([[4.25, -3, 4.25, 11.9]]))).toEqual([PARTITION]);
});

test.each([
  ['short of', 4.05],
  ['past', 4.5],
])('an end just %s a wall joins it', (_, endX) => {
  expect(getPartitions(createHouse([PARTITION, [0.2, 5.25, endX, 5.25]]))[1]).toEqual([0.2, 5.25, 4.25, 5.25]);
});

test('two ends that nearly meet form a square corner', () => {
  const design = createHouse([
    [4.25, 0.2, 4.25, 5.2],
    [4.2, 5.25, 0.2, 5.25],
  ]);
  expect(getPartitions(design)).toEqual([
    [4.25, 0.2, 4.25, 5.25],
    [4.25, 5.25, 0.2, 5.25],
  ]);
});

test.each([4.9, 5.1])('a wall from y = %d continues one that ends at y = 5', (startY) => {
  expect(
    getPartitions(
      createHouse([
        [4.25, 0.2, 4.25, 5],
        [4.25, startY, 4.25, 11.8],
      ]),
    )[1],
  ).toEqual([4.25, 5, 4.25, 11.8]);
});

test('a wall drawn just past a free end takes that end', () => {
  expect(getPartitions(createHouse([[0.2, 5.25, 4.1, 5.25], PARTITION]))[0]).toEqual([0.2, 5.25, 4.25, 5.25]);
});

test.each([
  ['wallTooShort', [2, 2, 2.3, 2]],
  ['wallTooShort', [2, 2, 2.45, 2]],
  ['wallOutsideFootprint', [12, 2, 15, 2]],
  ['wallOutsideFootprint', [2, 2, NaN, 2]],
  ['wallsOverlap', [4.25, 2, 4.25, 6]],
  ['wallsOverlap', [4.35, 2, 4.35, 6]],
  ['wallsOverlap', [0.25, 2, 0.25, 6]],
])('refuses with %s the wall %j', (code, wall) => {
  expect(tryAddWall(createHouse([PARTITION]), ...wall)).toEqual({ ok: false, error: { code } });
});

test('a partition through a door is refused', () => {
  const design = addOpeningAt(createHouse([PARTITION]), 4.25, 6);
  expect(tryAddWall(design, 0.2, 6.05, 9.8, 6.05).error.code).toBe('openingAtJunction');
});

test('a partition leaves the window and the finish of the wall that it ends on', () => {
  const house = addOpeningAt(createHouse(), 7, 0, 'window');
  const before = { ...house, walls: house.walls.map((wall) => ({ ...wall, finishExteriorId: 'stone' })) };
  const after = drawWalls(before, [PARTITION]);
  expect(getWallAt(after, 7, 0).finishExteriorId).toBe('stone');
  expect(getOpeningCenters(after)).toEqual([{ x: 7, y: 0 }]);
});

describe('in a named and finished room', () => {
  const design = setFloorFinish(addNamedRoom(createHouse([PARTITION]), 2, 2, 'majlis', 'Guests'), 2, 2, 'marble');
  const { id } = design.rooms[0];

  test('a stub wall takes only its own area', () => {
    expect(drawWalls(design, [[0.2, 6.05, 2.2, 6.05]]).rooms).toMatchObject([
      { id, name: 'Guests', floorFinishId: 'marble', areaM2: 46.2 },
    ]);
  });

  test('the larger part of a split keeps the id and name, and both keep the type and finishes', () => {
    expect(drawWalls(design, [[0.2, 3.25, 4.25, 3.25]]).rooms).toMatchObject([
      { id, name: 'Guests', type: 'majlis', floorFinishId: 'marble', areaM2: 34 },
      { name: '', type: 'majlis', floorFinishId: 'marble', areaM2: 12 },
    ]);
  });

  test('a part under 2 m² becomes circulation', () => {
    expect(getRoomAt(drawWalls(design, [[0.2, 0.65, 4.25, 0.65]]), 2, 0.4)).toBeNull();
  });

  test('furniture goes to the part under its centre', () => {
    const split = drawWalls(addPlantAt(design, 2, 2), [[0.2, 3.25, 4.25, 3.25]]);
    expect(split.furniture[0]).toMatchObject({ roomId: split.rooms[1].id, floor: 1 });
  });
});
