-- revision rises with every write to a table that GET /catalogue or GET /models reads. The server rebuilds its cached
-- responses when it changes, so an edit from the console needs no restart.
CREATE TABLE catalog_state (revision INTEGER NOT NULL) STRICT;

INSERT INTO catalog_state (revision) VALUES (0);

CREATE TRIGGER track_price_list_insert AFTER INSERT ON price_list
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_price_list_update AFTER UPDATE ON price_list
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_catalog_items_insert AFTER INSERT ON catalog_items
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_catalog_items_update AFTER UPDATE ON catalog_items
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_allowances_insert AFTER INSERT ON allowances
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_allowances_update AFTER UPDATE ON allowances
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_allowances_delete AFTER DELETE ON allowances
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_finish_packages_insert AFTER INSERT ON finish_packages
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_finish_packages_update AFTER UPDATE ON finish_packages
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_finish_packages_delete AFTER DELETE ON finish_packages
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_finish_package_rooms_insert AFTER INSERT ON finish_package_rooms
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_finish_package_rooms_update AFTER UPDATE ON finish_package_rooms
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_finish_package_rooms_delete AFTER DELETE ON finish_package_rooms
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_planning_rules_insert AFTER INSERT ON planning_rules
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_planning_rules_update AFTER UPDATE ON planning_rules
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_planning_rules_delete AFTER DELETE ON planning_rules
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_room_minimums_insert AFTER INSERT ON room_minimums
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_room_minimums_update AFTER UPDATE ON room_minimums
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_room_minimums_delete AFTER DELETE ON room_minimums
BEGIN UPDATE catalog_state SET revision = revision + 1; END;

CREATE TRIGGER track_model_designs_insert AFTER INSERT ON model_designs
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_model_designs_update AFTER UPDATE ON model_designs
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
CREATE TRIGGER track_model_designs_delete AFTER DELETE ON model_designs
BEGIN UPDATE catalog_state SET revision = revision + 1; END;
