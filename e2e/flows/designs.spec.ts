import {
  chooseMenuAction,
  createNamedVilla,
  expectSyncState,
  getCard,
  renameFromMenu,
  swipeCard,
} from '../support/designList';
import { expect, test } from '../support/fixtures';

test('check 1: a new user sees the empty state with two start buttons', async ({ app }) => {
  await app.signIn();

  await expect(app.getText('No designs yet')).toBeVisible();
  await expect(app.getControl('button', 'New blank design')).toBeVisible();
  await app.tapButton('Start from model');
  await expect(app.getControl('tab', 'Models')).toHaveAttribute('aria-selected', 'true');
});

test('check 10: a deleted design does not return after a restart or a sync', async ({ app, server }) => {
  await app.storeDesign(createNamedVilla('Kept'));
  await app.storeDesign(createNamedVilla('Unwanted'));
  await app.signIn();
  await expectSyncState(app, 'Unwanted', 'synced');
  await expectSyncState(app, 'Kept', 'synced');
  server.setOffline(true);

  await chooseMenuAction(app, 'Unwanted', 'Delete');
  await app.getControl('dialog', 'Delete this design?').getByRole('button', { name: 'Delete' }).tap();
  await expect(getCard(app, 'Unwanted')).toHaveCount(0);

  await app.launch();
  await expect(app.getText(app.t('sync.serverFailed'))).toBeVisible();
  await expect(app.page.getByTestId('design-card')).toHaveText([/Kept/]);

  server.setOffline(false);
  await app.launch();
  await expect.poll(() => app.listStoredDesigns()).toMatchObject([{ name: 'Kept' }]);
  await expect(app.page.getByTestId('design-card')).toHaveText([/Kept/]);
});

test("a card's total equals the editor's after the provider changes a price", async ({ app, server }) => {
  await app.storeDesign(createNamedVilla('Villa'));
  await app.signIn();
  const cardTotal = getCard(app, 'Villa').getByText(/^SAR/);
  const oldTotal = await cardTotal.textContent();

  server.database.exec('UPDATE catalog_items SET unit_price = unit_price * 2');
  await app.launch();
  await expect(cardTotal).not.toHaveText(oldTotal);
  const newTotal = await cardTotal.textContent();
  await app.getText('Villa').tap();

  await expect(app.getControl('button', app.t('editor.openEstimate'))).toContainText(newTotal);
});

test('a plan is rendered to a PNG thumbnail and uploaded', async ({ app, server }) => {
  await app.storeDesign(createNamedVilla('Villa'));
  await app.signIn();

  await expect.poll(() => app.listStoredDesigns()).toMatchObject([{ version: 1, thumbnailKey: expect.any(String) }]);
  const [{ thumbnailKey }] = await app.listStoredDesigns();
  const response = await fetch(`${server.url}/media/${thumbnailKey}`, {
    headers: { authorization: `Bearer ${app.token}` },
  });
  const pngBytes = Buffer.from(await response.arrayBuffer());
  const [widthPx, heightPx] = [pngBytes.readUInt32BE(16), pngBytes.readUInt32BE(20)];

  expect([widthPx, heightPx]).toEqual([384, 384]);
  // A blank image of this size takes under 5 kB.
  expect(pngBytes.length).toBeGreaterThan(15_000);
});

for (const locale of ['en', 'ar']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a design is duplicated by swipe and renamed from its menu', async ({ app }) => {
      await app.storeDesign(createNamedVilla('Villa'));
      await app.signIn();

      await swipeCard(app, 'Villa');
      await app.tapButton(app.t('common.duplicate'));
      await renameFromMenu(app, `Villa (${app.t('designs.copy')})`, '  بيت   العمر ');

      await expectSyncState(app, 'بيت العمر', 'synced');
      expect((await app.listStoredDesigns()).map(({ name }) => name).sort()).toEqual(['Villa', 'بيت العمر']);
    });
  });
}
