// The settings row.
import { mapValues } from 'es-toolkit';
import { DEFAULT_SETTINGS, SETTING_CHOICES, type Settings } from '../../settings/settings';
import type { SqlDatabase } from '../sql';

/** A value that is not one of its setting's choices reads as the default, and the others stand. */
export async function readSettings(db: SqlDatabase): Promise<Settings> {
  const [row] = await db.all<Record<string, unknown>>('SELECT * FROM settings');
  return mapValues(SETTING_CHOICES, (choices: readonly unknown[], name) =>
    choices.includes(row?.[name]) ? row?.[name] : DEFAULT_SETTINGS[name],
  ) as Settings;
}

export async function writeSettings(db: SqlDatabase, settings: Settings): Promise<void> {
  const names = Object.keys(SETTING_CHOICES) as (keyof Settings)[];
  await db.run(
    `INSERT OR REPLACE INTO settings (only, ${names.join()}) VALUES (1, ${names.map(() => '?').join()})`,
    names.map((name) => settings[name]),
  );
}
