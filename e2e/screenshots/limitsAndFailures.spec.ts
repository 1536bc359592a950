import { MAX_DESIGN_COUNT } from '@/domain/design/constants';
import { createBlankDesign } from '@/domain/design/createDesign';

import { chooseMenuAction, createNamedVilla } from '../support/designList';
import { expect, test } from '../support/fixtures';

const LONG_NAMES = {
  en: 'A very long name for the house that we will build next year',
  ar: 'اسم طويل جدًا للبيت الذي سنبنيه في السنة القادمة',
};

test('a name in the other script, a refused upload, a failed load and a crash', async ({ app, page }) => {
  const { t, isRtl } = app.format;
  const villa = createNamedVilla(isRtl ? LONG_NAMES.en : LONG_NAMES.ar);
  await app.storeDesign(villa);
  await app.signIn();
  await app.tapButton(t('designs.compare'));
  await app.getText(t('compare.hint')).waitFor();
  await app.captureScreenshot('compare-one-design');
  await app.tapButton(t('common.back'));

  // The app keeps the latest design in memory, so the copy must take the villa's place there.
  await chooseMenuAction(app, villa.name, t('common.duplicate'));
  await expect(page.getByTestId('design-thumbnail')).toHaveCount(2);
  await page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await app.getText(villa.name).tap();
  await app.getText(t('editor.loadFailedTitle')).waitFor();
  await app.captureScreenshot('editor-load-failed');

  await app.launch();
  await page.route(`**/designs/${villa.id}`, (route) => route.continue({ postData: '{}' }));
  await chooseMenuAction(app, villa.name, t('designs.markAs.complete'));
  await app.getText(t('sync.rejections.invalidDesign')).waitFor();
  await app.captureScreenshot('designs-refused');

  await app.getText(villa.name).tap();
  await app.canvas.getViewport();
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    // eslint-disable-next-line no-extend-native -- Makes the render of a large amount throw.
    Number.prototype.toFixed = function formatSmallNumber(decimalCount) {
      if (this > 100_000) throw new Error('Rendering failed');
      return toFixed.call(this, decimalCount);
    };
  });
  await app.tapButton(t('editor.openEstimate'));
  await app.getText(t('sync.crash.title')).waitFor();
  await app.captureScreenshot('crash');
});

test('an account with the most designs', async ({ app }) => {
  const { plot, footprints } = createNamedVilla('Villa');
  for (let index = 1; index <= MAX_DESIGN_COUNT; index++) {
    await app.storeDesign(createBlankDesign(`${app.t('plot.defaultName')} ${index}`, plot, footprints[0].vertices));
  }
  await app.signIn();
  await app.getText(app.t('designs.limitReached', { maxCount: MAX_DESIGN_COUNT })).waitFor({ timeout: 60_000 });
  await app.captureScreenshot('designs-limit');
});
