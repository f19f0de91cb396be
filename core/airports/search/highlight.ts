// Shows why an airport matched: the query's words in its names as they are written, accents and all.
import { compact, difference, maxBy, memoize, sumBy } from 'es-toolkit';
import { shortPlace } from '../place';
import { ABBREVIATIONS, foldCode, foldLetters, foldWords } from './fold';
import { matchesMidWord, type SearchMatch } from './ranking';

export interface TextPart {
  text: string;
  matched: boolean;
}

export interface Highlighter {
  name(text: string): TextPart[];
  code(text: string): TextPart[];
  /** The other code, other name or region that matched, when the row's own texts leave the match unexplained. */
  hiddenMatch(match: SearchMatch): string | undefined;
}

/** Where a word lies in a folded text. */
interface Span {
  word: string;
  from: number;
  to: number;
  startsWord: boolean;
}

const foldCharacter = memoize(foldLetters);
const foldEach = (text: string): string[] => [...text].map((character) => foldCharacter(character));

/** Matches the start of a word, its long or short form, or whole words typed without their spaces. */
function startPattern(word: string): RegExp {
  const forms = [...ABBREVIATIONS].find((pair) => pair.includes(word)) ?? [];
  // A folded word holds nothing that a pattern would read as syntax.
  return new RegExp(` (${word}|(?:${[[...word].join(' *'), ...forms].join('|')})(?= ))`);
}

function toParts(text: string, spans: readonly Pick<Span, 'from' | 'to'>[]): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const character of text) {
    const letters = foldCharacter(character);
    const end = offset + letters.length;
    // An accent or apostrophe folds to nothing, and goes with the letter before it.
    const inside = spans.some(({ from, to }) => end > from && Math.min(offset, end - 1) < to);
    const joinsTwo =
      letters === ' ' && spans.some(({ to }) => to === offset) && spans.some(({ from }) => from === end);
    const matched = inside || joinsTwo;
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += character;
    else parts.push({ text: character, matched });
    offset = end;
  }
  return parts;
}

export function highlighter(query: string): Highlighter {
  const words = foldWords(query);
  const typedCode = foldCode(query);
  const patterns = words.map((word) => ({ word, start: startPattern(word) }));

  function spansIn(text: string): Span[] {
    const folded = foldEach(text).join('');
    return patterns.flatMap(({ word, start }): Span | [] => {
      const match = start.exec(` ${folded} `);
      if (match) return { word, from: match.index, to: match.index + match[1]!.length, startsWord: true };
      const from = matchesMidWord(word, words) ? folded.indexOf(word) : -1;
      return from < 0 ? [] : { word, from, to: from + word.length, startsWord: false };
    });
  }

  function matchedLength(code: string): number {
    if (words.includes(code.toLowerCase())) return code.length;
    return code.startsWith(typedCode) ? typedCode.length : 0;
  }

  function hiddenMatch({ airport, otherNames }: SearchMatch): string | undefined {
    const codes = compact([airport.icao, airport.iata]);
    if (codes.some((code) => code.startsWith(typedCode))) return undefined;
    if (otherNames.includes(typedCode)) return typedCode;

    const shown = spansIn(`${airport.name} ${shortPlace(airport)}`).map(({ word }) => word);
    const unexplained = difference(words, [...shown, ...codes.map((code) => code.toLowerCase())]);
    if (!unexplained.length) return undefined;
    const worth = (name: string): number =>
      sumBy(spansIn(name), ({ word, startsWord }) =>
        unexplained.includes(word) ? 2 + Number(startsWord) : 0,
      );
    return maxBy(compact([airport.city, airport.region, ...otherNames]).filter(worth), worth);
  }

  return {
    name: (text) => toParts(text, spansIn(text)),
    code: (text) => toParts(text, [{ from: 0, to: matchedLength(text) }]),
    hiddenMatch,
  };
}
