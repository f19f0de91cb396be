// Reads the FAA's domestic and FDC format: !issuer number location text from-to.
import { type Notice, readValidity } from './notice';
import { NUMBER, type Piece } from './split';
import { runOn } from './titles';

const HEADING = new RegExp(
  String.raw`^!? ?([A-Z\d]{3,4})\s+(${NUMBER})\s+(?:\(${NUMBER}\)\s+)?([A-Z\d]{3,4})\b`,
);
const PERIOD = /\b(\d{10})\s*-\s*(PERM|UFN|\d{10}(?:\s*EST)?)\b/g;

export function readFaa({ text: written, closed }: Piece, nextPlaces: readonly string[]): Notice | null {
  const [heading, issuer = '', serial = '', location = ''] = HEADING.exec(written) ?? [];
  if (!heading) return null;
  const body = written.slice(heading.length);
  // The text may quote other periods. Its own comes last.
  const period = Array.from(body.matchAll(PERIOD)).pop();
  if (!period) return null;
  const [times, from = '', to = ''] = period;
  const validity = readValidity(from, to);
  const rest = body.slice(period.index + times.length).replace(/^[.)](?=\n|$)/, '');
  const text = `${body.slice(0, period.index).trim()}${closed ? rest : runOn(rest, nextPlaces)}`.trim();
  const number = issuer === 'FDC' ? `FDC ${serial}` : serial;
  return validity && text ? { ...validity, number, locations: [location], text, ends: null } : null;
}
