import { listEstimateProblems } from '@/domain/estimate/listEstimateProblems';

import { generateHouse } from '../../../../dev/fixtures/generatedHouse';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse, removeSampleItem } from '../../support/estimateFixtures';

function listProblems(kind, design, catalog = sampleCatalog) {
  return listEstimateProblems(design, catalog).filter((problem) => problem.kind === kind);
}

test('a finished house has no problems', () => {
  expect(listEstimateProblems(generateHouse({ roomCount: 6, floorCount: 2 }), sampleCatalog)).toEqual([]);
});

test('a discontinued item leads to the object that uses it', () => {
  const design = createCornerRoomHouse({ furniture: [['classic-sofa', 7, 7]] });

  expect(listProblems('discontinued', design).map(({ focus }) => focus)).toEqual([
    { floor: 1, mode: 'furniture', selection: { kind: 'furniture', id: design.furniture[0].id } },
  ]);
});

test('missing concrete leads nowhere, because only the provider can add it', () => {
  expect(listProblems('unpriced', createCornerRoomHouse(), removeSampleItem('concrete'))).toMatchObject([
    { line: { materialId: 'concrete' }, focus: null },
  ]);
});

test('unfinished surfaces are grouped by facade and by room', () => {
  const problems = listProblems('unfinished', createCornerRoomHouse());

  expect(problems.map(({ surfaces, focus }) => [focus.selection.kind, surfaces.map(({ kind }) => kind)])).toEqual([
    ['wall', ['facade', 'facade', 'facade', 'facade']],
    ['room', ['wall', 'ceiling']],
  ]);
});

test('circulation leads to Rooms mode', () => {
  expect(listProblems('untyped', createCornerRoomHouse())).toMatchObject([
    { focus: { mode: 'rooms', selection: { kind: 'region' } } },
  ]);
});

test('a region too small to be a room is not a problem', () => {
  const design = createCornerRoomHouse({
    partitions: [
      [6.25, 5.2, 6.25, 6.25],
      [5.2, 6.25, 6.25, 6.25],
    ],
    rooms: [['living', 10, 10]],
  });

  expect(listProblems('untyped', design)).toEqual([]);
});
