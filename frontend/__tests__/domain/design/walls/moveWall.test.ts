import { unwrapDesign } from '@/domain/design/commandResult';
import { moveWall } from '@/domain/design/walls/moveWall';

import {
  addNamedRoom,
  addOpeningAt,
  addPlantAt,
  createHouse,
  createPolygon,
  getOpeningCenters,
  getPartitions,
  getRegionAreas,
  getWallAt,
  L_SHAPE,
} from '../../../support/houseFixtures';

const tryMoveWall = (design, x, y, offsetM) => moveWall(design, getWallAt(design, x, y).id, offsetM);
const moveWallAt = (...parameters) => unwrapDesign(tryMoveWall(...parameters));

/** It runs to the right, so a positive offset moves it down the plan. */
const PARTITION = [0.2, 4.25, 9.8, 4.25];

test('the regions on both sides change size', () => {
  expect(getRegionAreas(moveWallAt(createHouse([PARTITION]), 2, 4.25, 1))).toEqual([48, 62.4]);
});

test('walls that end on it stretch', () => {
  const design = createHouse([PARTITION, [3, 0.2, 3, 4.25], [6, 4.25, 6, 11.8]]);
  expect(getPartitions(moveWallAt(design, 2, 4.25, 1)).slice(1)).toEqual([
    [3, 0.2, 3, 5.25],
    [6, 5.25, 6, 11.8],
  ]);
});

test.each([1, -1])('a corner stays joined through a move of %d m', (offsetM) => {
  const design = createHouse([
    [0.2, 4, 4, 4],
    [4, 4, 4, 0.2],
  ]);
  const y = 4 + offsetM;
  expect(getPartitions(moveWallAt(design, 2, 4, offsetM))).toEqual([
    [0.2, y, 4, y],
    [4, y, 4, 0.2],
  ]);
});

test('a wall that crosses it is untouched', () => {
  const design = createHouse([PARTITION, [5, 0.2, 5, 11.8]]);
  expect(getWallAt(moveWallAt(design, 2, 4.25, 1), 5, 9)).toBe(getWallAt(design, 5, 9));
});

test('a wall that continues it with no junction between them moves too', () => {
  const design = createHouse([
    [0.2, 4, 5, 4],
    [9.8, 4, 5, 4],
  ]);
  expect(getPartitions(moveWallAt(design, 2, 4, 1))).toEqual([
    [0.2, 5, 5, 5],
    [9.8, 5, 5, 5],
  ]);
});

test('a wall that continues it past a junction stays, and the third wall bridges the step', () => {
  const design = createHouse([
    [0.2, 4, 5, 4],
    [5, 4, 9.8, 4],
    [5, 0.2, 5, 4],
  ]);
  expect(getPartitions(moveWallAt(design, 2, 4, 1))).toEqual([
    [0.2, 5, 5, 5],
    [5, 4, 9.8, 4],
    [5, 0.2, 5, 5],
  ]);
});

test('the wall that an end slides along grows when the end passes its corner', () => {
  const design = createHouse([
    [5, 0.2, 5, 5],
    [5, 5, 9.8, 5],
    [0.2, 4, 5, 4],
  ]);
  expect(getPartitions(moveWallAt(design, 2, 4, 2))).toEqual([
    [5, 0.2, 5, 6],
    [5, 5, 9.8, 5],
    [0.2, 6, 5, 6],
  ]);
});

test('closing a step removes the wall that formed it', () => {
  const design = createHouse([
    [0.2, 4, 5, 4],
    [5, 4, 5, 5],
    [5, 5, 9.8, 5],
  ]);
  expect(getPartitions(moveWallAt(design, 2, 4, 1))).toEqual([
    [0.2, 5, 5, 5],
    [5, 5, 9.8, 5],
  ]);
});

test('an end slides along a slanted exterior wall', () => {
  const design = createHouse([[0, 4, 12, 4]], createPolygon([0, 0], [5, 0], [14, 12], [0, 12]));
  expect(getPartitions(moveWallAt(design, 2, 4, 4))).toEqual([[0.2, 8, 10.75, 8]]);
});

test('a wall that passes the inner corner of an L grows to the next wall', () => {
  expect(getPartitions(moveWallAt(createHouse([[0, 3, 6, 3]], L_SHAPE), 2, 3, 5))).toEqual([[0.2, 8, 9.8, 8]]);
});

test('a short wall that passes the inner corner of an L does not collapse onto its other end', () => {
  const design = createHouse(
    [
      [4, 0, 4, 12],
      [4, 3, 6, 3],
    ],
    L_SHAPE,
  );
  expect(getPartitions(moveWallAt(design, 5, 3, 5))[1]).toEqual([4, 8, 9.8, 8]);
});

test('an off-centre door stays at its end of a wall drawn from right to left', () => {
  const design = addOpeningAt(createHouse([[9.8, 4.25, 0.2, 4.25]]), 8, 4.25);
  expect(getOpeningCenters(moveWallAt(design, 2, 4.25, -1))).toEqual([{ x: 8, y: 5.25 }]);
});

test('a door on a stretched wall keeps its position on the plan', () => {
  const design = addOpeningAt(createHouse([PARTITION, [6, 4.25, 6, 11.8]]), 6, 8);
  expect(getOpeningCenters(moveWallAt(design, 2, 4.25, 1))).toEqual([{ x: 6, y: 8 }]);
});

test('rooms keep their identity when one takes most of the floor of the other', () => {
  const design = addNamedRoom(addNamedRoom(createHouse([[0.2, 2.25, 9.8, 2.25]]), 5, 1, 'bath'), 5, 9, 'living');
  expect(moveWallAt(design, 2, 2.25, 8).rooms).toMatchObject([
    { id: design.rooms[0].id, name: 'bath', areaM2: 96 },
    { id: design.rooms[1].id, name: 'living', areaM2: 14.4 },
  ]);
});

test('furniture that the wall passes stays where it is and changes room', () => {
  const design = addPlantAt(addNamedRoom(createHouse([PARTITION]), 5, 2, 'living'), 5, 3.5);
  expect(moveWallAt(design, 2, 4.25, -2).furniture).toMatchObject([{ x: 5, y: 3.5, roomId: null, floor: 1 }]);
});

test.each([
  ['wallBlocked', createHouse([PARTITION, [0.2, 6, 9.8, 6]]), 4],
  ['wallsOverlap', createHouse([PARTITION, [0.2, 6, 9.8, 6]]), 1.65],
  ['wallOutsideFootprint', createHouse([PARTITION]), 9],
  ['wallOutsideFootprint', createHouse([PARTITION]), Infinity],
  ['wallTooShort', createHouse([PARTITION, [5, 4.25, 5, 5.25]]), 0.7],
  ['roomTooSmall', addNamedRoom(createHouse([PARTITION]), 5, 2, 'bath'), -3.8],
  ['openingAtJunction', addOpeningAt(createHouse([PARTITION]), 0, 6, 'window'), 1.7],
])('refuses with %s', (code, design, offsetM) => {
  expect(tryMoveWall(design, 2, 4.25, offsetM).error.code).toBe(code);
});
