// Reads the FAA's domestic and FDC format: !issuer number location text from-to.
import { type Notice, readValidity } from './notice';
import { NUMBER } from './split';

const HEADING = new RegExp(
  String.raw`^!? ?([A-Z\d]{3,4})\s+(${NUMBER})\s+(?:\(${NUMBER}\)\s+)?([A-Z\d]{3,4})\b`,
  'i',
);
const PERIOD = /\b(\d{10})\s*-\s*(PERM|UFN|\d{10}(?:\s*EST)?)\b/gi;

export function readFaa(written: string): Notice | null {
  const [heading, issuer = '', serial = '', location = ''] = HEADING.exec(written.toUpperCase()) ?? [];
  if (!heading) return null;
  const body = written.slice(heading.length).toUpperCase();
  // The text may quote other periods. Its own comes last, and its line ends the NOTAM.
  const period = Array.from(body.matchAll(PERIOD)).pop();
  if (!period) return null;
  const [times, from = '', to = ''] = period;
  const validity = readValidity(from, to);
  const [restOfLine] = body.slice(period.index + times.length).split('\n', 1);
  const text = `${body.slice(0, period.index).trim()}${restOfLine}`;
  const number = issuer === 'FDC' ? `FDC ${serial}` : serial;
  return validity && text ? { ...validity, number, locations: [location], text, ends: null } : null;
}
