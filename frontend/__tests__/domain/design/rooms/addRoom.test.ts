import { unwrapDesign } from '@/domain/design/commandResult';
import { addRoom } from '@/domain/design/rooms/addRoom';

import {
  addNamedRoom,
  createBox,
  createHouse,
  createPolygon,
  getPartitions,
  getRegionAreas,
  rotateAboutOrigin,
  ROTATED_RECTANGLE,
} from '../../../support/houseFixtures';

const tryDropRoom = (design, widthM, depthM, x, y) =>
  addRoom(design, 1, { type: 'bedroom', widthM, depthM, center: { x, y } });
const dropRoom = (...parameters) => unwrapDesign(tryDropRoom(...parameters));

const oneRoom = dropRoom(createHouse(), 4, 4, 2.6, 2.5);

test('a room dropped near a corner snaps into it and needs two walls', () => {
  expect(oneRoom.rooms).toMatchObject([{ type: 'bedroom', polygon: createBox(0.2, 0.2, 4.2, 4.2), areaM2: 16 }]);
  expect(getPartitions(oneRoom)).toHaveLength(2);
});

test('a room dropped in the open has its faces on the grid', () => {
  expect(dropRoom(createHouse(), 3, 3, 5.03, 5.98).rooms[0].polygon).toEqual(createBox(3.5, 4.5, 6.5, 7.5));
});

test('a neighbour shares one wall and extends another', () => {
  expect(getPartitions(dropRoom(oneRoom, 3, 4, 6, 2))).toEqual([
    [4.25, 0.2, 4.25, 4.25],
    [7.35, 4.25, 0.2, 4.25],
    [7.35, 0.2, 7.35, 4.25],
  ]);
});

test('a neighbour that is slightly deeper keeps its exact size', () => {
  expect(dropRoom(oneRoom, 3, 4.25, 6, 2).rooms.map((room) => room.areaM2)).toEqual([16, 12.75]);
});

test('a room that fills a region exactly adds no wall', () => {
  const design = createHouse([[4.25, 0.2, 4.25, 11.8]]);
  expect(dropRoom(design, 4, 11.6, 2, 6).walls).toBe(design.walls);
});

test('the room that it is dropped in keeps its identity, even as the smaller part', () => {
  const design = addNamedRoom(createHouse([[4.25, 0.2, 4.25, 11.8]]), 2, 2, 'living');
  expect(dropRoom(design, 4, 8, 2, 4).rooms).toMatchObject([
    { id: design.rooms[0].id, type: 'living', areaM2: 14 },
    { type: 'bedroom', areaM2: 32 },
  ]);
});

test.each([
  ['is too wide', 6],
  ['would leave a sliver', 5.3],
])('a room that %s names the size that fits', (_, widthM) => {
  const design = createHouse([[4.25, 0.2, 4.25, 11.8]]);
  expect(tryDropRoom(design, widthM, 4, 7, 2).error).toEqual({
    code: 'roomDoesNotFit',
    values: { widthM: 5.5, depthM: 4 },
  });
});

test('a room dropped outside the house is refused', () => {
  expect(tryDropRoom(createHouse(), 4, 4, 15, 2).error.code).toBe('roomNeedsFloor');
});

test('a room under 2 m² is refused', () => {
  expect(tryDropRoom(createHouse(), 1, 1.5, 2, 2).error.code).toBe('roomTooSmall');
});

test('rooms in a rotated house are square to it and share walls', () => {
  const centers = createPolygon([2.5, 2.5], [6.2, 2.4], [2.4, 6.6]).map(rotateAboutOrigin);
  const design = centers.reduce(
    (current, { x, y }) => dropRoom(current, 4, 4, x, y),
    createHouse([], ROTATED_RECTANGLE),
  );
  expect(getRegionAreas(design)).toEqual([16, 16, 16, 60.93].map((areaM2) => expect.closeTo(areaM2, 1.4)));
  expect(getPartitions(design)).toHaveLength(4);
});
