// A Bloom filter of the pairs of letters in some words. A row can hold a query's words only if its signature
// has all of the query's bits, and SQLite tests three integers several times as fast as it scans a text.
type Signature = [number, number, number];

const BITS_PER_PART = 31;
/** Knuth's multiplier, which spreads neighbouring values well apart. */
const GOLDEN_RATIO = 0x9e3779b1;

export function signatureOf(words: readonly string[]): Signature {
  const signature: Signature = [0, 0, 0];
  for (const word of words) {
    for (let index = 1; index < word.length; index++) {
      const pair = (word.charCodeAt(index - 1) << 16) | word.charCodeAt(index);
      const hash = Math.imul(pair, GOLDEN_RATIO) >>> 16;
      signature[hash % signature.length]! |= 1 << (hash % BITS_PER_PART);
    }
  }
  return signature;
}
