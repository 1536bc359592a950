import { unwrapDesign } from '@/domain/design/commandResult';
import { relocatePlacement } from '@/domain/design/placements/editPlacement';
import { findFlaggedPlacementIds, listFlaggedFurniture } from '@/domain/design/placements/flags';
import { moveWall } from '@/domain/design/walls/moveWall';

import { createFamilyVilla } from '../../../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem } from '../../../support/estimateFixtures';
import { addUpperFloor, createHouse, drawWalls } from '../../../support/houseFixtures';
import { getPoses, MIDDLE_PARTITION, placeItems } from '../../../support/placementFixtures';

const listFlaggedIds = (design, floor = 1, catalog = sampleCatalog) => [
  ...findFlaggedPlacementIds(design, floor, catalog),
];
const movePartition = (design, distanceM) =>
  unwrapDesign(moveWall(design, design.walls.find(({ kind }) => kind === 'interior').id, distanceM));

const furnishedHouse = placeItems(createHouse([MIDDLE_PARTITION]), ['three-seat-sofa', 3.9, 3], ['plant', 1, 1]);
const sofaId = furnishedHouse.furniture[0].id;

test('a valid house has no flags', () => {
  expect(listFlaggedFurniture(createFamilyVilla(), sampleCatalog)).toEqual([]);
});

test('a wall that moves into an item flags only that item', () => {
  expect(listFlaggedIds(furnishedHouse)).toEqual([]);
  expect(listFlaggedIds(movePartition(furnishedHouse, 0.5))).toEqual([sofaId]);
});

test('a wall that moves into an item leaves the furniture in place', () => {
  expect(movePartition(furnishedHouse, 0.5).furniture).toEqual(furnishedHouse.furniture);
});

test('the flag clears when the wall moves back', () => {
  expect(listFlaggedIds(movePartition(movePartition(furnishedHouse, 0.5), -0.5))).toEqual([]);
});

test('a wall across a stairwell flags the stair on that floor', () => {
  const design = drawWalls(placeItems(addUpperFloor(createHouse()), ['straight-stair', 5, 5]), [MIDDLE_PARTITION], 2);
  expect(listFlaggedIds(design, 2)).toEqual([design.stairs[0].id]);
});

test('items that overlap after the catalogue changes their size are both flagged', () => {
  const design = placeItems(createHouse(), ['plant', 3, 3], ['plant', 3.5, 3]);
  expect(listFlaggedIds(design, 1, changeSampleItem('plant', { widthM: 0.7 }))).toHaveLength(2);
});

test('nothing is flagged without a catalogue, because sizes are unknown', () => {
  expect(listFlaggedIds(movePartition(furnishedHouse, 1.1), 1, null)).toEqual([]);
});

test.each([
  ['overlaps its edge', 0.5, 3.4],
  ['covers its centre', 1.13, 2.77],
])('relocatePlacement moves an item clear of a wall that %s', (_, distanceM, expectedX) => {
  const { furniture } = unwrapDesign(
    relocatePlacement(movePartition(furnishedHouse, distanceM), sampleCatalog, sofaId),
  );
  expect(getPoses(furniture)[0]).toEqual([expectedX, 3, 0]);
});
