import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';
import type { CatalogItem } from '../schemas/catalog';

type ConvertedProperty = 'colors' | 'active' | 'appearance' | 'material' | 'isWaterResistant' | 'roomTypes';

/** Arrays are JSON text, booleans are 0 or 1, and an absent property is null. */
interface CatalogItemRow extends Omit<CatalogItem, ConvertedProperty> {
  colors: string;
  active: number;
  material: CatalogItem['material'] | null;
  isWaterResistant: number | null;
  roomTypes: string | null;
  appearanceKey: string | null;
  appearanceColors: string;
  moduleWidthM: number | null;
  moduleHeightM: number | null;
}

function convertRowToItem(row: CatalogItemRow): CatalogItem {
  const { appearanceKey, appearanceColors, moduleWidthM, moduleHeightM, ...columns } = row;
  return {
    ...columns,
    colors: JSON.parse(row.colors),
    active: row.active === 1,
    material: row.material ?? undefined,
    isWaterResistant: row.isWaterResistant === null ? undefined : row.isWaterResistant === 1,
    roomTypes: row.roomTypes === null ? undefined : JSON.parse(row.roomTypes),
    appearance:
      appearanceKey === null
        ? undefined
        : {
            key: appearanceKey,
            colors: JSON.parse(appearanceColors),
            moduleWidthM: moduleWidthM ?? undefined,
            moduleHeightM: moduleHeightM ?? undefined,
          },
  };
}

function convertItemToRow({ appearance, ...item }: CatalogItem): CatalogItemRow {
  return {
    ...item,
    colors: JSON.stringify(item.colors),
    active: Number(item.active),
    material: item.material ?? null,
    isWaterResistant: item.isWaterResistant === undefined ? null : Number(item.isWaterResistant),
    roomTypes: item.roomTypes ? JSON.stringify(item.roomTypes) : null,
    appearanceKey: appearance?.key ?? null,
    appearanceColors: JSON.stringify(appearance?.colors ?? []),
    moduleWidthM: appearance?.moduleWidthM ?? null,
    moduleHeightM: appearance?.moduleHeightM ?? null,
  };
}

/** In insertion order, with inactive items. */
export function listCatalogItems(database: Database): CatalogItem[] {
  return getStatement<CatalogItemRow>(
    database,
    `SELECT id, category, subtype, name_ar AS nameAr, name_en AS nameEn, unit, unit_price AS unitPrice, currency,
       coverage_per_unit AS coveragePerUnit, width_m AS widthM, depth_m AS depthM, height_m AS heightM, colors,
       room_types AS roomTypes, material, is_water_resistant AS isWaterResistant, image_key AS imageKey,
       appearance_key AS appearanceKey, appearance_colors AS appearanceColors, module_width_m AS moduleWidthM,
       module_height_m AS moduleHeightM, active
     FROM catalog_items ORDER BY rowid`,
  )
    .all()
    .map(convertRowToItem);
}

export function insertCatalogItem(database: Database, item: CatalogItem): void {
  getStatement(
    database,
    `INSERT INTO catalog_items (id, category, subtype, name_ar, name_en, unit, unit_price, currency, coverage_per_unit,
       width_m, depth_m, height_m, colors, room_types, material, is_water_resistant, image_key, appearance_key,
       appearance_colors, module_width_m, module_height_m, active)
     VALUES (@id, @category, @subtype, @nameAr, @nameEn, @unit, @unitPrice, @currency, @coveragePerUnit,
       @widthM, @depthM, @heightM, @colors, @roomTypes, @material, @isWaterResistant, @imageKey, @appearanceKey,
       @appearanceColors, @moduleWidthM, @moduleHeightM, @active)`,
  ).run(convertItemToRow(item));
}
