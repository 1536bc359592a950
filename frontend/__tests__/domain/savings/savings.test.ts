import * as fc from 'fast-check';

import { unwrapDesign } from '@/domain/design/commandResult';
import { applyPackage } from '@/domain/design/finishes/applyFinishes';
import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { applySavings } from '@/domain/savings/applySavings';
import { listSavings } from '@/domain/savings/listSavings';
import { planSavings, previewSavings } from '@/domain/savings/planSavings';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse } from '../../support/estimateFixtures';

const villa = createFamilyVilla();
const premiumVilla = applyPackage(
  villa,
  sampleCatalog.finishPackages.find(({ tier }) => tier === 'premium'),
).design;
const unfinishedVilla = {
  ...villa,
  rooms: villa.rooms.map((room) => ({ ...room, floorFinishId: null, wallFinishId: null })),
};
const marbleHouse = createCornerRoomHouse({ rooms: [['living', 7, 7, ['cream-marble']]] });

const getMoveInAmount = (design) => calculateMoveInCost(design, sampleCatalog).amount;
const findFloorSaving = (savings) => savings.find(({ item }) => item.subtype === 'floor');

test('any selection of savings lowers the move-in cost by exactly the amount shown', () => {
  const selections = [villa, premiumVilla, unfinishedVilla].flatMap((design) =>
    ['moderate', 'maximum'].map((level) =>
      fc.tuple(fc.constant(design), fc.subarray(listSavings(design, sampleCatalog, level))),
    ),
  );
  fc.assert(
    fc.property(fc.oneof(...selections), ([design, savings]) => {
      const { amount, savedAmount } = previewSavings(calculateMoveInCost(design, sampleCatalog), savings);
      const actualAmount = getMoveInAmount(unwrapDesign(applySavings(design, sampleCatalog, savings)));

      expect(actualAmount).toBe(amount);
      expect(getMoveInAmount(design) - actualAmount).toBeCloseTo(savedAmount, 6);
    }),
    { seed: 11, numRuns: 100 },
  );
});

test('marble at 185 to tile at 50 on 20 m² saves 2,835 with waste', () => {
  expect(findFloorSaving(listSavings(marbleHouse, sampleCatalog, 'maximum'))).toMatchObject({
    item: { nameEn: 'Ceramic tile' },
    amount: 2835,
  });
});

test('a moderate saving stops at the standard package', () => {
  expect(findFloorSaving(listSavings(marbleHouse, sampleCatalog, 'moderate')).item.material).toBe('porcelain');
});

test('a discontinued item is never suggested', () => {
  const catalog = changeSampleItem('ceramic-tile', { active: false });

  expect(findFloorSaving(listSavings(marbleHouse, catalog, 'maximum')).item.nameEn).toBe('Sand carpet');
});

test('kitchens and baths keep water-resistant finishes', () => {
  const wetSavings = listSavings(premiumVilla, sampleCatalog, 'maximum').filter(({ surfaces }) =>
    ['kitchen', 'bath'].includes(surfaces?.[0].region?.room.type),
  );

  expect(new Set(wetSavings.map(({ item }) => item.isWaterResistant))).toEqual(new Set([true]));
});

test('swapped openings keep their size and position', () => {
  const savings = listSavings(villa, sampleCatalog, 'maximum').filter(({ kind }) => kind === 'opening');
  const { openings } = unwrapDesign(applySavings(villa, sampleCatalog, savings));

  expect(savings).toHaveLength(2);
  expect(openings).toEqual(villa.openings.map((opening) => ({ ...opening, catalogItemId: expect.any(String) })));
});

test('the suggestion reaches the budget, and no longer does without any one of its savings', () => {
  const budget = getMoveInAmount(villa) - 15_000;
  const { moveInCost, suggestedSavings } = planSavings(villa, sampleCatalog, budget);

  expect(previewSavings(moveInCost, suggestedSavings).amount).toBeLessThanOrEqual(budget);
  for (const omittedSaving of suggestedSavings) {
    expect(
      previewSavings(
        moveInCost,
        suggestedSavings.filter((saving) => saving !== omittedSaving),
      ).amount,
    ).toBeGreaterThan(budget);
  }
});

test('a budget of half the lowest cost needs half of the 336 m² to go', () => {
  const lowestAmount = getMoveInAmount(
    unwrapDesign(applySavings(villa, sampleCatalog, listSavings(villa, sampleCatalog, 'maximum'))),
  );

  expect(planSavings(villa, sampleCatalog, lowestAmount / 2).excessAreaM2).toBe(168);
});
