import { compareAreas, compareCosts, compareRooms } from '@/domain/compare/compareDesigns';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse, removeSampleItem } from '../../support/estimateFixtures';

const tiledHouse = createCornerRoomHouse({ rooms: [['bedroom', 7, 7, ['ceramic-tile']]] });
const marbleHouse = createCornerRoomHouse({ rooms: [['majlis', 7, 7, ['cream-marble']]] });

test('a difference is the second value less the first', () => {
  expect(compareAreas([createFamilyVilla(), tiledHouse])[0]).toEqual({
    name: 'builtAreaM2',
    values: [336, 120],
    difference: -216,
  });
});

test('rooms are compared for each type that either design has', () => {
  expect(compareRooms([tiledHouse, marbleHouse])).toEqual([
    { type: 'majlis', roomCounts: [0, 1], values: [0, 20], difference: 20 },
    { type: 'bedroom', roomCounts: [1, 0], values: [20, 0], difference: -20 },
  ]);
});

test('a dearer floor changes only the finishes and the total', () => {
  const { categories, total } = compareCosts([tiledHouse, marbleHouse], sampleCatalog);

  expect(categories.map(({ difference }) => difference)).toEqual([0, 0, 2835, 0, 0]);
  expect(total.difference).toBe(2835);
});

test('an unpriced line in either design is reported', () => {
  expect(compareCosts([tiledHouse, marbleHouse], removeSampleItem('cream-marble')).omissions).toContain(
    'unpricedLines',
  );
});
