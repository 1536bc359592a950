-- Editors write to the catalogue tables from the SQLite console, so the schema is the only validation.
-- SQLite prints the name of a failed constraint, so each name is the error message.

CREATE TABLE price_list (
  id TEXT PRIMARY KEY,
  effective_date TEXT NOT NULL
    CONSTRAINT "effective_date must be a date such as 2027-01-31"
    CHECK (effective_date IS date(effective_date, '+0 days')),
  currency TEXT NOT NULL
    CONSTRAINT "currency must be three capital letters, such as SAR" CHECK (currency GLOB '[A-Z][A-Z][A-Z]')
) STRICT;

CREATE VIEW room_types (name) AS
VALUES ('bedroom'), ('majlis'), ('living'), ('kitchen'), ('bath'), ('corridor'), ('storage'), ('other');

CREATE TABLE catalog_items (
  -- The default is a random version 4 UUID.
  id TEXT PRIMARY KEY
    DEFAULT (lower(printf('%s-%s-4%.3s-a%.3s-%s',
      hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6)))))
    CONSTRAINT "id must be a lower-case UUID: omit it to generate one"
    CHECK (id GLOB '????????-????-[1-8]???-[89ab]???-????????????'
      AND length(replace(id, '-', '')) = 32 AND id NOT GLOB '*[^0-9a-f-]*'),
  category TEXT NOT NULL
    CONSTRAINT "category must be finish, furniture, opening or material"
    CHECK (category IN ('finish', 'furniture', 'opening', 'material')),
  subtype TEXT NOT NULL CONSTRAINT "subtype must not be blank" CHECK (trim(subtype) <> ''),
  name_ar TEXT NOT NULL CONSTRAINT "name_ar must not be blank" CHECK (trim(name_ar) <> ''),
  name_en TEXT NOT NULL CONSTRAINT "name_en must not be blank" CHECK (trim(name_en) <> ''),
  unit TEXT NOT NULL
    CONSTRAINT "unit must be m2, m3, piece, litre or kg" CHECK (unit IN ('m2', 'm3', 'piece', 'litre', 'kg')),
  -- ANY, because the type error of a REAL column would precede the constraint that says how to write a price.
  unit_price ANY NOT NULL
    CONSTRAINT "unit_price must be a number such as 12.5, with no quotes or commas"
    CHECK (typeof(unit_price) IN ('integer', 'real'))
    CONSTRAINT "unit_price must not be negative" CHECK (unit_price >= 0)
    CONSTRAINT "unit_price must be below 1000000000" CHECK (unit_price < 1e9),
  currency TEXT NOT NULL DEFAULT 'SAR',
  coverage_per_unit REAL
    CONSTRAINT "coverage_per_unit must be above 0 and at most 100 m2 per litre"
    CHECK (coverage_per_unit > 0 AND coverage_per_unit <= 100),
  width_m REAL CONSTRAINT "width_m must be in metres, above 0 and at most 20" CHECK (width_m > 0 AND width_m <= 20),
  depth_m REAL CONSTRAINT "depth_m must be in metres, above 0 and at most 20" CHECK (depth_m > 0 AND depth_m <= 20),
  height_m REAL
    CONSTRAINT "height_m must be in metres, above 0 and at most 20" CHECK (height_m > 0 AND height_m <= 20),
  colors TEXT NOT NULL DEFAULT '[]'
    CONSTRAINT "colors must be a JSON array" CHECK (json_valid(colors) AND json_type(colors) = 'array'),
  room_types TEXT
    CONSTRAINT "room_types must be a JSON array"
    CHECK (room_types IS NULL OR (json_valid(room_types) AND json_type(room_types) = 'array')),
  material TEXT
    CONSTRAINT "material must be stone, marble, brick, ceramic, porcelain, wood, vinyl, carpet, paint, plaster, wallpaper, gypsum, concrete, metal or other"
    CHECK (material IN ('stone', 'marble', 'brick', 'ceramic', 'porcelain', 'wood', 'vinyl', 'carpet', 'paint',
      'plaster', 'wallpaper', 'gypsum', 'concrete', 'metal', 'other')),
  is_water_resistant INTEGER CONSTRAINT "is_water_resistant must be 0 or 1" CHECK (is_water_resistant IN (0, 1)),
  image_key TEXT
    CONSTRAINT "image_key must be a relative path such as catalog/oak.png, with no spaces"
    CHECK (image_key GLOB '[A-Za-z0-9]*' AND image_key NOT GLOB '*[^A-Za-z0-9/._-]*' AND image_key NOT GLOB '*..*'),
  appearance_key TEXT,
  appearance_colors TEXT NOT NULL DEFAULT '[]'
    CONSTRAINT "appearance_colors must be a JSON array"
    CHECK (json_valid(appearance_colors) AND json_type(appearance_colors) = 'array'),
  module_width_m REAL
    CONSTRAINT "module_width_m must be in metres, from 0.03 to 5" CHECK (module_width_m BETWEEN 0.03 AND 5),
  module_height_m REAL
    CONSTRAINT "module_height_m must be in metres, from 0.03 to 5" CHECK (module_height_m BETWEEN 0.03 AND 5),
  active INTEGER NOT NULL DEFAULT 1 CONSTRAINT "active must be 0 or 1" CHECK (active IN (0, 1)),

  CONSTRAINT "an item sold by the litre needs coverage_per_unit, in m2 per litre"
    CHECK (unit <> 'litre' OR coverage_per_unit IS NOT NULL),
  CONSTRAINT "the subtype of a finish must be facade, floor, wall, ceiling or outdoor"
    CHECK (category <> 'finish' OR subtype IN ('facade', 'floor', 'wall', 'ceiling', 'outdoor')),
  CONSTRAINT "the unit of a finish must be m2 or litre" CHECK (category <> 'finish' OR unit IN ('m2', 'litre')),
  CONSTRAINT "the subtype of an opening must be door, window or mainEntrance"
    CHECK (category <> 'opening' OR subtype IN ('door', 'window', 'mainEntrance')),
  CONSTRAINT "an opening needs width_m and height_m"
    CHECK (category <> 'opening' OR (width_m IS NOT NULL AND height_m IS NOT NULL)),
  CONSTRAINT "the subtype of a material must be concrete, exteriorBlock, interiorBlock or stair"
    CHECK (category <> 'material' OR subtype IN ('concrete', 'exteriorBlock', 'interiorBlock', 'stair')),
  CONSTRAINT "the unit of concrete must be m3" CHECK (subtype <> 'concrete' OR unit = 'm3'),
  CONSTRAINT "the unit of blocks, stairs, openings and furniture must be piece"
    CHECK (category = 'finish' OR subtype = 'concrete' OR unit = 'piece'),
  CONSTRAINT "furniture and stairs need width_m and depth_m"
    CHECK ((category <> 'furniture' AND subtype <> 'stair') OR (width_m IS NOT NULL AND depth_m IS NOT NULL))
) STRICT;

