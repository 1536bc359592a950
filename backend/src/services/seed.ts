import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from 'better-sqlite3';
import { z } from 'zod';

import type { Storage } from '../context';
import { getImageDirectory } from './mediaFiles';
import { insertCatalogItem, listCatalogItems } from '../db/catalogItems';
import { insertAllowance, insertFinishPackage, insertPlanningRules } from '../db/catalogPolicies';
import { insertModelIfAbsent } from '../db/models';
import { findPriceList, insertPriceList, setEffectiveDate } from '../db/priceList';
import { runInTransaction } from '../db/statements';
import { type Catalog, catalogSchema } from '../schemas/catalog';
import { consistentModelSchema } from '../schemas/model';
import { parseInput } from '../schemas/parseInput';

const SEED_DIRECTORY = path.join(__dirname, '../../seeds');

const seedSchema = z.object({ catalog: catalogSchema, models: z.array(consistentModelSchema) });

function insertCatalog(database: Database, catalog: Catalog): void {
  insertPriceList(database, catalog.priceList);
  catalog.items.forEach((item) => insertCatalogItem(database, item));
  catalog.allowances?.forEach((allowance) => insertAllowance(database, allowance));
  catalog.finishPackages?.forEach((finishPackage) => insertFinishPackage(database, finishPackage));
  if (catalog.planningRules) insertPlanningRules(database, catalog.planningRules);
  // The insert triggers have moved the date to today.
  setEffectiveDate(database, catalog.priceList.effectiveDate);
}

function insertMissingItems(database: Database, catalog: Catalog): void {
  const existingIds = new Set(listCatalogItems(database).map(({ id }) => id));
  catalog.items.filter(({ id }) => !existingIds.has(id)).forEach((item) => insertCatalogItem(database, item));
}

/** Fills an empty database. In a seeded one it adds the missing items and models, and overwrites no editor's work. */
export function seedDatabase(database: Database, { catalog, models }: z.infer<typeof seedSchema>): void {
  runInTransaction(database, () => {
    if (findPriceList(database)) insertMissingItems(database, catalog);
    else insertCatalog(database, catalog);
    models.forEach((model) => insertModelIfAbsent(database, model));
  });
}

/** Loads the sample catalogue, models and images from seeds/. Safe to repeat. */
export function seedSamples({ database, mediaDirectory }: Storage): void {
  const readJson = (fileName: string) => JSON.parse(readFileSync(path.join(SEED_DIRECTORY, fileName), 'utf8'));
  const seed = parseInput(seedSchema, { catalog: readJson('catalog.json'), models: readJson('models.json') });
  cpSync(path.join(SEED_DIRECTORY, 'media'), getImageDirectory(mediaDirectory), { recursive: true, force: false });
  seedDatabase(database, seed);
}
