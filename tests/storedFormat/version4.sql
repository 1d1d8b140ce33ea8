-- A database as release 1.0.0 stores it. Never edit this file: a new format gets a migration and its own fixture.
PRAGMA user_version = 4;

CREATE TABLE airport_database_meta (
    version TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    record_count INTEGER NOT NULL
  );
INSERT INTO airport_database_meta VALUES ('2099-01-01', '2099-01-01T00:00:00.000Z', 3);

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
INSERT INTO airports VALUES ('EGLL', 'LHR', NULL, 'EGLL', 'London Heathrow Airport', 'London', 'GB', 51.5, -0.5, 83, 'Europe/London', 'large', '["09L/27R","09R/27L"]', '["EGTT"]');
INSERT INTO airports VALUES ('EGPF', 'GLA', NULL, 'EGPF', 'Glasgow Airport', 'Glasgow', 'GB', 55.9, -4.4, 83, 'Europe/London', 'large', '["05/23"]', '["EGPX"]');
INSERT INTO airports VALUES ('EGPH', 'EDI', NULL, 'EGPH', 'Edinburgh Airport', 'Edinburgh', 'GB', 56, -3.4, 83, 'Europe/London', 'large', '["06/24"]', '["EGPX"]');

CREATE INDEX airports_by_iata ON airports (iata) WHERE iata IS NOT NULL;

CREATE INDEX airports_by_faa_id ON airports (faa_id) WHERE faa_id IS NOT NULL;

CREATE INDEX airports_by_position ON airports (lat, lon, size);

CREATE TABLE firs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    boundary TEXT NOT NULL
  );
INSERT INTO firs VALUES ('EGTT', 'London', '{"type":"MultiPolygon","coordinates":[[[[-6,50],[2,50],[2,55],[-6,55],[-6,50]]]]}');
INSERT INTO firs VALUES ('EGPX', 'Scottish', '{"type":"MultiPolygon","coordinates":[[[[-6,55],[2,55],[2,60],[-6,60],[-6,55]]]]}');

CREATE TABLE search_entries (
    rank INTEGER NOT NULL,
    code TEXT NOT NULL,
    kind TEXT NOT NULL,
    longest_runway_ft INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (rank, code)
  ) WITHOUT ROWID;
INSERT INTO search_entries VALUES (0, 'EGLL', 'airport', 0, '| london heathrow airport | london | egll lhr |');
INSERT INTO search_entries VALUES (0, 'EGPF', 'airport', 0, '| glasgow airport | glasgow | egpf gla |');
INSERT INTO search_entries VALUES (0, 'EGPH', 'airport', 0, '| edinburgh airport | edinburgh | egph edi |');
INSERT INTO search_entries VALUES (1, 'CXXX', 'fir', 0, '| canada national notices | cxxx |');
INSERT INTO search_entries VALUES (1, 'EDXX', 'fir', 0, '| germany national notices | edxx |');
INSERT INTO search_entries VALUES (1, 'EGPX', 'fir', 0, '| scottish fir | egpx |');
INSERT INTO search_entries VALUES (1, 'EGTT', 'fir', 0, '| london fir | egtt |');
INSERT INTO search_entries VALUES (1, 'FAXX', 'fir', 0, '| south africa national notices | faxx |');
INSERT INTO search_entries VALUES (1, 'KFDC', 'fir', 0, '| us national flight data notices | kfdc |');
INSERT INTO search_entries VALUES (1, 'KGPS', 'fir', 0, '| us national gps notices | kgps |');
INSERT INTO search_entries VALUES (1, 'KICZ', 'fir', 0, '| us national security notices | kicz |');
INSERT INTO search_entries VALUES (1, 'LFXX', 'fir', 0, '| france national notices | lfxx |');
INSERT INTO search_entries VALUES (1, 'LGXX', 'fir', 0, '| greece national notices | lgxx |');
INSERT INTO search_entries VALUES (1, 'LIXX', 'fir', 0, '| italy national notices | lixx |');
INSERT INTO search_entries VALUES (1, 'SAXX', 'fir', 0, '| argentina national notices | saxx |');
INSERT INTO search_entries VALUES (1, 'UUUU', 'fir', 0, '| russia national notices | uuuu |');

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
  );
