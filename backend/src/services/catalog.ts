import type { Database } from 'better-sqlite3';

import { ApiError } from '../apiError';
import type { AppContext } from '../context';
import { listCatalogItems } from '../db/catalogItems';
import { findPlanningRules, listAllowances, listFinishPackages } from '../db/catalogPolicies';
import { listActiveModelRows, type ModelRow } from '../db/models';
import { findPriceList } from '../db/priceList';
import type { Catalog } from '../schemas/catalog';
import { consistentModelSchema, type ModelDesign } from '../schemas/model';
import { parseInput } from '../schemas/parseInput';

export function readCatalog(database: Database): Catalog {
  const priceList = findPriceList(database);
  if (!priceList) throw new ApiError('notFound', 'The database has no catalogue; run "npm run seed"');
  return {
    priceList,
    items: listCatalogItems(database),
    allowances: listAllowances(database),
    finishPackages: listFinishPackages(database),
    planningRules: findPlanningRules(database),
  };
}

function parseModelRow(row: ModelRow): ModelDesign {
  return parseInput(consistentModelSchema, {
    ...row,
    roomNames: JSON.parse(row.roomNames),
    payload: JSON.parse(row.payload),
  });
}

/** A malformed row is logged and skipped, so that it cannot hide the other models. */
export function readModels({ database, logger }: AppContext): ModelDesign[] {
  return listActiveModelRows(database).flatMap((row) => {
    try {
      return [parseModelRow(row)];
    } catch (error) {
      logger.error({ modelId: row.id, reason: String(error) }, 'Skipped a malformed model');
      return [];
    }
  });
}
