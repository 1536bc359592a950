import { sampleCatalog } from '../../scripts/catalog/sampleCatalog';
import { getRow } from '../support/estimateActions';
import { startFileServer } from '../support/fileServer';
import { getSwatch } from '../support/finishActions';
import { expect, test } from '../support/fixtures';
import { createRectangularDesign } from '../support/plotSteps';

const tile = sampleCatalog.items.find(({ subtype, unitPrice }) => subtype === 'floor' && unitPrice === 50);
const concrete = sampleCatalog.items.find(({ subtype }) => subtype === 'concrete');

test.use({
  server: async ({}, provide, testInfo) => {
    const server = await startFileServer(testInfo.outputPath('data'));
    await provide(server);
    await server.close();
  },
});

for (const locale of ['en', 'ar']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a customer signs in, draws a house, reads its cost and finds it saved', async ({ app, page, server }) => {
      const { t, getName, formatArea, formatFixedArea, formatQuantity } = app.format;

      const expectSavedCost = async () => {
        await app.getText((await app.listStoredDesigns())[0].name).tap();
        await app.tapButton(t('editor.openEstimate'));
        await app.tapTab(t('estimate.tabs.cost'));
        await getRow(app, t('estimate.categories.finishes')).tap();
        await expect(getRow(app, getName(tile))).toContainText('1,050.00');
      };

      await test.step('draw a tiled 4 × 5 m room', async () => {
        await app.signIn();
        const { x, y } = await createRectangularDesign(app, { plot: [20, 30], house: [10, 12] });
        await app.canvas.drag([x + 4.25, y], [x + 4.3, y + 5.25]);
        await app.canvas.drag([x, y + 5.3], [x + 4.2, y + 5.2]);
        await app.setMode('rooms');
        await app.canvas.tap([x + 2, y + 2]);
        await app.tapChoice(t('common.roomTypes.majlis'));
        await app.setMode('finishes');
        await app.tapTab(t('common.surfaces.floor'));
        await app.canvas.tap([x + 2, y + 2]);
        await getSwatch(app, getName(tile)).tap();
      });

      await test.step('read areas, quantities and cost', async () => {
        await app.tapButton(t('editor.openEstimate'));
        await app.tapTab(t('estimate.tabs.areas'));
        await expect(app.getText(formatArea(600))).toBeVisible();
        await expect(app.getText(formatArea(120))).toBeVisible();
        await expect(getRow(app, t('common.roomTypes.majlis'))).toContainText(formatFixedArea(20));
        await app.tapTab(t('estimate.tabs.quantities'));
        await expect(getRow(app, getName(tile))).toContainText(formatQuantity(21, 'm2'));
        await expect(getRow(app, getName(concrete))).toContainText(formatQuantity(37.2, 'm3'));
        await app.tapTab(t('estimate.tabs.cost'));
        await getRow(app, t('estimate.categories.finishes')).tap();
        await expect(getRow(app, getName(tile))).toContainText('1,050.00');
      });

      await test.step('restart the app and the server', async () => {
        await expect.poll(async () => (await app.listStoredDesigns())[0].rooms[0]?.floorFinishId).toBe(tile.id);
        await server.restart();
        await app.launch();
        await expectSavedCost();
      });

      await test.step('sign in on a phone with no local copy', async () => {
        await page.evaluate(() => localStorage.clear());
        await app.signIn();
        await expectSavedCost();
      });
    });
  });
}
