import { randomUUID } from 'node:crypto';

import { createRange } from '@/domain/collections';

import { createSmallDesign } from '../../../../dev/fixtures/smallDesign';
import { startTestServer } from '../../../../dev/server/testServer';
import { createSyncClient, dropRequest, dropResponse, PNG_BASE64 } from '../../support/syncClient';

let server;
let phone;
let tablet;
let designId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

// Both devices start with "Villa" at version 1.
beforeEach(async () => {
  const email = `${randomUUID()}@example.com`;
  phone = await createSyncClient(server, email);
  tablet = await createSyncClient(server, email);
  const design = createSmallDesign('Villa');
  designId = design.id;
  await phone.engine.saveDesign(design);
  await phone.sync();
  await tablet.sync();
  phone.requests.length = 0;
});

async function renameAndSync(client, name) {
  await client.editDesign(designId, { name });
  await client.sync();
}

async function deleteAndSync(client) {
  await client.engine.deleteDesign(designId);
  await client.sync();
}

const listPuts = (client) => client.requests.filter(({ method }) => method === 'putDesign');

describe('an edit', () => {
  test('is pending and keeps its version until the server accepts it', async () => {
    await phone.editDesign(designId, { name: 'Edited' });

    expect(phone.getSyncState(designId)).toBe('pending');
    expect(phone.findRecord(designId).version).toBe(1);
  });

  test('is synced at the next version once accepted', async () => {
    await renameAndSync(phone, 'Edited');

    expect(phone.getSyncState(designId)).toBe('synced');
    expect(await phone.listServerDesigns()).toMatchObject([{ name: 'Edited', version: 2 }]);
  });

  test('made offline survives a restart and syncs on reconnect', async () => {
    server.setOffline(true);
    await renameAndSync(phone, 'Offline');
    await phone.restart();
    server.setOffline(false);
    await phone.sync();

    expect(phone.outcomes.slice(-2)).toEqual(['serverFailed', 'succeeded']);
    expect(await phone.listServerDesigns()).toMatchObject([{ name: 'Offline' }]);
  });

  test('made during a PUT stays pending on the returned version', async () => {
    phone.interceptNext('putDesign', async (sendRequest) => {
      await phone.editDesign(designId, { name: 'Second' });
      return sendRequest();
    });
    await renameAndSync(phone, 'First');

    expect(phone.getSyncState(designId)).toBe('pending');
    expect(phone.findRecord(designId)).toMatchObject({ version: 2, revision: { name: 'Second' } });
  });

  test('from another device is adopted without asking when there are no local edits', async () => {
    await renameAndSync(tablet, 'Theirs');
    await phone.sync();

    expect(phone.getSyncState(designId)).toBe('synced');
    expect(await phone.readDesign(designId)).toMatchObject({ name: 'Theirs', version: 2 });
  });

  test('of a copy that a download has replaced becomes a conflict', async () => {
    const openCopy = await phone.readDesign(designId);
    await renameAndSync(tablet, 'Theirs');
    await phone.sync();
    await phone.engine.saveDesign({ ...openCopy, name: 'Mine' });
    await phone.sync();

    expect(phone.getSyncState(designId)).toBe('conflict');
    expect(await phone.listServerDesigns()).toMatchObject([{ name: 'Theirs' }]);
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    phone.interceptNext('putDesign', dropResponse);
    await renameAndSync(phone, 'First');
  });

  test('the retry has the same key and body, even after an edit and a restart', async () => {
    await phone.editDesign(designId, { name: 'Second' });
    await phone.restart();
    await phone.sync();

    const [firstPut, retriedPut] = listPuts(phone);
    expect(retriedPut).toEqual(firstPut);
  });

  test('a later edit follows the retry without a conflict', async () => {
    await phone.restart();
    await renameAndSync(phone, 'Second');

    expect(phone.getSyncState(designId)).toBe('synced');
    expect(await phone.listServerDesigns()).toMatchObject([{ name: 'Second', version: 3 }]);
  });

  test('an edit that another device made on top arrives, although it was listed before the retry', async () => {
    await tablet.sync();
    await renameAndSync(tablet, 'Theirs');
    phone.interceptNext('putDesign', dropRequest);
    await phone.sync();
    await phone.sync();

    expect(phone.getSyncState(designId)).toBe('synced');
    expect(phone.listNames()).toEqual(['Theirs']);
  });
});

