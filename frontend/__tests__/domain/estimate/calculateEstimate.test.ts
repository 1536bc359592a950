import { assert, integer, property } from 'fast-check';

import { calculateEstimate } from '@/domain';
import { sumBy } from '@/domain/collections';
import { getRoundingDifference, listCategories } from '@/domain/estimate/calculateEstimate';
import { priceFinish } from '@/domain/estimate/factors';
import { listSectionCosts } from '@/domain/estimate/listSectionCosts';
import { getOrderQuantity } from '@/domain/estimate/quantityLines';

import { generateHouse } from '../../../../dev/fixtures/generatedHouse';
import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse, findLine, removeSampleItem } from '../../support/estimateFixtures';

const TILED_WALLS = [['bath', 6, 6, [undefined, 'glazed-wall-tile']]];

function calculateLine(slug, overrides, catalog = sampleCatalog) {
  return findLine(calculateEstimate(createCornerRoomHouse(overrides), catalog), slug);
}

describe('quantities', () => {
  test('a 4 × 5 m room takes 21 m² of tile, which costs 1,050 at 50 per m²', () => {
    expect(calculateLine('ceramic-tile')).toMatchObject({ quantity: 21, unit: 'm2', lineCost: 1050 });
  });

  test('concrete is the slab and the foundation strip', () => {
    expect(calculateLine('concrete').quantity).toBeCloseTo(37.2, 9);
  });

  test('an upper floor adds its slab and no foundation', () => {
    const design = createCornerRoomHouse({}, [{ footprint: [5, 5, 15, 11] }]);

    expect(findLine(calculateEstimate(design, sampleCatalog), 'concrete').quantity).toBeCloseTo(49.2, 9);
  });

  test('a window is deducted from the blocks of its wall', () => {
    expect(calculateLine('exterior-block', { openings: [['aluminium-window', 7, 5]] }).quantity).toBeCloseTo(1622, 9);
  });

  test('a facade finish covers the net area of only the walls that have it', () => {
    const overrides = { facadeSlugs: ['riyadh-stone'], openings: [['aluminium-window', 7, 5]] };

    expect(calculateLine('riyadh-stone', overrides).quantity).toBeCloseTo(27.76, 9);
  });

  test('a door is deducted from the wall finish on both sides', () => {
    const { workingRows } = calculateLine('glazed-wall-tile', {
      rooms: [...TILED_WALLS, ['kitchen', 12, 12, [undefined, 'glazed-wall-tile']]],
      openings: [['wooden-door', 9.2, 7]],
    });

    expect(workingRows.map(({ measurement }) => measurement.deductionM2.toFixed(2))).toEqual(['1.89', '1.89']);
  });

  test('a free-standing wall adds both faces and ends to the wall finish, less its door twice', () => {
    const line = calculateLine('glazed-wall-tile', {
      partitions: [[8, 10, 11, 10]],
      rooms: TILED_WALLS,
      openings: [['wooden-door', 9.5, 10.05]],
    });

    expect(line.quantity).toBeCloseTo(142.02, 6);
  });

  test('paint is two coats at its coverage', () => {
    const catalog = changeSampleItem('white-paint', { coveragePerUnit: 10 });
    const line = calculateLine('white-paint', { rooms: [['bedroom', 7, 7, [undefined, 'white-paint']]] }, catalog);

    expect(line).toMatchObject({ quantity: 10.8, unit: 'litre' });
  });

  test('floor paint has no waste factor', () => {
    const catalog = changeSampleItem('ceramic-tile', { unit: 'litre', coveragePerUnit: 8 });

    expect(calculateLine('ceramic-tile', {}, catalog).quantity).toBe(5);
  });

  test('a ceiling has no waste factor', () => {
    const rooms = [['bedroom', 7, 7, [undefined, undefined, 'gypsum-board']]];

    expect(calculateLine('gypsum-board', { rooms }).quantity).toBe(20);
  });

  test('a terrace finish has the waste factor', () => {
    expect(calculateLine('stone-paver', { outdoors: [['terrace', [5, 3, 15, 5], 'stone-paver']] }).quantity).toBe(21);
  });

  test('an item that two floors use has one line', () => {
    const openings = [['aluminium-window', 7, 5]];
    const design = createCornerRoomHouse({ openings }, [{ footprint: [5, 5, 15, 11], openings }]);
    const { lines } = calculateEstimate(design, sampleCatalog);

    expect(lines.filter((line) => line.category === 'openings').map((line) => line.quantity)).toEqual([2]);
  });

  test('a house with no interior walls has no line for interior blocks', () => {
    expect(calculateLine('interior-block', { partitions: [], rooms: [] })).toBeUndefined();
  });

  test('the working of a line lists each wall of each floor, and sums to its quantity', () => {
    const design = createCornerRoomHouse({}, [{ footprint: [5, 5, 15, 11] }]);
    const { workingRows, quantity } = findLine(calculateEstimate(design, sampleCatalog), 'exterior-block');

    expect(workingRows.map((row) => row.quantity)).toEqual([375, 450, 375, 450, 375, 225, 375, 225]);
    expect(quantity).toBe(2850);
  });

  test('priceFinish agrees with the line of the same surface', () => {
    expect(priceFinish('floor', 20, getSampleItem('ceramic-tile'))).toEqual({ quantity: 21, cost: 1050 });
  });
});

