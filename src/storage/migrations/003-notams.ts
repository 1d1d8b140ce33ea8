export const CREATE_NOTAMS = `
  CREATE TABLE locations (
    code TEXT PRIMARY KEY,
    fetched_at INTEGER,
    failure TEXT,
    attempted_at INTEGER NOT NULL,
    decoder_version INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- The two JSON documents come last, so that reading the other columns loads no overflow page.
  CREATE TABLE notams (
    key TEXT PRIMARY KEY,
    location TEXT NOT NULL REFERENCES locations (code) ON DELETE CASCADE,
    first_seen_at INTEGER NOT NULL,
    withdrawal TEXT,
    duplicate_key TEXT GENERATED ALWAYS AS (notam ->> 'duplicateKey') STORED,
    notam_id TEXT GENERATED ALWAYS AS (notam ->> 'notamId') STORED,
    issuer TEXT GENERATED ALWAYS AS (notam ->> 'issuer') STORED,
    message_type TEXT GENERATED ALWAYS AS (notam ->> 'messageType') STORED,
    referenced_notam_id TEXT GENERATED ALWAYS AS (notam ->> 'referencedNotamId') STORED,
    effective_end INTEGER GENERATED ALWAYS AS (notam ->> 'effectiveEnd') STORED,
    is_estimated_end INTEGER GENERATED ALWAYS AS (notam ->> 'isEstimatedEnd') STORED,
    is_decoded INTEGER GENERATED ALWAYS AS (notam ->> 'isDecoded') STORED,
    closure TEXT GENERATED ALWAYS AS (notam ->> 'closure') STORED,
    notam TEXT NOT NULL,
    record TEXT NOT NULL
  );
  -- Covers the counts of the Routes screen, which therefore read no table row.
  CREATE INDEX notams_by_location ON notams (location, withdrawal, message_type, first_seen_at, duplicate_key);
  CREATE INDEX closures_by_location ON notams (location, withdrawal) WHERE closure IS NOT NULL;

  CREATE TABLE route_baselines (
    location TEXT NOT NULL REFERENCES locations (code) ON DELETE CASCADE,
    route_id TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    loaded_at INTEGER NOT NULL,
    PRIMARY KEY (location, route_id)
  ) WITHOUT ROWID;

  CREATE TABLE notified_notams (
    route_id TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    notam_key TEXT NOT NULL,
    notified_at INTEGER NOT NULL,
    PRIMARY KEY (route_id, notam_key)
  ) WITHOUT ROWID;

  CREATE TABLE bookmarks (
    notam_key TEXT PRIMARY KEY,
    location TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    decoder_version INTEGER NOT NULL,
    notam TEXT NOT NULL,
    record TEXT
  )`;
