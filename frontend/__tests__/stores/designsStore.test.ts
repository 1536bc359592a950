import { waitFor } from '@testing-library/react-native';

import { createRange } from '@/domain/collections';
import { renameDesign } from '@/domain/design/designProperties';
import { getSession } from '@/stores/authStore';
import { deleteDesign, duplicateDesign, keepMyDesign, keepServerDesign } from '@/stores/designActions';
import { addDesign, flushAutosave, loadDesign, useDesignsStore } from '@/stores/designsStore';
import { applyEdit, closeDesign, getOpenDesign, openDesign, undoEdit } from '@/stores/editorStore';
import { syncDesigns } from '@/stores/sessionActions';

import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { setUpApp } from '../support/appHarness';

const app = setUpApp();
let design;

const getSummaries = () => useDesignsStore.getState().summaries;
const renameInEditor = (name) => applyEdit((openedDesign) => renameDesign(openedDesign, name));
const waitForSummary = (summary) => waitFor(() => expect(getSummaries()).toMatchObject([summary]));

async function renameOnOtherDevice(name) {
  await (await app.connectOtherDevice()).putDesign({ ...design, name, version: 1 }, 'key');
}

// "Villa" is synced and open in the editor.
beforeEach(async () => {
  design = createSmallDesign('Villa');
  await app.signIn();
  await addDesign(design);
  await syncDesigns();
  openDesign(await loadDesign(design.id));
});

describe('autosave', () => {
  test('stores and syncs an edit with no further action', async () => {
    renameInEditor('Edited');

    await waitForSummary({ name: 'Edited', syncState: 'synced' });
  });

  test('stores an undo', async () => {
    renameInEditor('Edited');
    await flushAutosave();
    undoEdit();
    await flushAutosave();

    expect(getSummaries()).toMatchObject([{ name: 'Villa' }]);
  });

  test('is flushed when the app goes to the background', async () => {
    renameInEditor('Edited');
    await app.setAppState('background');
    await getSession().close();

    expect(getSummaries()).toMatchObject([{ name: 'Edited' }]);
  });

  test('shows a storage failure and keeps the edit after the editor closes', async () => {
    app.setStorageFull(true);
    renameInEditor('Edited');
    await flushAutosave();
    closeDesign();

    expect(useDesignsStore.getState().saveState).toBe('failed');
    expect((await loadDesign(design.id)).name).toBe('Edited');
  });

  test('stores the edit on a retry after a storage failure', async () => {
    app.setStorageFull(true);
    renameInEditor('Edited');
    await flushAutosave();
    app.setStorageFull(false);
    await flushAutosave();

    expect(useDesignsStore.getState()).toMatchObject({ saveState: 'saved', summaries: [{ name: 'Edited' }] });
  });

  test('does not bring back a deleted design', async () => {
    renameInEditor('Edited');
    await deleteDesign(design.id);
    await syncDesigns();

    expect(getSummaries()).toEqual([]);
  });
});

describe('sync runs', () => {
  beforeEach(() => renameOnOtherDevice('Theirs'));

  test('when the app returns to the foreground', async () => {
    await app.setAppState('active');

    await waitForSummary({ name: 'Theirs' });
  });

  test('on reconnect', async () => {
    await app.setOffline(true);
    await app.setOffline(false);

    await waitForSummary({ name: 'Theirs' });
  });
});

describe('when another device has changed the open design', () => {
  beforeEach(() => renameOnOtherDevice('Theirs'));

  test('an editor without edits shows the new version', async () => {
    await syncDesigns();

    await waitFor(() => expect(getOpenDesign().name).toBe('Theirs'));
  });

  test('an edit that is not yet saved stays in the editor and becomes a conflict', async () => {
    renameInEditor('Mine');
    await getSession().syncEngine.syncNow();
    await syncDesigns();

    expect(getOpenDesign().name).toBe('Mine');
    expect(getSummaries()).toMatchObject([{ name: 'Mine', syncState: 'conflict' }]);
  });

  test("keep server replaces the editor's design and clears its undo history", async () => {
    renameInEditor('Mine');
    await syncDesigns();
    await keepServerDesign(design.id);
    undoEdit();

    expect(getOpenDesign().name).toBe('Theirs');
  });

  test('edits after keep mine sync without a second conflict', async () => {
    renameInEditor('Mine');
    await syncDesigns();
    await keepMyDesign(design.id);
    renameInEditor('Mine again');
    await syncDesigns();

    expect(getSummaries()).toMatchObject([{ name: 'Mine again', syncState: 'synced' }]);
  });
});

test('a 51st design is refused on the phone', async () => {
  for (const index of createRange(49)) await addDesign(createSmallDesign(`Design ${index}`));

  await expect(addDesign(createSmallDesign('Extra'))).rejects.toThrow('MAX_DESIGN_COUNT');
});

test('copies of a design get distinct names', async () => {
  await duplicateDesign(design.id);
  await duplicateDesign(design.id);

  expect(
    getSummaries()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Villa', 'Villa (copy 2)', 'Villa (copy)']);
});

test('the copy of a 60-character name is shortened between characters', async () => {
  renameInEditor('🏠'.repeat(30));
  await duplicateDesign(design.id);

  expect(getSummaries().map(({ name }) => name)).toContain(`${'🏠'.repeat(26)} (copy)`);
});

test('crash reports carry the id of the open design', () => {
  closeDesign();

  expect(app.services.crashReporter.setDesignId.mock.calls).toEqual([[design.id], [null]]);
});
