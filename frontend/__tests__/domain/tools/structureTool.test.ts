import { getFootprint } from '@/domain/design/selectors';
import { createStructureTool } from '@/domain/tools/structureTool';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import {
  addUpperFloor,
  createBox,
  createHouse,
  getPartitions,
  getWallAt,
  RECTANGLE,
} from '../../support/houseFixtures';

const tool = createStructureTool(true);
const house = createHouse([[0, 5.05, 10, 5.05]]);

const createContext = (design, floor = 1) => ({
  design,
  catalog: sampleCatalog,
  floor,
  selection: null,
  hitRadiusM: 0.8,
});

function dragThrough(context, [startX, startY], ...positions) {
  const drag = tool.startDrag(context, { x: startX, y: startY });
  for (const [x, y] of positions) drag.move({ x, y });
  return drag.end();
}

test('a tap selects an exterior wall', () => {
  expect(tool.tap(createContext(house), { x: 10.3, y: 8 }).selection).toEqual({
    kind: 'wall',
    id: getWallAt(house, 9.9, 8).id,
  });
});

test('a tap selects a stair', () => {
  const villa = createFamilyVilla();
  expect(tool.tap(createContext(villa), villa.stairs[0]).selection).toEqual({ kind: 'stair', id: villa.stairs[0].id });
});

test('a drag on an interior wall pans', () => {
  expect(tool.startDrag(createContext(house), { x: 5, y: 5.05 })).toBeNull();
});

test('partitions follow a dragged wall', () => {
  expect(getPartitions(dragThrough(createContext(house), [10, 8], [12.02, 9]).design)).toEqual([
    [0.2, 5.05, 11.8, 5.05],
  ]);
});

test('a drag past the plot stops at the last valid position and says why', () => {
  const { design, error } = dragThrough(createContext(house), [10, 12], [14, 15], [25, 15]);
  expect([getFootprint(design, 1), error.code]).toEqual([createBox(0, 0, 14, 15), 'footprintOutsidePlot']);
});

test('an upper floor is set back without changing the floor below', () => {
  const { design } = dragThrough(createContext(addUpperFloor(house), 2), [5, 12], [5, 9]);
  expect([getFootprint(design, 1), getFootprint(design, 2)]).toEqual([RECTANGLE, createBox(0, 0, 10, 9)]);
});

test('an upper floor cannot overhang', () => {
  expect(dragThrough(createContext(addUpperFloor(house), 2), [5, 12], [5, 14]).error.code).toBe('floorOverhangs');
});
