import Sqlite from 'better-sqlite3';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { insertModelIfAbsent } from '../../src/db/models';
import { createStorageConfig } from '../support/files';
import { CATALOG, createDesignFixture, createModelFixture, ITEMS } from '../support/fixtures';
import { startTestApp } from '../support/testApp';

const villa = createModelFixture({ nameEn: 'Villa', builtAreaM2: 300 });
const cottage = createModelFixture({ nameEn: 'Cottage', builtAreaM2: 100 });
let app;
let phone;
let editorConsole;

beforeEach(async () => {
  const storageConfig = createStorageConfig();
  app = await startTestApp({ storageConfig });
  phone = app.signIn();
  [villa, cottage].forEach((model) => insertModelIfAbsent(app.database, model));
  editorConsole = new Sqlite(storageConfig.DATABASE_PATH);
  onTestFinished(() => void editorConsole.close());
});

test.each(['/catalogue', '/models'])(
  '%s answers 304 while unchanged, with the headers that fetch sends',
  async (url) => {
    const { headers } = await phone.http.get(url).expect(200);
    await phone.http.get(url).set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' }).expect(304);
  },
);

test.each(['/account', '/catalogue', '/models'])("%s stays out of the phone's HTTP cache", async (url) => {
  await phone.http.get(url).expect(200).expect('Cache-Control', 'no-store');
});

describe('GET /catalogue', () => {
  test('returns the whole catalogue, with inactive items', async () => {
    await phone.http.get('/catalogue').expect(200, CATALOG);
  });

  test('is compressed', async () => {
    await phone.http.get('/catalogue').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
  });

  test('returns a price changed in the console, with no restart', async () => {
    await phone.http.get('/catalogue');
    editorConsole.exec("UPDATE catalog_items SET unit_price = 55.5 WHERE name_en = 'Tile'");
    expect((await phone.http.get('/catalogue')).body.items).toContainEqual({ ...ITEMS.tile, unitPrice: 55.5 });
  });

  test.each([
    "UPDATE price_list SET effective_date = '2020-02-02'",
    "UPDATE catalog_items SET active = 0 WHERE name_en = 'Tile'",
    "UPDATE allowances SET name_en = 'Pipes'",
    "UPDATE finish_packages SET name_en = 'Classic'",
    'DELETE FROM finish_package_rooms',
    'UPDATE planning_rules SET street_setback_m = 4',
    "INSERT INTO room_minimums VALUES ('bath', 2.8, 1.4)",
  ])('has a new ETag after %s', async (sql) => {
    const { headers } = await phone.http.get('/catalogue');
    editorConsole.exec(sql);
    await phone.http.get('/catalogue').set('If-None-Match', headers.etag).expect(200);
  });
});

describe("during an editor's open transaction", () => {
  beforeEach(() => {
    editorConsole.exec('BEGIN; UPDATE catalog_items SET unit_price = 1');
  });

  test('the committed prices are served', async () => {
    await phone.http.get('/catalogue').expect(200, CATALOG);
  });

  test('a save answers 503, so that the phone retries it', async () => {
    expect((await phone.putDesign(createDesignFixture()).expect(503)).body.code).toBe('databaseBusy');
  });
});

describe('GET /models', () => {
  test('lists the models, smallest first', async () => {
    await phone.http.get('/models').expect(200, [cottage, villa]);
  });

  test('omits a model withdrawn in the console, with no restart', async () => {
    await phone.http.get('/models');
    editorConsole.exec("UPDATE model_designs SET active = 0 WHERE name_en = 'Villa'");
    await phone.http.get('/models').expect(200, [cottage]);
  });

  test.each([
    `payload = '{"id":'`,
    "payload = '{}'",
    "payload = json_set(payload, '$.walls', json('[]'))",
    "room_names = 'none'",
    "id = 'villa'",
  ])('skips a row with %s', async (assignment) => {
    editorConsole.exec(`UPDATE model_designs SET ${assignment} WHERE name_en = 'Villa'`);
    await phone.http.get('/models').expect(200, [cottage]);
  });

  test('logs the id and the invalid field of a skipped row', async () => {
    editorConsole.exec("UPDATE model_designs SET payload = json_remove(payload, '$.plot') WHERE name_en = 'Villa'");
    await phone.http.get('/models');
    expect(JSON.parse(app.logLines[0])).toMatchObject({
      modelId: villa.id,
      reason: expect.stringContaining('payload.plot'),
    });
  });
});
