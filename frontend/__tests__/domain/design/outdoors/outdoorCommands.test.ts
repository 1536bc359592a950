import { unwrapDesign } from '@/domain/design/commandResult';
import { addOutdoor, resizeOutdoor } from '@/domain/design/outdoors/outdoorCommands';
import { getBounds } from '@/domain/geometry/bounds';

import { validateDesign } from '../../../../../dev/fixtures/validateDesign';
import { addUpperFloor, createBox, createHouse, getWallAt, ROTATED_RECTANGLE } from '../../../support/houseFixtures';
import { MIDDLE_PARTITION } from '../../../support/placementFixtures';

const addToTopWall = (design, kind, centerOffsetM, floor = 1) =>
  addOutdoor(design, kind, getWallAt(design, 1, 0.1, floor).id, centerOffsetM);
const resizeCreated = ({ design, createdId }, changes) => resizeOutdoor(design, createdId, changes);
const getLastBounds = (result) => Object.values(getBounds(unwrapDesign(result).outdoors.at(-1).polygon));

describe('addOutdoor', () => {
  test('attaches a 4 × 2.5 m terrace around the point', () => {
    expect(getLastBounds(addToTopWall(createHouse(), 'terrace', 5))).toEqual([3, -2.5, 7, 0]);
  });

  test('stays within the end of the wall', () => {
    expect(getLastBounds(addToTopWall(addUpperFloor(createHouse()), 'balcony', 9.8, 2))).toEqual([7, -1.5, 10, 0]);
  });

  test('narrows to the free wall beside another terrace', () => {
    const design = unwrapDesign(addToTopWall(createHouse(), 'terrace', 5));
    expect(getLastBounds(addToTopWall(design, 'terrace', 8))).toEqual([7, -2.5, 10, 0]);
  });

  test('stops at the plot boundary', () => {
    const design = { ...createHouse(), plot: { vertices: createBox(-5, -1.2, 15, 18.8), areaM2: 400 } };
    expect(getLastBounds(addToTopWall(design, 'terrace', 5))).toEqual([3, -1.2, 7, 0]);
  });

  test('an upper terrace stops at the edge of the roof below', () => {
    const design = addUpperFloor(createHouse(), createBox(0, 2, 10, 12));
    expect(getLastBounds(addOutdoor(design, 'terrace', getWallAt(design, 5, 2.1, 2).id, 5))).toEqual([3, 0, 7, 2]);
  });

  test('refuses an upper terrace with no roof below', () => {
    expect(addToTopWall(addUpperFloor(createHouse()), 'terrace', 5, 2).error.code).toBe('terraceNeedsRoof');
  });

  test('refuses a balcony on the ground floor', () => {
    expect(addToTopWall(createHouse(), 'balcony', 5).error.code).toBe('balconyNeedsUpperFloor');
  });

  test('refuses an interior wall', () => {
    const design = createHouse([MIDDLE_PARTITION]);
    expect(addOutdoor(design, 'terrace', getWallAt(design, 5.05, 6).id, 5).error.code).toBe('outdoorNeedsExteriorWall');
  });

  test.each([0, 5, 10])('gives a valid design at offset %d of a slanted wall', (centerOffsetM) => {
    const design = createHouse([], ROTATED_RECTANGLE);
    expect(validateDesign(unwrapDesign(addOutdoor(design, 'terrace', design.walls[0].id, centerOffsetM)))).toEqual([]);
  });
});

describe('resizeOutdoor', () => {
  const terrace = addToTopWall(createHouse(), 'terrace', 5);

  test('stores the area of the exact typed size', () => {
    expect(resizeCreated(terrace, { widthM: 4.15, depthM: 2.05 }).design.outdoors[0].areaM2).toBe(8.5075);
  });

  test('keeps the left edge on a wall that is stored right to left', () => {
    const design = createHouse();
    const bottomTerrace = addOutdoor(design, 'terrace', getWallAt(design, 5, 11.9).id, 5);
    expect(getLastBounds(resizeCreated(bottomTerrace, { widthM: 5 }))).toEqual([3, 12, 8, 14.5]);
  });

  test('moves back when the new width would pass the end of the wall', () => {
    expect(getLastBounds(resizeCreated(terrace, { widthM: 8 }))).toEqual([2, -2.5, 10, 0]);
  });

  test.each([
    [{ widthM: 10.01 }, { code: 'sizeTooLarge', values: { sizeM: 10 } }],
    [{ depthM: 0 }, { code: 'outdoorTooSmall' }],
    [{ depthM: 1e9 }, { code: 'outdoorOutsidePlot' }],
    [{ offsetM: 6.5 }, { code: 'outdoorOffWall' }],
  ])('refuses %j', (changes, expectedError) => {
    expect(resizeCreated(terrace, changes).error).toMatchObject(expectedError);
  });

  test.each([
    [2, undefined],
    [2.01, 'balconyTooDeep'],
  ])('a balcony depth of %d m gives error %s', (depthM, expectedCode) => {
    const balcony = addToTopWall(addUpperFloor(createHouse()), 'balcony', 5, 2);
    expect(resizeCreated(balcony, { depthM }).error?.code).toBe(expectedCode);
  });
});
