import { beforeEach, describe, expect, test } from 'vitest';

import { openDatabase } from '../../src/db/database';
import { catalogSchema } from '../../src/schemas/catalog';
import { readCatalog } from '../../src/services/catalog';
import { seedDatabase } from '../../src/services/seed';
import { CATALOG, ITEMS } from '../support/fixtures';

const INSERT_ITEM = 'INSERT INTO catalog_items (category, subtype, name_ar, name_en, unit, unit_price)';
const ADD_SLATE = `${INSERT_ITEM} VALUES ('finish', 'floor', 'أردواز', 'Slate', 'm2', 90)`;
let database;

beforeEach(() => {
  database = openDatabase(':memory:');
  seedDatabase(database, { catalog: CATALOG, models: [] });
  // The defaults of the SQLite console.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA trusted_schema = OFF');
});

describe('a rejected edit says why', () => {
  test.each([
    ['Tile', "unit_price = '12,5'", 'unit_price must be a number such as 12.5'],
    ['Tile', "unit_price = '١٢٫٥'", 'unit_price must be a number such as 12.5'],
    ['Tile', 'unit_price = -1', 'unit_price must not be negative'],
    ['Tile', 'unit_price = 9e999', 'unit_price must be below'],
    ['Tile', 'unit_price = NULL', 'NOT NULL constraint failed: catalog_items.unit_price'],
    ['Tile', "currency = 'USD'", 'currency must equal price_list.currency'],
    ['Tile', "unit = 'kg'", 'the unit of a finish must be m2 or litre'],
    ['Tile', "subtype = 'wall'", 'id, category and subtype cannot change'],
    ['Tile', "name_ar = ' '", 'name_ar must not be blank'],
    ['Tile', 'active = 2', 'active must be 0 or 1'],
    ['Tile', "material = 'Ceramic'", 'material must be stone, marble'],
    ['Tile', "image_key = '../midmak.db'", 'image_key must be a relative path'],
    ['Tile', `appearance_colors = '["#GG0000"]'`, 'must be written as "#RRGGBB"'],
    ['Tile', 'module_width_m = 60', 'module_width_m must be in metres'],
    ['Paint', 'coverage_per_unit = NULL', 'an item sold by the litre needs coverage_per_unit'],
    ['Paint', 'coverage_per_unit = 0', 'coverage_per_unit must be above 0'],
    ['Concrete', "unit = 'm2'", 'the unit of concrete must be m3'],
    ['Door', "unit = 'm2'", 'must be piece'],
    ['Door', 'width_m = 90', 'width_m must be in metres'],
    ['Door', 'height_m = NULL', 'an opening needs width_m and height_m'],
    ['Bed', 'depth_m = NULL', 'furniture and stairs need width_m and depth_m'],
    ['Bed', "colors = 'blue'", 'colors must be a JSON array'],
    ['Bed', `colors = '["blue"]'`, 'must be written as "#RRGGBB"'],
    ['Bed', "colors = '[null]'", 'must be written as "#RRGGBB"'],
    ['Bed', `room_types = '["garage"]'`, 'must be a name in the room_types view'],
  ])('%s: %s', (itemName, assignment, expectedMessage) => {
    const sql = `UPDATE catalog_items SET ${assignment} WHERE name_en = '${itemName}'`;
    expect(() => database.exec(sql)).toThrow(expectedMessage);
    expect(readCatalog(database)).toEqual(CATALOG);
  });

  test.each([
    ["DELETE FROM catalog_items WHERE name_en = 'Bed'", 'set active = 0'],
    ['DELETE FROM catalog_items', 'set active = 0'],
    ["REPLACE INTO catalog_items SELECT * FROM catalog_items WHERE name_en = 'Bed'", 'change it with UPDATE'],
    [`${INSERT_ITEM} VALUES ('finish', 'wall', 'دهان', 'Gloss', 'litre', 30)`, 'needs coverage_per_unit'],
    [`${INSERT_ITEM} VALUES ('finish', 'roof', 'قرميد', 'Clay', 'm2', 30)`, 'the subtype of a finish must be'],
    [`${INSERT_ITEM} VALUES ('material', 'concrete', 'خرسانة', 'C40', 'm3', 1200)`, 'discontinue the old one first'],
    [
      `INSERT INTO catalog_items (category, subtype, name_ar, name_en, unit, unit_price, currency)
       VALUES ('finish', 'floor', 'أردواز', 'Slate', 'm2', 24, 'USD')`,
      'an estimate cannot add two currencies',
    ],
    [
      `INSERT INTO catalog_items (id, category, subtype, name_ar, name_en, unit, unit_price)
       VALUES ('slate', 'finish', 'floor', 'أردواز', 'Slate', 'm2', 90)`,
      'id must be a lower-case UUID',
    ],
    ["INSERT INTO price_list VALUES ('second', '2027-01-01', 'USD')", 'price_list has one row'],
    ['DELETE FROM price_list', 'price_list has one row'],
    ["UPDATE price_list SET effective_date = '31/01/2027'", 'effective_date must be a date'],
    ["UPDATE price_list SET effective_date = '2027-02-30'", 'effective_date must be a date'],
    ["UPDATE allowances SET rate_per_m2 = '12,5'", 'rate_per_m2 must be a number such as 12.5'],
    ['UPDATE allowances SET rate_per_m2 = -1', 'rate_per_m2 must not be negative'],
    ["UPDATE finish_packages SET facade_finish_id = 'unknown'", 'a finish for that surface'],
    ['UPDATE finish_package_rooms SET floor_finish_id = wall_finish_id', 'a finish for that surface'],
    ["INSERT INTO finish_package_rooms VALUES ('standard', 'bath', 'a', 'b', 'c')", 'a finish for that surface'],
    ['UPDATE planning_rules SET max_coverage_ratio = 75', 'write 75% as 0.75'],
  ])('%s', (sql, expectedMessage) => {
    expect(() => database.exec(sql)).toThrow(expectedMessage);
    expect(readCatalog(database)).toEqual(CATALOG);
  });
});

