// Reads the ICAO format: a number, then the items Q) and A) to G).
import { chunk, compact } from 'es-toolkit';
import { type Notice, readValidity } from './notice';
import { NUMBER, type Piece } from './split';
import { withoutTitles } from './titles';

const HEADING = new RegExp(String.raw`^(\()?(${NUMBER})(?:\s*NOTAM([NRC])(?:\s+(${NUMBER}))?)?`, 'i');
const PART = /\bPART\s+\d+\s+OF\s+\d+/;
const LEVEL = String.raw`(?:SFC|GND|UNL|FL ?\d+|\d+ ?(?:FT|M)(?:\s+(?:AGL|AMSL|MSL))?)`;
/** An H) after them shows F) and G) to be entries of a list in the text. */
const LIMITS = new RegExp(String.raw`\sF\)\s*(${LEVEL})\s+G\)\s*(${LEVEL})\)?$(?!\s*H\))`, 'im');

type Items = Partial<Record<string, string>>;

/** The items up to E), which keeps its case and all that follows: its text may hold letters in brackets. */
function readItems(written: string): Items {
  const itemE = /\bE\)/i.exec(written);
  const [, ...parts] = written
    .slice(0, itemE?.index)
    .toUpperCase()
    .split(/\b([A-DQ])\)/);
  const items: Items = { E: itemE ? written.slice(itemE.index + 2) : '' };
  for (const [letter = '', value = ''] of chunk(parts, 2)) {
    if (items.D === undefined) items[letter] = value;
    else items.D += `${letter})${value}`;
  }
  return items;
}

function placesIn(item = ''): string[] {
  return item.replace(PART, '').match(/\b[A-Z\d]{3,4}\b/g) ?? [];
}

/** Where the bracket that was opened before the number closes: at the last spare one that ends a line. */
function closingBracket(text: string): number | undefined {
  let depth = 0;
  let closing;
  for (const { 0: bracket, index } of text.matchAll(/[()]/g)) {
    if (bracket === '(') depth++;
    else if (depth > 0) depth--;
    else if ((text[index + 1] ?? '\n') === '\n') closing = index;
  }
  return closing;
}

/** Item E) and the limits, without what follows the NOTAM. */
function readBody(rest: string, bracketed: boolean, findEnd: (text: string) => string): string[] {
  const limits = LIMITS.exec(rest);
  const end = limits?.index ?? (bracketed ? closingBracket(rest) : undefined);
  const text = (end === undefined ? findEnd(rest) : rest.slice(0, end)).trim().toUpperCase();
  const levels = limits?.slice(1).map((level) => level.replace(/\s+/g, ' ').toUpperCase());
  return levels ? [text, `Limits: ${levels.join(' to ')}`] : [text];
}

/** `nextPlaces` are the locations of the following NOTAM, which a title between the two would name. */
export function readIcao({ text: written, closed }: Piece, nextPlaces: readonly string[]): Notice | null {
  const [, bracket, number, kind, earlier] = HEADING.exec(written.toUpperCase()) ?? [];
  if (!number) return null;
  const items = readItems(written);
  const locations = placesIn(items.A);
  const validity = readValidity(items.B ?? '', items.C ?? '');
  if (!validity || locations.length === 0) return null;

  const [body, limits] = readBody(items.E ?? '', bracket !== undefined, (rest) =>
    closed ? rest : withoutTitles(rest, locations, nextPlaces),
  );
  const cancels = kind === 'C';
  if (cancels ? !earlier : !body) return null;
  const schedule = items.D?.trim();
  return {
    ...validity,
    // A cancellation is over as soon as it is made.
    ...(cancels && { validTo: validity.validFrom, permanent: false, estimatedEnd: false }),
    number,
    locations,
    text: compact([
      cancels && `Cancels ${earlier}`,
      items.A?.match(PART)?.[0],
      schedule && `Schedule: ${schedule}`,
      body,
      limits,
    ]).join('\n'),
    ends: earlier && kind !== 'N' ? { number: earlier, how: cancels ? 'Cancelled' : 'Replaced' } : null,
  };
}
