import { readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildAssets } from '../../../scripts/airports/assets';
import { field, sourceFolder } from './sourceFiles';

const outputOf = (folder) =>
  ['airports.db', 'airports.json'].map((name) => readFileSync(join(folder, name), 'base64'));
const edit = (name, change) => (folder) =>
  writeFileSync(join(folder, name), change(readFileSync(join(folder, name), 'utf8')));
const savedOn = (folder, day) => utimesSync(join(folder, 'airports.csv'), new Date(day), new Date(day));

describe('the builder', () => {
  const airports = [
    field(1, 'FYAA', { name: 'Lüderitz' }),
    field(2, 'FYBB'),
    field(3, 'X', { gps_code: 'FYBB' }),
  ];

  it.each([
    ['the same input', (text) => text],
    ['Windows line ends and a byte order mark', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['whole numbers with a point', (text) => text.replace('\n1,', '\n1.0,')],
    ['blank lines', (text) => `${text}\n\n`],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['rows in another order', (text) => text.replace(/\n(.*)\n(.*)\n(.*)/, '\n$3\n$2\n$1')],
  ])('writes the same bytes for %s', (_, change) => {
    const [first, second] = [sourceFolder({ airports }), sourceFolder({ airports })];
    edit('airports.csv', change)(second);
    buildAssets(first, first, '2024-05-01');
    buildAssets(second, second, '2024-05-01');
    expect(outputOf(second)).toEqual(outputOf(first));
  });

  it.each([
    ['a missing file', (folder) => rmSync(join(folder, 'runways.csv')), 'runways.csv is missing'],
    [
      'a missing column',
      edit('airports.csv', (text) => text.replace('iata_code', 'iata')),
      'airports.csv lacks iata_code',
    ],
    ['an empty file', edit('regions.csv', () => ''), 'regions.csv lacks code, name'],
    [
      'a file cut short',
      edit('airports.csv', (text) => text.slice(0, -12)),
      'Row 2 of airports.csv has 9 comma-separated values',
    ],
    [
      'a decimal comma',
      edit('airport-frequencies.csv', (text) => text.replace('118.1', '"118,1"')),
      'frequency_mhz "118,1"',
    ],
    [
      'a place off the globe',
      edit('airports.csv', (text) => text.replace('-22.5', '-122.5')),
      'FYAA the latitude_deg "-122.5"',
    ],
    [
      'an unknown country',
      edit('countries.csv', (text) => text.replace('NA,', 'NB,')),
      'countries.csv lacks "NA"',
    ],
    [
      'another encoding',
      edit('countries.csv', (text) => Buffer.from(`${text}\nRE,Réunion,`, 'latin1')),
      'countries.csv is not UTF-8',
    ],
    ['a list without airports', edit('airports.csv', (text) => text.split('\n')[0]), 'holds no open airport'],
  ])('refuses %s by name and leaves the old files alone', (_, spoil, message) => {
    const folder = sourceFolder();
    buildAssets(folder, folder);
    const before = outputOf(folder);
    spoil(folder);
    expect(() => buildAssets(folder, folder)).toThrow(message);
    expect(outputOf(folder)).toEqual(before);
  });
});

describe("the data's date", () => {
  const rename = edit('airports.csv', (text) => text.replace('Field', 'Strip'));

  it('is the day of the download, and moves only when the data does', () => {
    const folder = sourceFolder();
    savedOn(folder, '2024-03-05');
    const first = buildAssets(folder, folder);
    expect(first.dataDate).toBe('2024-03-05');

    savedOn(folder, '2024-09-01');
    expect(buildAssets(folder, folder)).toEqual(first);

    rename(folder);
    savedOn(folder, '2024-09-01');
    const second = buildAssets(folder, folder);
    expect(second.dataDate).toBe('2024-09-01');
    expect(second.version).not.toBe(first.version);
  });

  it("is never taken from an archive's placeholder time", () => {
    const folder = sourceFolder();
    savedOn(folder, '1985-10-26');
    expect(() => buildAssets(folder, folder)).toThrow('--date');

    buildAssets(folder, folder, '2024-03-05');
    rename(folder);
    savedOn(folder, '1985-10-26');
    expect(buildAssets(folder, folder).dataDate).toBe('2024-03-05');
  });

  it.each(['05/03/2024', '2024-02-30', '2999-01-01', ''])('cannot be set to "%s"', (date) => {
    const folder = sourceFolder();
    expect(() => buildAssets(folder, folder, date)).toThrow('YYYY-MM-DD');
  });
});
