// The airports opened last, newest first.
import { useQuery } from '@tanstack/react-query';
import { uniq, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import * as v from 'valibot';
import { airportsByStationCode } from '../../core/airports/lookup';
import type { Airport } from '../../core/airports/types';
import { type Runtime, useRuntime } from '../runtime';

const RECENT = 'recentAirports';
const MAX_RECENT = 8;
const NONE: Airport[] = [];

const readCodes = ({ flags }: Runtime): string[] => flags.read(RECENT, v.array(v.string())) ?? [];

function writeCodes({ flags, queryClient }: Runtime, codes: string[]): void {
  flags.write(RECENT, codes);
  void queryClient.invalidateQueries({ queryKey: [RECENT] });
}

/** Puts an airport at the top of the list when its screen opens. */
export function useNoteOpened(icao: string): void {
  const runtime = useRuntime();
  useEffect(
    () => writeCodes(runtime, uniq([icao, ...readCodes(runtime)]).slice(0, MAX_RECENT)),
    [runtime, icao],
  );
}

/** `airports` is undefined until they have been read. */
export function useRecentAirports(): { airports: Airport[] | undefined; clear(): void } {
  const runtime = useRuntime();
  const { data, isError } = useQuery({
    queryKey: [RECENT],
    queryFn: async () => {
      const codes = readCodes(runtime);
      if (!codes.length) return NONE;
      const found = await airportsByStationCode(runtime.airports, codes);
      return uniqBy(
        codes.flatMap((code) => found.get(code) ?? []),
        ({ icao }) => icao,
      );
    },
  });
  return { airports: isError ? NONE : data, clear: () => writeCodes(runtime, []) };
}
