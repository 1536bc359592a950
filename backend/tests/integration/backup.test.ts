import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { createBackup, restoreBackup } from '../../src/services/backup';
import { writeMediaFile } from '../../src/services/mediaFiles';
import { createStorageConfig, createTemporaryDirectory } from '../support/files';
import { createPng } from '../support/fixtures';
import { runEntry } from '../support/processes';
import { createClient, startTestApp } from '../support/testApp';

let storageConfig;
let backupDirectory;
let app;
let phone;
let design;

beforeEach(async () => {
  storageConfig = createStorageConfig();
  backupDirectory = path.join(createTemporaryDirectory(), 'backup');
  app = await startTestApp({ storageConfig });
  phone = app.signIn();
  design = await phone.createDesign();
});

async function startRestoredApp() {
  const restoredConfig = createStorageConfig();
  restoreBackup(restoredConfig, backupDirectory, app.clock);
  return startTestApp({ storageConfig: restoredConfig });
}

test('the scripts back up a running server and restore its designs and images', async () => {
  const { thumbnailKey } = (await phone.putThumbnail(design.id)).body;
  writeMediaFile(path.join(app.mediaDirectory, 'images/catalog/tile.png'), createPng());
  const restoredConfig = createStorageConfig();

  expect(runEntry('scripts/backup.ts', storageConfig, [backupDirectory]).status).toBe(0);
  expect(runEntry('scripts/restore.ts', restoredConfig, [backupDirectory]).status).toBe(0);

  const restoredPhone = (await startTestApp({ storageConfig: restoredConfig })).signIn();
  expect(await restoredPhone.getDesign(design.id)).toEqual({ ...design, thumbnailKey });
  await restoredPhone.http.get(`/media/${thumbnailKey}`).expect(200, createPng());
  await restoredPhone.http.get('/media/catalog/tile.png').expect(200, createPng());
});

describe('a backup', () => {
  test('taken during a write holds the committed state', async () => {
    app.database.exec("BEGIN IMMEDIATE; UPDATE designs SET name = 'Uncommitted'");
    createBackup(storageConfig, backupDirectory);
    expect(await (await startRestoredApp()).signIn().getDesign(design.id)).toEqual(design);
  });

  test('never overwrites an earlier one', () => {
    createBackup(storageConfig, backupDirectory);
    expect(() => createBackup(storageConfig, backupDirectory)).toThrow('already exists');
  });

  test.each(['DATABASE_PATH', 'MEDIA_DIRECTORY'])('fails, and writes nothing, when %s is mistyped', (name) => {
    const mistypedPath = `${storageConfig[name]}x`;
    expect(() => createBackup({ ...storageConfig, [name]: mistypedPath }, backupDirectory)).toThrow(mistypedPath);
    expect(existsSync(backupDirectory)).toBe(false);
  });

  test.each(['', '-wal'])('is not restored over an existing "midmak.db%s"', (suffix) => {
    createBackup(storageConfig, backupDirectory);
    const restoredConfig = createStorageConfig();
    writeFileSync(restoredConfig.DATABASE_PATH + suffix, '');
    expect(() => restoreBackup(restoredConfig, backupDirectory, app.clock)).toThrow('already exists');
  });
});

describe('after a restore that lost writes', () => {
  let lostEdit;
  let lostDesign;
  let cursor;
  let restoredApp;
  let restoredPhone;

  beforeEach(async () => {
    createBackup(storageConfig, backupDirectory);
    await phone.putDesign({ ...design, version: 1 });
    lostEdit = (await phone.putDesign({ ...design, version: 2, name: 'Edited after the backup' })).body;
    lostDesign = await phone.createDesign();
    ({ cursor } = await phone.getChanges());
    restoredApp = await startRestoredApp();
    restoredPhone = restoredApp.signIn();
  });

  test('tokens from the backup are revoked', async () => {
    await createClient(restoredApp.url, phone.token).http.get('/account').expect(401);
  });

  test('an earlier cursor is reset, even after new changes have passed its sequence', async () => {
    await Promise.all(Array.from({ length: 5 }, () => restoredPhone.createDesign()));
    expect(await restoredPhone.getChanges(cursor)).toMatchObject({ isReset: true, designs: { length: 6 } });
  });

  test("an edit is accepted on the phone's higher version", async () => {
    await restoredPhone.putDesign(lostEdit).expect(200, { ...lostEdit, version: 4 });
  });

  test('a design that the backup lacks is accepted', async () => {
    await restoredPhone.putDesign(lostDesign).expect(200, { ...lostDesign, version: 2 });
  });

  test('a higher version does not overwrite what another phone saved since the restore', async () => {
    await restoredApp.signIn().putDesign({ ...design, name: 'Edited after the restore' });
    const response = await restoredPhone.putDesign(lostEdit).expect(409);
    expect(response.body.design).toMatchObject({ version: 2, name: 'Edited after the restore' });
  });
});
