import { findCatalogItem } from '@/domain/catalog/lookup';
import { applyFinish, applyPackage } from '@/domain/design/finishes/applyFinishes';
import {
  isWetRoomSurface,
  listFinishableSurfaces,
  listScopes,
  listScopeSurfaces,
} from '@/domain/design/finishes/finishScopes';

import { createFamilyVilla } from '../../../../../dev/fixtures/familyVilla';
import { getSampleItem, sampleCatalog } from '../../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse } from '../../../support/estimateFixtures';

const villa = createFamilyVilla();
const bareVilla = applyFinish(villa, listFinishableSurfaces(villa), null).design;
const guestRoomFloor = { kind: 'floor', ownerId: villa.rooms.find(({ name }) => name === 'Guest room').id, floor: 1 };
const frontWall = { kind: 'facade', ownerId: villa.walls[2].id, floor: 1 };

function countSurfaces(design, slug) {
  return listFinishableSurfaces(design).filter(({ finishId }) => finishId === getSampleItem(slug).id).length;
}

function applyToScope(target, scope, slug) {
  return applyFinish(villa, listScopeSurfaces(villa, target, scope), getSampleItem(slug).id).design;
}

test.each([
  ['selection', 1],
  ['roomType', 5],
  ['floor', 8],
  ['house', 14],
  ['sameFinish', 5],
])('the scope "%s" of a bedroom finishes %i rooms', (scope, expectedCount) => {
  expect(countSurfaces(applyToScope(guestRoomFloor, scope, 'terrazzo'), 'terrazzo')).toBe(expectedCount);
});

test.each([
  ['selection', 1],
  ['floor', 4],
  ['house', 8],
])('the scope "%s" of an exterior wall finishes %i walls', (scope, expectedCount) => {
  expect(countSurfaces(applyToScope(frontWall, scope, 'textured-render'), 'textured-render')).toBe(expectedCount);
});

test('the only room of its type in a one-floor house has no type or floor scope', () => {
  const house = createCornerRoomHouse();

  expect(listScopes(house, { kind: 'wall', ownerId: house.rooms[0].id, floor: 1 })).toEqual(['selection', 'house']);
});

test('with nothing selected the scopes are the floor and the house', () => {
  expect(listScopes(villa, { kind: 'wall', ownerId: null, floor: 1 })).toEqual(['floor', 'house']);
});

test('applying a finish keeps the identity of everything else', () => {
  const design = applyToScope(guestRoomFloor, 'selection', 'terrazzo');

  expect(design.walls).toBe(villa.walls);
  expect(design.rooms.filter((room) => !villa.rooms.includes(room))).toHaveLength(1);
});

test('applying the current finish returns the same design, which adds no undo step', () => {
  expect(applyToScope(guestRoomFloor, 'roomType', 'oak-parquet')).toBe(villa);
});

test('replacing a finish changes every surface that has it and no other', () => {
  const design = applyToScope({ ...frontWall, ownerId: villa.walls[0].id }, 'sameFinish', 'textured-render');

  expect(['sand-facade-paint', 'textured-render', 'riyadh-stone'].map((slug) => countSurfaces(design, slug))).toEqual([
    0, 7, 1,
  ]);
});

describe.each(sampleCatalog.finishPackages)('the $tier package', (finishPackage) => {
  const surfaces = listFinishableSurfaces(applyPackage(bareVilla, finishPackage).design);

  test('finishes all 52 surfaces', () => {
    expect(surfaces.filter(({ finishId }) => finishId !== null)).toHaveLength(52);
  });

  test('puts water-resistant finishes in kitchens and baths', () => {
    const items = surfaces.filter(isWetRoomSurface).map(({ finishId }) => findCatalogItem(sampleCatalog, finishId));

    expect(items.map((item) => item.isWaterResistant)).toEqual(Array(12).fill(true));
  });
});

test('a room keeps its finishes when the package omits its type', () => {
  expect(applyPackage(villa, { ...sampleCatalog.finishPackages[0], rooms: [] }).design.rooms).toBe(villa.rooms);
});
