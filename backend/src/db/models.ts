import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';
import type { ModelDesign } from '../schemas/model';

/** `roomNames` and `payload` are unvalidated JSON text. */
export interface ModelRow extends Omit<ModelDesign, 'roomNames' | 'payload'> {
  roomNames: string;
  payload: string;
}

export function listActiveModelRows(database: Database): ModelRow[] {
  return getStatement<ModelRow>(
    database,
    `SELECT id, name_ar AS nameAr, name_en AS nameEn, bedrooms, floors, built_area_m2 AS builtAreaM2,
       image_key AS imageKey, room_names AS roomNames, payload
     FROM model_designs WHERE active ORDER BY built_area_m2, rowid`,
  ).all();
}

export function insertModelIfAbsent(database: Database, model: ModelDesign): void {
  getStatement(
    database,
    `INSERT INTO model_designs (id, name_ar, name_en, bedrooms, floors, built_area_m2, image_key, room_names, payload)
     VALUES (@id, @nameAr, @nameEn, @bedrooms, @floors, @builtAreaM2, @imageKey, @roomNames, @payload)
     ON CONFLICT (id) DO NOTHING`,
  ).run({ ...model, roomNames: JSON.stringify(model.roomNames), payload: JSON.stringify(model.payload) });
}
