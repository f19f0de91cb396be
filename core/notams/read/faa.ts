// Reads the FAA's domestic and FDC format: !issuer number location text from-to.
import { type Notice, readValidity } from './notice';
import { NUMBER, type Piece } from './split';

const HEADING = new RegExp(
  String.raw`^!? ?([A-Z\d]{3,4})\s+(${NUMBER})\s+(?:\(${NUMBER}\)\s+)?([A-Z\d]{3,4})\b`,
  'i',
);
const PERIOD = /\b(\d{10})\s*-\s*(PERM|UFN|\d{10}(?:\s*EST)?)\b/gi;

/** A period that ends its line ends the NOTAM, and titles follow. Otherwise the text runs on to a blank line. */
function textAfterPeriod(rest: string): string {
  return /^[.)]?\n/.test(rest) ? '' : (rest.split('\n\n', 1)[0] ?? '');
}

export function readFaa({ text: written, closed }: Piece): Notice | null {
  const [heading, issuer = '', serial = '', location = ''] = HEADING.exec(written.toUpperCase()) ?? [];
  if (!heading) return null;
  const body = written.slice(heading.length).toUpperCase();
  // The text may quote other periods. Its own comes last.
  const period = Array.from(body.matchAll(PERIOD)).pop();
  if (!period) return null;
  const [times, from = '', to = ''] = period;
  const validity = readValidity(from, to);
  const rest = body.slice(period.index + times.length);
  const text = `${body.slice(0, period.index).trim()}${closed ? rest : textAfterPeriod(rest)}`.trim();
  const number = issuer === 'FDC' ? `FDC ${serial}` : serial;
  return validity && text ? { ...validity, number, locations: [location], text, ends: null } : null;
}
