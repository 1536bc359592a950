import type { Database } from 'better-sqlite3';
import type { RequestHandler } from 'express';

import type { AppContext } from '../context';
import { createTaggedJson, sendUnlessCurrent, type TaggedJson } from './conditionalResponse';
import { getCatalogRevision } from '../db/catalogState';
import { readCatalog, readModels } from '../services/catalog';

/** Serves the result of `readValue`, which runs once per catalogue revision. */
function createCachedHandler(database: Database, readValue: () => unknown): RequestHandler {
  let cache: { revision: number; json: TaggedJson } | undefined;

  // One read transaction, so that an editor's commit cannot fall between the price list date and the prices.
  const getCurrentJson = database.transaction(() => {
    const revision = getCatalogRevision(database);
    if (cache?.revision !== revision) cache = { revision, json: createTaggedJson(readValue()) };
    return cache.json;
  });

  return (request, response) => sendUnlessCurrent(request, response, getCurrentJson());
}

export function createCatalogController(context: AppContext) {
  return {
    getCatalog: createCachedHandler(context.database, () => readCatalog(context.database)),
    listModels: createCachedHandler(context.database, () => readModels(context)),
  };
}
