import { createRange } from '@/domain/collections';
import { unwrapDesign } from '@/domain/design/commandResult';
import { addOpeningNear, duplicateOpening } from '@/domain/design/openings/addOpening';
import {
  flipOpeningHinge,
  flipOpeningSwing,
  moveOpening,
  replaceOpeningItem,
  setSillHeight,
} from '@/domain/design/openings/editOpening';
import { setOpeningGap } from '@/domain/design/openings/openingGaps';

import { getSampleItem } from '../../../../../scripts/catalog/sampleCatalog';
import { addNamedRoom, addUpperFloor, createHouse, getWallAt, RECTANGLE } from '../../../support/houseFixtures';
import { MIDDLE_PARTITION, placeOnTopWall } from '../../../support/placementFixtures';

const addToTopWall = (design, slug, centerOffsetM, floor = 1) =>
  addOpeningNear(design, getSampleItem(slug), getWallAt(design, 1, 0.1, floor).id, centerOffsetM);
const editFirstOpening = (command, design, ...values) => command(design, design.openings[0].id, ...values);
const replaceAll = (design, slug) =>
  replaceOpeningItem(
    design,
    design.openings.map(({ id }) => id),
    getSampleItem(slug),
  );
const getOffsets = (result) => unwrapDesign(result).openings.map(({ offsetM }) => offsetM);

describe('addOpeningNear', () => {
  test('centres the opening on the point, at the size of the product', () => {
    const { openings } = unwrapDesign(addToTopWall(createHouse(), 'aluminium-window', 3.02));
    expect(openings).toMatchObject([{ kind: 'window', offsetM: 2.2, widthM: 1.6, heightM: 1.4 }]);
  });

  test('moves clear of the end of the wall', () => {
    const design = createHouse([[2, 6.05, 5, 6.05]]);
    expect(getOffsets(addOpeningNear(design, getSampleItem('wooden-door'), getWallAt(design, 3, 6.05).id, 0))).toEqual([
      0.1,
    ]);
  });

  test('moves clear of a junction', () => {
    expect(getOffsets(addToTopWall(createHouse([MIDDLE_PARTITION]), 'aluminium-window', 4.8))).toEqual([3.35]);
  });

  test('moves clear of another opening', () => {
    const design = placeOnTopWall(createHouse(), ['aluminium-window', 2]);
    expect(getOffsets(addToTopWall(design, 'aluminium-window', 3.9))).toEqual([2, 3.6]);
  });

  test('refuses when the nearest free wall is far from the point', () => {
    const design = placeOnTopWall(createHouse(), ['wide-window', 1.2]);
    expect(addToTopWall(design, 'aluminium-window', 0.7).error).toEqual({
      code: 'openingDoesNotFit',
      values: { widthM: 1.6 },
    });
  });

  test('refuses a product that is taller than the wall', () => {
    const design = createHouse();
    const item = { ...getSampleItem('wooden-door'), heightM: 3.1 };
    expect(addOpeningNear(design, item, design.walls[0].id, 3).error.code).toBe('openingTooTall');
  });

  test('opens a door into the room, hinged at the nearer corner', () => {
    const design = addNamedRoom(createHouse([MIDDLE_PARTITION]), 8, 2, 'bedroom');
    const result = addOpeningNear(design, getSampleItem('wooden-door'), getWallAt(design, 5.05, 6).id, 10);
    expect(result.design.openings).toMatchObject([{ swingSide: 'left', hingeSide: 'end' }]);
  });

  test.each([
    ['clockwise', RECTANGLE, 'right'],
    ['anticlockwise', [...RECTANGLE].reverse(), 'left'],
  ])('opens an outer door inward in a %s footprint', (_, footprint, expectedSide) => {
    expect(addToTopWall(createHouse([], footprint), 'wooden-door', 3).design.openings[0].swingSide).toBe(expectedSide);
  });
});

