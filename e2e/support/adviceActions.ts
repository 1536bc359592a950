import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';

import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../scripts/catalog/sampleCatalog';

export function createVillaOverBudget(locale, excess) {
  const villa = createFamilyVilla(locale);
  return { ...villa, budget: Math.floor((calculateMoveInCost(villa, sampleCatalog).amount - excess) / 1000) * 1000 };
}

/** Starts in the editor, on a design that is over its budget. */
export async function openFitToBudget(app) {
  await app.tapButton(app.t('editor.openEstimate'));
  await app.tapTab(app.t('estimate.tabs.cost'));
  await app.tapButton(app.t('estimate.budget.fit'));
}
