import fc from 'fast-check';

import { getCyclicItem } from '@/domain/collections';
import { applyFinish } from '@/domain/design/finishes/applyFinishes';
import { EMPTY_QUOTE_FILTER, filterQuotes } from '@/domain/design/finishes/filterQuotes';
import { quoteFinishes, quotePackages } from '@/domain/design/finishes/finishQuotes';
import { listFinishableSurfaces, listScopeSurfaces } from '@/domain/design/finishes/finishScopes';
import { calculateEstimate } from '@/domain/estimate/calculateEstimate';

import { createFamilyVilla } from '../../../../../dev/fixtures/familyVilla';
import { generateHouse } from '../../../../../dev/fixtures/generatedHouse';
import { buildShapedHouse, SLANTED_OUTLINE } from '../../../../../dev/fixtures/shapedHouses';
import { getSampleItem, sampleCatalog } from '../../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse, removeSampleItem } from '../../../support/estimateFixtures';

const house = createCornerRoomHouse();

function quoteBedroom(kind, catalog = sampleCatalog) {
  return quoteFinishes(house, catalog, kind, listFinishableSurfaces(house, kind));
}

function findQuote(quotes, slug) {
  return quotes.find(({ item }) => item.id === getSampleItem(slug).id);
}

test('the price change of a swatch equals the change of the total after applying it', () => {
  const designs = fc.constantFrom(
    createFamilyVilla(),
    generateHouse({ roomCount: 12, floorCount: 3 }),
    buildShapedHouse([{ outline: SLANTED_OUTLINE }]),
  );
  const catalogs = fc.constantFrom(
    sampleCatalog,
    { ...sampleCatalog, items: sampleCatalog.items.map((item) => ({ ...item, unitPrice: item.unitPrice + 0.35 })) },
    changeSampleItem('white-paint', { active: false }),
    changeSampleItem('ceiling-paint', { unit: 'kg' }),
    removeSampleItem('ceramic-tile'),
  );
  const choices = fc.record({
    surfaceIndex: fc.nat(),
    quoteIndex: fc.nat(),
    scope: fc.constantFrom('selection', 'roomType', 'floor', 'house', 'sameFinish'),
  });

  fc.assert(
    fc.property(
      designs,
      catalogs,
      fc.array(choices, { minLength: 1, maxLength: 6 }),
      (initialDesign, catalog, steps) => {
        let design = initialDesign;
        for (const { surfaceIndex, quoteIndex, scope } of steps) {
          const target = getCyclicItem(listFinishableSurfaces(design), surfaceIndex);
          const surfaces = listScopeSurfaces(design, target, scope);
          const quote = getCyclicItem(quoteFinishes(design, catalog, target.kind, surfaces), quoteIndex);
          const previousTotal = calculateEstimate(design, catalog).total;

          design = applyFinish(design, surfaces, quote.item.id).design;

          const { total } = calculateEstimate(design, catalog);
          expect(quote.total).toBe(total);
          expect(quote.totalChange).toBe(Math.round(total) - Math.round(previousTotal));
        }
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('a tile at 50 per m² in a 4 × 5 m room needs 21 m² and costs 1,050', () => {
  expect(findQuote(quoteBedroom('floor'), 'ceramic-tile')).toMatchObject({
    pricePerM2: 50,
    quantity: 21,
    cost: 1050,
    totalChange: 0,
    isApplied: true,
  });
});

test('the change deducts the finish that is replaced', () => {
  expect(findQuote(quoteBedroom('floor'), 'oak-parquet').totalChange).toBe(1470);
});

test('paint at 62 a litre that covers 10 m² costs 12.40 per m² in two coats', () => {
  const { pricePerM2, quantity } = findQuote(quoteBedroom('wall'), 'white-paint');

  expect(pricePerM2).toBeCloseTo(12.4);
  expect(quantity).toBeCloseTo(10.8);
});

test.each([
  ['discontinued', { active: false }],
  ['sold in a unit that no area gives', { unit: 'kg' }],
])('a finish that is %s is not offered', (_, changes) => {
  expect(findQuote(quoteBedroom('floor', changeSampleItem('terrazzo', changes)), 'terrazzo')).toBeUndefined();
});

test('a package is priced for this house', () => {
  const [economy] = quotePackages(house, sampleCatalog);

  // Facade 132 m² × 28, floor 21 m² × 50, walls 54 m² × 12.40, ceiling 20 m² ÷ 12 × 2 × 55.
  expect(economy.cost).toBeCloseTo(5598.93);
  expect(economy.totalChange).toBe(4549);
});

describe('filterQuotes', () => {
  const listNames = (kind, filter) =>
    filterQuotes(quoteBedroom(kind), { ...EMPTY_QUOTE_FILTER, ...filter }).map(({ item }) => item.nameEn);

  test.each(['BLACK marble', 'رخام اسود', 'رُخَام أَسْوَد'])('"%s" finds the black marble', (query) => {
    expect(listNames('floor', { query })).toEqual(['Black marble']);
  });

  test('keeps one material', () => {
    expect(listNames('floor', { material: 'wood' })).toEqual(['Oak parquet', 'Walnut herringbone']);
  });

  test('sorts paint by its price per m², not per litre', () => {
    expect(listNames('facade', { sortOrder: 'priceAscending' }).slice(0, 3)).toEqual([
      'White facade paint',
      'Sand facade paint',
      'Ivory textured render',
    ]);
  });
});
