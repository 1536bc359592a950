import { cloneDesign } from '@/domain/design/createDesign';

import { generateHouse } from '../../dev/fixtures/generatedHouse';
import {
  chooseMenuAction,
  createNamedVilla,
  deleteOnServer,
  expectSyncState,
  setOffline,
  swipeCard,
} from '../support/designList';
import { expect, test } from '../support/fixtures';

const NAMES = {
  en: ['Family villa', 'Corner plot', 'Bigger majlis and a guest wing for the whole extended family'],
  ar: ['فيلا العائلة', 'أرض الزاوية', 'مجلس أكبر وجناح ضيوف يتسع لكل أفراد العائلة في المناسبات'],
};

const getTimeHoursAgo = (hourCount) => new Date(Date.now() - hourCount * 3_600_000).toISOString();

test('the list of designs, its actions and a conflict', async ({ app }) => {
  const { t } = app;
  const [villaName, cornerName, longName] = NAMES[app.format.locale];
  const villa = createNamedVilla(villaName, { updatedAt: getTimeHoursAgo(0.2) });
  const cornerHouse = generateHouse({ roomCount: 6, floorCount: 1 });
  await app.storeDesign(villa);
  await app.storeDesign(
    cloneDesign(cornerHouse, { name: cornerName, status: 'complete', updatedAt: getTimeHoursAgo(24) }),
  );
  await app.storeDesign(createNamedVilla(longName, { updatedAt: getTimeHoursAgo(120) }));
  await app.signIn();
  await expect(app.page.getByTestId('design-thumbnail')).toHaveCount(3);
  await app.captureScreenshot('designs');

  await setOffline(app, true);
  await app.tapButton(t('designs.menu', { name: villaName }));
  await app.captureScreenshot('designs-menu');
  await app.tapButton(t('designs.markAs.complete'));
  await expectSyncState(app, villaName, 'pending');
  await app.captureScreenshot('designs-offline');

  await chooseMenuAction(app, villaName, t('designs.rename'));
  await app.submitInput(' ');
  await app.captureScreenshot('designs-rename-error');
  await app.tapButton(t('common.close'));

  await app.storeDesign({ ...villa, version: 1, furniture: [] });
  await setOffline(app, false);
  await expectSyncState(app, villaName, 'conflict');
  await swipeCard(app, villaName);
  await app.captureScreenshot('designs-swipe');
  await app.tapButton(t('common.delete'));
  await app.captureScreenshot('designs-delete');
  await app.tapButton(t('common.cancel'));

  await expect(app.getControl('button', t('common.duplicate'))).toHaveCount(0);
  await app.getText(villaName).tap();
  await app.captureScreenshot('conflict');
  await app.tapButton(t('sync.conflict.decideLater'));
  await app.canvas.getViewport();
  await app.captureScreenshot('conflict-in-editor');
});

test('loading, a design deleted elsewhere, an unreadable design and full storage', async ({ app, page }) => {
  const { t } = app;
  const [villa, cornerHouse] = NAMES[app.format.locale].map((name) => createNamedVilla(name));
  await app.storeDesign(villa);
  await app.storeDesign(cornerHouse);
  const heldRequest = new Promise((resolve) => page.route('**/designs', resolve, { times: 1 }));
  await app.signIn();
  await app.captureScreenshot('designs-loading');
  await (await heldRequest).continue();
  await expect(page.getByTestId('design-thumbnail')).toHaveCount(2);

  await setOffline(app, true);
  await chooseMenuAction(app, villa.name, t('designs.markAs.complete'));
  await deleteOnServer(app, villa.id);
  await setOffline(app, false);
  await expectSyncState(app, villa.name, 'conflict');
  await app.getText(villa.name).tap();
  await app.captureScreenshot('conflict-deleted');

  await page.addInitScript((keySuffix) => {
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.endsWith(keySuffix)),
      '{"truncated',
    );
    Storage.prototype.setItem = () => {
      throw new Error('Disk is full');
    };
  }, `${cornerHouse.id}/record`);
  await app.launch();
  await chooseMenuAction(app, villa.name, t('designs.markAs.draft'));
  await app.getText(t('sync.saveFailed')).waitFor();
  await app.captureScreenshot('designs-storage-errors');
});