INSERT INTO routes VALUES ('flight-path', 'London – Edinburgh', '{"type":"flightpath","departureIcao":"EGLL","arrivalIcao":"EGPH","alternateIcaos":["EGPF"],"corridorNm":12.5,"includeEnRouteAirports":true}', '[]', '[]', '[]', 1, '{"paths":[[{"lat":51.5,"lon":-0.5},{"lat":56,"lon":-3.4}],[{"lat":56,"lon":-3.4},{"lat":55.9,"lon":-4.4}]],"bufferNm":12.5}', '["EGLL","EGPH","EGPF"]', '["EGTT","EGPX"]', 1, '{"categories":["runway","airspace"],"status":"active","windowHours":24,"windowStartAt":null,"windowEndAt":null,"includeInForce":true,"hideExpired":true,"text":"clsd"}', '{"departureAt":1803902400000,"durationMinutes":75,"maxAltitudeFt":31000,"flightRules":"IFR"}', 1803888000000, 1803884400000);
INSERT INTO routes VALUES ('airport-radius', 'Around Edinburgh', '{"type":"airportRadius","centerIcao":"EGPH","radiusNm":10}', '["EGPF"]', '[]', '[]', 0, '{"paths":[[{"lat":56,"lon":-3.4}]],"bufferNm":10}', '["EGPH","EGPF"]', '["EGPX"]', 3, '{"categories":[],"status":"all","windowHours":null,"windowStartAt":null,"windowEndAt":null,"includeInForce":false,"hideExpired":false,"text":"crane"}', '{"departureAt":1803891600000,"durationMinutes":60,"maxAltitudeFt":5000,"flightRules":"VFR"}', NULL, 1803884400000);
INSERT INTO routes VALUES ('airport-list', 'Crew''s bases', '{"type":"airportList","listedIcaos":["EGPF","EGLL"]}', '[]', '["KFDC"]', '["EGPX"]', 0, '{"paths":[],"bufferNm":0}', '["EGPF","EGLL"]', '["EGTT","KFDC"]', 0, '{"categories":["aerodrome","taxiway","navaid","obstacle","other"],"status":"all","windowHours":null,"windowStartAt":null,"windowEndAt":null,"includeInForce":false,"hideExpired":false,"text":""}', '{"departureAt":1803891600000,"durationMinutes":60,"maxAltitudeFt":5000,"flightRules":"VFR"}', 1803891240000, 1803884400000);
INSERT INTO routes VALUES ('map-area', 'Midlands', '{"type":"mapArea","pathCoords":[{"lat":52,"lon":-1},{"lat":53,"lon":-2}],"radiusNm":20}', '[]', '[]', '[]', 0, '{"paths":[[{"lat":52,"lon":-1},{"lat":53,"lon":-2}]],"bufferNm":20}', '[]', '["EGTT"]', 2, '{"categories":[],"status":"future","windowHours":null,"windowStartAt":1803895200000,"windowEndAt":1803909600000,"includeInForce":false,"hideExpired":false,"text":""}', '{"departureAt":1803891600000,"durationMinutes":60,"maxAltitudeFt":5000,"flightRules":"VFR"}', NULL, 1803884400000);

CREATE TABLE locations (
    code TEXT PRIMARY KEY,
    fetched_at INTEGER,
    failure TEXT,
    attempted_at INTEGER NOT NULL,
    decoder_version INTEGER NOT NULL
  ) WITHOUT ROWID;
