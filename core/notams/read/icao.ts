// Reads the ICAO format: a number, then the items Q) and A) to G).
import { compact, difference } from 'es-toolkit';
import { type Notice, readValidity } from './notice';
import { NUMBER, type Piece } from './split';
import { runOn, withoutTitles } from './titles';

const HEADING = new RegExp(String.raw`^(\()?(${NUMBER})(?:\s*NOTAM([NRC])(?:\s+(${NUMBER}))?)?`);
const PART = /\bPART\s+\d+\s+OF\s+\d+/;
const LEVEL = String.raw`(?:SFC|GND|UNL|FL ?\d+|\d+ ?(?:FT|M)(?:\s+(?:AGL|AMSL|MSL))?)`;
/** An H) after them shows F) and G) to be entries of a list in the text. */
const LIMITS = new RegExp(String.raw`\sF\)\s*(${LEVEL})\s+G\)\s*(${LEVEL})\)?$(?!\s*H\))`, 'm');

function cutAt(text: string, mark: RegExp): [before: string, after: string] {
  const found = mark.exec(text);
  return found ? [text.slice(0, found.index), text.slice(found.index + found[0].length)] : [text, ''];
}

/** From the last item back, since D) and E) may hold letters in brackets. E) keeps all that follows. */
function readItems(written: string): Record<'A' | 'B' | 'C' | 'D' | 'E', string> {
  const [upToD, E] = cutAt(written, /\bE\)/);
  const [upToC, D] = cutAt(upToD, /\bD\)/);
  const [upToB, C] = cutAt(upToC, /\bC\)/);
  const [upToA, B] = cutAt(upToB, /\bB\)/);
  return { A: cutAt(upToA, /\bA\)/)[1], B, C, D, E };
}

function placesIn(item: string): string[] {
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
function readBody({ text, closed }: Piece, bracketed: boolean, newPlaces: readonly string[]): string[] {
  const textFrom = (index: number): string =>
    (closed ? text.slice(index) : runOn(text.slice(index), newPlaces)).trim();
  const limits = LIMITS.exec(text);
  if (limits) {
    const levels = limits.slice(1).join(' to ').replace(/\s+/g, ' ');
    return [
      text.slice(0, limits.index).trim(),
      `Limits: ${levels}`,
      textFrom(limits.index + limits[0].length),
    ];
  }
  const bracket = bracketed ? closingBracket(text) : undefined;
  if (bracket !== undefined && textFrom(bracket + 1) === '') return [text.slice(0, bracket).trim()];
  return [closed ? text.trim() : withoutTitles(text, newPlaces)];
}

/** `nextPlaces` are the locations of the following NOTAM, which a title between the two would name. */
export function readIcao({ text: written, closed }: Piece, nextPlaces: readonly string[]): Notice | null {
  const [, bracket, number, kind, earlier] = HEADING.exec(written) ?? [];
  if (!number) return null;
  const items = readItems(written);
  const locations = placesIn(items.A);
  const validity = readValidity(items.B, items.C);
  if (!validity || locations.length === 0) return null;

  const newPlaces = difference(nextPlaces, locations);
  const [body, ...afterBody] = readBody({ text: items.E, closed }, bracket !== undefined, newPlaces);
  const cancels = kind === 'C';
  if (cancels ? !earlier : !body) return null;
  const schedule = items.D.trim();
  return {
    ...validity,
    // A cancellation is over as soon as it is made.
    ...(cancels && { validTo: validity.validFrom, permanent: false, estimatedEnd: false }),
    number,
    locations,
    text: compact([
      cancels && `Cancels ${earlier}`,
      items.A.match(PART)?.[0],
      schedule && `Schedule: ${schedule}`,
      body,
      ...afterBody,
    ]).join('\n'),
    ends: earlier && kind !== 'N' ? { number: earlier, how: cancels ? 'Cancelled' : 'Replaced' } : null,
  };
}
