import { unwrapDesign } from '@/domain/design/commandResult';
import { deleteWallSpan } from '@/domain/design/walls/deleteWallSpan';
import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { applyEdit, getOpenDesign, openDesign, undoEdit } from '@/stores/editorStore';

import { sampleCatalog } from '../../../../../scripts/catalog/sampleCatalog';
import {
  addNamedRoom,
  addOpeningAt,
  createHouse,
  getOpeningCenters,
  getPartitions,
  getWallAt,
  setFloorFinish,
} from '../../../support/houseFixtures';

const tryDeleteSpan = (design, x, y) => deleteWallSpan(design, getWallAt(design, x, y).id, { x, y });
const deleteSpan = (design, x, y) => unwrapDesign(tryDeleteSpan(design, x, y));

const PARTITION = [0.2, 4, 9.8, 4];
const THREE_SPANS = [PARTITION, [3, 0.2, 3, 4], [7, 0.2, 7, 4]];

test('only the span between two junctions goes', () => {
  expect(getPartitions(deleteSpan(createHouse(THREE_SPANS), 5, 4))).toEqual([
    [0.2, 4, 3, 4],
    [3, 0.2, 3, 4],
    [7, 0.2, 7, 4],
    [7, 4, 9.8, 4],
  ]);
});

test('a remainder under 0.5 m goes with the span', () => {
  expect(getPartitions(deleteSpan(createHouse([PARTITION, [0.6, 0.2, 0.6, 4]]), 5, 4))).toEqual([[0.6, 0.2, 0.6, 4]]);
});

test('the door on the span goes, and the others keep their positions', () => {
  const design = [1.5, 5, 8.5].reduce((current, x) => addOpeningAt(current, x, 4), createHouse(THREE_SPANS));
  expect(getOpeningCenters(deleteSpan(design, 4, 4))).toEqual([
    { x: 1.5, y: 4 },
    { x: 8.5, y: 4 },
  ]);
});

test('two rooms merge into the larger one', () => {
  const rooms = addNamedRoom(addNamedRoom(createHouse([PARTITION]), 5, 2, 'kitchen'), 5, 8, 'living');
  const design = setFloorFinish(setFloorFinish(rooms, 5, 2, 'tile'), 5, 8, 'marble');
  expect(deleteSpan(design, 5, 4).rooms).toMatchObject([
    { id: design.rooms[1].id, type: 'living', floorFinishId: 'marble', areaM2: 111.36 },
  ]);
});

test('a room survives a merge with larger circulation', () => {
  const design = addNamedRoom(createHouse([PARTITION]), 5, 2, 'kitchen');
  expect(deleteSpan(design, 5, 4).rooms).toMatchObject([{ id: design.rooms[0].id, areaM2: 111.36 }]);
});

test('an exterior wall cannot be deleted', () => {
  expect(tryDeleteSpan(createHouse(), 5, 0).error.code).toBe('wallIsExterior');
});

describe('deleting a wall with a door', () => {
  const design = addOpeningAt(createHouse([PARTITION]), 5, 4);

  test('leaves the cost of the house without either', () => {
    expect(calculateEstimate(deleteSpan(design, 2, 4), sampleCatalog).total).toBe(
      calculateEstimate(createHouse(), sampleCatalog).total,
    );
  });

  test('is one undo step', () => {
    openDesign(design);
    applyEdit((current) => tryDeleteSpan(current, 2, 4));
    expect(getOpenDesign().openings).toEqual([]);
    undoEdit();
    expect(getOpenDesign()).toBe(design);
  });
});