INSERT INTO locations VALUES ('EGLL', 1803890700000, NULL, 1803890700000, 2);
INSERT INTO locations VALUES ('EGPF', 1803890700000, NULL, 1803890700000, 2);
INSERT INTO locations VALUES ('EGPH', 1803890700000, NULL, 1803890700000, 2);
INSERT INTO locations VALUES ('EGPX', 1803890700000, NULL, 1803890700000, 2);
INSERT INTO locations VALUES ('EGTT', 1803890700000, NULL, 1803890700000, 2);
INSERT INTO locations VALUES ('KFDC', NULL, 'timeout', 1803890700000, 2);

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
INSERT INTO notams VALUES ('EGLL|EGLL|EGGNYNYX|A0101/27|2027', 'EGLL', 1803884400000, '{"reason":"replaced","withdrawnAt":1803890700000,"byNotamId":"A0103/27"}', '{"key":"EGLL|EGLL|EGGNYNYX|A0101/27|2027","duplicateKey":"A0101/27|1803805200-1804755600|dtheqq","notamId":"A0101/27","location":"EGLL","issuer":"EGGNYNYX","format":"icao","messageType":"new","referencedNotamId":null,"issuedAt":1803718800000,"fetchedAt":1803884400000,"withdrawal":null,"firId":null,"qCode":null,"traffic":null,"purpose":null,"scope":null,"effectiveStart":1803805200000,"hasUnreadableStart":false,"effectiveEnd":1804755600000,"isPermanent":false,"isEstimatedEnd":false,"schedule":null,"parsedSchedule":null,"lowerLimit":null,"upperLimit":null,"lat":null,"lon":null,"radiusNm":null,"isFirWide":false,"areas":[],"textPositions":[],"hasUnknownShape":false,"text":"TWY A CLSD","rawText":"TWY A CLSD","isDecoded":true,"category":"taxiway","summary":"Taxiway A closed","severity":"caution","closure":null,"closedRunways":[],"isChecklist":false,"isTrigger":false}', '{"number":"A0101/27","year":"2027","type":"N","classification":"INTL","issuer":"EGGNYNYX","location":"EGLL","icaoLocation":"EGLL","issued":"2027-02-27T09:00:00.000Z","effectiveStart":"2027-02-28T09:00:00.000Z","effectiveEnd":"2027-03-11T09:00:00.000Z","text":"TWY A CLSD"}');
INSERT INTO notams VALUES ('EGLL|EGLL|EGGNYNYX|A0102/27|2027', 'EGLL', 1803884400000, NULL, '{"key":"EGLL|EGLL|EGGNYNYX|A0102/27|2027","duplicateKey":"A0102/27|1803927600-1804755600|xhhw9y","notamId":"A0102/27","location":"EGLL","issuer":"EGGNYNYX","format":"icao","messageType":"new","referencedNotamId":null,"issuedAt":1803718800000,"fetchedAt":1803884400000,"withdrawal":null,"firId":null,"qCode":null,"traffic":null,"purpose":null,"scope":null,"effectiveStart":1803927600000,"hasUnreadableStart":false,"effectiveEnd":1804755600000,"isPermanent":false,"isEstimatedEnd":false,"schedule":null,"parsedSchedule":null,"lowerLimit":null,"upperLimit":null,"lat":null,"lon":null,"radiusNm":null,"isFirWide":false,"areas":[],"textPositions":[],"hasUnknownShape":false,"text":"RWY 09L/27R CLSD","rawText":"RWY 09L/27R CLSD","isDecoded":true,"category":"runway","summary":"Runway 09L/27R closed","severity":"critical","closure":"runway","closedRunways":["09L/27R"],"isChecklist":false,"isTrigger":false}', '{"number":"A0102/27","year":"2027","type":"N","classification":"INTL","issuer":"EGGNYNYX","location":"EGLL","icaoLocation":"EGLL","issued":"2027-02-27T09:00:00.000Z","effectiveStart":"2027-03-01T19:00:00.000Z","effectiveEnd":"2027-03-11T09:00:00.000Z","text":"RWY 09L/27R CLSD"}');
INSERT INTO notams VALUES ('EGTT|EGTT|EGGNYNYX|B0201/27|2027', 'EGTT', 1803884400000, NULL, '{"key":"EGTT|EGTT|EGGNYNYX|B0201/27|2027","duplicateKey":"B0201/27|1803805200-1804755600|lciknn","notamId":"B0201/27","location":"EGTT","issuer":"EGGNYNYX","format":"icao","messageType":"new","referencedNotamId":null,"issuedAt":1803718800000,"fetchedAt":1803884400000,"withdrawal":null,"firId":"EGTT","qCode":"QRTCA","traffic":"IV","purpose":"BO","scope":"W","effectiveStart":1803805200000,"hasUnreadableStart":false,"effectiveEnd":1804755600000,"isPermanent":false,"isEstimatedEnd":true,"schedule":"MON-FRI 0815-1145","parsedSchedule":{"rules":[{"days":[{"unit":"weekday","first":1,"last":5}],"excludedDays":[],"timeRanges":[{"start":{"minutes":495},"end":{"minutes":705}}]}],"position":null},"lowerLimit":{"datum":"SFC","feet":0,"label":"SFC"},"upperLimit":{"datum":"FL","feet":6500,"label":"FL065"},"lat":52.083333333333336,"lon":-0.8833333333333333,"radiusNm":10,"isFirWide":false,"areas":[{"type":"polygon","points":[{"lat":52,"lon":-1},{"lat":52.166666666666664,"lon":-1},{"lat":52.166666666666664,"lon":-0.75}]}],"textPositions":[],"hasUnknownShape":false,"text":"TEMPO RESTRICTED AREA WI 520000N 0010000W - 521000N 0010000W - 521000N 0004500W - 520000N 0010000W","rawText":"B0201/27 NOTAMN\nQ) EGTT/QRTCA/IV/BO/W/000/065/5205N00053W010\nA) EGTT B) 2702280900 C) 2703110900EST\nD) MON-FRI 0815-1145\nE) TEMPO RESTRICTED AREA WI 520000N 0010000W - 521000N 0010000W - 521000N 0004500W - 520000N 0010000W\nF) SFC G) FL065","isDecoded":true,"category":"airspace","summary":"Temporary restricted area active","severity":"critical","closure":null,"closedRunways":[],"isChecklist":false,"isTrigger":false}', '{"number":"B0201/27","year":"2027","type":"N","classification":"INTL","issuer":"EGGNYNYX","location":"EGTT","icaoLocation":"EGTT","issued":"2027-02-27T09:00:00.000Z","effectiveStart":"2027-02-28T09:00:00.000Z","effectiveEnd":"2027-03-11T09:00:00.000Z","text":"TEMPO RESTRICTED AREA WI 520000N 0010000W - 521000N 0010000W - 521000N 0004500W - 520000N 0010000W","isEstimated":true,"icaoMessage":"B0201/27 NOTAMN\nQ) EGTT/QRTCA/IV/BO/W/000/065/5205N00053W010\nA) EGTT B) 2702280900 C) 2703110900EST\nD) MON-FRI 0815-1145\nE) TEMPO RESTRICTED AREA WI 520000N 0010000W - 521000N 0010000W - 521000N 0004500W - 520000N 0010000W\nF) SFC G) FL065"}');
INSERT INTO notams VALUES ('EGLL|EGLL|EGGNYNYX|A0103/27|2027', 'EGLL', 1803890700000, NULL, '{"key":"EGLL|EGLL|EGGNYNYX|A0103/27|2027","duplicateKey":"A0103/27|1803805200-1804755600|qm63yv","notamId":"A0103/27","location":"EGLL","issuer":"EGGNYNYX","format":"icao","messageType":"replacement","referencedNotamId":"A0101/27","issuedAt":1803718800000,"fetchedAt":1803890700000,"withdrawal":null,"firId":null,"qCode":null,"traffic":null,"purpose":null,"scope":null,"effectiveStart":1803805200000,"hasUnreadableStart":false,"effectiveEnd":1804755600000,"isPermanent":false,"isEstimatedEnd":false,"schedule":null,"parsedSchedule":null,"lowerLimit":null,"upperLimit":null,"lat":null,"lon":null,"radiusNm":null,"isFirWide":false,"areas":[],"textPositions":[],"hasUnknownShape":false,"text":"TWY B CLSD","rawText":"A0103/27 NOTAMR A0101/27\nA) EGLL\nE) TWY B CLSD","isDecoded":true,"category":"taxiway","summary":"Taxiway B closed","severity":"caution","closure":null,"closedRunways":[],"isChecklist":false,"isTrigger":false}', '{"number":"A0103/27","year":"2027","type":"R","classification":"INTL","issuer":"EGGNYNYX","location":"EGLL","icaoLocation":"EGLL","issued":"2027-02-27T09:00:00.000Z","effectiveStart":"2027-02-28T09:00:00.000Z","effectiveEnd":"2027-03-11T09:00:00.000Z","text":"TWY B CLSD","icaoMessage":"A0103/27 NOTAMR A0101/27\nA) EGLL\nE) TWY B CLSD"}');
INSERT INTO notams VALUES ('EGLL|EGLL|EGGNYNYX|A0104/27|2027', 'EGLL', 1803890700000, NULL, '{"key":"EGLL|EGLL|EGGNYNYX|A0104/27|2027","duplicateKey":"A0104/27|1803895200-1804755600|1wixzy0","notamId":"A0104/27","location":"EGLL","issuer":"EGGNYNYX","format":"icao","messageType":"new","referencedNotamId":null,"issuedAt":1803718800000,"fetchedAt":1803890700000,"withdrawal":null,"firId":null,"qCode":null,"traffic":null,"purpose":null,"scope":null,"effectiveStart":1803895200000,"hasUnreadableStart":false,"effectiveEnd":1804755600000,"isPermanent":false,"isEstimatedEnd":false,"schedule":null,"parsedSchedule":null,"lowerLimit":null,"upperLimit":null,"lat":null,"lon":null,"radiusNm":null,"isFirWide":false,"areas":[],"textPositions":[],"hasUnknownShape":false,"text":"AD CLSD","rawText":"AD CLSD","isDecoded":true,"category":"aerodrome","summary":"Aerodrome closed","severity":"critical","closure":"aerodrome","closedRunways":[],"isChecklist":false,"isTrigger":false}', '{"number":"A0104/27","year":"2027","type":"N","classification":"INTL","issuer":"EGGNYNYX","location":"EGLL","icaoLocation":"EGLL","issued":"2027-02-27T09:00:00.000Z","effectiveStart":"2027-03-01T10:00:00.000Z","effectiveEnd":"2027-03-11T09:00:00.000Z","text":"AD CLSD"}');

