import { listDifferences } from '@/domain/compare/listDifferences';
import { addWall } from '@/domain/design/walls/addWall';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';

const villa = createFamilyVilla();

test('changes that no plan shows are named', () => {
  const walls = villa.walls.map((wall) => ({ ...wall, finishExteriorId: null }));

  expect(listDifferences(villa, { ...villa, walls, wallHeightM: 3.4 })).toEqual(['wallHeight', 'facade']);
});

test('a new wall is not also a change of facade', () => {
  expect(listDifferences(villa, addWall(villa, 1, { x: 10, y: 9 }, { x: 11, y: 9 }).design)).toEqual(['walls']);
});

test('the order of keys makes no difference', () => {
  const openings = villa.openings.map((opening) => Object.fromEntries(Object.entries(opening).reverse()));

  expect(listDifferences(villa, { ...villa, openings })).toEqual([]);
});
