import fc from 'fast-check';

import { findCatalogItem, listActiveItems } from '@/domain/catalog/lookup';
import { unwrapDesign } from '@/domain/design/commandResult';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { addFurniture, addPlacementAt, addStair, duplicatePlacement } from '@/domain/design/placements/addPlacement';
import { rotatePlacement } from '@/domain/design/placements/editPlacement';
import { findFlaggedPlacementIds } from '@/domain/design/placements/flags';
import { getPlacementBounds } from '@/domain/design/placements/placementQueries';
import { getWallPolygon } from '@/domain/design/walls/wallSolid';
import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { expandBounds, getBoundsPolygon } from '@/domain/geometry/bounds';
import { intersectPolygons } from '@/domain/geometry/clipping';

import { validateDesign } from '../../../../../dev/fixtures/validateDesign';
import { getSampleItem, sampleCatalog } from '../../../../../scripts/catalog/sampleCatalog';
import { findLine } from '../../../support/estimateFixtures';
import {
  addNamedRoom,
  addUpperFloor,
  createBox,
  createHouse,
  drawWalls,
  getRoomAt,
  L_SHAPE,
  ROTATED_RECTANGLE,
} from '../../../support/houseFixtures';
import {
  CHAMFERED_RECTANGLE,
  getPoses,
  MIDDLE_PARTITION,
  placeItems,
  placeOnTopWall,
} from '../../../support/placementFixtures';

const addAt = (design, slug, x, y, floor = 1) =>
  addPlacementAt(design, sampleCatalog, getSampleItem(slug), floor, { x, y, rotation: 0 });
const addToRoom = (design, slug) => addFurniture(design, sampleCatalog, getSampleItem(slug), 1, { x: 1, y: 1 });
/** One room with a clear size of 4 × 3 m. */
const createRoom = () => createHouse([], createBox(0, 0, 4.4, 3.4));

describe('addPlacementAt', () => {
  test('accepts an item that touches two walls and a neighbour', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 3.5, 0.65]);
    expect(addAt(design, 'three-seat-sofa', 1.3, 0.65).ok).toBe(true);
  });

  test.each([
    ['an exterior wall', createHouse(), 1.29, 3],
    ['a partition', createHouse([MIDDLE_PARTITION]), 3.91, 3],
    ['a slanted wall', createHouse([], CHAMFERED_RECTANGLE), 7.18, 3],
    ['a free-standing wall that the item covers entirely', createHouse([[4.7, 6.05, 5.3, 6.05]]), 5, 5.8],
    ['the outside', createHouse(), -3, 3],
  ])('refuses an overlap with %s', (_, design, x, y) => {
    expect(addAt(design, 'three-seat-sofa', x, y).error.code).toBe('placementOverlapsWall');
  });

  test('accepts an item whose corner touches a slanted wall', () => {
    expect(addAt(createHouse([], CHAMFERED_RECTANGLE), 'three-seat-sofa', 7.167, 3).ok).toBe(true);
  });

  test('refuses an overlap with another item', () => {
    const design = placeItems(createHouse(), ['three-seat-sofa', 3, 3]);
    expect(addAt(design, 'plant', 4.34, 3).error.code).toBe('placementOverlapsItem');
  });

  test('ignores the furniture of other floors', () => {
    const design = placeItems(addUpperFloor(createHouse()), ['plant', 3, 3]);
    expect(unwrapDesign(addAt(design, 'plant', 3, 3, 2)).furniture.map(({ floor }) => floor)).toEqual([1, 2]);
  });

  test.each([1, 2])('refuses furniture on a stair, on floor %i', (floor) => {
    const design = placeItems(addUpperFloor(createHouse()), ['straight-stair', 3, 5]);
    expect(addAt(design, 'plant', 3, 5, floor).error.code).toBe('placementOverlapsStair');
  });

  test('refuses a stair under a wall of the floor above', () => {
    const design = drawWalls(addUpperFloor(createHouse()), [MIDDLE_PARTITION], 2);
    expect(addAt(design, 'straight-stair', 5, 5).error.code).toBe('stairBlockedAbove');
  });

  test('refuses furniture past the design limit', () => {
    const design = placeItems(createHouse(), ['plant', 3, 3]);
    const fullDesign = { ...design, furniture: Array(2000).fill(design.furniture[0]) };
    expect(addAt(fullDesign, 'plant', 6, 6).error).toEqual({ code: 'objectLimitReached', values: { maxCount: 2000 } });
  });
});

