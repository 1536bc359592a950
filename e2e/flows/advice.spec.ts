import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';

import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { createSmallDesign } from '../../dev/fixtures/smallDesign';
import { sampleCatalog } from '../../scripts/catalog/sampleCatalog';
import { createVillaOverBudget, openFitToBudget } from '../support/adviceActions';
import { expect, test } from '../support/fixtures';

test('design review: a finding opens its room, and the design can be marked as complete', async ({ app }) => {
  const villa = createFamilyVilla();
  const upperWallIds = villa.walls.filter(({ floor }) => floor === 2).map(({ id }) => id);
  await app.openDesign({
    ...villa,
    openings: villa.openings.filter(({ kind, wallId }) => kind !== 'window' || !upperWallIds.includes(wallId)),
  });

  await app.tapButton('Design review');
  await app.getText('It has 0 m² of window; at least 1.6 m² is advised.').tap();
  await expect(app.getControl('tab', 'Openings')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getControl('button', 'Switch floor')).toContainText('First');

  await app.tapButton('Design review');
  await app.tapButton('Mark as complete');
  await expect.poll(async () => (await app.listStoredDesigns())[0].status).toBe('complete');
});

test('fit to budget: the suggested savings reach the budget, as one undo step', async ({ app, page }) => {
  const design = createVillaOverBudget('en', 9000);
  const getBadge = (text) => page.getByText(text).filter({ visible: true });
  await app.openDesign(design);
  await openFitToBudget(app);

  await page.getByRole('checkbox').first().tap();
  await expect(getBadge('over budget')).toBeVisible();
  await page.getByRole('checkbox').first().tap();
  const promisedSpareText = await getBadge('to spare').innerText();
  await page.getByRole('button', { name: /^Apply/ }).tap();

  await app.tapButton('Back');
  await expect(app.getText(promisedSpareText)).toBeVisible();
  await expect
    .poll(async () => calculateMoveInCost((await app.listStoredDesigns())[0], sampleCatalog).amount)
    .toBeLessThanOrEqual(design.budget);
  await app.tapButton('Undo');
  await expect(getBadge('over budget')).toBeVisible();
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
});

test('compare: two designs show their differences', async ({ app, page }) => {
  await app.storeDesign({ ...createSmallDesign('Small house'), updatedAt: '2020-01-01T00:00:00.000Z' });
  await app.storeDesign(createFamilyVilla());
  await app.signIn();
  await app.getText('Small house').waitFor();
  await app.getText('Family villa').waitFor();
  await app.tapButton('Compare designs');

  await expect(page.getByRole('row').filter({ hasText: 'Built area' })).toHaveText(/336.*120.*−216/);
  await expect(page.getByRole('row').filter({ hasText: 'Move-in cost' })).toContainText('−');
});
