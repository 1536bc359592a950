import { createBlankDesign } from '@/domain/design/createDesign';

import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { test } from '../support/fixtures';

test('rooms', async ({ app }) => {
  await app.openDesign(createFamilyVilla(app.format.locale));
  await app.captureScreenshot('rooms-tips');
  await app.tapButton(app.t('editor.tips.dismiss'));
  await app.canvas.tap([6, 17]);
  await app.captureScreenshot('rooms-selected');
  await app.typeNumber(app.t('common.width'), 40);
  await app.captureScreenshot('rooms-size-refused');
  await app.submitInput(4.4);
  await app.captureScreenshot('rooms-resized');
  await app.canvas.tap([10.5, 18]);
  await app.captureScreenshot('rooms-irregular');
  await app.setMode('walls');
  await app.canvas.tap([6, 10.25]);
  await app.captureScreenshot('walls-selected');
  await app.tapButton(app.t('walls.deleteWall'));
  await app.captureScreenshot('walls-delete');
});

test('drawing', async ({ app }) => {
  const { name, plot, footprints } = createFamilyVilla(app.format.locale);
  await app.openDesign(createBlankDesign(name, plot, footprints[0].vertices));
  await app.tapButton(app.t('editor.tips.dismiss'));
  await app.canvas.drag([8.25, 6], [8.25, 20]);
  await app.canvas.press([8.25, 12.05]);
  await app.canvas.moveTo([15.7, 12.2]);
  await app.captureScreenshot('walls-drawing');
  await app.canvas.release();
  await app.setMode('rooms');
  await app.tapButton(app.t('rooms.addRoom'));
  await app.captureScreenshot('rooms-add');
  await app.getText(app.t('common.roomTypes.bedroom')).tap();
  await app.canvas.press([11, 15]);
  await app.canvas.moveTo([13.6, 17.6]);
  await app.captureScreenshot('rooms-dropping');
  await app.canvas.release();
  await app.canvas.tap([6, 9]);
  await app.captureScreenshot('rooms-untyped');
});
