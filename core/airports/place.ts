// Where an airport is, in few words.
import { compact, uniq } from 'es-toolkit';
import type { Airport } from './types';

/** Countries where a town is named with its state, since so many share a name. */
export const NAMES_ITS_STATES = ['AU', 'BR', 'CA', 'US'];

/** "Paris, France", or "Paris, Texas, United States". */
export function shortPlace({ city, region, country, countryName }: Airport): string {
  const state = NAMES_ITS_STATES.includes(country) && region;
  return uniq(compact([city?.replace(/\s*[(,].*/, ''), state, countryName])).join(', ');
}
