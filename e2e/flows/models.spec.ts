import { getBounds } from '@/domain/geometry/bounds';

import { setOffline } from '../support/designList';
import { expect, test } from '../support/fixtures';
import { chooseFilter, openGallery, openPreview } from '../support/modelGallery';
import { typeWidthAndDepth } from '../support/plotSteps';

const findMajlis = (design) => design?.rooms.find(({ type }) => type === 'majlis');
const findStoredDesign = async (app) => (await app.listStoredDesigns())[0];

test('check 8: moving a wall in a copy of a model leaves the model unchanged', async ({ app }) => {
  await openGallery(app);
  const model = await openPreview(app, 'Najd villa');

  await app.tapButton('Use this model');
  await app.setMode('walls');
  await app.tapTab('Move');
  await app.canvas.press([8.45, 16.5]);
  // Chromium also sends a click after a touch that stays within 15 px, so the drag overshoots and returns.
  await app.canvas.moveTo([10, 16.5]);
  await app.canvas.moveTo([8.75, 16.5]);
  await app.canvas.release();

  await expect.poll(async () => findMajlis(await findStoredDesign(app))?.areaM2).toBe(28.05);
  expect(await findStoredDesign(app)).toMatchObject({ sourceModelId: model.id });
  await app.tapButton('Back');
  await app.tapTab('Models');
  expect(await openPreview(app, 'Najd villa')).toEqual(model);
  await app.canvas.tap([6, 15]);
  await expect(app.getText('26.40 m²')).toBeVisible();
});

test('check 11: switching to Arabic mirrors the layout and translates catalogue names', async ({ app, page }) => {
  const getTabX = async (name) => (await app.getControl('tab', name).boundingBox()).x;
  await app.signIn();
  await app.tapTab('Settings');
  expect(await getTabX('My designs')).toBeLessThan(await getTabX('Settings'));

  await app.tapTab('العربية');

  expect(await getTabX('تصاميمي')).toBeGreaterThan(await getTabX('الإعدادات'));
  await app.tapTab('النماذج');
  await app.getText('بيت السدرة').tap();
  await expect(app.getText('نوم رئيسية')).toBeVisible();
  await app.getText('التكلفة الأساسية').tap();
  await app.tapTab('الكميات');
  await expect(page.getByText(/خرسانة مسلحة/).first()).toBeVisible();
});

test('a model is put on a 20 × 25 plot and mirrored', async ({ app }) => {
  await openGallery(app);
  const model = await openPreview(app, 'Tihama house');

  await app.tapButton('Put it on my plot');
  await typeWidthAndDepth(app, [20, 25]);
  await app.tapButton('Next');
  await app.tapButton('Mirror');
  await app.tapButton('Next');

  await expect.poll(() => findStoredDesign(app)).toMatchObject({ sourceModelId: model.id, plot: { areaM2: 500 } });
  expect(getBounds(findMajlis(await findStoredDesign(app)).polygon).minX).toBeGreaterThan(10);
});

test('a model that is larger than the plot cannot be placed', async ({ app }) => {
  await openGallery(app);
  await openPreview(app, 'Tihama house');

  await app.tapButton('Put it on my plot');
  await typeWidthAndDepth(app, [12, 20]);
  await app.tapButton('Next');

  await expect(app.getText(app.t('errors.houseOutsidePlot'))).toBeVisible();
  await expect(app.getControl('button', 'Next')).toBeDisabled();
});

test('in the preview a drag on a wall pans the plan, and a pinch zooms it', async ({ app }) => {
  await openGallery(app);
  await openPreview(app, 'Najd villa');
  const fittedViewport = await app.canvas.getViewport();

  await app.canvas.drag([8.45, 16.5], [11, 16.5]);
  expect((await app.canvas.getViewport()).left).toBeGreaterThan(fittedViewport.left);

  await app.canvas.pinch([8, 11], 2);
  expect((await app.canvas.getViewport()).pointsPerMeter).toBeGreaterThan(1.5 * fittedViewport.pointsPerMeter);
});

test('the preview opens the model in 3D', async ({ app }) => {
  await openGallery(app);
  await openPreview(app, 'Sidra house');

  await app.tapButton('View in 3D');

  await expect(app.getControl('tab', 'Outside')).toBeVisible();
  await expect(app.getControl('heading', 'Sidra house')).toBeVisible();
});

test('the gallery loads on Retry, and then filters offline', async ({ app, page, server }) => {
  await page.route(`${server.url}/models`, (route) => route.abort());
  await openGallery(app);
  await expect(app.getText('The models have not loaded yet')).toBeVisible();

  await page.unrouteAll();
  await app.tapButton('Retry');
  await expect(app.getText('Sidra house')).toBeVisible();

  await setOffline(app, true);
  await expect(app.getText(app.t('models.offline'))).toBeVisible();
  await chooseFilter(app, 'floors', '3');
  await expect(page.getByTestId('model-card')).toHaveText([/Tuwaiq villa/]);
});
