// Cuts a bulletin wherever a NOTAM starts, even a broken one, so that none runs on into the one before.
import { trimEnd } from 'es-toolkit';

/** A1234/27, or the FAA's 01/234 and 7/1234. */
export const NUMBER = String.raw`(?:[A-Z]\d{1,4}/\d\d(?:\d\d)?|\d{1,2}/\d{3,4})`;

// Every gap that could be searched more than once is bounded, which keeps the time linear.
const ITEM_Q = String.raw`Q\)\s*[A-Z]{4} ?/`;
const ITEMS_A_B = String.raw`A\)[^()]{3,200}B\)\s*\d{10}`;
const ITEMS = String.raw`(?:${ITEM_Q}(?:[^()]{0,100}${ITEMS_A_B})?|${ITEMS_A_B})`;
const KIND = String.raw`\s*NOTAM[NRC](?:\s+${NUMBER})?`;

const START = new RegExp(
  [
    String.raw`(?:^ *)?\(?\b${NUMBER}(?:${KIND})?\s+${ITEMS}`,
    String.raw`! ?[A-Z\d]{3,4}\s+${NUMBER}`,
    // What follows cannot be read: a heading without items, items without a heading, and the FAA's report style.
    String.raw`^ *\(?${NUMBER}${KIND}(?=$| +[A-GQ]\))`,
    String.raw`\b${ITEMS}`,
    String.raw`^ *${NUMBER}(?: \(${NUMBER}\))? - (?=[^]{0,600}?\d\d:\d\d\s\d{4}\sUNTIL)`,
    String.raw`^ *![A-Z\d]{3,4}\b`,
    // A selection that missed the exclamation mark.
    String.raw`^ *(?:FDC ${NUMBER} [A-Z\d]{3,4} (?:IAP|SID|STAR|ODP)|([A-Z\d]{3,4}) ${NUMBER} \1)\b`,
  ].join('|'),
  'gm',
);

const FOOTER = /\bCREATED:\s*\d{1,2}\s[A-Z]{3}\s\d{4}\s\d\d:\d\d/;

function tidy(bulletin: string): string {
  return bulletin
    .toUpperCase()
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .split(/\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/[^\S ]|[\0-\x1F]/g, ' ').trimEnd())
    .join('\n');
}

export interface Piece {
  text: string;
  /** A footer showed where the NOTAM ends. Otherwise the bulletin's titles may follow it in `text`. */
  closed: boolean;
}

export function splitBulletin(bulletin: string): Piece[] {
  const whole = tidy(bulletin);
  const starts = Array.from(whole.matchAll(START), ({ index }) => index);
  return starts.map((start, position) => {
    const text = whole.slice(start, starts[position + 1]).trimStart();
    const footer = FOOTER.exec(text);
    return { text: trimEnd(text.slice(0, footer?.index), ' '), closed: footer !== null };
  });
}
