import { splitRoom } from '@/domain/design/rooms/splitRoom';

import {
  addNamedRoom,
  addOpeningAt,
  createBox,
  createHouse,
  getPartitions,
  getRectangle,
  ROTATED_RECTANGLE,
} from '../../../support/houseFixtures';

const splitFirstRoom = (design) => splitRoom(design, design.rooms[0].id);

const house = addNamedRoom(createHouse(), 5, 5, 'living');

test('the wall crosses the middle of the longer dimension, with its faces on the grid', () => {
  const { design, createdId } = splitFirstRoom(house);
  expect(design.rooms).toMatchObject([
    { id: house.rooms[0].id, polygon: createBox(0.2, 0.2, 9.8, 6) },
    { id: createdId, type: 'living', polygon: createBox(0.2, 6.1, 9.8, 11.8) },
  ]);
});

test('the wall moves aside for a window', () => {
  expect(getPartitions(splitFirstRoom(addOpeningAt(house, 0, 6, 'window')).design)).toEqual([[0.2, 6.55, 9.8, 6.55]]);
});

test('a rotated room splits into two rectangles', () => {
  const { design, createdId } = splitFirstRoom(addNamedRoom(createHouse([], ROTATED_RECTANGLE), 0, 5, 'living'));
  expect(getRectangle(design, createdId)).toMatchObject({ widthM: expect.closeTo(9.6), depthM: expect.closeTo(5.7) });
});

test('a room too small for two is refused', () => {
  const design = addNamedRoom(
    createHouse([
      [0.2, 2, 2, 2],
      [2, 2, 2, 0.2],
    ]),
    1,
    1,
    'storage',
  );
  expect(splitFirstRoom(design).error.code).toBe('roomCannotSplit');
});
