import { getSampleItem, sampleCatalog } from '../../scripts/catalog/sampleCatalog';
import { AppDriver } from '../support/AppDriver';
import { expectSyncState, getCard, setOffline } from '../support/designList';
import { exportFile } from '../support/estimateActions';
import { getSwatch } from '../support/finishActions';
import { expect, test } from '../support/fixtures';
import { openGallery, openPreview } from '../support/modelGallery';
import { enterDeed, typeWidthAndDepth } from '../support/plotSteps';

const readStoredDesign = async (app) => (await app.listStoredDesigns())[0];
const tapInSheet = (app, text) => app.page.getByRole('dialog').getByText(text, { exact: true }).tap();

async function addRoom(app, type, position) {
  await app.tapButton(app.t('rooms.addRoom'));
  await tapInSheet(app, app.t(`common.roomTypes.${type}`));
  await app.canvas.tap(position);
}

async function setRoomType(app, type, position) {
  await app.setMode('rooms');
  await app.canvas.tap(position);
  await app.tapChoice(app.t(`common.roomTypes.${type}`));
}

async function chooseRoomAction(app, action) {
  await app.tapButton(app.t('rooms.moreActions'));
  await tapInSheet(app, app.t(`rooms.${action}`));
}

async function addOpenings(app, kind, ...positions) {
  await app.setMode('openings');
  await app.tapTab(app.t(`openings.kinds.${kind}`));
  for (const position of positions) await app.canvas.tap(position);
}

async function addFurniture(app, slug, position) {
  await app.setMode('furniture');
  await app.canvas.tap(position);
  await app.tapButton(app.t('furniture.addItem'));
  await tapInSheet(app, app.format.getName(getSampleItem(slug)));
}

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a four-bedroom villa goes from a five-sided deed to an export within its budget', async ({ app, page }) => {
    test.slow();
    const { t, getName } = app.format;

    await test.step('enter the plot, and a house from (4, 5.5) to (16, 18.5)', async () => {
      await app.signIn();
      await app.tapButton(t('designs.newBlank'));
      await enterDeed(app, 5, [22, '١٣٫٣٤', 9.22, 19, 20, 28.18, 27.59]);
      await app.tapButton(t('common.next'));
      await typeWidthAndDepth(app, [12, 13]);
      await app.tapButton(t('common.next'));
    });

    await test.step('lay out the ground floor', async () => {
      await app.setMode('rooms');
      await addRoom(app, 'majlis', [5.8, 15.8]);
      await addRoom(app, 'living', [13.8, 7.4]);
      await addRoom(app, 'kitchen', [5.7, 7.1]);
      await app.typeNumber(t('common.width'), 6.5);
      await addRoom(app, 'bath', [5.3, 10.6]);
      await app.canvas.drag([5.2, 11.8], [5.3, 12.6]);
      await addRoom(app, 'storage', [15, 17.6]);
      await chooseRoomAction(app, 'delete');
      await addOpenings(app, 'mainEntrance', [10, 18.7]);
      await addOpenings(app, 'door', [8.4, 17.3], [8.5, 9.4], [6.3, 11], [12, 10.4]);
      await addOpenings(app, 'window', [6, 18.6], [3.8, 13.7], [7, 5.4], [13, 5.7]);
    });

    await test.step('copy it upstairs as four bedrooms', async () => {
      await app.setMode('structure');
      await app.tapTab('2');
      await app.tapButton(t('structure.copyWalls'));
      await setRoomType(app, 'corridor', [11, 12]);
      await setRoomType(app, 'bath', [5, 10.6]);
      await setRoomType(app, 'bedroom', [7, 7]);
      await setRoomType(app, 'bedroom', [13, 8]);
      await chooseRoomAction(app, 'split');
      await app.tapButton(t('common.undo'));
      await setRoomType(app, 'bedroom', [6, 15]);
      await chooseRoomAction(app, 'split');
      await expect(app.getText(`${t('common.roomTypes.bedroom')} 4`)).toBeVisible();
      await addOpenings(app, 'door', [11, 18.5]);
      await addOpenings(app, 'balcony', [11, 18.7]);
    });

    await test.step('add a stair, finishes and furniture', async () => {
      await app.setMode('structure');
      await app.tapButton(t('furniture.addStair'));
      await tapInSheet(app, getName(getSampleItem('straight-stair')));
      await setRoomType(app, 'corridor', [11, 12]);
      await app.setMode('finishes');
      await app.tapButton(t('finishes.packages.open'));
      await getSwatch(app, getName(sampleCatalog.finishPackages.at(-1))).tap();
      await addFurniture(app, 'majlis-sofa', [6, 15]);
      await addFurniture(app, 'three-seat-sofa', [13, 8]);
    });

    await test.step('add the door that the review asks for', async () => {
      await app.tapButton(t('review.title'));
      await app.getText(t('review.findings.unreachableRoom')).tap();
      await app.canvas.tap([7.3, 12.3]);
      await app.tapButton(t('review.title'));
      await expect(app.getText(t('review.emptyTitle'))).toBeVisible();
      await app.tapButton(t('common.back'));
    });

    await test.step('fit it to a budget and export it', async () => {
      await app.tapButton(t('editor.openEstimate'));
      await app.tapButton(t('estimate.budget.set'));
      await app.submitInput('٦٠٠٬٠٠٠');
      await app.tapButton(t('estimate.budget.fit'));
      await app.getText(t('savings.suggested')).waitFor();
      await app.tapButton(t('savings.apply', { count: await page.getByRole('checkbox', { checked: true }).count() }));
      await app.tapButton(t('exporting.title'));

      const summary = await exportFile(app, 'txt');
      expect(summary).toContain('291,049.51');
      expect(summary).toContain('596,810');
    });
  });
});

