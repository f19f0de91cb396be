// A browser lets one tab hold SQLite's files, so any other waits its turn.
import { type ReactNode, useEffect, useState } from 'react';
import { Ribbon } from './Ribbon';

const LOCK_NAME = 'ceilo';
const untilTabCloses = new Promise<never>(() => {});

export function OneTab({ children }: { children: ReactNode }): ReactNode {
  const [turn, setTurn] = useState<'asking' | 'waiting' | 'ours'>('asking');
  const asking = turn === 'asking';
  useEffect(() => {
    if (turn === 'ours') return;
    void navigator.locks.request(LOCK_NAME, { ifAvailable: asking }, (lock) => {
      setTurn(lock ? 'ours' : 'waiting');
      return lock && untilTabCloses;
    });
  }, [turn, asking]);
  if (turn === 'ours') return children;
  return !asking && <Ribbon text="Ceilo is open in another tab. Close that one to use it here." />;
}