CREATE INDEX notams_by_location ON notams (location, withdrawal, message_type, first_seen_at, duplicate_key);

CREATE INDEX closures_by_location ON notams (location, withdrawal) WHERE closure IS NOT NULL;

CREATE TABLE route_baselines (
    location TEXT NOT NULL REFERENCES locations (code) ON DELETE CASCADE,
    route_id TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    loaded_at INTEGER NOT NULL,
    PRIMARY KEY (location, route_id)
  ) WITHOUT ROWID;
INSERT INTO route_baselines VALUES ('EGLL', 'airport-list', 1803884400000);
INSERT INTO route_baselines VALUES ('EGLL', 'flight-path', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPF', 'airport-list', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPF', 'airport-radius', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPF', 'flight-path', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPH', 'airport-radius', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPH', 'flight-path', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPX', 'airport-radius', 1803884400000);
INSERT INTO route_baselines VALUES ('EGPX', 'flight-path', 1803884400000);
INSERT INTO route_baselines VALUES ('EGTT', 'airport-list', 1803884400000);
INSERT INTO route_baselines VALUES ('EGTT', 'flight-path', 1803884400000);
INSERT INTO route_baselines VALUES ('EGTT', 'map-area', 1803884400000);

CREATE TABLE notified_notams (
    route_id TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    notam_key TEXT NOT NULL,
    notified_at INTEGER NOT NULL,
    PRIMARY KEY (route_id, notam_key)
  ) WITHOUT ROWID;