-- SQLite has no stored procedures, and a trigger has one event. Inserting into this view runs the checks that need
-- a query, so the insert trigger and the update trigger share them.
CREATE VIEW catalog_item_checks AS
SELECT subtype, currency, colors, appearance_colors, room_types FROM catalog_items WHERE 0;

CREATE TRIGGER run_catalog_item_checks INSTEAD OF INSERT ON catalog_item_checks BEGIN
  SELECT RAISE(ABORT, 'currency must equal price_list.currency: an estimate cannot add two currencies')
  WHERE NEW.currency IS NOT (SELECT currency FROM price_list);

  SELECT RAISE(ABORT, 'each colour in colors and appearance_colors must be written as "#RRGGBB"')
  FROM (SELECT value FROM json_each(NEW.colors) UNION ALL SELECT value FROM json_each(NEW.appearance_colors))
  WHERE value IS NULL OR value NOT GLOB '#??????' OR value GLOB '#*[^0-9A-Fa-f]*';

  SELECT RAISE(ABORT, 'each entry of room_types must be a name in the room_types view')
  FROM json_each(NEW.room_types) WHERE value IS NULL OR value NOT IN room_types;

  SELECT RAISE(ABORT, 'only one concrete, exteriorBlock or interiorBlock can be active: discontinue the old one first')
  WHERE NEW.subtype IN ('concrete', 'exteriorBlock', 'interiorBlock')
    AND (SELECT count(*) FROM catalog_items WHERE subtype = NEW.subtype AND active) > 1;
END;

CREATE TRIGGER check_inserted_catalog_item AFTER INSERT ON catalog_items BEGIN
  INSERT INTO catalog_item_checks VALUES (NEW.subtype, NEW.currency, NEW.colors, NEW.appearance_colors, NEW.room_types);
END;

CREATE TRIGGER check_updated_catalog_item AFTER UPDATE ON catalog_items BEGIN
  INSERT INTO catalog_item_checks VALUES (NEW.subtype, NEW.currency, NEW.colors, NEW.appearance_colors, NEW.room_types);
END;

CREATE TRIGGER reject_catalog_item_delete BEFORE DELETE ON catalog_items BEGIN
  SELECT RAISE(ABORT, 'an item cannot be deleted, because designs refer to it: set active = 0');
END;

-- REPLACE deletes the old row without running delete triggers.
CREATE TRIGGER reject_catalog_item_replace BEFORE INSERT ON catalog_items
WHEN NEW.id IN (SELECT id FROM catalog_items) BEGIN
  SELECT RAISE(ABORT, 'an item with this id exists: change it with UPDATE');
END;

CREATE TRIGGER reject_catalog_item_identity_change BEFORE UPDATE ON catalog_items
WHEN (NEW.id, NEW.category, NEW.subtype) <> (OLD.id, OLD.category, OLD.subtype) BEGIN
  SELECT RAISE(ABORT, 'id, category and subtype cannot change, because designs refer to the item: add a new one');
END;

CREATE TRIGGER move_price_date_on_item_insert AFTER INSERT ON catalog_items BEGIN
  UPDATE price_list SET effective_date = date('now');
END;

CREATE TRIGGER move_price_date_on_item_update AFTER UPDATE ON catalog_items
WHEN (NEW.unit_price, NEW.unit, NEW.coverage_per_unit) IS NOT (OLD.unit_price, OLD.unit, OLD.coverage_per_unit) BEGIN
  UPDATE price_list SET effective_date = date('now');
END;

CREATE TRIGGER propagate_price_list_currency AFTER UPDATE OF currency ON price_list BEGIN
  UPDATE catalog_items SET currency = NEW.currency;
END;

CREATE TRIGGER reject_price_list_id_change BEFORE UPDATE OF id ON price_list BEGIN
  SELECT RAISE(ABORT, 'price_list.id cannot change');
END;

CREATE TRIGGER reject_price_list_delete BEFORE DELETE ON price_list BEGIN
  SELECT RAISE(ABORT, 'price_list has one row: update it');
END;

CREATE TRIGGER reject_second_price_list BEFORE INSERT ON price_list WHEN EXISTS (SELECT 1 FROM price_list) BEGIN
  SELECT RAISE(ABORT, 'price_list has one row: update it');
END;
