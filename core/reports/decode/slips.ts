// Mends the slips that stations make in a token: a wrong letter, a lost unit, a missing space.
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
  [/O(?=\d)|(?<=\d)O/g, '0'],
  ...misspelt(['TEMPO', 'BECMG', 'CAVOK', 'NOSIG'], '$'),
  ...misspelt(['PROB'], '[34]0$'),
  // The greater cover is tried first.
  ...misspelt(['OVC', 'BKN', 'SCT', 'FEW'], '\\d{3}(?:CB|TCU)?$'),
  [/TCU\/CB$|CB\/TCU$/, 'CB'],
  [/^((?:FEW|SCT|BKN|OVC)\d{3})(?:[A-Z]|\/{1,2})$/, '$1'],
  [/(\d{3})TC$/, '$1TCU'],
  [/^(\d{3})\/(\d\d(?:G\d\d)?KT)$/, '$1$2'],
  [/^(\w{3}\d\d(?:G\d\d)?)(?:KT[A-Z]|K|T|TK)$/, '$1KT'],
  [/^(\w{3}\d\d(?:G\d\d)?)(?:MP|MS|PS)$/, '$1MPS'],
  [/^[0-3]\d0(?!00)\d\d(?:G\d\d)?$/, '$&KT'],
  ...misspelt(['VRB'], '\\d\\d(?:G\\d\\d)?(?:KT|MPS)$'),
  [/^(?:CALM(?:KT)?|0{3,4}KT|00000)$/, '00000KT'],
  [/^(M?\d\d\/)(?:M?\d|\d{3}|[A-Z])$/, '$1'],
  [/^\d[05]0$/, '0$&'],
  [/^(\d{4})-?(\d{4})$/, '$1/$2'],
];

/** What can be kept of a group that is past mending: a layer without its height, a gust without its direction. */
const REMNANTS: Respelling[] = [
  [/^(FEW|SCT|BKN|OVC|VV).*?(CB|TCU)?$/, '$1///$2'],
  [/^.*(\d\dG\d\d(?:KT|MPS))$/, '///$1'],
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
