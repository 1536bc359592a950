import { findCatalogItem, listActiveItems } from '@/domain/catalog/lookup';
import { ROOM_TYPES } from '@/domain/design/constants';

import seededCatalog from '../../../../backend/seeds/catalog.json';
import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';

test('the seed file is up to date', () => {
  expect(seededCatalog).toEqual(sampleCatalog);
});

test.each(['id', 'nameEn', 'nameAr'])('every item has its own %s', (field) => {
  expect(new Set(sampleCatalog.items.map((item) => item[field])).size).toBe(sampleCatalog.items.length);
});

test('ceramic tile costs 50 per m²', () => {
  expect(getSampleItem('ceramic-tile')).toMatchObject({ subtype: 'floor', unit: 'm2', unitPrice: 50 });
});

test.each([
  ['finish', 'facade', 12],
  ['finish', 'floor', 14],
  ['finish', 'wall', 16],
  ['finish', 'ceiling', 6],
  ['finish', 'outdoor', 5],
  ['opening', undefined, 16],
  ['furniture', undefined, 56],
])('category %s, subtype %s has at least %i active items', (category, subtype, minCount) => {
  expect(listActiveItems(sampleCatalog, category, subtype).length).toBeGreaterThanOrEqual(minCount);
});

test('every room type has furniture', () => {
  expect(new Set(sampleCatalog.items.flatMap((item) => item.roomTypes ?? []))).toEqual(new Set(ROOM_TYPES));
});

describe.each(sampleCatalog.finishPackages)('the $tier package', (finishPackage) => {
  const getFinish = (owner, surface) => findCatalogItem(sampleCatalog, owner[`${surface}FinishId`]);

  test.each(['facade', 'outdoor'])('has an active %s finish', (surface) => {
    expect(getFinish(finishPackage, surface)).toMatchObject({ subtype: surface, active: true });
  });

  test.each(['floor', 'wall', 'ceiling'])('has an active %s finish for every room type', (surface) => {
    const finishes = finishPackage.rooms.map((room) => getFinish(room, surface));
    expect(finishes).toMatchObject(ROOM_TYPES.map(() => ({ subtype: surface, active: true })));
  });

  test.each(['kitchen', 'bath'])('is water resistant in a %s', (roomType) => {
    const room = finishPackage.rooms.find((candidate) => candidate.roomType === roomType);
    const finishes = ['floor', 'wall', 'ceiling'].map((surface) => getFinish(room, surface));
    expect(finishes.map((finish) => finish.isWaterResistant)).toEqual([true, true, true]);
  });
});