describe('the number to order', () => {
  test('rounds a part of a block up', () => {
    expect(getOrderQuantity(calculateLine('interior-block'))).toBe(342);
  });

  test('ignores floating-point error', () => {
    expect(getOrderQuantity(calculateLine('interior-block', { partitions: [[8, 10, 8.8, 10]], rooms: [] }))).toBe(30);
  });

  test('is absent for an item sold by area', () => {
    expect(getOrderQuantity(calculateLine('ceramic-tile'))).toBeNull();
  });
});

describe('the total', () => {
  test('sums the categories', () => {
    const estimate = calculateEstimate(createCornerRoomHouse(), sampleCatalog);

    expect(listCategories(estimate).map(({ subtotal }) => subtotal.toFixed(4))).toEqual([
      '37200.0000',
      '13995.9375',
      '1050.0000',
      '0.0000',
      '0.0000',
    ]);
    expect(estimate).toMatchObject({ total: 52245.94, isComplete: true });
  });

  test('rounds half up', () => {
    const design = createCornerRoomHouse({ partitions: [], rooms: [], furniture: [['plant', 7, 7]] });

    expect(calculateEstimate(design, changeSampleItem('plant', { unitPrice: 1.005 })).total).toBe(49576.01);
  });

  test('follows a change of the wall height', () => {
    const design = createCornerRoomHouse({ partitions: [], rooms: [] });
    calculateEstimate(design, sampleCatalog);

    expect(calculateEstimate({ ...design, wallHeightM: 4 }, sampleCatalog).total).toBe(53700);
  });

  test('follows a change of price', () => {
    const design = createCornerRoomHouse();
    calculateEstimate(design, sampleCatalog);

    expect(calculateEstimate(design, changeSampleItem('ceramic-tile', { unitPrice: 60 })).total).toBe(52455.94);
  });

  test('differs from displayed subtotals by the rounding difference', () => {
    expect(getRoundingDifference(2.01, [1.005, 1.005])).toBe(-0.01);
  });
});

describe('catalogue changes', () => {
  test.each([
    ['a missing finish', removeSampleItem('ceramic-tile'), 51195.94],
    ['a finish sold by the kilogram', changeSampleItem('ceramic-tile', { unit: 'kg' }), 51195.94],
    ['paint with no coverage', changeSampleItem('ceramic-tile', { unit: 'litre' }), 51195.94],
    ['missing concrete', removeSampleItem('concrete'), 15045.94],
    ['blocks sold by area', changeSampleItem('exterior-block', { unit: 'm2' }), 39870.94],
  ])('%s leaves one line unpriced and the total incomplete', (_, catalog, expectedTotal) => {
    const estimate = calculateEstimate(createCornerRoomHouse(), catalog);

    expect(estimate.lines.filter((line) => line.lineCost === null)).toHaveLength(1);
    expect(estimate).toMatchObject({ total: expectedTotal, isComplete: false });
  });

  test('discontinued concrete keeps its price until it is replaced', () => {
    expect(calculateLine('concrete', {}, changeSampleItem('concrete', { active: false })).unitPrice).toBe(1000);
  });

  test('active concrete replaces discontinued concrete', () => {
    const catalog = changeSampleItem('concrete', { active: false });
    const replacement = { ...getSampleItem('concrete'), id: 'replacement', unitPrice: 1100 };

    const { total } = calculateEstimate(createCornerRoomHouse(), {
      ...catalog,
      items: [...catalog.items, replacement],
    });

    expect(total).toBe(55965.94);
  });

  test('with no catalogue, quantities are still measured', () => {
    const { lines } = calculateEstimate(createCornerRoomHouse(), null);

    expect(lines.find((line) => line.materialId === 'exteriorBlock')).toMatchObject({ quantity: 1650, lineCost: null });
  });
});

describe('cost by section', () => {
  test('a room holds its finishes and furniture', () => {
    const design = createCornerRoomHouse({
      furniture: [
        ['double-bed', 7, 7],
        ['plant', 12, 12],
      ],
    });
    const costs = listSectionCosts(design, calculateEstimate(design, sampleCatalog));

    expect(costs.map(({ section, subtotal }) => [section?.kind, Math.round(subtotal)])).toEqual([
      [undefined, 51196],
      ['room', 3500],
      ['circulation', 140],
    ]);
  });

  test('the sections of any house sum to its total', () => {
    assert(
      property(integer({ min: 3, max: 40 }), integer({ min: 1, max: 3 }), (roomCount, floorCount) => {
        const design = generateHouse({ roomCount, floorCount });
        const estimate = calculateEstimate(design, sampleCatalog);

        expect(sumBy(listSectionCosts(design, estimate), ({ subtotal }) => subtotal)).toBeCloseTo(
          estimate.unroundedTotal,
          5,
        );
      }),
      { seed: 7, numRuns: 15 },
    );
  });
});
