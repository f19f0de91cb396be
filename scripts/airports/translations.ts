// Places that go by one name at home and another abroad, where the source tends to give only one.
// Each applies to every airport in that country whose names or places have the first name.
import { foldWords } from '../../core/airports/search/fold';
import type { Airport } from '../../core/airports/types';

const TRANSLATIONS: Record<string, Record<string, string[]>> = {
  BE: { Antwerp: ['Antwerpen', 'Anvers'], Brussels: ['Bruxelles', 'Brussel'] },
  BG: { Sofia: ['София'] },
  CH: { Geneva: ['Genève', 'Genf'] },
  CV: { 'Cape Verde': ['Cabo Verde'] },
  DE: { Hannover: ['Hanover'] },
  EG: { Cairo: ['القاهرة'] },
  ES: { Andalucía: ['Andalusia'], Mallorca: ['Majorca'], Menorca: ['Minorca'] },
  FI: { Finland: ['Suomi'] },
  GR: { Athens: ['Athina', 'Αθήνα'], Heraklion: ['Iraklio'], Thessaloniki: ['Θεσσαλονίκη'] },
  HR: { Croatia: ['Hrvatska'] },
  IL: { 'Tel Aviv': ['תל אביב'] },
  IT: { Genoa: ['Genova'], Milan: ['Milano'], Naples: ['Napoli'], Rome: ['Roma'] },
  KR: { Busan: ['부산'], Incheon: ['인천'], Seoul: ['서울'] },
  MM: { Myanmar: ['Burma'] },
  MN: { Ulaanbaatar: ['Ulan Bator'] },
  MX: { 'Mexico City': ['Ciudad de México'] },
  NL: { 'The Hague': ['Den Haag'] },
  PL: { Kraków: ['Cracow'], Poland: ['Polska'] },
  RO: { Bucharest: ['București'] },
  RU: { Moscow: ['Moskva', 'Москва'], 'St Petersburg': ['Sankt-Peterburg', 'Санкт-Петербург'] },
  TH: { Bangkok: ['กรุงเทพมหานคร'] },
  UA: { Kyiv: ['Kiev', 'Київ'], Odesa: ['Odessa'] },
};

const spaced = (text: string): string => ` ${foldWords(text).join(' ')} `;

export function translationsOf(
  { name, city, region, country, countryName }: Airport,
  keywords: readonly string[],
): string[] {
  return Object.entries(TRANSLATIONS[country] ?? {}).flatMap(([place, others]) =>
    spaced([name, city, region, countryName, ...keywords].join()).includes(spaced(place)) ? others : [],
  );
}
