import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { compareBudget } from '@/domain/estimate/compareBudget';

import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse, findLine, removeSampleItem } from '../../support/estimateFixtures';

const design = createCornerRoomHouse();

test('the move-in cost adds the allowances for the built area to the total', () => {
  const allowances = [{ id: 'frame', nameEn: 'Frame', nameAr: 'الهيكل', ratePerM2: 250 }];

  expect(calculateMoveInCost(design, { ...sampleCatalog, allowances, finishPackages: [] })).toMatchObject({
    allowanceCost: 30_000,
    amount: 82_245.94,
  });
});

test('circulation is priced with the standard finishes of a corridor', () => {
  const { standardFinishLines } = calculateMoveInCost(design, sampleCatalog);

  expect(findLine({ lines: standardFinishLines }, 'beige-porcelain').quantity).toBeCloseTo(94.9725, 6);
});

test('choosing the standard finishes leaves the move-in cost unchanged', () => {
  const unfinished = createCornerRoomHouse({ rooms: [['bedroom', 7, 7]] });
  const finished = createCornerRoomHouse({
    rooms: [['bedroom', 7, 7, ['oak-parquet', 'greige-paint', 'ceiling-paint']]],
    facadeSlugs: ['textured-render'],
  });

  expect(calculateMoveInCost(finished, sampleCatalog).amount).toBe(
    calculateMoveInCost(unfinished, sampleCatalog).amount,
  );
});

test.each([
  ['a full catalogue', sampleCatalog, []],
  ['no allowances', { ...sampleCatalog, allowances: undefined }, ['allowances']],
  ['no standard package', { ...sampleCatalog, finishPackages: undefined }, ['standardFinishes']],
  ['a missing standard finish', removeSampleItem('textured-render'), ['standardFinishes']],
  ['an unpriced line', removeSampleItem('concrete'), ['unpricedLines']],
])('with %s the move-in cost names what it omits', (_, catalog, expectedOmissions) => {
  expect(calculateMoveInCost(design, catalog).omissions).toEqual(expectedOmissions);
});

test.each([
  [554_000.4, [], { status: 'within', difference: 46_000 }],
  [600_000, [], { status: 'within', difference: 0 }],
  [600_000.01, [], { status: 'over', difference: 1 }],
  [300_000, ['allowances'], { status: 'uncertain', difference: 300_000 }],
  [700_000, ['allowances'], { status: 'over', difference: 100_000 }],
])('a move-in cost of %d that omits %j compares with a budget of 600,000', (amount, omissions, expected) => {
  expect(compareBudget(600_000, { amount, omissions })).toEqual(expected);
});