describe('when both devices edited', () => {
  beforeEach(async () => {
    await renameAndSync(tablet, 'Theirs');
    await renameAndSync(phone, 'Mine');
  });

  test('both copies are kept across a restart', async () => {
    await phone.restart();

    expect(phone.getSyncState(designId)).toBe('conflict');
    expect((await phone.readDesign(designId)).name).toBe('Mine');
    expect((await phone.readServerCopy(designId)).name).toBe('Theirs');
  });

  test("keep mine resends on the server's version", async () => {
    await phone.engine.keepMine(designId);
    await phone.sync();

    expect(await phone.listServerDesigns()).toMatchObject([{ name: 'Mine', version: 3 }]);
  });

  test('keep server replaces the local copy', async () => {
    await phone.engine.keepServer(designId);

    expect(phone.getSyncState(designId)).toBe('synced');
    expect(await phone.readDesign(designId)).toMatchObject({ name: 'Theirs', version: 2 });
  });

  test('keep mine does not replace an edit that the dialog did not show', async () => {
    await renameAndSync(tablet, 'Theirs again');
    await phone.engine.keepMine(designId);
    await phone.sync();

    expect((await phone.readServerCopy(designId)).name).toBe('Theirs again');
  });
});

describe('a deleted design', () => {
  test('does not return after a failed request, a restart and a sync', async () => {
    phone.interceptNext('deleteDesign', dropRequest);
    await deleteAndSync(phone);
    await phone.restart();
    await phone.sync();

    expect(phone.listNames()).toEqual([]);
    expect(await phone.listServerDesigns()).toEqual([]);
  });

  test('leaves no key on another device', async () => {
    await deleteAndSync(phone);
    await tablet.sync();

    expect([...tablet.storage.values.keys()]).toEqual([`users/${tablet.userId}/syncCursor`]);
  });

  test('is deleted although another device edited it first', async () => {
    await renameAndSync(tablet, 'Theirs');
    await deleteAndSync(phone);

    expect(await phone.listServerDesigns()).toEqual([]);
  });

  test('is saved under a new id when a device with unsent edits keeps its own', async () => {
    await deleteAndSync(phone);
    await renameAndSync(tablet, 'Rescued');
    const keptDesignId = await tablet.engine.keepMine(designId);
    await tablet.sync();

    expect(keptDesignId).not.toBe(designId);
    expect(await tablet.listServerDesigns()).toMatchObject([{ id: keptDesignId, name: 'Rescued', version: 1 }]);
    expect(tablet.listNames()).toEqual(['Rescued']);
  });

  test("leaves a device with unsent edits only when it keeps the server's state", async () => {
    await deleteAndSync(phone);
    await renameAndSync(tablet, 'Unsent');
    expect(tablet.getSyncState(designId)).toBe('conflict');

    await tablet.engine.keepServer(designId);
    expect(tablet.listNames()).toEqual([]);
  });
});

describe('a 51st design made offline', () => {
  let extraDesign;

  beforeEach(async () => {
    for (const index of createRange(49)) await tablet.engine.saveDesign(createSmallDesign(`Design ${index}`));
    await tablet.sync();
    extraDesign = createSmallDesign('Extra');
    await phone.engine.saveDesign(extraDesign);
  });

  test('stays pending and records why', async () => {
    await phone.sync();

    expect(phone.getSyncState(extraDesign.id)).toBe('pending');
    expect(phone.findRecord(extraDesign.id).rejection).toBe('designLimit');
  });

  test('is accepted in the pass that deletes another design', async () => {
    await phone.sync();
    await phone.engine.deleteDesign(phone.listRecords().at(-1).id);
    await phone.sync();

    expect(phone.getSyncState(extraDesign.id)).toBe('synced');
  });
});

