import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { getSampleItem } from '../../scripts/catalog/sampleCatalog';
import { test } from '../support/fixtures';

test('openings', async ({ app }) => {
  const { t, canvas } = app;
  await app.openDesign(createFamilyVilla(app.format.locale));
  await app.setMode('openings');
  await app.captureScreenshot('openings-picker');
  await canvas.tap([10.85, 11.75]);
  await app.captureScreenshot('openings-door');
  await canvas.tap([16, 9]);
  await app.captureScreenshot('openings-window');
  await app.tapButton(t('openings.replace'));
  await app.captureScreenshot('openings-replace');
  await app.tapButton(t('common.close'));
  await canvas.tap([12, 4.5]);
  await app.captureScreenshot('openings-terrace');
  await app.tapButton(t('common.done'));
  await app.tapTab(t('openings.kinds.balcony'));
  await app.captureScreenshot('openings-balcony');
});

test('furniture', async ({ app }) => {
  const { t, canvas } = app;
  const villa = createFamilyVilla(app.format.locale);
  const [sofa, sideSofa, ...otherFurniture] = villa.furniture;
  const discontinuedSofa = { ...sideSofa, catalogItemId: getSampleItem('classic-sofa').id };
  await app.openDesign({ ...villa, furniture: [sofa, discontinuedSofa, ...otherFurniture] });
  await app.setMode('furniture');
  await app.captureScreenshot('furniture-hint');
  await canvas.tap([8.7, 9]);
  await app.captureScreenshot('furniture-room');
  await app.tapButton(t('furniture.addItem'));
  await app.captureScreenshot('furniture-catalogue');
  await app.getControl('textbox', t('common.search')).fill('piano');
  await app.captureScreenshot('furniture-no-results');
  await app.tapButton(t('common.close'));
  await canvas.tap([13.3, 6.75]);
  await app.captureScreenshot('furniture-selected');
  // The side panel always shows the position.
  if (await app.getControl('button', t('furniture.adjust')).isVisible()) await app.tapButton(t('furniture.adjust'));
  await app.captureScreenshot('furniture-position');
  // Changing mode clears the selection, whose action bar can cover the next sofa.
  await app.setMode('rooms');
  await app.setMode('furniture');
  await canvas.tap([15.25, 9.5]);
  await app.captureScreenshot('furniture-discontinued');

  await app.setMode('rooms');
  await canvas.drag([5.5, 14.75], [5.5, 16.2]);
  await app.setMode('furniture');
  await app.tapButton(t('furniture.showFlagged'));
  await app.captureScreenshot('furniture-flagged');
  await app.tapButton(t('common.undo'));
  await canvas.press([14.75, 18.1]);
  await canvas.moveTo([12, 18]);
  await app.captureScreenshot('furniture-collision');
  await canvas.release();
});

test('stairs', async ({ app }) => {
  await app.openDesign(createFamilyVilla(app.format.locale));
  await app.setMode('structure');
  await app.tapButton(app.t('furniture.addStair'));
  await app.captureScreenshot('stairs-catalogue');
  await app.tapButton(app.t('common.close'));
  await app.canvas.tap([8.85, 14.9]);
  await app.captureScreenshot('stairs-selected');
  await app.canvas.press([8.85, 14.9]);
  await app.canvas.moveTo([10, 16]);
  await app.captureScreenshot('stairs-drag');
});
