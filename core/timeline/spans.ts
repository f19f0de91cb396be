// Stretches of time over which something holds.
import { isEqual } from 'es-toolkit';

/** Includes its start but not its end. */
export interface Interval {
  from: number;
  to: number;
}

export interface Span<Value> extends Interval {
  value: Value;
}

/** What `pick` finds in spans that run earliest first. Equal neighbours are joined, and a null leaves a gap. */
export function spansOf<Source, Value>(
  spans: readonly Span<Source>[],
  pick: (source: Source) => Value | null,
): Span<Value>[] {
  const joined: Span<Value>[] = [];
  for (const { from, to, value: source } of spans) {
    const value = pick(source);
    if (value === null) continue;
    const last = joined.at(-1);
    if (last?.to === from && isEqual(last.value, value)) last.to = to;
    else joined.push({ from, to, value });
  }
  return joined;
}
