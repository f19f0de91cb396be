// The other names that the source's keywords give to airports, regions and countries.
import { compact, uniq } from 'es-toolkit';
import { NAMES_ITS_STATES } from '../../core/airports/place';
import { foldWords } from '../../core/airports/search/fold';

/** What people type for a country, and the source does not list. */
export const COUNTRY_INITIALS: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA' };

/** The lead of a keyword such as "Airports in Bavaria" or "Aéroports de la Suisse". */
const AIRPORTS_OF =
  /^(airports|a[eé]rop\S+|flughäfen|luchthavens|lufthavnene|flyplasser|bandara) ((in|of|the|de|der|di|din|do|du|la|van|i) |d')*/i;

/** Left in, "Parish" would answer a search for Paris. */
const KIND_OF_REGION =
  / \(?(province|region|district|county|department|governorate|municipality|state|oblast|krai|prefecture|parish|voivodeship|division|emirate|län|city(?=\)))\)?$/i;

/** "Paris (Roissy-en-France, Val-d'Oise)" is three names. */
export const partsOf = (name: string): string[] => name.split(/\s*[(),/]\s*/).filter(Boolean);

/** The short forms that people put after a city: US, USA and the ME of "Portland, ME". */
export function placeCodes(country: string, isoRegion: string): string[] {
  const state = NAMES_ITS_STATES.includes(country) && /^..-(\w+)$/.exec(isoRegion)?.[1];
  return compact([country, COUNTRY_INITIALS[country], state]);
}

/** Without the links that some keywords are. */
export function keywordsOf({ keywords }: { keywords: string }): string[] {
  return keywords.split(/\s*[,;]\s*/).filter((word) => word && !/^(https?:|www\.)/.test(word));
}

/** A region's or country's name, and those of its keywords that say more. */
export function placeNames(place: { name: string; keywords: string }): string[] {
  const known = foldWords(place.name);
  const others = keywordsOf(place)
    .map((keyword) => keyword.replace(AIRPORTS_OF, ''))
    .filter((name) => !/airports?\b/i.test(name) && foldWords(name).some((word) => !known.includes(word)));
  return uniq([place.name, ...others].map((name) => name.replace(KIND_OF_REGION, '')));
}
