import { setOffline } from '../support/designList';
import { test } from '../support/fixtures';
import { chooseFilter, openGallery, openPreview } from '../support/modelGallery';

test('the gallery and the preview', async ({ app, page, server }) => {
  const firstRequest = new Promise((resolve) => page.route(`${server.url}/models`, resolve, { times: 1 }));
  await openGallery(app);
  await app.captureScreenshot('models-loading');
  await (await firstRequest).abort();
  await app.getText(app.t('models.notLoadedTitle')).waitFor();
  await app.captureScreenshot('models-not-loaded');

  await app.tapButton(app.t('common.retry'));
  await page.getByTestId('model-card').nth(3).waitFor();
  await app.captureScreenshot('models-gallery');
  await chooseFilter(app, 'bedrooms', '5+');
  await chooseFilter(app, 'floors', '1');
  await app.captureScreenshot('models-no-match');
  await chooseFilter(app, 'floors', app.t('models.filters.any'));
  await app.captureScreenshot('models-filtered');

  await openPreview(app, 'Najd villa');
  await app.captureScreenshot('models-preview');
  const roomsButton = app.getControl('button', app.t('models.rooms'));
  // A wide layout lists the rooms beside the plan.
  if (await roomsButton.isVisible()) await roomsButton.tap();
  await app.captureScreenshot('models-rooms');
  await page.getByRole('button', { name: /Main bedroom|نوم رئيسية/ }).tap();
  await app.captureScreenshot('models-room-selected');

  await app.tapButton(app.t('common.back'));
  await setOffline(app, true);
  await app.getText(app.t('models.offline')).waitFor();
  await app.captureScreenshot('models-offline');
});
