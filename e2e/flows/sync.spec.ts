import { createSmallDesign } from '../../dev/fixtures/smallDesign';
import { AppDriver } from '../support/AppDriver';
import { deleteOnServer, expectSyncState, getCard, renameFromMenu, setOffline } from '../support/designList';
import { expect, test } from '../support/fixtures';

async function countStoredInteriorWalls(app) {
  const [design] = await app.listStoredDesigns();
  return design.walls.filter((wall) => wall.kind === 'interior').length;
}

async function drawWall(app) {
  await app.canvas.drag([7, 10], [13, 10]);
  await expect(app.getControl('button', 'Undo')).toBeEnabled();
}

test('check 9: an offline edit persists as pending, and is synced after reconnecting', async ({ app, server }) => {
  await app.openDesign(createSmallDesign('Villa'));
  const editorTotal = app.getControl('button', app.t('editor.openEstimate')).getByText(/^SAR/);
  await editorTotal.waitFor();
  server.setOffline(true);
  await setOffline(app, true);

  await drawWall(app);
  const expectedTotal = await editorTotal.textContent();
  await app.tapButton('Back');
  await expectSyncState(app, 'Villa', 'pending');

  // The preview needs its own connection to restart. The server stays unreachable.
  await setOffline(app, false);
  await app.launch();
  await expectSyncState(app, 'Villa', 'pending');
  await expect(getCard(app, 'Villa')).toContainText(expectedTotal);

  await setOffline(app, true);
  server.setOffline(false);
  await setOffline(app, false);
  await expectSyncState(app, 'Villa', 'synced');
  expect(await countStoredInteriorWalls(app)).toBe(1);
});

for (const [choice, expectedName] of [
  ['Keep mine', 'Phone edit'],
  ['Keep server', 'Tablet edit'],
]) {
  test(`"${choice}" resolves a conflict between two devices`, async ({ app, server, browser }) => {
    await app.storeDesign(createSmallDesign('Villa'));
    const tablet = new AppDriver(await (await browser.newContext()).newPage(), server, 'en');
    await app.signIn();
    await tablet.signIn();
    await expectSyncState(app, 'Villa', 'synced');

    await setOffline(app, true);
    await renameFromMenu(app, 'Villa', 'Phone edit');
    await renameFromMenu(tablet, 'Villa', 'Tablet edit');
    await expectSyncState(tablet, 'Tablet edit', 'synced');
    await setOffline(app, false);
    await expectSyncState(app, 'Phone edit', 'conflict');

    await app.getText('Phone edit').tap();
    await expect(app.getControl('group', 'This phone')).toContainText(/Phone edit.*SAR/);
    await expect(app.getControl('group', 'Server')).toContainText(/Tablet edit.*SAR/);
    await app.tapButton(choice);

    await expectSyncState(app, expectedName, 'synced');
    await tablet.launch();
    await expectSyncState(tablet, expectedName, 'synced');
    await tablet.page.context().close();
  });
}

test('"Keep mine" in the editor saves a design that was deleted elsewhere under a new id', async ({ app }) => {
  const design = createSmallDesign('Villa');
  await app.openDesign(design);
  await deleteOnServer(app, design.id);

  await drawWall(app);
  await app.tapButton('Choose');
  await app.tapButton('Keep mine');

  await expect
    .poll(() => app.listStoredDesigns())
    .toMatchObject([{ name: 'Villa', id: expect.not.stringMatching(design.id) }]);
  expect(await countStoredInteriorWalls(app)).toBe(1);
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
});
