import { getFootprint } from '@/domain/design/selectors';
import { canCopyWallsFromBelow, copyWallsFromBelow } from '@/domain/design/structure/copyWallsFromBelow';
import { hasContentAbove, setFloorCount } from '@/domain/design/structure/floors';
import { reshapeFootprint } from '@/domain/design/structure/reshapeFootprint';
import { setExteriorWallLength } from '@/domain/design/structure/setExteriorWallLength';
import { setWallHeight } from '@/domain/design/structure/setWallHeight';

import { createFamilyVilla } from '../../../../../dev/fixtures/familyVilla';
import { validateDesign } from '../../../../../dev/fixtures/validateDesign';
import {
  addOpeningAt,
  addUpperFloor,
  getOpeningCenters,
  createBox,
  createHouse,
  getPartitions,
  getRegionAreas,
  RECTANGLE,
} from '../../../support/houseFixtures';

const villa = createFamilyVilla();
const listFacadeFinishes = (design, floor) =>
  design.walls.filter((wall) => wall.floor === floor && wall.kind === 'exterior').map((wall) => wall.finishExteriorId);

describe('adding floors', () => {
  test('copies the outline below', () => {
    const { design } = setFloorCount(createHouse(), 3);
    expect([getFootprint(design, 3), validateDesign(design)]).toEqual([RECTANGLE, []]);
  });

  test('copies the facade finishes below', () => {
    expect(listFacadeFinishes(setFloorCount(villa, 3).design, 3)).toEqual(listFacadeFinishes(villa, 2));
  });
});

describe('removing a floor', () => {
  test('leaves nothing that refers to it', () => {
    expect(validateDesign(setFloorCount(villa, 1).design)).toEqual([]);
  });

  test('keeps the rooms below', () => {
    expect(setFloorCount(villa, 1).design.rooms).toHaveLength(8);
  });

  test('loses nothing when the floor was just added', () => {
    expect(hasContentAbove(setFloorCount(villa, 3).design, 2)).toBe(false);
  });

  test('loses content when the floor has rooms', () => {
    expect(hasContentAbove(villa, 1)).toBe(true);
  });

  test('loses content when only its outline was changed', () => {
    const { design } = reshapeFootprint(setFloorCount(createHouse(), 2).design, 2, createBox(0, 0, 10, 8));
    expect(hasContentAbove(design, 1)).toBe(true);
  });
});

describe('copying the walls below', () => {
  const house = createHouse([
    [4.05, 0, 4.05, 12],
    [4.05, 7.75, 10, 7.75],
    [0, 10.05, 4.05, 10.05],
  ]);

  test('encloses the same regions', () => {
    const { design } = copyWallsFromBelow(setFloorCount(villa, 3).design, 3);
    expect([getRegionAreas(design, 3), validateDesign(design)]).toEqual([getRegionAreas(villa, 2), []]);
  });

  test('trims them to a smaller floor, and drops those along or past its outer walls', () => {
    const { design } = copyWallsFromBelow(addUpperFloor(house, createBox(0, 0, 10, 8)), 2);
    expect(getPartitions(design, 2)).toEqual([[4.05, 0.2, 4.05, 7.8]]);
  });

  test('repeats windows and interior doors, but no door to the outside', () => {
    const lowerDesign = addOpeningAt(addOpeningAt(addOpeningAt(house, 4.05, 3), 2, 0, 'window'), 7, 0);
    const { design } = copyWallsFromBelow(addUpperFloor(lowerDesign), 2);
    expect(getOpeningCenters(design).slice(3)).toEqual([
      { x: 4.05, y: 3 },
      { x: 2, y: 0 },
    ]);
  });

  test('is refused when none fits', () => {
    expect(copyWallsFromBelow(addUpperFloor(house, createBox(5, 0, 10, 6)), 2).error.code).toBe('noWallsToCopy');
  });

  test('is offered only on an upper floor with no walls of its own', () => {
    const { design } = setFloorCount(villa, 3);
    expect([1, 2, 3].map((floor) => canCopyWallsFromBelow(design, floor))).toEqual([false, false, true]);
  });
});

describe('the wall height', () => {
  test('is exact to the centimetre', () => {
    expect(setWallHeight(villa, 3.25).design.wallHeightM).toBe(3.25);
  });

  test.each([2.39, 5.01])('cannot be %d m', (heightM) => {
    expect(setWallHeight(createHouse(), heightM).error).toEqual({
      code: 'lengthOutOfRange',
      values: { minM: 2.4, maxM: 5 },
    });
  });

  test('cannot be below the top of a window', () => {
    const house = addOpeningAt(createHouse(), 5, 0.1, 'window');
    const design = { ...house, openings: [{ ...house.openings[0], sillHeightM: 0.8 }] };
    expect(setWallHeight(design, 2.7).error).toEqual({ code: 'wallHeightBelowOpening', values: { minM: 2.8 } });
  });
});

describe('a typed exterior wall length', () => {
  test('grows the other way when the plot boundary is in the way', () => {
    const { design } = setExteriorWallLength(createHouse([], createBox(10, 0, 20, 12)), 1, 0, 11.5);
    expect(getFootprint(design, 1)).toEqual(createBox(8.5, 0, 20, 12));
  });

  test('is refused when it fits neither way', () => {
    expect(setExteriorWallLength(createHouse(), 1, 0, 40).error.code).toBe('footprintOutsidePlot');
  });
});
