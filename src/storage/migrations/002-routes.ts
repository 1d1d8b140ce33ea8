export const CREATE_ROUTES = `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    geometry TEXT NOT NULL,
    added_airport_icaos TEXT NOT NULL,
    added_fir_ids TEXT NOT NULL,
    removed_fir_ids TEXT NOT NULL,
    notify_new INTEGER NOT NULL,
    shape TEXT NOT NULL,
    airport_icaos TEXT NOT NULL,
    fir_ids TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    "filter" TEXT NOT NULL,
    flight TEXT,
    last_viewed_at INTEGER,
    created_at INTEGER NOT NULL
  )`;
