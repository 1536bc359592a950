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

test('a deleted room joins another neighbour when the longest wall cannot go without opening a third room', () => {
  const house = createHouse([
    [0.2, 4.25, 6.25, 4.25],
    [6.25, 0.2, 6.25, 4.25],
    [5.85, 4.25, 5.85, 11.8],
  ]);
  const design = addNamedRoom(addNamedRoom(addNamedRoom(house, 2, 2, 'kitchen'), 2, 8, 'majlis'), 8, 2, 'living');
  const mergedDesign = deleteRoomAt(design, 2, 2);

  expect(getRoomAt(mergedDesign, 2, 2).type).toBe('living');
  expect(getRoomAt(mergedDesign, 2, 8).areaM2).toBe(42);
});
