import { unwrapDesign } from '@/domain/design/commandResult';
import { alignSteppedWalls } from '@/domain/design/rooms/alignSteppedWalls';
import { findChangedRooms } from '@/domain/design/rooms/findChangedRooms';
import { moveRoomSide } from '@/domain/design/rooms/moveRoomSide';
import { resizeRoom } from '@/domain/design/rooms/resizeRoom';
import { getRoomRegion, getRoomSides } from '@/domain/design/rooms/roomSides';

import {
  addNamedRoom,
  addOpeningAt,
  createHouse,
  createPolygon,
  getPartitions,
  getRectangle,
  rotateAboutOrigin,
  ROTATED_RECTANGLE,
} from '../../../support/houseFixtures';

const getFirstRectangle = (design) => getRectangle(design, design.rooms[0].id);

function trySetWidth(design, widthM, movingSideName) {
  const rectangle = getFirstRectangle(design);
  return resizeRoom(design, design.rooms[0].id, rectangle.top.index, widthM, rectangle[movingSideName]?.index);
}

const setWidth = (...parameters) => unwrapDesign(trySetWidth(...parameters));
const getWidths = (design) => design.rooms.map((room) => getRectangle(design, room.id).widthM);

const twoRooms = addNamedRoom(addNamedRoom(createHouse([[5, 0.2, 5, 11.8]]), 2, 2, 'majlis'), 7, 2, 'living');
const cornerRoom = addNamedRoom(
  createHouse([
    [4.25, 0.2, 4.25, 11.8],
    [0.2, 4.25, 4.25, 4.25],
  ]),
  2,
  2,
  'kitchen',
);

test('a typed width is exact, and the neighbour gives up the difference', () => {
  const design = setWidth(twoRooms, 4);
  expect(getWidths(design)).toEqual([4, 5.5]);
  expect(getWidths(setWidth(design, 4.15))).toEqual([4.15, 5.35]);
});

test('clear widths and wall thicknesses add up to the width of the house', () => {
  const [leftWidthM, rightWidthM] = getWidths(setWidth(twoRooms, 3.33));
  expect(0.2 + leftWidthM + 0.1 + rightWidthM + 0.2).toBeCloseTo(10, 9);
});

test('the other rooms that changed are reported', () => {
  expect(findChangedRooms(twoRooms, setWidth(twoRooms, 4), twoRooms.rooms[0].id)).toMatchObject([
    { before: { name: 'living', areaM2: 55.1 }, after: { name: 'living', areaM2: 63.8 } },
  ]);
});

test.each([
  ['left', [1.9, 6]],
  ['right', [3, 7.1]],
])('the %s side moves when it is chosen', (sideName, expectedXs) => {
  const design = addNamedRoom(
    createHouse([
      [3, 0.2, 3, 11.8],
      [6, 0.2, 6, 11.8],
    ]),
    4,
    2,
    'corridor',
  );
  expect(getPartitions(setWidth(design, 4, sideName)).map(([x]) => x)).toEqual(expectedXs);
});

test.each([3, 4.01, 5])('a width of %d moves only the span of a long wall that bounds the room', (widthM) => {
  expect(getWidths(setWidth(addNamedRoom(cornerRoom, 2, 8, 'majlis'), widthM))).toEqual([widthM, 4]);
});

test.each([3, 5])('a span that returns from a width of %d rejoins its wall', (widthM) => {
  const design = addOpeningAt(addOpeningAt(cornerRoom, 4.25, 2), 4.25, 8);
  expect(setWidth(setWidth(design, widthM), 4)).toEqual(design);
});

test('the whole wall moves when the rest of it would be too short', () => {
  const design = addNamedRoom(
    createHouse([
      [4.25, 0.2, 4.25, 11.8],
      [0.2, 11.4, 4.25, 11.4],
    ]),
    2,
    2,
    'majlis',
  );
  expect(getPartitions(setWidth(design, 5))).toEqual([
    [5.25, 0.2, 5.25, 11.8],
    [0.2, 11.4, 5.25, 11.4],
  ]);
});

