// Reaches a database in the browser's storage, from a page where the app does not hold its files.
import { expect, type Page } from '@playwright/test';

/** expo-sqlite keeps each database behind a header that starts with its path. */
const HEADER_BYTES = 4096;

/** Resolves to a handle in the page: the database's size, and a writer placed at `fromByte`. */
export async function openDatabaseFile(page: Page, name: string, fromByte = 0) {
  await page.goto('/metadata.json');
  const open = () =>
    page.evaluateHandle(
      async ([name, headerBytes, fromByte]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const handle of folder.values() as AsyncIterable<FileSystemFileHandle>) {
          const file = await handle.getFile();
          if (!(await file.slice(0, headerBytes).text()).includes(`${name}\0`)) continue;
          const writer = await handle.createWritable({ keepExistingData: true });
          await writer.seek(headerBytes + fromByte);
          return { writer, bytes: file.size - headerBytes };
        }
        throw new Error(`There is no ${name}`);
      },
      [name, HEADER_BYTES, fromByte] as const,
    );
  // The app's worker lets go of its files a moment after its page.
  let opened!: Awaited<ReturnType<typeof open>>;
  await expect(async () => (opened = await open())).toPass({ timeout: 15_000 });
  return opened;
}
