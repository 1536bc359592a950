-- epoch is 0 until the database is restored from a backup. Each restore gives it a new value.
CREATE TABLE sync_state (epoch INTEGER NOT NULL) STRICT;

INSERT INTO sync_state (epoch) VALUES (0);

-- A row whose document is NULL is a tombstone. document comes last, so reading the other columns skips its pages.
CREATE TABLE designs (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  version INTEGER NOT NULL DEFAULT 0,
  -- sync_state.epoch at the time version was assigned.
  epoch INTEGER NOT NULL DEFAULT 0,
  -- Rises, per owner, with every change that a phone must pull.
  change_sequence INTEGER NOT NULL,
  name TEXT,
  updated_at TEXT,
  deleted_at TEXT,
  thumbnail_file_name TEXT,
  document TEXT,
  CHECK (document IS NOT NULL OR deleted_at IS NOT NULL)
) STRICT;

CREATE UNIQUE INDEX designs_by_owner ON designs (owner_id, change_sequence);
CREATE INDEX designs_awaiting_purge ON designs (deleted_at) WHERE deleted_at IS NOT NULL AND document IS NOT NULL;

-- One row per accepted PUT that carried an Idempotency-Key.
CREATE TABLE idempotency_keys (
  design_id TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
  key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (design_id, key)
) STRICT, WITHOUT ROWID;
