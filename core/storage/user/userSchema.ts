// The tables of the user's own data.

/** Append only: a released migration never changes, and none discards what the user stored. */
export const USER_MIGRATIONS = [
  `CREATE TABLE favourite (
     icao TEXT PRIMARY KEY, position INTEGER NOT NULL, addedAt INTEGER NOT NULL,
     name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL
   );
   CREATE TABLE category_rule (
     category TEXT PRIMARY KEY, minCeilingFt INTEGER NOT NULL, minVisibilitySm REAL NOT NULL, color TEXT NOT NULL
   );
   CREATE TABLE settings (
     only INTEGER PRIMARY KEY CHECK (only = 1), tempUnit TEXT, windUnit TEXT, visUnit TEXT, altUnit TEXT,
     pressureUnit TEXT, distUnit TEXT, timeZoneMode TEXT, refreshMin INTEGER
   );
   CREATE TABLE notam_paste (icao TEXT PRIMARY KEY, pastedAt INTEGER NOT NULL, leftOut TEXT NOT NULL);
   CREATE TABLE pasted_notam (
     id TEXT PRIMARY KEY, icao TEXT NOT NULL, number TEXT NOT NULL, validFrom INTEGER NOT NULL, validTo INTEGER,
     permanent INTEGER NOT NULL, estimatedEnd INTEGER NOT NULL, text TEXT NOT NULL, fetchedAt INTEGER NOT NULL
   );
   CREATE INDEX pasted_notam_airport ON pasted_notam (icao);
   CREATE TABLE unreadable_file (name TEXT PRIMARY KEY, userTold INTEGER NOT NULL)`,
];
