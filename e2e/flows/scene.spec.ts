import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { expect, test } from '../support/fixtures';
import { openGallery, openPreview } from '../support/modelGallery';
import { countGlCalls, SceneDriver } from '../support/SceneDriver';

async function openVillaScene(app) {
  const scene = new SceneDriver(app);
  await app.openDesign(createFamilyVilla());
  await scene.openView();
  return scene;
}

test('3D: a new facade on a copy of a model changes the picture, and undo restores it', async ({ app }) => {
  const scene = new SceneDriver(app);
  await openGallery(app);
  await openPreview(app, 'Sidra house');
  await scene.openView();
  const modelPicture = await scene.capturePicture();
  await app.tapButton('Back');
  await app.tapButton('Use this model');
  await app.getControl('button', 'Undo').waitFor();
  await scene.openView();
  expect(await scene.capturePicture()).toBe(modelPicture);

  await scene.tap([0.6, 0.55]);
  await app.tapButton('Change');
  await app.tapChoice('Whole house');
  await app.getText('Red brick').tap();
  await expect(app.page.getByRole('status').filter({ hasText: 'Red brick' })).toBeVisible();
  // A tap on the sky removes the selection outline, so that only the facade differs.
  await scene.tap([0.5, 0.22]);
  await expect(app.getControl('button', 'Change')).toBeHidden();
  expect(await scene.capturePicture()).not.toBe(modelPicture);

  await app.tapButton('Undo');
  expect(await scene.capturePicture()).toBe(modelPicture);
});

test('3D: gestures and buttons move the camera, and one button resets it', async ({ app }) => {
  const scene = await openVillaScene(app);
  const homePicture = await scene.capturePicture();
  await app.tapButton('Show camera buttons');

  const cameraActions = [
    () => scene.drag([0.3, 0.6], [0.7, 0.6]),
    () => scene.spreadFingers(),
    () => app.tapButton('Turn left'),
  ];
  for (const moveCamera of cameraActions) {
    await moveCamera();
    expect(await scene.capturePicture()).not.toBe(homePicture);
    await app.tapButton('Reset the view');
    expect(await scene.capturePicture()).toBe(homePicture);
  }
});

test('3D: offline, a tap enters a room and a second tap prices its ceiling', async ({ app, context }) => {
  const scene = new SceneDriver(app);
  await app.openDesign(createFamilyVilla());
  await context.setOffline(true);
  await scene.openView();

  await scene.setMode('cutaway');
  await scene.tap([0.25, 0.62]);
  await expect(app.getControl('radio', 'Majlis')).toBeChecked();
  await scene.tap([0.45, 0.11]);

  await expect(app.getText('Majlis · Ceiling')).toBeVisible();
  await expect(app.getText('SAR 1,400')).toBeVisible();
});

test('3D: the picture is back after a visit to the estimate', async ({ app }) => {
  const scene = await openVillaScene(app);
  await scene.drag([0.3, 0.6], [0.7, 0.6]);
  const picture = await scene.capturePicture();

  await app.tapButton(app.t('editor.openEstimate'));
  await app.tapButton('Back');

  await expect.poll(() => scene.capturePicture()).toBe(picture);
});

test('3D: an idle view draws nothing, and leaving frees every buffer', async ({ app, page }) => {
  const getCallCounts = await countGlCalls(page, ['drawElements', 'createBuffer', 'deleteBuffer']);
  const scene = await openVillaScene(app);
  await scene.setMode('cutaway');
  await expect(app.getText('Kitchen')).toBeVisible();
  const { drawElements, createBuffer } = await getCallCounts();

  await scene.waitForFrame();
  await app.tapButton('Back');

  await expect.poll(getCallCounts).toEqual({ drawElements, createBuffer, deleteBuffer: createBuffer });
});
