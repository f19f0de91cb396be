// One small flag: its value when the component mounted, and a way to store a new one.
import { useCallback, useState } from 'react';
import type { GenericSchema } from 'valibot';
import { useRuntime } from './runtime';

export function useFlag<Value>(
  name: string,
  schema: GenericSchema<unknown, Value>,
): [atMount: Value | null, store: (value: Value) => void] {
  const { flags } = useRuntime();
  const [atMount] = useState(() => flags.read(name, schema));
  return [atMount, useCallback((value) => flags.write(name, value), [flags, name])];
}
