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
   CREATE TABLE unreadable_file (name TEXT PRIMARY KEY, userTold INTEGER NOT NULL)`,
];
