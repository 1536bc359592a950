CREATE TABLE allowances (
  id TEXT PRIMARY KEY,
  name_ar TEXT NOT NULL CONSTRAINT "name_ar must not be blank" CHECK (trim(name_ar) <> ''),
  name_en TEXT NOT NULL CONSTRAINT "name_en must not be blank" CHECK (trim(name_en) <> ''),
  rate_per_m2 ANY NOT NULL
    CONSTRAINT "rate_per_m2 must be a number such as 12.5, with no quotes or commas"
    CHECK (typeof(rate_per_m2) IN ('integer', 'real'))
    CONSTRAINT "rate_per_m2 must not be negative" CHECK (rate_per_m2 >= 0)
    CONSTRAINT "rate_per_m2 must be below 1000000000" CHECK (rate_per_m2 < 1e9)
) STRICT;

CREATE TRIGGER move_price_date_on_allowance_insert AFTER INSERT ON allowances BEGIN
  UPDATE price_list SET effective_date = date('now');
END;

CREATE TRIGGER move_price_date_on_allowance_update AFTER UPDATE ON allowances
WHEN NEW.rate_per_m2 <> OLD.rate_per_m2 BEGIN
  UPDATE price_list SET effective_date = date('now');
END;

CREATE TRIGGER move_price_date_on_allowance_delete AFTER DELETE ON allowances BEGIN
  UPDATE price_list SET effective_date = date('now');
END;

CREATE TABLE finish_packages (
  tier TEXT PRIMARY KEY
    CONSTRAINT "tier must be economy, standard or premium" CHECK (tier IN ('economy', 'standard', 'premium')),
  name_ar TEXT NOT NULL CONSTRAINT "name_ar must not be blank" CHECK (trim(name_ar) <> ''),
  name_en TEXT NOT NULL CONSTRAINT "name_en must not be blank" CHECK (trim(name_en) <> ''),
  facade_finish_id TEXT NOT NULL REFERENCES catalog_items,
  outdoor_finish_id TEXT NOT NULL REFERENCES catalog_items
) STRICT;

CREATE TABLE finish_package_rooms (
  tier TEXT NOT NULL REFERENCES finish_packages ON DELETE CASCADE
    CONSTRAINT "tier must be economy, standard or premium" CHECK (tier IN ('economy', 'standard', 'premium')),
  room_type TEXT NOT NULL
    CONSTRAINT "room_type must be a name in the room_types view"
    CHECK (room_type IN ('bedroom', 'majlis', 'living', 'kitchen', 'bath', 'corridor', 'storage', 'other')),
  floor_finish_id TEXT NOT NULL REFERENCES catalog_items,
  wall_finish_id TEXT NOT NULL REFERENCES catalog_items,
  ceiling_finish_id TEXT NOT NULL REFERENCES catalog_items,
  PRIMARY KEY (tier, room_type)
) STRICT;

-- The console does not enforce foreign keys by default, and a foreign key cannot check the surface. Inserting into
-- this view checks both, in the manner of catalog_item_checks.
CREATE VIEW finish_reference_checks AS SELECT id, subtype FROM catalog_items WHERE 0;

CREATE TRIGGER run_finish_reference_checks INSTEAD OF INSERT ON finish_reference_checks BEGIN
  SELECT RAISE(ABORT, 'each *_finish_id must be the id of a finish for that surface')
  WHERE NOT EXISTS (SELECT 1 FROM catalog_items WHERE id = NEW.id AND category = 'finish' AND subtype = NEW.subtype);
END;

CREATE TRIGGER check_inserted_finish_package BEFORE INSERT ON finish_packages BEGIN
  INSERT INTO finish_reference_checks VALUES (NEW.facade_finish_id, 'facade'), (NEW.outdoor_finish_id, 'outdoor');
END;

CREATE TRIGGER check_updated_finish_package BEFORE UPDATE ON finish_packages BEGIN
  INSERT INTO finish_reference_checks VALUES (NEW.facade_finish_id, 'facade'), (NEW.outdoor_finish_id, 'outdoor');
END;

CREATE TRIGGER check_inserted_finish_package_room BEFORE INSERT ON finish_package_rooms BEGIN
  INSERT INTO finish_reference_checks
  VALUES (NEW.floor_finish_id, 'floor'), (NEW.wall_finish_id, 'wall'), (NEW.ceiling_finish_id, 'ceiling');
END;

CREATE TRIGGER check_updated_finish_package_room BEFORE UPDATE ON finish_package_rooms BEGIN
  INSERT INTO finish_reference_checks
  VALUES (NEW.floor_finish_id, 'floor'), (NEW.wall_finish_id, 'wall'), (NEW.ceiling_finish_id, 'ceiling');
END;

CREATE TABLE planning_rules (
  id INTEGER PRIMARY KEY CONSTRAINT "planning_rules has one row: update it" CHECK (id = 1),
  max_coverage_ratio REAL NOT NULL
    CONSTRAINT "max_coverage_ratio must be from 0 to 1: write 75% as 0.75" CHECK (max_coverage_ratio BETWEEN 0 AND 1),
  street_setback_m REAL NOT NULL
    CONSTRAINT "street_setback_m must be in metres, from 0 to 50" CHECK (street_setback_m BETWEEN 0 AND 50),
  neighbor_setback_m REAL NOT NULL
    CONSTRAINT "neighbor_setback_m must be in metres, from 0 to 50" CHECK (neighbor_setback_m BETWEEN 0 AND 50),
  max_third_floor_ratio REAL NOT NULL
    CONSTRAINT "max_third_floor_ratio must be from 0 to 1: write 70% as 0.7"
    CHECK (max_third_floor_ratio BETWEEN 0 AND 1),
  min_window_ratio REAL NOT NULL
    CONSTRAINT "min_window_ratio must be from 0 to 1: write 8% as 0.08" CHECK (min_window_ratio BETWEEN 0 AND 1)
) STRICT;

CREATE TABLE room_minimums (
  room_type TEXT PRIMARY KEY
    CONSTRAINT "room_type must be a name in the room_types view"
    CHECK (room_type IN ('bedroom', 'majlis', 'living', 'kitchen', 'bath', 'corridor', 'storage', 'other')),
  area_m2 REAL NOT NULL CONSTRAINT "area_m2 must be from 0 to 100" CHECK (area_m2 BETWEEN 0 AND 100),
  width_m REAL NOT NULL CONSTRAINT "width_m must be in metres, from 0 to 10" CHECK (width_m BETWEEN 0 AND 10)
) STRICT;