describe('the price list date', () => {
  test.each([
    "UPDATE catalog_items SET unit_price = 51 WHERE name_en = 'Tile'",
    "UPDATE catalog_items SET coverage_per_unit = 8 WHERE name_en = 'Paint'",
    ADD_SLATE,
    'UPDATE allowances SET rate_per_m2 = 90',
    'DELETE FROM allowances',
  ])('moves to today after %s', (sql) => {
    const dateBefore = new Date().toISOString().slice(0, 10);
    database.exec(sql);
    const dateAfter = new Date().toISOString().slice(0, 10);
    expect(readCatalog(database).priceList.effectiveDate).toBeOneOf([dateBefore, dateAfter]);
  });

  test.each(['unit_price = 50.0', "name_en = 'Floor tile'", 'active = 0'])('stays after %s', (assignment) => {
    database.exec(`UPDATE catalog_items SET ${assignment} WHERE name_en = 'Tile'`);
    expect(readCatalog(database).priceList.effectiveDate).toBe('2020-01-01');
  });
});

test('an item added with no id, image or appearance is a valid CatalogItem', () => {
  database.exec(ADD_SLATE);
  const item = catalogSchema.parse(readCatalog(database)).items.at(-1);
  expect(item).toMatchObject({ nameEn: 'Slate', currency: 'SAR', active: true, imageKey: null, appearance: undefined });
});

test('concrete can be replaced once the old item is discontinued', () => {
  database.exec(`UPDATE catalog_items SET active = 0 WHERE id = '${ITEMS.concrete.id}'`);
  database.exec(`${INSERT_ITEM} VALUES ('material', 'concrete', 'خرسانة', 'C40', 'm3', 1200)`);
  expect(readCatalog(database).items.at(-1)).toMatchObject({ nameEn: 'C40', active: true });
});

test("changing the price list's currency changes that of every item", () => {
  database.exec("UPDATE price_list SET currency = 'AED'");
  expect(new Set(readCatalog(database).items.map(({ currency }) => currency))).toEqual(new Set(['AED']));
});
