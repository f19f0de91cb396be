// Pieces of SQL that carry their own parameters, for queries whose shape follows the number of words typed.
import type { SqlValue } from '../../storage/sql';

export class Fragment {
  constructor(
    readonly text: string,
    readonly params: readonly SqlValue[] = [],
  ) {}
}

/** Splices in other fragments, and binds every other value as a parameter. */
export function sql(texts: TemplateStringsArray, ...values: (Fragment | SqlValue)[]): Fragment {
  const parts = values.map((value) => (value instanceof Fragment ? value : new Fragment('?', [value])));
  return new Fragment(
    texts.map((text, index) => text + (parts[index]?.text ?? '')).join(''),
    parts.flatMap((part) => part.params),
  );
}

export function joinSql(parts: readonly Fragment[], operator: 'AND' | '+'): Fragment {
  return new Fragment(
    `(${parts.map((part) => `(${part.text})`).join(` ${operator} `)})`,
    parts.flatMap((part) => part.params),
  );
}
