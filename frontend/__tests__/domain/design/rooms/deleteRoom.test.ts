import { deleteRoom } from '@/domain/design/rooms/deleteRoom';

import { addNamedRoom, createHouse, getPartitions, getRoomAt } from '../../../support/houseFixtures';

const deleteRoomAt = (design, x, y) => deleteRoom(design, getRoomAt(design, x, y).id).design;

test('a deleted room joins the hall, and its neighbour keeps the shared wall', () => {
  const house = createHouse([
    [0.2, 4.25, 9.8, 4.25],
    [4.25, 0.2, 4.25, 4.25],
  ]);
  const design = deleteRoomAt(addNamedRoom(addNamedRoom(house, 2, 2, 'kitchen'), 7, 2, 'living'), 2, 2);

  expect(design.rooms).toMatchObject([{ type: 'living', areaM2: 22 }]);
  expect(getPartitions(design)).toEqual([
    [4.25, 4.25, 9.8, 4.25],
    [4.25, 0.2, 4.25, 4.25],
  ]);
});

test('with no hall beside it, a deleted room joins its neighbour, even a smaller one', () => {
  const house = createHouse([[3.25, 0.2, 3.25, 11.8]]);
  const design = deleteRoomAt(addNamedRoom(addNamedRoom(house, 2, 2, 'kitchen'), 7, 2, 'living'), 7, 2);

  expect(design.rooms).toMatchObject([{ type: 'kitchen', areaM2: 111.36 }]);
});