describe('main entrances', () => {
  test('an upper floor is refused', () => {
    expect(addToTopWall(addUpperFloor(createHouse()), 'steel-entrance', 3, 2).error.code).toBe(
      'entranceNeedsGroundExteriorWall',
    );
  });

  test('a third one is refused', () => {
    const design = placeOnTopWall(createHouse(), ['double-entrance', 1], ['steel-entrance', 4]);
    expect(addToTopWall(design, 'steel-entrance', 8).error.code).toBe('tooManyEntrances');
  });
});

describe('editing', () => {
  const design = placeOnTopWall(createHouse([MIDDLE_PARTITION]), ['wooden-door', 1], ['aluminium-window', 7]);

  test.each([
    [0.05, 'openingOutsideWall'],
    [4.6, 'openingAtJunction'],
    [6.2, 'openingsOverlap'],
  ])('moveOpening refuses offset %d with %s', (offsetM, expectedCode) => {
    expect(editFirstOpening(moveOpening, design, offsetM).error.code).toBe(expectedCode);
  });

  test.each([
    ['start', 1.43],
    ['end', 2.87],
  ])('setOpeningGap measures exactly from the room corner at the %s', (end, expectedOffsetM) => {
    expect(getOffsets(editFirstOpening(setOpeningGap, design, end, 1.23))).toEqual([expectedOffsetM, 7]);
  });

  test('flipOpeningHinge keeps the swing', () => {
    expect(editFirstOpening(flipOpeningHinge, design).design.openings[0]).toMatchObject({
      hingeSide: 'end',
      swingSide: 'right',
    });
  });

  test('flipOpeningSwing keeps the hinge', () => {
    expect(editFirstOpening(flipOpeningSwing, design).design.openings[0]).toMatchObject({
      hingeSide: 'start',
      swingSide: 'left',
    });
  });

  test('setSillHeight accepts a window that reaches the ceiling', () => {
    expect(setSillHeight(design, design.openings[1].id, 1.6).design.openings[1].sillHeightM).toBe(1.6);
  });

  test('setSillHeight names the highest sill that fits', () => {
    expect(setSillHeight(design, design.openings[1].id, 1.61).error).toEqual({
      code: 'sillOutOfRange',
      values: { maxHeightM: 1.6 },
    });
  });

  test('duplicateOpening adds a copy further along the wall', () => {
    expect(getOffsets(editFirstOpening(duplicateOpening, design))).toEqual([1, 7, 2.3]);
  });
});

describe('replaceOpeningItem', () => {
  test('keeps the centre and takes the size of the new product', () => {
    const { openings } = unwrapDesign(
      replaceAll(placeOnTopWall(createHouse(), ['aluminium-window', 3]), 'wide-window'),
    );
    expect(openings).toMatchObject([{ offsetM: 2.6, widthM: 2.4, heightM: 1.6 }]);
  });

  test('keeps replaced neighbours clear of one another', () => {
    const design = placeOnTopWall(createHouse(), ['aluminium-window', 2], ['aluminium-window', 4]);
    expect(getOffsets(replaceAll(design, 'wide-window'))).toEqual([1.6, 4]);
  });

  test('lowers a sill that is too high for the new product', () => {
    const design = unwrapDesign(
      editFirstOpening(setSillHeight, placeOnTopWall(createHouse(), ['bath-window', 3]), 2.2),
    );
    expect(replaceAll(design, 'tall-window').design.openings[0].sillHeightM).toBe(1);
  });

  test('refuses a product that is wider than the room', () => {
    const design = placeOnTopWall(createHouse([[2.05, 0.2, 2.05, 11.8]]), ['bath-window', 1.2]);
    expect(replaceAll(design, 'wide-window').error.code).toBe('replacementDoesNotFit');
  });

  test('changing the last of 12 windows leaves the other 11 unchanged', () => {
    const design = placeOnTopWall(createHouse(), ...createRange(12).map((index) => ['bath-window', 0.3 + index * 0.7]));
    const { openings } = unwrapDesign(
      replaceOpeningItem(design, [design.openings[11].id], getSampleItem('tall-window')),
    );
    expect(openings[11].widthM).toBe(0.8);
    expect(openings.slice(0, 11)).toEqual(design.openings.slice(0, 11));
  });
});
