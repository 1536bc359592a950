import { clearRoomType, renameRoom, setRoomType } from '@/domain/design/rooms/roomProperties';

import { addNamedRoom, addPlantAt, createHouse } from '../../../support/houseFixtures';

const house = addPlantAt(
  createHouse([
    [0.2, 1.25, 1.25, 1.25],
    [1.25, 1.25, 1.25, 0.2],
  ]),
  5,
  5,
);
const design = addNamedRoom(house, 5, 5, 'living', 'Family');
const { id } = design.rooms[0];

test('a new room takes the furniture in its region', () => {
  expect(design.furniture[0].roomId).toBe(id);
});

test('changing the type keeps the id and name', () => {
  expect(setRoomType(design, 1, { x: 5, y: 5 }, 'majlis').design.rooms).toMatchObject([
    { id, name: 'Family', type: 'majlis' },
  ]);
});

test('a region under 2 m² cannot be a room', () => {
  expect(setRoomType(house, 1, { x: 0.5, y: 0.5 }, 'storage').error.code).toBe('roomTooSmall');
});

test('a point inside a wall is refused', () => {
  expect(setRoomType(house, 1, { x: 0.1, y: 5 }, 'storage').error.code).toBe('roomNeedsFloor');
});

test('a removed room leaves its furniture in circulation', () => {
  expect(clearRoomType(design, id).design).toMatchObject({ rooms: [], furniture: [{ roomId: null, floor: 1 }] });
});

test('a name is trimmed', () => {
  expect(renameRoom(design, id, '  غرفة   سارة ').design.rooms[0].name).toBe('غرفة سارة');
});

test('a name over 60 characters is refused', () => {
  expect(renameRoom(design, id, 'a'.repeat(61)).error.code).toBe('nameTooLong');
});
