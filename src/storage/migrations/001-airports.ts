export const CREATE_AIRPORTS = `
  CREATE TABLE airport_database_meta (
    version TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    record_count INTEGER NOT NULL
  );

  CREATE TABLE airports (
    icao TEXT PRIMARY KEY,
    iata TEXT,
    faa_id TEXT,
    source_code TEXT NOT NULL,
    name TEXT NOT NULL,
    city TEXT NOT NULL,
    country_code TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_ft INTEGER,
    timezone TEXT NOT NULL,
    size TEXT NOT NULL,
    runways TEXT NOT NULL,
    fir_ids TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX airports_by_iata ON airports (iata) WHERE iata IS NOT NULL;
  CREATE INDEX airports_by_faa_id ON airports (faa_id) WHERE faa_id IS NOT NULL;
  CREATE INDEX airports_by_position ON airports (lat, lon, size);

  CREATE TABLE firs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    boundary TEXT NOT NULL
  );

  CREATE TABLE search_entries (
    rank INTEGER NOT NULL,
    code TEXT NOT NULL,
    kind TEXT NOT NULL,
    longest_runway_ft INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (rank, code)
  ) WITHOUT ROWID`;
