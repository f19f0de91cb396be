// Writes the text that an airport is searched by, in the form that core/airports/search/ranking.ts reads.
import { compact, difference, uniq, windowed } from 'es-toolkit';
import { ABBREVIATIONS, foldCode, foldWords } from '../../core/airports/search/fold';
import type { Airport } from '../../core/airports/types';
import { partsOf } from './names';

export interface Names {
  /** The airport's other names, and its codes. */
  keywords: string[];
  codes: string[];
  /** Every name of its region, and of its country. */
  regions: string[];
  countries: string[];
  /** The short forms of these, such as ME, US and USA. */
  placeCodes: string[];
  translations: string[];
  /** The other cities that it serves: those in its name, and the rest. */
  namedCities: string[];
  nearCities: string[];
}

export interface SearchText {
  text: string;
  /** In code points, as SQLite counts them. */
  nameLength: number;
}

const SHORT_FORMS = [...ABBREVIATIONS, ['afb', 'air force base'], ['nas', 'naval air station']] as const;
const DASH = /[–-]/;
const WITHOUT_ACCENT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** A name as it is written, and as people also type it: "Muenchen", "O Hare", "OR Tambo". */
function spellingsOf(name: string): string[] {
  return [
    name,
    name.toLowerCase().replace(/[äöüøå]/g, (letter) => WITHOUT_ACCENT[letter]!),
    name.replace(/['’`](?!s\b)|\./g, ' '),
    name.replace(/(?<=\b\p{Lu})\. ?(?=\p{Lu}\b)/gu, ''),
  ].map((spelling) => foldWords(spelling).join(' '));
}

/** Each two or three neighbouring words, typed without their spaces. */
const runsOf = (name: string): string[] =>
  [2, 3].flatMap((size) => windowed(name.split(/[\s–-]+/), size).map((run) => run.join('')));

/** The halves of a word such as LaGuardia, which people also type apart. */
const halvesOf = (name: string): string[] =>
  name.match(/\p{Lu}\p{Ll}+(?=\p{Lu})|(?<=\p{Ll})\p{Lu}\p{Ll}+/gu) ?? [];

const wordsOf = (phrases: readonly string[]): string[] => phrases.flatMap((phrase) => phrase.split(' '));

interface Part {
  /** Kept as phrases, so that a query can be seen to equal one. */
  phrases: string[];
  /** Only their words are kept. */
  loose: string[];
  /** Each becomes one word in capitals. */
  wholeOnly: string[];
}

/** One part of the text, without what the `earlier` words already say. */
function listOf(part: Part, earlier: readonly string[]): string[] {
  const phrases = uniq(part.phrases.flatMap(spellingsOf)).filter(
    (phrase) => difference(wordsOf([phrase]), earlier).length,
  );
  const loose = wordsOf(part.loose.flatMap(spellingsOf));
  const said = ` ${[...earlier, ...phrases, ...loose].join(' ')} `;
  const shortForms = SHORT_FORMS.flatMap(([short, long]) => (said.includes(` ${long} `) ? short : []));
  const capitals = [...part.wholeOnly, ...[...part.phrases, ...part.loose].flatMap(halvesOf)]
    .map(foldCode)
    .filter((word) => /^[A-Z]+$/.test(word) && !said.includes(` ${word.toLowerCase()} `));
  const rest = difference(uniq([...loose, ...shortForms, ...capitals]), [
    '',
    ...earlier,
    ...wordsOf(phrases),
  ]);
  return compact([...phrases, rest.join(' ')]);
}

export function toSearchText({ name, city, type }: Airport, names: Names): SearchText {
  const cities = [...partsOf(city ?? ''), ...names.namedCities];
  const regions = names.regions.flatMap(partsOf);
  const places = [...cities, ...names.translations, ...names.countries];
  const hyphenated = name.split(/[\s/]/).filter((word) => word.split(DASH).length === 2);
  const own: Part = {
    phrases: [name],
    loose: [...names.translations],
    wholeOnly: [...names.codes, ...hyphenated],
  };
  if (type === 'large') {
    // It is known by its other names, city and country too, and by its region when that is typed in full.
    const twinCities = cities.map((each) => each.split(DASH)).filter((halves) => halves.length === 2);
    own.phrases.push(...places, ...twinCities.flat());
    own.loose.push(...names.keywords);
    own.wholeOnly.push(...places, ...regions, ...runsOf(name.replace(/ (International )?Airport/, '')));
  }
  const nameList = listOf(own, []);
  const placeList = listOf(
    {
      phrases: [...places, ...regions, ...names.nearCities],
      loose: names.keywords,
      wholeOnly: [...cities, ...names.placeCodes],
    },
    wordsOf(nameList),
  );
  const nameText = `| ${nameList.join(' | ')}`;
  return { text: `${[nameText, ...placeList].join(' | ')} |`, nameLength: [...nameText].length };
}
