// Which airports the user has asked to see.
import { xor } from 'es-toolkit';
import { AIRPORT_TYPE_NAMES, AIRPORT_TYPES, type AirportType } from '../airports/types';
import { type Category, FLIGHT_CATEGORIES } from '../category/rules';
import type { Outlook } from './outlook';

export interface MapFilter {
  types: readonly AirportType[];
  categories: readonly Category[];
  onlyHazards: boolean;
}

export const CATEGORIES: readonly Category[] = [...FLIGHT_CATEGORIES, 'UNKNOWN'];
export const POOR_CATEGORIES: readonly Category[] = ['IFR', 'LIFR'];

export const NO_FILTER: MapFilter = { types: AIRPORT_TYPES, categories: CATEGORIES, onlyHazards: false };

export const categoryName = (category: Category): string => (category === 'UNKNOWN' ? 'No data' : category);

export const filtersWeather = ({ categories, onlyHazards }: MapFilter): boolean =>
  onlyHazards || categories.length < CATEGORIES.length;

export const filtersTypes = ({ types }: MapFilter): boolean => types.length < AIRPORT_TYPES.length;

export const isActive = (filter: MapFilter): boolean => filtersWeather(filter) || filtersTypes(filter);

/** The filter picks some weather out of the rest, and most of it is at the small fields that low zoom leaves out. */
export function huntsWeather({ categories, onlyHazards }: MapFilter): boolean {
  const chosen = FLIGHT_CATEGORIES.filter((category) => categories.includes(category)).length;
  return onlyHazards || (chosen > 0 && chosen < FLIGHT_CATEGORIES.length);
}

export const isOnlyPoor = ({ categories }: MapFilter): boolean =>
  xor(categories, POOR_CATEGORIES).length === 0;

export function matchesWeather(
  { categories, onlyHazards }: MapFilter,
  { verdict, hazards }: Outlook,
): boolean {
  return (!onlyHazards || hazards.length > 0) && categories.includes(verdict.category);
}

/** Adds or removes one choice, keeping the order of `all`. */
export function toggled<Choice>(chosen: readonly Choice[], choice: Choice, all: readonly Choice[]): Choice[] {
  return all.filter((each) => chosen.includes(each) !== (each === choice));
}

/** "IFR/LIFR · Hazards · 2 airport types" */
export function describeFilter({ types, categories, onlyHazards }: MapFilter): string {
  const parts: string[] = [];
  if (categories.length < CATEGORIES.length)
    parts.push(categories.map(categoryName).join('/') || 'No categories');
  if (onlyHazards) parts.push('Hazards');
  if (types.length < AIRPORT_TYPES.length)
    parts.push(types.length === 1 ? AIRPORT_TYPE_NAMES[types[0]!] : `${types.length || 'No'} airport types`);
  return parts.join(' · ');
}
