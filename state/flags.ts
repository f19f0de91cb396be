// Small conveniences, such as the last-opened tab. Losing one costs nothing, so a failed read or write is let go.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import * as v from 'valibot';

export interface Flags {
  /** Null when the flag is unset or does not fit the schema. */
  read<Value>(name: string, schema: v.GenericSchema<unknown, Value>): Value | null;
  write(name: string, value: unknown): void;
}

export async function loadFlags(): Promise<Flags> {
  const stored = AsyncStorage.getAllKeys().then((names) => AsyncStorage.multiGet(names));
  const texts = new Map(await stored.catch(() => []));
  return {
    read(name, schema) {
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), texts.get(name));
      return result.success ? result.output : null;
    },
    write(name, value) {
      const text = JSON.stringify(value);
      texts.set(name, text);
      AsyncStorage.setItem(name, text).catch(noop);
    },
  };
}
