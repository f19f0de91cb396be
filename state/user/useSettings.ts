// The user's settings, and the formatters that follow them.
import { useMemo } from 'react';
import { DEFAULT_SETTINGS, type Settings } from '../../core/settings/settings';
import { readSettings, writeSettings } from '../../core/storage/user/settings';
import { createFormat, type Format } from '../../core/units/format';
import { type Change, useChangeUserValue, type UserValue, useUserValue } from './userValue';

export const SETTINGS: UserValue<Settings> = {
  name: 'settings',
  read: ({ user }) => readSettings(user),
  write: ({ user }, settings) => writeSettings(user, settings),
};

export const useSettings = (): Settings => useUserValue(SETTINGS).data ?? DEFAULT_SETTINGS;

export const useChangeSettings = (): Change<Settings> => useChangeUserValue(SETTINGS);

export function useFormat(): Format {
  const settings = useSettings();
  return useMemo(() => createFormat(settings), [settings]);
}
