import { createItemParts } from '@/domain/drawing/items/createItemParts';
import { drawFurnitureSymbol, drawStairSymbol } from '@/domain/drawing/items/drawTopView';
import { getPartCorners, tracePart } from '@/domain/drawing/items/partOutline';
import { createBox, PART_COLORS } from '@/domain/drawing/items/parts';

import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { listFills, listPaths } from '../../support/shapes';

const FURNITURE = sampleCatalog.items.filter((item) => item.category === 'furniture');
const SOFA = getSampleItem('three-seat-sofa');

const listFurnitureNames = (predicate) => FURNITURE.filter(predicate).map((item) => item.nameEn);

test('every sample item has a symbol, not the plain box', () => {
  expect(listFurnitureNames((item) => createItemParts(item).length === 1)).toEqual([]);
});

test('every sample item stays within 1 cm of its catalogue size', () => {
  const isOversized = (item) =>
    createItemParts(item)
      .flatMap(getPartCorners)
      .some(({ x, y }) => Math.abs(x) > item.widthM / 2 + 0.01 || Math.abs(y) > item.depthM / 2 + 0.01);
  expect(listFurnitureNames(isOversized)).toEqual([]);
});

test('every sample item looks different in each of its colours', () => {
  const countLooks = (item) =>
    new Set(item.colors.map((color) => listFills([drawFurnitureSymbol(item, color)]).join())).size;
  expect(listFurnitureNames((item) => countLooks(item) !== item.colors.length)).toEqual([]);
});

test('a very small item has no inverted part', () => {
  const parts = FURNITURE.flatMap((item) => createItemParts({ ...item, widthM: 0.1, depthM: 0.1, heightM: 0.1 }));
  expect(parts.filter((part) => !(part.widthM > 0 && part.depthM > 0 && part.topM > part.bottomM))).toEqual([]);
});

test('an unknown key is a box of the catalogue size', () => {
  const parts = createItemParts({ ...SOFA, appearance: { key: 'hammock', colors: [] } }, '#112233');
  expect(parts).toMatchObject([{ shape: 'box', x: 0, y: 0, widthM: 2.2, depthM: 0.9, topM: 0.85, color: '#112233' }]);
});

test('an item with no appearance takes the symbol of its subtype', () => {
  expect(createItemParts({ ...SOFA, appearance: undefined })).toEqual(createItemParts(SOFA));
});

test('a malformed colour code gives the default colour', () => {
  expect(createItemParts(SOFA, 'light "blue"')).toEqual(createItemParts(SOFA, '#7C93B2'));
});

test.each([
  ['dining-four', 4],
  ['dining-six', 6],
  ['dining-eight', 8],
])('%s has %i plates', (slug, expectedCount) => {
  expect(createItemParts(getSampleItem(slug)).filter((part) => part.color === PART_COLORS.ceramic)).toHaveLength(
    expectedCount,
  );
});

test('the top view of a sofa leaves out its legs', () => {
  expect(listFills([drawFurnitureSymbol(SOFA)])).not.toContain(PART_COLORS.darkWood);
});

test('a part is traced with its rotation', () => {
  const part = { ...createBox('#000000', [-1, 1], [-0.5, 0.5], [0, 1], 0), rotationDeg: 90 };
  expect(tracePart(part)).toBe('M50 -100L50 100L-50 100L-50 -100Z');
});

test.each([
  ['straight-stair', 17],
  ['l-stair', 16],
  ['u-stair', 19],
])('%s climbs its height in %i equal risers', (slug, riserCount) => {
  const treads = createItemParts({ ...getSampleItem(slug), heightM: riserCount });
  expect(treads.map((tread) => tread.topM)).toEqual(Array.from({ length: riserCount - 1 }, (_, index) => index + 1));
});

test.each([
  ['up', 'M0 196.9'],
  ['down', 'M0 -196.9'],
])('the %s arrow of a straight stair starts with %s', (direction, expectedStart) => {
  const line = listPaths([drawStairSymbol(getSampleItem('straight-stair'), direction)]).find((path) => !path.fill);
  expect(line.pathData.split('L')[0]).toBe(expectedStart);
});