describe('addFurniture', () => {
  test.each([
    ['a sofa in the middle of a wall', 'three-seat-sofa', [2.2, 0.65, 0]],
    ['a table in the middle of the room', 'dining-six', [2.2, 1.7, 0]],
    ['a kitchen unit in a corner', 'kitchen-unit', [0.8, 0.5, 0]],
  ])('puts %s', (_, slug, expectedPose) => {
    expect(getPoses(unwrapDesign(addToRoom(createRoom(), slug)).furniture)).toEqual([expectedPose]);
  });

  test('puts a sofa against the long wall of a deep room', () => {
    const design = createHouse([], createBox(0, 0, 3.4, 6.4));
    expect(getPoses(unwrapDesign(addToRoom(design, 'three-seat-sofa')).furniture)).toEqual([[2.75, 3.2, 90]]);
  });

  test('keeps clear of a door, with the back to another wall', () => {
    const design = placeOnTopWall(createRoom(), ['wooden-door', 1.75]);
    expect(getPoses(unwrapDesign(addToRoom(design, 'three-seat-sofa')).furniture)).toEqual([[2.2, 2.75, 180]]);
  });

  test('keeps a tall item clear of a window', () => {
    const design = placeOnTopWall(createRoom(), ['aluminium-window', 1.4]);
    expect(getPoses(unwrapDesign(addToRoom(design, 'wardrobe')).furniture)).toEqual([[0.5, 1.2, 270]]);
  });

  test('fits an item into a room of exactly its size', () => {
    const design = createHouse([], createBox(0, 0, 2.5, 2.2));
    expect(getPoses(unwrapDesign(addToRoom(design, 'double-bed')).furniture)).toEqual([[1.25, 1.1, 90]]);
  });

  test('names the size of an item that does not fit the chosen room', () => {
    const design = createHouse([[1.85, 0.2, 1.85, 11.8]]);
    expect(addToRoom(design, 'double-bed').error).toEqual({
      code: 'furnitureDoesNotFit',
      values: { widthM: 1.8, depthM: 2.1 },
    });
  });

  test('takes a room of a suitable type when none is chosen', () => {
    const design = addNamedRoom(addNamedRoom(createHouse([MIDDLE_PARTITION]), 2, 2, 'living'), 8, 2, 'bath');
    const { furniture } = unwrapDesign(addFurniture(design, sampleCatalog, getSampleItem('toilet'), 1));
    expect(furniture[0].roomId).toBe(getRoomAt(design, 8, 2).id);
  });

  test('never overlaps a wall or another item, in any room shape', () => {
    const houses = [L_SHAPE, ROTATED_RECTANGLE, CHAMFERED_RECTANGLE].map((footprint) =>
      createHouse([[1.5, 6, 3, 8]], footprint),
    );
    const itemLists = fc.array(fc.constantFrom(...listActiveItems(sampleCatalog, 'furniture')), {
      minLength: 12,
      maxLength: 12,
    });
    const property = fc.property(fc.constantFrom(createRoom(), ...houses), itemLists, (house, items) => {
      const design = items.reduce((current, item) => {
        const result = addFurniture(current, sampleCatalog, item, 1);
        expect([undefined, 'furnitureDoesNotFit']).toContain(result.error?.code);
        if (!result.ok) return current;
        return rotatePlacement(result.design, sampleCatalog, result.createdId).design ?? result.design;
      }, house);
      const walls = design.walls.map((wall) => getWallPolygon(getFloorLayout(design, 1), wall));
      const outlines = design.furniture.map((placement) =>
        getBoundsPolygon(
          expandBounds(getPlacementBounds(placement, findCatalogItem(sampleCatalog, placement.catalogItemId)), -0.003),
        ),
      );
      expect(
        outlines.flatMap((outline, index) => intersectPolygons([outline], [...walls, ...outlines.slice(0, index)])),
      ).toEqual([]);
      expect(findFlaggedPlacementIds(design, 1, sampleCatalog).size).toBe(0);
      expect(validateDesign(design)).toEqual([]);
    });
    fc.assert(property, { seed: 6, numRuns: 8 });
  });
});

describe('addStair', () => {
  const straightStair = getSampleItem('straight-stair');

  test('refuses the top floor', () => {
    expect(addStair(addUpperFloor(createHouse()), sampleCatalog, straightStair, 2).error.code).toBe(
      'stairNeedsUpperFloor',
    );
  });

  test('arrives inside a smaller upper floor', () => {
    const design = addUpperFloor(createHouse(), createBox(6, 6, 10, 12));
    expect(getPoses(unwrapDesign(addStair(design, sampleCatalog, straightStair, 1)).stairs)).toEqual([
      [6.75, 8.3, 180],
    ]);
  });

  test('stands above the stair of the floor below', () => {
    const design = placeItems(addUpperFloor(addUpperFloor(createHouse())), ['straight-stair', 5, 6, 90]);
    const { stairs } = unwrapDesign(addStair(design, sampleCatalog, straightStair, 2));
    expect(stairs[1]).toMatchObject({ floor: 2, x: 5, y: 6, rotation: 90 });
  });

  test('lands along a wall, with free floor at both ends', () => {
    const { stairs } = unwrapDesign(addStair(addUpperFloor(createHouse()), sampleCatalog, straightStair, 1));
    expect(stairs[0]).toMatchObject({ x: 0.75, y: 6, rotation: 0 });
  });

  test('is priced under structure', () => {
    const design = unwrapDesign(addStair(addUpperFloor(createHouse()), sampleCatalog, straightStair, 1));
    expect(findLine(calculateEstimate(design, sampleCatalog), 'straight-stair')).toMatchObject({
      category: 'structure',
      lineCost: 9500,
    });
  });
});

describe('duplicatePlacement', () => {
  const duplicateFirstItem = (design) =>
    unwrapDesign(duplicatePlacement(design, sampleCatalog, design.furniture[0].id));

  test('puts the copy flush beside the original', () => {
    const { furniture } = duplicateFirstItem(placeItems(createHouse(), ['kitchen-unit', 9.5, 3, 90]));
    expect(getPoses(furniture)[1]).toEqual([9.5, 4.2, 90]);
  });

  test('uses the other side when a wall is in the way', () => {
    const { furniture } = duplicateFirstItem(placeItems(createHouse([MIDDLE_PARTITION]), ['kitchen-unit', 4.4, 0.5]));
    expect(getPoses(furniture)[1]).toEqual([3.2, 0.5, 0]);
  });
});
