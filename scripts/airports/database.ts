// Lays the entries out as a SQLite file, in plain tables that every build of SQLite can read.
import Database from 'better-sqlite3';
import type { Entry } from './entries';

const SCHEMA = `
  CREATE TABLE airport (
    rank INTEGER PRIMARY KEY, icao TEXT NOT NULL UNIQUE, type TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
    station_codes TEXT NOT NULL, report_chance INTEGER NOT NULL, iata TEXT, name TEXT NOT NULL, city TEXT,
    region TEXT, country TEXT NOT NULL, country_name TEXT NOT NULL, elevation_ft INTEGER, longest_runway_ft INTEGER
  );
  CREATE INDEX airport_position ON airport (lat, lon);
  CREATE TABLE code (code TEXT, kind INTEGER, rank INTEGER, PRIMARY KEY (code, kind, rank)) WITHOUT ROWID;
  CREATE TABLE frequency (
    rank INTEGER, position INTEGER, kind TEXT NOT NULL, label TEXT NOT NULL, khz INTEGER NOT NULL,
    PRIMARY KEY (rank, position)
  ) WITHOUT ROWID;
  CREATE TABLE runway (
    rank INTEGER, position INTEGER, name TEXT, length_ft INTEGER, width_ft INTEGER, surface TEXT,
    lighted INTEGER NOT NULL, PRIMARY KEY (rank, position)
  ) WITHOUT ROWID;`;

export function toDatabaseFile(entries: readonly Entry[]): Buffer {
  const db = new Database(':memory:');
  db.exec(SCHEMA);
  const addAirport = db.prepare(`INSERT INTO airport VALUES (
    :rank, :icao, :type, :lat, :lon, :stationCodes, :reportChance, :iata, :name, :city,
    :region, :country, :countryName, :elevationFt, :longestRunwayFt)`);
  const addCode = db.prepare('INSERT INTO code VALUES (?, ?, ?)');
  const addFrequency = db.prepare('INSERT INTO frequency VALUES (?, ?, ?, ?, ?)');
  const addRunway = db.prepare('INSERT INTO runway VALUES (?, ?, ?, ?, ?, ?, ?)');

  for (const { airport, codes, frequencies, runways } of entries) {
    const { rank } = airport;
    addAirport.run({ ...airport, stationCodes: airport.stationCodes.join(' ') });
    codes.forEach(({ code, kind }) => addCode.run(code, kind, rank));
    frequencies.forEach(({ kind, label, mhz }, position) =>
      addFrequency.run(rank, position, kind, label, Math.round(mhz * 1000)),
    );
    runways.forEach(({ name, lengthFt, widthFt, surface, lighted }, position) =>
      addRunway.run(rank, position, name, lengthFt, widthFt, surface, Number(lighted)),
    );
  }
  const file = db.exec('VACUUM').serialize();
  db.close();
  return file;
}
