import { existsSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import sampleCatalog from '../../seeds/catalog.json';
import sampleModels from '../../seeds/models.json';
import { getCatalogRevision } from '../../src/db/catalogState';
import { openDatabase } from '../../src/db/database';
import { listActiveModelRows } from '../../src/db/models';
import { readCatalog } from '../../src/services/catalog';
import { seedDatabase, seedSamples } from '../../src/services/seed';
import { createTemporaryDirectory } from '../support/files';
import { CATALOG, createModelFixture, ITEMS } from '../support/fixtures';

let database;

beforeEach(() => {
  database = openDatabase(':memory:');
});

describe('seeding again', () => {
  const seed = { catalog: CATALOG, models: [createModelFixture()] };

  beforeEach(() => seedDatabase(database, seed));

  test('writes nothing', () => {
    const expectedRevision = getCatalogRevision(database);
    seedDatabase(database, seed);
    expect(getCatalogRevision(database)).toBe(expectedRevision);
  });

  test("keeps an editor's changes", () => {
    database.exec('UPDATE catalog_items SET unit_price = 7, active = 0; DELETE FROM allowances');
    const expectedCatalog = readCatalog(database);
    seedDatabase(database, seed);
    expect(readCatalog(database)).toEqual(expectedCatalog);
  });

  test('keeps a withdrawn model withdrawn', () => {
    database.exec('UPDATE model_designs SET active = 0');
    seedDatabase(database, seed);
    expect(listActiveModelRows(database)).toEqual([]);
  });

  test('adds an item that is new in the seed', () => {
    const newItem = { ...ITEMS.tile, id: '0b0e1c52-6a53-4c0e-9d55-3f1f4a7be001' };
    seedDatabase(database, { ...seed, catalog: { ...CATALOG, items: [...CATALOG.items, newItem] } });
    expect(readCatalog(database).items).toEqual([...CATALOG.items, newItem]);
  });
});

describe('the sample seeds', () => {
  let mediaDirectory;

  beforeEach(() => {
    mediaDirectory = createTemporaryDirectory();
    seedSamples({ database, mediaDirectory });
  });

  test('load completely', () => {
    expect(readCatalog(database)).toEqual(sampleCatalog);
    expect(listActiveModelRows(database)).toHaveLength(sampleModels.length);
  });

  test('have a file for every image key', () => {
    const imageKeys = [...sampleCatalog.items, ...sampleModels].flatMap(({ imageKey }) => imageKey ?? []);
    expect(imageKeys.filter((imageKey) => !existsSync(path.join(mediaDirectory, 'images', imageKey)))).toEqual([]);
  });
});