INSERT INTO notified_notams VALUES ('flight-path', 'EGLL|EGLL|EGGNYNYX|A0103/27|2027', 1803890700000);
INSERT INTO notified_notams VALUES ('flight-path', 'EGLL|EGLL|EGGNYNYX|A0104/27|2027', 1803890700000);

CREATE TABLE bookmarks (
    notam_key TEXT PRIMARY KEY,
    location TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    decoder_version INTEGER NOT NULL,
    notam TEXT NOT NULL,
    record TEXT
  );
INSERT INTO bookmarks VALUES ('EGLL|EGLL|EGGNYNYX|A0101/27|2027', 'EGLL', 1803884400000, 2, '{"key":"EGLL|EGLL|EGGNYNYX|A0101/27|2027","duplicateKey":"A0101/27|1803805200-1804755600|dtheqq","notamId":"A0101/27","location":"EGLL","issuer":"EGGNYNYX","format":"icao","messageType":"new","referencedNotamId":null,"issuedAt":1803718800000,"fetchedAt":1803884400000,"withdrawal":{"reason":"replaced","withdrawnAt":1803890700000,"byNotamId":"A0103/27"},"firId":null,"qCode":null,"traffic":null,"purpose":null,"scope":null,"effectiveStart":1803805200000,"hasUnreadableStart":false,"effectiveEnd":1804755600000,"isPermanent":false,"isEstimatedEnd":false,"schedule":null,"parsedSchedule":null,"lowerLimit":null,"upperLimit":null,"lat":null,"lon":null,"radiusNm":null,"isFirWide":false,"areas":[],"textPositions":[],"hasUnknownShape":false,"text":"TWY A CLSD","rawText":"TWY A CLSD","isDecoded":true,"category":"taxiway","summary":"Taxiway A closed","severity":"caution","closure":null,"closedRunways":[],"isChecklist":false,"isTrigger":false}', '{"number":"A0101/27","year":"2027","type":"N","classification":"INTL","issuer":"EGGNYNYX","location":"EGLL","icaoLocation":"EGLL","issued":"2027-02-27T09:00:00.000Z","effectiveStart":"2027-02-28T09:00:00.000Z","effectiveEnd":"2027-03-11T09:00:00.000Z","text":"TWY A CLSD"}');

