// A value that the user stores. A change shows at once; if it cannot be saved, it is taken back and the user is told.
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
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

export function useChangeUserValue<Value>(stored: UserValue<Value>): Change<Value> {
  const runtime = useRuntime();
  const showToast = useShowToast();
  return useCallback(
    async (edit) => {
      const { queryClient } = runtime;
      const query = userValueQuery(stored, runtime);
      try {
        await queryClient.ensureQueryData(query);
        const edited = queryClient.setQueryData<Value>(query.queryKey, (current) => edit(current as Value));
        await stored.write(runtime, edited as Value);
        return true;
      } catch {
        showToast({ message: 'Could not save. Check that the device has free storage.' });
        await queryClient.invalidateQueries({ queryKey: query.queryKey, refetchType: 'all' });
        return false;
      }
    },
    [runtime, showToast, stored],
  );
}
