// Reduces names and queries to the same plain words. The builder folds the data with these very functions.
import { deburr } from 'es-toolkit';

const APOSTROPHES_AND_INVISIBLES = /['`´‘’‛′ʹʻʼʽʾʿ\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Spaces and punctuation, except % and _, which stay text so that they never seem to act as wildcards. */
const SEPARATORS = /[^a-z0-9%_\u00c0-\uffff]|[\u2010-\u205e\u2212\u3001-\u3003\u3008-\u3011・،]/g;
const DOT_BETWEEN_INITIALS = /\b([a-z])\.(?=[a-z](?:[.\s]|$))/gi;

export const ABBREVIATIONS: ReadonlyMap<string, string> = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['intl', 'international'],
  ['rgnl', 'regional'],
]);

/** Lower case without accents or apostrophes, and a space for each mark that parts words. */
export function foldLetters(text: string): string {
  return deburr(text.replace(APOSTROPHES_AND_INVISIBLES, '').normalize('NFKD').toLowerCase())
    .replace(/ς/g, 'σ')
    .replace(/ə/g, 'a')
    .replace(SEPARATORS, ' ');
}

/** Abbreviations are written out, except in the last word, which may be unfinished: "london st". */
export function foldWords(text: string): string[] {
  return foldLetters(text.replace(DOT_BETWEEN_INITIALS, '$1'))
    .split(' ')
    .filter(Boolean)
    .map((word, index, words) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word);
}

export const foldCode = (text: string): string => foldLetters(text).replace(/ /g, '').toUpperCase();