test('a width that cannot fit names the largest that can', () => {
  expect(trySetWidth(twoRooms, 15).error).toEqual({ code: 'sizeTooLarge', values: { sizeM: 9.32 } });
});

test('a width under the minimum area names the smallest that fits', () => {
  expect(trySetWidth(cornerRoom, 0.2).error).toEqual({ code: 'sizeTooSmall', values: { sizeM: 0.5 } });
});

test('a width that ends in a window names the window as the cause', () => {
  const design = addOpeningAt(cornerRoom, 6, 0, 'window');
  expect(trySetWidth(design, 5.8).error).toEqual({ code: 'sizeBlockedByOpening', values: { sizeM: 5.2 } });
});

test('an exterior side does not move', () => {
  expect(moveRoomSide(twoRooms, twoRooms.rooms[0].id, getFirstRectangle(twoRooms).left.index, 1).error.code).toBe(
    'roomSideFixed',
  );
});

test('a rotated room takes a typed width', () => {
  const [start, end] = createPolygon([5, 0], [5, 12]).map(rotateAboutOrigin);
  const design = addNamedRoom(createHouse([[start.x, start.y, end.x, end.y]], ROTATED_RECTANGLE), 0, 3, 'majlis');
  expect(getFirstRectangle(setWidth(design, 4.15))).toMatchObject({
    widthM: expect.closeTo(4.15),
    depthM: expect.closeTo(11.6),
  });
});

describe('an L-shaped room', () => {
  const design = addNamedRoom(
    createHouse([
      [6.25, 0.2, 6.25, 4.15],
      [6.25, 4.15, 9.8, 4.15],
    ]),
    2,
    2,
    'living',
  );
  const roomId = design.rooms[0].id;
  const getSideLengths = (current) => {
    const { layout, region } = getRoomRegion(current, roomId);
    return getRoomSides(layout, region).map((side) => side.lengthM);
  };

  test('has a length on each side and no rectangle', () => {
    expect(getSideLengths(design)).toEqual([6, 4, 3.6, 7.6, 9.6, 11.6]);
    expect(getFirstRectangle(design)).toBeNull();
  });

  test('takes a typed length at its inner corner', () => {
    expect(getSideLengths(unwrapDesign(resizeRoom(design, roomId, 2, 3)))).toEqual([6.6, 4, 3, 7.6, 9.6, 11.6]);
  });
});

describe('a room 0.3 m from its neighbour', () => {
  const house = createHouse([
    [4.25, 0.2, 4.25, 3.25],
    [0.2, 3.25, 4.25, 3.25],
    [4.65, 0.2, 4.65, 5.25],
    [4.65, 5.25, 9.8, 5.25],
  ]);
  const design = addNamedRoom(addNamedRoom(house, 2, 2, 'kitchen'), 7, 2, 'living');

  test('shares the wall that its typed width reaches', () => {
    const widenedDesign = setWidth(design, 4.4);
    expect(getWidths(widenedDesign)).toEqual([4.4, 5.1]);
    expect(getPartitions(widenedDesign)).toHaveLength(3);
  });

  test.each([
    [4.3, 'sizeLeavesGap'],
    [5, 'sizeTooLarge'],
  ])('answers a width of %d with the one that reaches the wall', (widthM, code) => {
    expect(trySetWidth(design, widthM).error).toEqual({ code, values: { sizeM: 4.4 } });
  });

  test('does not give up a wall that has a door', () => {
    expect(trySetWidth(addOpeningAt(design, 4.25, 2), 4.4).error.values).toEqual({ sizeM: 4.2 });
  });
});

describe('alignSteppedWalls', () => {
  test('moves the rest of a wall into line after several resizes', () => {
    const steppedDesign = setWidth(setWidth(cornerRoom, 4.6), 5);

    expect(getPartitions(alignSteppedWalls(cornerRoom, steppedDesign, cornerRoom.rooms[0].id))).toEqual([
      [0.2, 4.25, 5.25, 4.25],
      [5.25, 0.2, 5.25, 11.8],
    ]);
  });

  test('returns null when the whole wall has moved already', () => {
    expect(alignSteppedWalls(twoRooms, setWidth(twoRooms, 4), twoRooms.rooms[0].id)).toBeNull();
  });
});
