// Lays the entries out as a SQLite file, in plain tables that every build of SQLite can read.
import Database from 'better-sqlite3';
import { signatureOf } from '../../core/airports/search/signature';
import { letterBits, SPELLABLE } from '../../core/airports/search/spelling';
import type { Entry } from './entries';
import { SIZES } from './importance';

const SCHEMA = `
  CREATE TABLE airport (
    rank INTEGER PRIMARY KEY, icao TEXT NOT NULL UNIQUE, type TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
    station_codes TEXT NOT NULL, report_chance INTEGER NOT NULL, iata TEXT, name TEXT NOT NULL, city TEXT,
    region TEXT, country TEXT NOT NULL, country_name TEXT NOT NULL, elevation_ft INTEGER, longest_runway_ft INTEGER,
    other_names TEXT
  );
  CREATE INDEX airport_position ON airport (lat, lon);
  CREATE TABLE code (code TEXT, kind INTEGER, rank INTEGER, PRIMARY KEY (code, kind, rank)) WITHOUT ROWID;
  CREATE TABLE search (
    size INTEGER, rank INTEGER, pairs_a INTEGER NOT NULL, pairs_b INTEGER NOT NULL, pairs_c INTEGER NOT NULL,
    text TEXT NOT NULL, name_length INTEGER NOT NULL, PRIMARY KEY (size, rank)
  ) WITHOUT ROWID;
  CREATE TABLE word (
    length INTEGER, letters INTEGER, word TEXT, rank INTEGER NOT NULL, PRIMARY KEY (length, letters, word)
  ) WITHOUT ROWID;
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
  // The web build installs the file a page at a time, and each write is slow.
  db.pragma('page_size = 32768');
  db.exec(SCHEMA);
  const addAirport = db.prepare(`INSERT INTO airport VALUES (
    :rank, :icao, :type, :lat, :lon, :stationCodes, :reportChance, :iata, :name, :city,
    :region, :country, :countryName, :elevationFt, :longestRunwayFt, :otherNames)`);
  const addCode = db.prepare('INSERT INTO code VALUES (?, ?, ?)');
  const addSearch = db.prepare('INSERT INTO search VALUES (?, ?, ?, ?, ?, ?, ?)');
  // Entries come in order of rank, so a word keeps the rank of its most important airport.
  const addWord = db.prepare('INSERT OR IGNORE INTO word VALUES (?, ?, ?, ?)');
  const addFrequency = db.prepare('INSERT INTO frequency VALUES (?, ?, ?, ?, ?)');
  const addRunway = db.prepare('INSERT INTO runway VALUES (?, ?, ?, ?, ?, ?, ?)');

  for (const { airport, codes, otherNames, search, frequencies, runways } of entries) {
    const { rank } = airport;
    addAirport.run({
      ...airport,
      stationCodes: airport.stationCodes.join(' '),
      otherNames: otherNames.join('\n') || null,
    });
    const signature = signatureOf(search.text.toLowerCase().split(' '));
    addSearch.run(SIZES[airport.type], rank, ...signature, search.text, search.nameLength);
    for (const word of search.text.split(' ')) {
      if (SPELLABLE.test(word)) addWord.run(word.length, letterBits(word), word, rank);
    }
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
