import { calculateAreas } from '@/domain';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { createCornerRoomHouse } from '../../support/estimateFixtures';

test('a 10 × 12 m house covers a fifth of a 20 × 30 m plot', () => {
  expect(calculateAreas(createCornerRoomHouse())).toMatchObject({
    plotAreaM2: 600,
    footprintAreaM2: 120,
    builtAreaM2: 120,
    coverageRatio: 0.2,
  });
});

test('a floor with no interior walls is circulation and exterior walls', () => {
  const [floor] = calculateAreas(createCornerRoomHouse({ partitions: [], rooms: [] })).floors;

  expect(floor.circulationAreaM2).toBeCloseTo(111.36, 6);
  expect(floor.wallAreaM2).toBeCloseTo(8.64, 6);
});

test('a partition moves its own area from circulation to walls', () => {
  const [floor] = calculateAreas(createCornerRoomHouse()).floors;

  expect(floor.roomRegions.map((region) => region.areaM2)).toEqual([20]);
  expect(floor.circulationAreaM2).toBeCloseTo(90.45, 6);
  expect(floor.wallAreaM2).toBeCloseTo(9.55, 6);
});

test('the built area sums each floor at its own size', () => {
  const design = createCornerRoomHouse({}, [{ footprint: [5, 5, 15, 11] }]);

  expect(calculateAreas(design)).toMatchObject({ builtAreaM2: 180, footprintAreaM2: 120 });
});

test('terraces and balconies are outside the built area', () => {
  expect(calculateAreas(createFamilyVilla())).toMatchObject({ builtAreaM2: 336, outdoorAreaM2: 23.5 });
});
