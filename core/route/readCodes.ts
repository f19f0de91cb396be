// Reads a route's airport codes as people type them.
const MIN_CODES = 2;
export const MAX_CODES = 10;
export const MAX_ROUTE_CHARACTERS = 200;

/** What is wrong with a route, in words for the user. */
export interface Refusal {
  problem: string;
}

export const TOO_FEW: Refusal = {
  problem: 'A route needs at least two different airports, such as KPAO KTRK.',
};

const INVISIBLE = /[\u00AD\u200C-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** White space, ASCII and typographic punctuation, and arrows. */
const SEPARATORS =
  /[\s!-/:-@[-`{-~\u00AB\u00B7\u00BB\u200B\u2010-\u203A\u2190-\u21FF\u2212\u2708\u2794-\u27BF\u27F6\u3001\u3002\uFE0F]+/;
const JOINING_WORDS = ['DCT', 'DIRECT', 'TO', 'VIA'];

export function readCodes(text: string): string[] | Refusal {
  if (text.length > MAX_ROUTE_CHARACTERS)
    return { problem: `A route can be ${MAX_ROUTE_CHARACTERS} characters long at most.` };
  const words = text.normalize('NFKC').replace(INVISIBLE, '').toUpperCase().split(SEPARATORS).filter(Boolean);
  // DCT and VIA are airports too, and mean those at either end.
  const codes = words.filter(
    (word, index) => index === 0 || index === words.length - 1 || !JOINING_WORDS.includes(word),
  );
  if (codes.length > MAX_CODES)
    return { problem: `A route can have ${MAX_CODES} airports at most. This one has ${codes.length}.` };
  return codes.length < MIN_CODES ? TOO_FEW : codes;
}
