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
  [readUnused, `${DIGITS}-+/AGQRTWX`],
];

const READERS_BY_INITIAL: Record<string, GroupReader[]> = {};
for (const [reader, initials] of READERS) {
  for (const initial of initials) (READERS_BY_INITIAL[initial] ??= []).push(reader);
}

function readAfresh(token: string): Group | null {
  for (const reader of READERS_BY_INITIAL[token.charAt(0)] ?? []) {
    const group = reader(token);
    if (group) return group;
  }
  return null;
}

/** The world's reports share a few thousand tokens, so most are read once. No caller may change a group. */
const MOST_REMEMBERED = 10_000;
let remembered = new Map(WORDS);

export function readGroup(token: string): Group | null {
  const known = remembered.get(token);
  if (known) return known;
  const group = readAfresh(token);
  if (remembered.size >= MOST_REMEMBERED) remembered = new Map(WORDS);
  if (group) remembered.set(token, group);
  return group;
}
