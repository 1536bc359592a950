import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { createCourtHouse } from '../../dev/fixtures/shapedHouses';
import { createCornerRoomHouse } from '../../frontend/__tests__/support/estimateFixtures';
import { getSampleItem } from '../../scripts/catalog/sampleCatalog';
import { getRow } from '../support/estimateActions';
import { discontinueItem, getSwatch, openFinishes } from '../support/finishActions';
import { expect, test } from '../support/fixtures';

const getTotalPill = (app) => app.getControl('button', app.t('editor.openEstimate'));

async function readAmount(locator, pattern) {
  const [, amount] = (await locator.innerText()).match(pattern);
  return Number(amount.replace('−', '-').replaceAll(',', ''));
}

const readTotal = (app) => readAmount(getTotalPill(app), /SAR\s([\d,]+)/);
const readChange = (locator) => readAmount(locator, /([+−][\d,]+)/);

test('check 5: a tile at 50 per m² in a 4 × 5 m room needs 21 m² and costs 1,050', async ({ app }) => {
  await openFinishes(app, createCornerRoomHouse({ rooms: [['bedroom', 7, 7]] }));

  await app.tapTab('Floor');
  await app.canvas.tap([7, 7]);
  await expect(app.getControl('heading', 'Bedroom')).toBeVisible();
  await expect(getSwatch(app, 'Ceramic tile')).toContainText('+1,050');
  await getSwatch(app, 'Ceramic tile').tap();
  await getTotalPill(app).tap();

  await app.tapTab('Quantities');
  await expect(getRow(app, 'Ceramic tile')).toContainText('21 m²');
  await app.tapTab('Cost');
  await getRow(app, 'Finishes').tap();
  await expect(getRow(app, 'Ceramic tile')).toContainText('1,050');
});

test('a facade swatch changes the total by the figure that it shows', async ({ app }) => {
  await openFinishes(app, createFamilyVilla());
  await app.canvas.tap([4, -1.5]);
  await app.tapChoice('This floor');
  const expectedTotal = (await readTotal(app)) + (await readChange(getSwatch(app, 'Red brick')));

  await getSwatch(app, 'Red brick').tap();

  await expect(getSwatch(app, 'Red brick')).toBeChecked();
  expect(await readTotal(app)).toBe(expectedTotal);
});

test('a wall that no elevation shows is reached with Next wall, on the plan', async ({ app }) => {
  await openFinishes(app, createCourtHouse());
  await app.canvas.tap([2, -1]);
  await expect(app.getControl('heading', 'Front wall')).toBeVisible();

  await app.tapButton('Next wall');
  await expect(app.getControl('button', 'Show the house from outside')).toBeVisible();
  await getSwatch(app, 'Red brick').tap();

  // 7 × 3 m at 120 instead of 165 per m².
  await expect(getTotalPill(app)).toContainText('−945');
});

test('a package finishes the house at the price that it shows, in one undo step', async ({ app }) => {
  await openFinishes(app, createFamilyVilla());
  const initialTotal = await readTotal(app);
  await app.tapButton('Packages');
  const expectedTotal = initialTotal + (await readChange(getSwatch(app, 'Premium')));

  await getSwatch(app, 'Premium').tap();
  await expect.poll(() => readTotal(app)).toBe(expectedTotal);

  await app.tapButton('Undo');
  await expect.poll(() => readTotal(app)).toBe(initialTotal);
});

test('Cost leads to a discontinued finish, which one choice replaces everywhere', async ({ app, server }) => {
  discontinueItem(server, getSampleItem('white-paint'));
  await app.openDesign(createFamilyVilla());
  await getTotalPill(app).tap();
  await getRow(app, app.t('common.discontinued')).tap();

  await app.getText('Replace everywhere').tap();
  await app.getControl('textbox', 'Search').fill('دهان اخضر');
  await getSwatch(app, 'Sage green paint').tap();

  await getTotalPill(app).tap();
  await app.tapTab('Quantities');
  await expect(getRow(app, 'Sage green paint')).toBeVisible();
  await expect(getRow(app, 'Matt white paint')).toBeHidden();
});
