// The NOTAMs that the user pasted for an airport. Replacing and clearing them can be undone.
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Airport } from '../../core/airports/types';
import { notamLocations } from '../../core/notams/locations';
import { type Paste, readPaste, type Refusal } from '../../core/notams/paste';
import { readPastedNotams, writePastedNotams } from '../../core/storage/user/pastedNotams';
import { useRuntime } from '../runtime';
import { useShowToast } from '../toast';
import { useChangeUserValue, type UserValue, useUserValue } from '../user/userValue';

export interface PastedNotams {
  stored: UseQueryResult<Paste | null>;
  replace(text: string): Promise<Refusal | { saved: boolean }>;
  clear(): void;
}

const pasteFor = (icao: string): UserValue<Paste | null> => ({
  name: `pastedNotams ${icao}`,
  read: ({ user }) => readPastedNotams(user, icao),
  write: ({ user }, paste) => writePastedNotams(user, icao, paste),
});

export function usePaste(airport: Airport): PastedNotams {
  const { icao } = airport;
  const { airports, clock } = useRuntime();
  const value = useMemo(() => pasteFor(icao), [icao]);
  const stored = useUserValue(value);
  const change = useChangeUserValue(value);
  const showToast = useShowToast();

  async function save(paste: Paste | null, message: string): Promise<boolean> {
    const earlier = stored.data;
    const saved = await change(() => paste);
    if (saved && earlier)
      showToast({ message, action: { label: 'Undo', onPress: () => void change(() => earlier) } });
    return saved;
  }

  return {
    stored,
    async replace(text) {
      const paste = readPaste(
        text,
        { icao, locations: await notamLocations(airports, airport) },
        clock.now(),
      );
      return 'refused' in paste ? paste : { saved: await save(paste, `Earlier paste for ${icao} replaced`) };
    },
    clear: () => void save(null, `Pasted NOTAMs for ${icao} cleared`),
  };
}
