import { unwrapDesign } from '@/domain/design/commandResult';
import { moveWallEndpoint } from '@/domain/design/walls/moveWallEndpoint';
import { setWallLength } from '@/domain/design/walls/setWallLength';

import { addOpeningAt, createHouse, getPartitions, getWallAt } from '../../../support/houseFixtures';

const STUB = [0.2, 4, 4, 4];
const CORNER = [STUB, [4, 4, 4, 0.2]];

describe('moveWallEndpoint', () => {
  const tryMoveEnd = (design, x, y) => moveWallEndpoint(design, getWallAt(design, 1, 4).id, 'end', { x, y });
  const moveEnd = (walls, x, y) => getPartitions(unwrapDesign(tryMoveEnd(createHouse(walls), x, y)));

  test('both walls of a corner follow', () => {
    expect(moveEnd(CORNER, 5, 6)).toEqual([
      [0.2, 4, 5, 6],
      [5, 6, 4, 0.2],
    ]);
  });

  test('the wall that it ends on stays still', () => {
    expect(moveEnd([[4, 0.2, 4, 11.8], STUB], 4, 6)).toEqual([
      [4, 0.2, 4, 11.8],
      [0.2, 4, 4, 6],
    ]);
  });

  test('a wall that ends on its side stays joined', () => {
    expect(moveEnd([STUB, [2.2, 0.2, 2.2, 4]], 4.2, 6)[1]).toEqual([2.2, 0.2, 2.2, 5]);
  });

  test.each([9.6, 13])('an end dragged to x = %d joins the exterior wall', (x) => {
    expect(moveEnd([STUB], x, 4)).toEqual([[0.2, 4, 9.8, 4]]);
  });

  test('it cannot leave a joined wall behind', () => {
    expect(tryMoveEnd(createHouse([STUB, [3, 0.2, 3, 4]]), 2, 4).error.code).toBe('wallDetached');
  });

  test('it cannot leave a door behind', () => {
    expect(tryMoveEnd(addOpeningAt(createHouse([STUB]), 3, 4), 2, 4).error.code).toBe('openingOutsideWall');
  });
});

describe('setWallLength', () => {
  const trySetLength = (walls, lengthM) => {
    const design = createHouse(walls);
    return setWallLength(design, getWallAt(design, 1, 4).id, lengthM);
  };

  test('the free end moves, to the exact centimetre', () => {
    expect(getPartitions(trySetLength([[4, 4, 0.2, 4]], 2.37).design)).toEqual([[2.57, 4, 0.2, 4]]);
  });

  test('a typed length near a wall is not snapped to it', () => {
    expect(getPartitions(trySetLength([STUB], 9.45).design)).toEqual([[0.2, 4, 9.65, 4]]);
  });

  test('a corner stays square', () => {
    expect(getPartitions(trySetLength(CORNER, 5).design)).toEqual([
      [0.2, 4, 5.2, 4],
      [5.2, 4, 5.2, 0.2],
    ]);
  });

  test('a length that does not fit names the largest that does', () => {
    expect(trySetLength([STUB], 25).error).toEqual({ code: 'sizeTooLarge', values: { sizeM: 9.6 } });
  });

  test('a length under the minimum names the minimum', () => {
    expect(trySetLength([STUB], 0.3).error).toEqual({ code: 'sizeTooSmall', values: { sizeM: 0.5 } });
  });
});
