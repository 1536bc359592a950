import { unwrapDesign } from '@/domain/design/commandResult';
import {
  movePlacement,
  replacePlacementItem,
  rotatePlacement,
  setFurnitureColor,
} from '@/domain/design/placements/editPlacement';

import { getSampleItem, sampleCatalog } from '../../../../../scripts/catalog/sampleCatalog';
import { addNamedRoom, createHouse, getRoomAt } from '../../../support/houseFixtures';
import { getPoses, MIDDLE_PARTITION, placeItems } from '../../../support/placementFixtures';

const editFirstItem = (command, design, ...values) => command(design, sampleCatalog, design.furniture[0].id, ...values);
const replaceAll = (design, slug) =>
  replacePlacementItem(
    design,
    sampleCatalog,
    design.furniture.map(({ id }) => id),
    getSampleItem(slug),
  );

describe('movePlacement', () => {
  const design = placeItems(addNamedRoom(createHouse([MIDDLE_PARTITION]), 8, 2, 'living'), ['plant', 2, 2]);

  test('assigns the item to the room under its centre', () => {
    const { furniture } = unwrapDesign(editFirstItem(movePlacement, design, { x: 8, y: 2 }));
    expect(furniture[0].roomId).toBe(getRoomAt(design, 8, 2).id);
  });

  test('returns the same design for the current position', () => {
    expect(editFirstItem(movePlacement, design, { x: 2, y: 2 }).design).toBe(design);
  });

  test('refuses a position far outside the plot', () => {
    expect(editFirstItem(movePlacement, design, { x: 1e12, y: 2 }).error.code).toBe('placementOverlapsWall');
  });
});

describe('rotatePlacement', () => {
  test('turns a free item about its centre', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 5, 5, 270]);
    expect(getPoses(editFirstItem(rotatePlacement, design).design.furniture)).toEqual([[5, 5, 0]]);
  });

  test('keeps an item flush with the wall that it touches', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 5, 0.65]);
    expect(getPoses(editFirstItem(rotatePlacement, design).design.furniture)).toEqual([[5, 1.3, 90]]);
  });

  test('refuses when the room is too narrow', () => {
    const design = placeItems(createHouse([[0.2, 2.05, 9.8, 2.05]]), ['three-seat-sofa', 5, 0.65]);
    expect(editFirstItem(rotatePlacement, design).error.code).toBe('placementCannotRotate');
  });

  test('refuses when a neighbour is in the way', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 5, 0.65], ['rug-table', 5, 2.2]);
    expect(editFirstItem(rotatePlacement, design).error.code).toBe('placementCannotRotate');
  });
});

describe('setFurnitureColor', () => {
  test('refuses a colour that the item does not come in', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 5, 5]);
    expect(editFirstItem(setFurnitureColor, design, '#FF00FF').error.code).toBe('colorNotOffered');
  });
});

describe('replacePlacementItem', () => {
  test('keeps the back against the wall', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 9.35, 5, 90]);
    expect(getPoses(replaceAll(design, 'simple-sofa').design.furniture)).toEqual([[9.375, 5, 90]]);
  });

  test('shifts a wider item out of a corner', () => {
    const design = placeItems(createHouse(), ['two-seat-sofa', 1, 0.65]);
    expect(getPoses(replaceAll(design, 'three-seat-sofa').design.furniture)).toEqual([[1.3, 0.65, 0]]);
  });

  test('keeps replaced neighbours clear of one another', () => {
    const design = placeItems(createHouse(), ['two-seat-sofa', 3, 0.65], ['two-seat-sofa', 4.9, 0.65]);
    expect(replaceAll(design, 'three-seat-sofa').design.furniture.map(({ x }) => x)).toEqual([3, 5.2]);
  });

  test.each([
    ['keeps a colour that the new item offers', 'simple-sofa', '#7C93B2'],
    ['takes the first colour of the new item otherwise', 'short-majlis-sofa', '#8C3944'],
  ])('%s', (_, slug, expectedColorCode) => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 5, 5]);
    expect(replaceAll(design, slug).design.furniture[0].colorCode).toBe(expectedColorCode);
  });

  test('refuses every swap when one does not fit', () => {
    const design = placeItems(createHouse([[2.05, 0.2, 2.05, 11.8]]), ['two-seat-sofa', 6, 5], ['two-seat-sofa', 1, 5]);
    expect(replaceAll(design, 'three-seat-sofa').error.code).toBe('replacementDoesNotFit');
  });
});
