import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { createCornerRoomHouse } from '../../frontend/__tests__/support/estimateFixtures';
import { getSampleItem } from '../../scripts/catalog/sampleCatalog';
import { getRow, openEstimate } from '../support/estimateActions';
import { test } from '../support/fixtures';

async function captureSheet(app, name) {
  await app.captureScreenshot(name);
  await app.tapButton(app.t('common.close'));
}

async function expandRow(app, text) {
  await getRow(app, text).tap();
  await getRow(app, text).evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

test('estimate of a finished villa', async ({ app }) => {
  const { t, format } = app;
  await openEstimate(app, { ...createFamilyVilla(format.locale), budget: 700_000 });
  await app.captureScreenshot('estimate-cost');
  await expandRow(app, t('estimate.categories.masonry'));
  await app.captureScreenshot('estimate-cost-lines');
  await app.tapChoice(t('estimate.cost.views.room'));
  await expandRow(app, t('common.roomTypes.majlis'));
  await app.captureScreenshot('estimate-cost-by-room');
  await getRow(app, t('estimate.budget.amount', { amount: format.formatMoney(700_000, 'SAR') })).tap();
  await captureSheet(app, 'estimate-budget');
  await expandRow(app, t('estimate.moveIn.about'));
  await app.captureScreenshot('estimate-move-in');
  await app.tapButton(t('exporting.title'));
  await captureSheet(app, 'estimate-export');

  await app.tapTab(t('estimate.tabs.quantities'));
  await app.captureScreenshot('estimate-quantities');
  await getRow(app, format.getName(getSampleItem('white-paint'))).tap();
  await captureSheet(app, 'estimate-working-paint');
  await getRow(app, format.getName(getSampleItem('exterior-block'))).tap();
  await captureSheet(app, 'estimate-working-blocks');

  await app.tapTab(t('estimate.tabs.areas'));
  await app.captureScreenshot('estimate-areas');
  await getRow(app, t('common.roomTypes.majlis')).tap();
  await captureSheet(app, 'estimate-area-on-plan');
  await getRow(app, t('common.outdoorKinds.balcony')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('estimate-areas-outdoors');
});

test('estimate with problems, over budget', async ({ app }) => {
  const house = createCornerRoomHouse({ furniture: [['classic-sofa', 7, 7]] });
  const rooms = house.rooms.map((room) => ({ ...room, ceilingFinishId: crypto.randomUUID() }));
  await openEstimate(app, {
    ...house,
    rooms,
    name: 'A very long name for the house that we will build next year',
    budget: 150_000,
  });
  await app.captureScreenshot('estimate-problems');
});

test('estimate with no prices', async ({ app, page }) => {
  await page.route('**/catalogue', (route) => route.abort());
  await openEstimate(app, createFamilyVilla(app.format.locale));
  await app.captureScreenshot('estimate-no-prices');
  await app.tapButton(app.t('exporting.title'));
  await page.evaluate(() => void (URL.createObjectURL = undefined));
  await getRow(app, app.t('exporting.formats.dxf.title')).tap();
  await app.captureScreenshot('estimate-export-failed');
});
