// Reads a number as people type it: 1,500 or 1.500 for a whole one, and 1,5, 1 1/2 or ½ for a fractional one.
export type Reading = { value: number } | { fault: string };

const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
/** What East Asian keyboards write for ASCII's digits and punctuation. */
const FULL_WIDTH = /[！-～]/g;
/** The number pads of Arabic and Persian phones write these. Each set starts at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const EASTERN_DECIMAL_MARK = '\u066B';

/** In lower case and ASCII, with single spaces. Normalising the whole text would turn 1² into 12. */
export function plainText(typed: string): string {
  return typed
    .replace(VULGAR_FRACTIONS, (fraction) => ` ${fraction.normalize('NFKC')} `)
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(EASTERN_DECIMAL_MARK, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .trim()
    .toLowerCase();
}

const WHOLE = /^(?:\d+|[1-9]\d{0,2}([,. '’])\d{3}(?:\1\d{3})*)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+) ?[ -] ?)?(\d+)\/(\d+)$/;

/** Takes plain text. Null when it is no number at all. */
export function readWhole(text: string): Reading | null {
  if (WHOLE.test(text)) return { value: Number(text.replace(/\D/g, '')) };
  return DECIMAL.test(text) || FRACTION.test(text) ? { fault: 'must be a whole number' } : null;
}

/** Takes plain text. Null when it is no number at all. */
export function readFractional(text: string): Reading | null {
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  const [, whole, over, under] = FRACTION.exec(text) ?? [];
  if (!over || !under) return null;
  if (Number(over) < Number(under)) return { value: Number(whole ?? 0) + Number(over) / Number(under) };
  const lastDigit = Number(over.slice(-1));
  const mayLackSpace = !whole && over.length > 1 && lastDigit > 0 && lastDigit < Number(under);
  if (!mayLackSpace) return null;
  const mixed = `${over.slice(0, -1)} ${lastDigit}/${under}`;
  return { fault: `${text} could mean ${mixed} or ${over} ÷ ${under}. Add the space, or use a decimal` };
}
