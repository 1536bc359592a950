-- The publish-model script writes these rows. The server validates room_names and payload each time it reads them.
CREATE TABLE model_designs (
  id TEXT PRIMARY KEY,
  name_ar TEXT NOT NULL CONSTRAINT "name_ar must not be blank" CHECK (trim(name_ar) <> ''),
  name_en TEXT NOT NULL CONSTRAINT "name_en must not be blank" CHECK (trim(name_en) <> ''),
  bedrooms INTEGER NOT NULL CONSTRAINT "bedrooms must not be negative" CHECK (bedrooms >= 0),
  floors INTEGER NOT NULL CONSTRAINT "floors must be 1, 2 or 3" CHECK (floors BETWEEN 1 AND 3),
  built_area_m2 REAL NOT NULL CONSTRAINT "built_area_m2 must be above 0" CHECK (built_area_m2 > 0),
  image_key TEXT,
  active INTEGER NOT NULL DEFAULT 1 CONSTRAINT "active must be 0 or 1" CHECK (active IN (0, 1)),
  room_names TEXT NOT NULL DEFAULT '[]',
  payload TEXT NOT NULL
) STRICT;
