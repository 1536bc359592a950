import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { buildShapedHouse, createCourtHouse, L_OUTLINE, SLANTED_OUTLINE } from '../../dev/fixtures/shapedHouses';
import { getSampleItem } from '../../scripts/catalog/sampleCatalog';
import { discontinueItem, getSwatch, openFinishes, showSurfaceTab } from '../support/finishActions';
import { test } from '../support/fixtures';

const closeSheet = (app) => app.tapButton(app.t('common.close'));

test('facade', async ({ app }) => {
  const { t, getName, locale } = app.format;
  await openFinishes(app, createFamilyVilla(locale));
  await app.captureScreenshot('finishes-start');

  await app.canvas.tap([4, -1.5]);
  await app.captureScreenshot('finishes-facade');

  await app.tapButton(t('finishes.browse'));
  await app.captureScreenshot('finishes-browser');

  await app.tapButton(t('finishes.details.open', { name: getName(getSampleItem('red-brick')) }));
  await app.captureScreenshot('finishes-details');

  await closeSheet(app);
  await app.getControl('textbox', t('common.search')).fill('granite');
  await app.captureScreenshot('finishes-no-matches');

  await closeSheet(app);
  await app.tapButton(t('finishes.packages.open'));
  await app.captureScreenshot('finishes-packages');
});

test('rooms', async ({ app }) => {
  const { t, getName, locale } = app.format;
  await openFinishes(app, createFamilyVilla(locale));
  await app.tapTab(t('common.surfaces.floor'));
  await app.canvas.tap([6, 17]);
  await app.captureScreenshot('finishes-room');

  await app.tapButton(t('finishes.openRoomPreview', { name: t('common.roomTypes.majlis') }));
  await app.captureScreenshot('finishes-room-preview');

  await closeSheet(app);
  // A short window lists the scopes in a sheet.
  const scopeButton = app.getControl('button', t('finishes.applyTo'));
  if (await scopeButton.isVisible()) await scopeButton.tap();
  await app.captureScreenshot('finishes-scopes');
  await app.getText(t('finishes.scopes.house.room')).tap();
  await getSwatch(app, getName(getSampleItem('walnut-herringbone'))).tap();
  await app.captureScreenshot('finishes-all-rooms');

  await closeSheet(app);
  for (const [kind, slug] of Object.entries({ wall: 'damask-wallpaper', ceiling: 'carved-gypsum' })) {
    await showSurfaceTab(app, kind);
    await getSwatch(app, getName(getSampleItem(slug))).tap();
    await app.captureScreenshot(`finishes-${kind}`);
  }

  await app.tapTab(t('common.surfaces.outdoor'));
  await app.captureScreenshot('finishes-outdoor');
});

test('surfaces that need attention', async ({ app, server }) => {
  const { t, locale } = app.format;
  discontinueItem(server, getSampleItem('oak-parquet'));
  await openFinishes(app, createFamilyVilla(locale));
  await app.tapButton(t('finishes.problems.open', { total: 2 }));
  await app.captureScreenshot('finishes-unfinished');

  await app.getText(t('common.discontinued')).tap();
  await app.captureScreenshot('finishes-discontinued');

  await app.getText(t('finishes.replacement.action')).tap();
  await app.captureScreenshot('finishes-replacement');

  await closeSheet(app);
  await app.tapButton(t('finishes.problems.open', { total: 2 }));
  await app.getText(t('estimate.problems.untyped')).tap();
  await app.captureScreenshot('finishes-untyped');
});

test('three floors around a court', async ({ app }) => {
  await openFinishes(app, createCourtHouse());
  await app.canvas.tap([8, -5]);
  await app.captureScreenshot('finishes-court');

  await app.tapButton(app.t('finishes.next.facade'));
  await app.captureScreenshot('finishes-hidden-wall');
});

for (const [name, outline] of Object.entries({ 'l-shape': L_OUTLINE, slanted: SLANTED_OUTLINE })) {
  test(`${name} outline`, async ({ app }) => {
    const openings = [
      ['aluminium-window', 2, 2],
      ['aluminium-window', 4, 1],
    ];
    await openFinishes(
      app,
      buildShapedHouse(['red-brick', 'textured-render'].map((facadeSlug) => ({ outline, openings, facadeSlug }))),
    );
    await app.captureScreenshot(`finishes-${name}`);
  });
}

test('no catalogue', async ({ app, page }) => {
  await page.route('**/catalogue', (route) => route.abort());
  await openFinishes(app, createFamilyVilla(app.format.locale));
  await app.captureScreenshot('finishes-no-prices');
});
