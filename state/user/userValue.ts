// A value that the user stores. A change shows once it is saved, so what is on screen survives a restart.
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useCallback } from 'react';
import { type Runtime, useRuntime } from '../runtime';
import { useShowToast } from '../toast';

export interface UserValue<Value> {
  name: string;
  read(runtime: Runtime): Promise<Value>;
  write(runtime: Runtime, value: Value): Promise<void>;
}

/** Resolves to whether the change was saved. */
export type Change<Value> = (edit: (current: Value) => Value) => Promise<boolean>;

export function userValueQuery<Value>(
  { name, read }: UserValue<Value>,
  runtime: Runtime,
): { queryKey: QueryKey; queryFn(): Promise<Value>; gcTime: number } {
  return { queryKey: ['user', name], queryFn: () => read(runtime), gcTime: Infinity };
}

export function useUserValue<Value, Selected = Value>(
  stored: UserValue<Value>,
  select?: (value: Value) => Selected,
): UseQueryResult<Selected> {
  return useQuery({ ...userValueQuery(stored, useRuntime()), select });
}

/** Each edit must start from the result of the one before. */
const edits = new Mutex();

export function useChangeUserValue<Value>(stored: UserValue<Value>): Change<Value> {
  const runtime = useRuntime();
  const showToast = useShowToast();
  return useCallback(
    async (edit) => {
      const { queryClient } = runtime;
      const query = userValueQuery(stored, runtime);
      try {
        await edits.runExclusive(async () => {
          const edited = edit(await queryClient.ensureQueryData(query));
          await stored.write(runtime, edited);
          queryClient.setQueryData(query.queryKey, edited);
        });
        return true;
      } catch {
        showToast({ message: 'Could not save. Check that the device has free storage.' });
        return false;
      }
    },
    [runtime, showToast, stored],
  );
}
