// Reads one well-formed token, trying only the readers that its first character allows.
import { readPressure, readTemperatures } from './air';
import { readLayer } from './sky';
import { readColourState, readUnused } from './supplementary';
import { readFrom, readProbability, readTime, readWindow } from './timing';
import type { Group, GroupReader } from './types';
import { readKilometres, readMetres, readMiles } from './visibility';
import { readWeather } from './weather';
import { readWind, readWindSector } from './wind';
import { WORDS } from './words';

const DIGITS = '0123456789';

/** Each reader with the characters that its groups can start with, commonest groups first. */
const READERS: [GroupReader, string][] = [
  [readLayer, 'FSBOV/'],
  [readWind, `${DIGITS}VE/`],
  [readTemperatures, `${DIGITS}M-/`],
  [readMetres, `${DIGITS}MP`],
  [readMiles, `${DIGITS}MP`],
  [readTime, DIGITS],
  [readWindow, DIGITS],
  [readPressure, 'QA'],
  [readFrom, 'F'],
  [readProbability, 'P'],
  [readWeather, '-+BDFGHIMPRSTUV'],
  [readWindSector, DIGITS],
  [readKilometres, `${DIGITS}MP`],
  [readColourState, 'BWGYAR'],
  [readUnused, `${DIGITS}-+/AQRTWX`],
];

const READERS_BY_INITIAL: Record<string, GroupReader[]> = {};
for (const [reader, initials] of READERS) {
  for (const initial of initials) (READERS_BY_INITIAL[initial] ??= []).push(reader);
}

export function readGroup(token: string): Group | null {
  const word = WORDS.get(token);
  if (word) return word;
  for (const reader of READERS_BY_INITIAL[token.charAt(0)] ?? []) {
    const group = reader(token);
    if (group) return group;
  }
  return null;
}
