import { buildDesign } from '../../dev/fixtures/buildDesign';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openDesign(buildDesign('Empty house', [20, 25], [{ footprint: [5, 5, 15, 15] }]));
  await app.setMode('openings');
});

test('check 7: a balcony on a single-floor design is rejected, with an offer to add a floor', async ({ app }) => {
  await app.tapTab('Balcony');
  await expect(app.getText('Balconies need an upper floor')).toBeVisible();
  await app.canvas.tap([10, 15]);
  await expect(app.page.getByRole('alert')).toHaveText('Balconies need an upper floor');
  await expect(app.getControl('button', 'Undo')).toBeDisabled();

  await app.tapButton('Add an upper floor');
  await app.canvas.tap([10, 15]);
  await expect(app.getText('4.50 m²')).toBeVisible();
});

test('windows are added one tap each, then slid and typed into position', async ({ app }) => {
  await app.tapTab('Window');
  for (const x of [7, 10, 13]) await app.canvas.tap([x, 5]);

  await app.canvas.drag([13, 5.1], [13.6, 5.1]);
  await app.typeNumber('From right corner: 0.40', '0.25');

  await expect
    .poll(async () => (await app.listStoredDesigns())[0].openings.map(({ offsetM }) => offsetM))
    .toEqual([1.2, 4.2, 7.95]);
});
