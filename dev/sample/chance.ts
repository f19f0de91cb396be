// Dice that fall the same way for the same key, so that sample data never changes between two looks.
const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MIXER = 0x45d9f3b;

/** From 0 up to, but not including, 1. */
export function chance(key: string): number {
  let hash = FNV_OFFSET;
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  hash = Math.imul(hash ^ (hash >>> 16), MIXER);
  hash = Math.imul(hash ^ (hash >>> 16), MIXER);
  return (hash >>> 0) / 2 ** 32;
}

export const between = (least: number, most: number, key: string): number =>
  least + Math.floor(chance(key) * (most - least + 1));

export const oneOf = <Item>(items: readonly [Item, ...Item[]], key: string): Item =>
  items[between(0, items.length - 1, key)] ?? items[0];
