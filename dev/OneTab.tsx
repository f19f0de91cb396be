// A browser lets one tab hold SQLite's files, so any other waits its turn.
import { delay } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { Ribbon } from './Ribbon';

const LOCK_NAME = 'ceilo';
const RECHECK_MS = 100;
const untilTabCloses = new Promise<never>(() => {});

async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** A page that was left in the middle of a write has a worker that holds on to the files a little longer. */
async function untilFree(entry: FileSystemHandle): Promise<void> {
  if (entry instanceof FileSystemDirectoryHandle)
    for await (const child of entry.values()) await untilFree(child);
  while (entry instanceof FileSystemFileHandle && (await isHeld(entry))) await delay(RECHECK_MS);
}

export function OneTab({ children }: { children: ReactNode }): ReactNode {
  const [turn, setTurn] = useState<'asking' | 'waiting' | 'ours'>('asking');
  const asking = turn === 'asking';
  useEffect(() => {
    if (turn === 'ours') return;
    void navigator.locks.request(LOCK_NAME, { ifAvailable: asking }, async (lock) => {
      if (lock) await untilFree(await navigator.storage.getDirectory());
      setTurn(lock ? 'ours' : 'waiting');
      return lock && untilTabCloses;
    });
  }, [turn, asking]);
  if (turn === 'ours') return children;
  return !asking && <Ribbon text="Ceilo is open in another tab. Close that one to use it here." />;
}