test('a model is put on a plot, changed on two devices, and the conflict is resolved', async ({ app, browser }) => {
  test.slow();
  const tablet = new AppDriver(await (await browser.newContext()).newPage(), app.server, 'en');
  const expectStoredFacade = (slug) =>
    expect.poll(async () => (await readStoredDesign(app))?.walls[0].finishExteriorId).toBe(getSampleItem(slug).id);

  await test.step('put the model on a 20 × 25 plot', async () => {
    await openGallery(app);
    await openPreview(app, 'Najd villa');
    await app.tapButton('Put it on my plot');
    await typeWidthAndDepth(app, [20, 25]);
    await app.tapButton('Next');
    await app.getText('Step 2 of 2').waitFor();
    await app.tapButton('Next');
  });

  await test.step('widen the majlis as far as it goes, and change the facade', async () => {
    await app.setMode('rooms');
    await app.canvas.tap([5.6, 15.6]);
    await app.typeNumber('Width', 6);
    await app.tapButton('Use 5.45 m');
    await app.setMode('finishes');
    await getSwatch(app, 'Red brick').tap();
    await expectStoredFacade('red-brick');
  });

  await test.step('edit offline here, and online on the tablet', async () => {
    await setOffline(app, true);
    await app.setMode('structure');
    await app.typeNumber('Wall height', 3.4);
    await tablet.signIn();
    await tablet.getText('Najd villa').tap();
    await tablet.setMode('finishes');
    await getSwatch(tablet, 'Riyadh stone').tap();
    await expectStoredFacade('riyadh-stone');
  });

  await test.step('reconnect and keep this version on both', async () => {
    await setOffline(app, false);
    await app.tapButton('Choose');
    await expect(app.getText('They differ in: wall height, facade')).toBeVisible();
    await app.tapButton('Keep mine');
    await expectStoredFacade('red-brick');

    await tablet.launch();
    await expect(getCard(tablet, 'Najd villa')).toContainText('424,794');
    await expectSyncState(tablet, 'Najd villa', 'synced');
    await tablet.page.context().close();
  });
});
