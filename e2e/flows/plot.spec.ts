import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { expect, test } from '../support/fixtures';
import {
  createRectangularDesign,
  enterDeed,
  enterRectangularPlot,
  typeSize,
  typeWidthAndDepth,
} from '../support/plotSteps';

test('check 2: 20 × 30 gives 600 m², and Next waits for a footprint inside the plot', async ({ app }) => {
  await app.signIn();
  await app.tapButton('New blank design');
  await typeWidthAndDepth(app, [20, 30]);
  await expect(app.getControl('group', 'Plot area: 600 m²')).toBeVisible();

  await app.tapButton('Next');
  await app.tapTab('Draw');
  for (const corner of [
    [5, 8],
    [15, 8],
    [15, 20],
    [5, 20],
  ])
    await app.canvas.tap(corner);
  await expect(app.getControl('button', 'Next')).toBeDisabled();
  await app.canvas.tap([5, 8]);
  await expect(app.getControl('button', 'Next')).toBeEnabled();
});

test('check 3: a footprint corner outside the plot shows an error and disables Next', async ({ app }) => {
  await app.signIn();
  await enterRectangularPlot(app, [20, 30]);
  await app.canvas.drag([16, 22], [23, 25]);
  await expect(app.getText('The building crosses the plot boundary. Move it inside or make it smaller.')).toBeVisible();
  await expect(app.getControl('button', 'Next')).toBeDisabled();
});

test('check 4: a 10 × 12 footprint, entered in at most 8 taps, has a built area of 120 m²', async ({ app, page }) => {
  await app.signIn();
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => document.addEventListener('touchstart', () => window.countTap(), true));
  await createRectangularDesign(app, { plot: [21, 30], house: [10, 12] });
  expect(tapCount).toBe(7);

  await app.tapButton(app.t('editor.openEstimate'));
  await app.tapTab('Areas');
  await expect(app.getText('Built area').locator('..')).toContainText(/120\sm²/);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a deed gives its area, and is still there after a restart', async ({ app }) => {
    const plotArea = app.page.getByRole('group', { name: /مساحة الأرض: 459\.[3-6]/ });
    await app.signIn();
    await app.tapButton(app.t('designs.newBlank'));
    await enterDeed(app, 5, ['٢٢', '١٣٫٣٤', '9,22', 19, 20, 28.18, 27.59]);
    await expect(plotArea).toBeVisible();

    await app.launch();
    await app.tapButton(app.t('designs.newBlank'));
    await expect(plotArea).toBeVisible();
  });
});

test('changing the plot from the editor keeps the house, and is one undo step', async ({ app }) => {
  const villa = createFamilyVilla();
  const readStoredDesign = async () => (await app.listStoredDesigns())[0];
  await app.openDesign(villa);
  await app.setMode('structure');
  await app.tapButton('Edit plot');
  await typeSize(app, 'Width', 24);
  await app.tapButton('Next');
  await app.tapButton('Mirror');
  await app.tapButton('Save');
  const rooms = villa.rooms.map(({ id, areaM2 }) => ({ id, areaM2 }));
  await expect.poll(readStoredDesign).toMatchObject({ plot: { areaM2: 600 }, rooms });

  await app.tapButton('Undo');
  await expect.poll(readStoredDesign).toMatchObject({ plot: villa.plot, walls: villa.walls });
});

test('dragging an outer wall widens both floors', async ({ app }) => {
  await app.openDesign(createFamilyVilla());
  await app.setMode('structure');
  await app.canvas.drag([16, 9], [17, 9]);
  await expect(app.getControl('heading', 'Built area: 364 m²')).toBeVisible();
});