CREATE TABLE alert_rules (
    id TEXT PRIMARY KEY,
    target_type TEXT NOT NULL CHECK (target_type IN ('airport', 'fir')),
    target_id TEXT NOT NULL,
    lead_hours INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    UNIQUE (target_type, target_id, lead_hours)
  );
INSERT INTO alert_rules VALUES ('airport-rule', 'airport', 'EGLL', 2, 1);
INSERT INTO alert_rules VALUES ('fir-rule', 'fir', 'EGTT', 48, 0);

CREATE TABLE scheduled_alerts (
    alert_rule_id TEXT NOT NULL REFERENCES alert_rules (id) ON DELETE CASCADE,
    notam_key TEXT NOT NULL,
    notam_id TEXT NOT NULL,
    summary TEXT NOT NULL,
    severity TEXT NOT NULL,
    effective_start INTEGER NOT NULL,
    fire_at INTEGER NOT NULL,
    local_notification_id TEXT,
    is_delivered INTEGER NOT NULL,
    PRIMARY KEY (alert_rule_id, notam_key)
  );
INSERT INTO scheduled_alerts VALUES ('airport-rule', 'EGLL|EGLL|EGGNYNYX|A0102/27|2027', 'A0102/27', 'Runway 09L/27R closed', 'critical', 1803927600000, 1803920400000, 'alert:airport-rule:1803920400000:1n3my8d', 0);
INSERT INTO scheduled_alerts VALUES ('airport-rule', 'EGLL|EGLL|EGGNYNYX|A0104/27|2027', 'A0104/27', 'Aerodrome closed', 'critical', 1803895200000, 1803888000000, NULL, 1);
