import { readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import sampleCatalog from '../../seeds/catalog.json';
import { openDatabase } from '../../src/db/database';
import { listActiveModelRows } from '../../src/db/models';
import { catalogSchema } from '../../src/schemas/catalog';
import { readCatalog } from '../../src/services/catalog';
import { seedDatabase } from '../../src/services/seed';
import { createModelFixture } from '../support/fixtures';

const GUIDE = readFileSync(path.join(__dirname, '../../../docs/catalogue.md'), 'utf8');
let database;

beforeEach(() => {
  database = openDatabase(':memory:');
  seedDatabase(database, { catalog: sampleCatalog, models: [createModelFixture({ nameEn: 'Palm House' })] });
});

function runSqlBlocks(markdown) {
  for (const [, sql] of markdown.matchAll(/```sql\n(.*?)```/gs)) database.exec(sql);
}

const getSection = (heading) => GUIDE.split('\n## ').find((section) => section.startsWith(heading));
const findItem = (nameEn) => readCatalog(database).items.find((item) => item.nameEn === nameEn);

test('all the SQL, in order, leaves a valid catalogue', () => {
  runSqlBlocks(GUIDE);
  expect(catalogSchema.parse(readCatalog(database)).items).toHaveLength(sampleCatalog.items.length + 3);
});

test('"Reprice" changes an item and an allowance', () => {
  runSqlBlocks(getSection('Reprice'));
  expect(findItem('Ceramic tile').unitPrice).toBe(52.5);
  expect(readCatalog(database).allowances).toContainEqual(expect.objectContaining({ id: 'plumbing', ratePerM2: 88 }));
});

test('"Add an item" adds a paint, a tile and a bench', () => {
  runSqlBlocks(getSection('Add an item'));
  expect(readCatalog(database).items.slice(-3)).toMatchObject([
    { nameEn: 'Washable paint', unitPrice: 34, coveragePerUnit: 9 },
    { nameEn: 'Basalt tile', appearance: { key: 'tile', moduleWidthM: 0.6 } },
    { nameEn: 'Hall bench', colors: ['#B98A58'], roomTypes: ['corridor'] },
  ]);
});

test('"Discontinue an item" keeps its price and removes it from the packages', () => {
  runSqlBlocks(getSection('Discontinue an item'));
  expect(findItem('Ceramic tile')).toMatchObject({ active: false, unitPrice: 50 });
  expect(JSON.stringify(readCatalog(database).finishPackages)).not.toContain(findItem('Ceramic tile').id);
});

test('"Withdraw a model" removes it from the gallery', () => {
  runSqlBlocks(getSection('Withdraw a model'));
  expect(listActiveModelRows(database)).toEqual([]);
});
