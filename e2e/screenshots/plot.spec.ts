import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { test } from '../support/fixtures';
import { enterDeed, submitDeedLength, typeSize } from '../support/plotSteps';

test('plot entry', async ({ app }) => {
  const { t, canvas } = app;
  await app.signIn();
  await app.tapButton(t('designs.newBlank'));
  await canvas.getViewport();
  await app.captureScreenshot('plot-01-rectangle');
  await typeSize(app, t('common.width'), '3');
  await app.getText(t('errors.plotTooSmall')).waitFor();
  await app.captureScreenshot('plot-02-too-small');
  await app.tapButton(t('common.undo'));

  await app.tapTab(t('plot.shapes.draw'));
  for (const corner of [
    [0, 24],
    [0, 4],
    [14, 0],
    [22, 8],
    [19, 26],
  ])
    await canvas.tap(corner);
  await app.captureScreenshot('plot-03-sketch');
  await canvas.tap([0, 24]);
  await canvas.tap([19.6, 20]);
  await app.captureScreenshot('plot-04-side');
  await app.tapButton(t('plot.actions.orientation'));
  await app.captureScreenshot('plot-05-orientation');
});

test('deed and building', async ({ app }) => {
  const { t, canvas } = app;
  await app.signIn();
  await app.tapButton(t('designs.newBlank'));
  await enterDeed(app, 5, [22, 13.34]);
  await app.captureScreenshot('plot-06-deed-entry');
  for (const length of [9.22, 19, 20, 38.18]) await submitDeedLength(app, length);
  await app.captureScreenshot('plot-07-deed-conflict');
  for (const length of ['', '']) await submitDeedLength(app, length);
  await app.typeNumber(t('plot.deed.area'), 459.5);
  await app.captureScreenshot('plot-08-deed-approximate');
  await app.tapButton(t('plot.deed.editLengths'));
  for (const length of [28.18, 27.59]) await submitDeedLength(app, length);
  await app.tapButton(t('common.next'));
  await app.captureScreenshot('plot-09-building');
  await app.tapTab(t('plot.shapes.uShape'));
  await app.captureScreenshot('plot-10-u-shape');
  await canvas.drag([10, 11], [15, 7]);
  await app.captureScreenshot('plot-11-outside');
  await app.tapButton(t('common.undo'));
  await app.tapButton(t('plot.actions.distances'));
  await app.captureScreenshot('plot-12-distances');
});

test('structure mode and changing the plot', async ({ app }) => {
  const { t, canvas } = app;
  await app.openDesign(createFamilyVilla(app.format.locale));
  await app.setMode('structure');
  await app.captureScreenshot('structure-1-house');
  await canvas.tap([16, 9]);
  await app.captureScreenshot('structure-2-wall');
  await canvas.tap([16, 6]);
  await app.captureScreenshot('structure-3-corner');
  await app.tapButton(t('common.close'));
  await app.tapTab('3');
  await app.captureScreenshot('structure-4-new-floor');
  await app.tapTab('1');
  await app.captureScreenshot('structure-5-remove-floors');
  await app.tapButton(t('common.cancel'));

  await app.tapButton(t('structure.editPlot'));
  await app.tapButton(t('plot.actions.savedPlots'));
  await app.captureScreenshot('structure-6-saved-plots');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.next'));
  await app.tapButton(t('plot.actions.mirror'));
  await app.captureScreenshot('structure-7-place-house');
  await canvas.drag([10, 12], [17, 12]);
  await app.captureScreenshot('structure-8-house-outside');
});
