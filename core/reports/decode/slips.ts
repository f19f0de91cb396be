// Mends the slips that stations make in a token: a wrong letter, a lost unit, a missing or stray space.
import { readGroup } from './groups/readGroup';
import type { Group } from './groups/types';

/** Longer than any two groups run together. */
const LONGEST_MENDED = 24;

/** The word itself, or with one character wrong, missing, added or swapped with the next. */
function nearly(word: string): string {
  const forms = [...word].flatMap((letter, index) => {
    const before = word.slice(0, index);
    const after = word.slice(index + 1);
    return [
      `${before}[A-Z0]??${after}`,
      `${before}${letter}[A-Z]${after}`,
      `${before}${after.charAt(0)}${letter}${after.slice(1)}`,
    ];
  });
  return `(?:[A-Z]??${word}|${forms.join('|')})`;
}

type Respelling = [slip: RegExp, correction: string];

const misspelt = (words: string[], followedBy: string): Respelling[] =>
  words.map((word) => [new RegExp(`^${nearly(word)}(?=${followedBy})`), word]);

/** The first that makes the token readable is taken. */
const RESPELLINGS: Respelling[] = [
  [/O(?=O?\d)|(?<=\dO?)O/g, '0'],
  ...misspelt(['TEMPO', 'BECMG', 'CAVOK', 'NOSIG'], '$'),
  ...misspelt(['PROB'], '[34]0$'),
  // The greater cover is tried first.
  ...misspelt(['OVC', 'BKN', 'SCT', 'FEW'], '\\d{3}(?:CB|TCU)?$'),
  // Cloud types: FEW025TCU/CB, FEW025B, FEW060TC.
  [/TCU\/CB$|CB\/TCU$/, 'CB'],
  [/^((?:FEW|SCT|BKN|OVC)\d{3})(?:[A-Z]|\/{1,2})$/, '$1'],
  [/(\d{3})TC$/, '$1TCU'],
  // Winds: 330/03KT, 34008G16K, 28007PS, 15012G21, 1501221KT, VEB02KT, CALM.
  [/^(\d{3})\/(\d\d(?:G\d\d)?KT)$/, '$1$2'],
  [/^(\w{3}\d\d(?:G\d\d)?)(?:KT[A-Z]|K|T|TK)$/, '$1KT'],
  [/^(\w{3}\d\d(?:G\d\d)?)(?:MP|MS|PS)$/, '$1MPS'],
  [/KT(G\d\dKT)$/, '$1'],
  [/^(?:[0-3]\d0|VRB)(?!00)\d\d(?:G\d\d)?$/, '$&KT'],
  [/^([0-3]\d0\d\d)([1-9]\dKT)$/, '$1G$2'],
  ...misspelt(['VRB'], '\\d\\d(?:G\\d\\d)?(?:KT|MPS)$'),
  [/^(?:CALM(?:KT)?|0{3,4}KT|00000)$/, '00000KT'],
  // A temperature stands without its garbled dew point.
  [/^(M?\d\d\/)(?:M?\d|\d{3}|[A-Z])$/, '$1'],
  // Visibility with a digit too many or too few or as a choice of two, and a window without its slash.
  [/^99999$/, '9999'],
  [/^9999\/(?=\d{4}$)/, ''],
  [/^\d[05]0$/, '0$&'],
  [/^(\d{4})-?(\d{4})$/, '$1/$2'],
  // Intensity in the words of local reports.
  [/^FBL/, '-'],
  [/^MOD/, ''],
  [/^HVY/, '+'],
];

/** What can be kept of a group that is past mending: a layer, a gust, a thunderstorm, a change. */
const REMNANTS: Respelling[] = [
  [/^(FEW|SCT|BKN|OVC|VV).*?(CB|TCU)?$/, '$1///$2'],
  // SLP118 and QFE747 are pressures that have strayed from the remarks.
  [/^(?!SLP|Q)[A-Z]{3}(?=[0-2]\d\d(?:CB|TCU)?$)/, '///'],
  [/^.*(\d\dG\d\d(?:KT|MPS))$/, '///$1'],
  [/^.*?([-+]?TS(?:RA|SN|G[RS])+)$/, '$1'],
  [/^FM(?:\d.*)?$/, 'BECMG'],
  [/^(BECMG|TEMPO)\d.*/, '$1'],
];

function respell(token: string, respellings: Respelling[]): Group[] | null {
  for (const [slip, correction] of respellings) {
    const corrected = token.replace(slip, correction);
    const group = corrected === token ? null : readGroup(corrected);
    if (group) return [group];
  }
  return null;
}

/** Short words and stray slashes would be found inside almost anything. */
const isTelling = (group: Group | null): group is Group =>
  group !== null && group.kind !== 'unused' && group.kind !== 'prose';

/** One group with a stray space in it: FM 230600, SCT 042, FEW020 CB. */
export function rejoin(first: string | undefined, second: string | undefined): Group | null {
  // Two plain numbers, such as forecast temperatures, make a visibility only if it is a round one.
  if (!first || !second || /^\d\d(?!00|99)\d\d$/.test(first + second)) return null;
  const group = readGroup(first + second);
  return isTelling(group) ? group : null;
}

/** Two groups without the space between them: BECMG0112/0114, 7000-RA, 13/11Q0997. */
function separate(token: string): Group[] | null {
  for (let cut = token.length - 2; cut >= 2; cut--) {
    const first = readGroup(token.slice(0, cut));
    if (!isTelling(first)) continue;
    const second = readGroup(token.slice(cut));
    if (isTelling(second)) return [first, second];
  }
  return null;
}

/** Weather offered as alternatives, or a group amid punctuation: -RA/HZ, +TSRA(SHRA), ?BECMG. */
function unpunctuate(token: string): Group[] | null {
  const parts = token.split(/\d/.test(token) ? /^[?.,]+|[?.,]+$/ : /[/()?.,]/).filter(Boolean);
  const groups = parts.map(readGroup);
  return groups.length > 0 && groups.every(isTelling) ? groups : null;
}

/** The groups that an unreadable token was meant to be, or null if that is not plain. */
export function mend(token: string): Group[] | null {
  if (token.length > LONGEST_MENDED) return null;
  return respell(token, RESPELLINGS) ?? separate(token) ?? unpunctuate(token) ?? respell(token, REMNANTS);
}
