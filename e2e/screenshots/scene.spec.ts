import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { test } from '../support/fixtures';
import { disableWebGl, SceneDriver } from '../support/SceneDriver';

test('3D view', async ({ app }) => {
  test.slow();
  const scene = new SceneDriver(app);
  await app.openDesign(createFamilyVilla(app.format.locale));
  await scene.openView();
  await app.captureScreenshot('scene-outside');
  await scene.tap([0.6, 0.58]);
  await app.getControl('button', app.t('scene.change')).waitFor();
  await app.tapButton(app.t('scene.showCameraButtons'));
  await app.captureScreenshot('scene-facade');
  await app.tapButton(app.t('scene.hideCameraButtons'));
  await scene.setMode('cutaway');
  await app.captureScreenshot('scene-cutaway');
  await scene.tap([0.53, 0.36]);
  await app.captureScreenshot('scene-inside');
  await scene.tap([0.5, 0.3]);
  await app.captureScreenshot('scene-inside-surface');
  await app.tapButton(app.t('scene.surfaces'));
  await app.captureScreenshot('scene-finishes');
  await app.tapButton(app.t('common.close'));

  await app.tapButton(app.t('common.back'));
  await disableWebGl(app.page);
  await app.tapButton(app.t('editor.view3d'));
  await app.captureScreenshot('scene-failure');
});