describe('a design that fails', () => {
  test('with a refusal does not block the next one', async () => {
    await phone.editDesign(designId, { wallHeightM: 99 });
    await phone.engine.saveDesign(createSmallDesign('Valid'));
    await phone.sync();

    expect(phone.findRecord(designId).rejection).toBe('invalidDesign');
    expect((await phone.listServerDesigns()).map(({ name }) => name).sort()).toEqual(['Valid', 'Villa']);
  });

  test('with a refusal is reported once', async () => {
    await phone.editDesign(designId, { wallHeightM: 99 });
    await phone.sync();
    await phone.sync();

    expect(phone.reportedErrors.map(String)).toEqual(['ApiError: Request failed with invalidRequest at "wallHeightM"']);
  });

  test('with a timeout goes last in the next pass', async () => {
    await phone.editDesign(designId, { name: 'Slow' });
    await phone.engine.saveDesign(createSmallDesign('Fast'));
    phone.interceptNext('putDesign', dropRequest);
    await phone.sync();
    await phone.sync();

    expect(listPuts(phone).map(({ requestArguments }) => requestArguments[0].name)).toEqual(['Slow', 'Fast', 'Slow']);
  });
});

describe('a thumbnail', () => {
  beforeEach(() => {
    phone.thumbnailsByRevisionId.set(phone.findRecord(designId).revision.id, Buffer.from(PNG_BASE64, 'base64'));
  });

  test('is uploaded without changing the version', async () => {
    await phone.sync();

    expect(await phone.listServerDesigns()).toMatchObject([{ version: 1, thumbnailKey: expect.any(String) }]);
  });

  test('is retried with the next sync, and not after that', async () => {
    phone.interceptNext('putThumbnail', dropRequest);
    await phone.sync();
    await phone.sync();
    await phone.sync();

    expect(phone.requests.filter(({ method }) => method === 'putThumbnail')).toHaveLength(2);
  });
});

describe('after the server is restored from a backup', () => {
  const listAsRestored = (changeDesigns) =>
    phone.interceptNext('listDesignChanges', async () => {
      const changes = await phone.api.listDesignChanges(null);
      return { ...changes, isReset: true, designs: changeDesigns(changes.designs) };
    });

  test.each([
    ['is unchanged', 'synced', (designs) => designs],
    ['is missing', 'pending', () => []],
    ['has a lower version', 'pending', ([design]) => [{ ...design, version: 1 }]],
    ['has other content', 'conflict', ([design]) => [{ ...design, updatedAt: '2026-06-01T00:00:00.000Z' }]],
  ])('a design that %s there is %s', async (description, expectedState, changeDesigns) => {
    await renameAndSync(phone, 'Edited');
    listAsRestored(changeDesigns);
    await phone.sync();

    expect(phone.getSyncState(designId)).toBe(expectedState);
  });

  test('an unsent edit does not replace other content that now has its version number', async () => {
    phone.interceptNext('putDesign', dropRequest);
    await renameAndSync(phone, 'Mine');
    await renameAndSync(tablet, 'Theirs');
    server.database.prepare('UPDATE designs SET version = 1 WHERE id = ?').run(designId);
    server.database.exec('UPDATE sync_state SET epoch = epoch + 1');
    await phone.restart();
    await phone.sync();

    expect(phone.getSyncState(designId)).toBe('conflict');
    expect(await phone.listServerDesigns()).toMatchObject([{ name: 'Theirs' }]);
  });
});

describe('an unreadable record', () => {
  let recordKey;

  beforeEach(async () => {
    recordKey = `users/${phone.userId}/designs/${designId}/record`;
    phone.storage.values.set(recordKey, '{"truncated');
    await phone.restart();
  });

  test('is not overwritten by a download', async () => {
    await renameAndSync(tablet, 'Theirs');
    await phone.sync();

    expect(phone.storage.values.get(recordKey)).toBe('{"truncated');
  });

  test("is set aside when the customer restores the server's copy", async () => {
    await phone.engine.restoreUnreadableDesigns();

    expect(phone.listNames()).toEqual(['Villa']);
    expect(phone.storage.values.get(recordKey.replace('/designs/', '/unreadable/'))).toBe('{"truncated');
  });
});

test('a download that cannot be stored is reported and fetched again', async () => {
  await renameAndSync(tablet, 'Theirs');
  phone.storage.failAfterWrites(0);
  await phone.sync();
  phone.storage.failAfterWrites(Infinity);
  await phone.sync();

  expect(phone.outcomes.slice(-2)).toEqual(['storageFailed', 'succeeded']);
  expect(phone.listNames()).toEqual(['Theirs']);
});
