// How the system starts the app: from its icon, from a link, and again within a process that lives on.
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDisk } from '../support/disk';
import { mountApp, openApp } from '../support/openApp';
import { expectIn, expectText, star } from '../support/user';

/** iOS tells of the link at once, and Android only after the router has started. */
async function launchAfterSettings(link: string | null) {
  await AsyncStorage.setItem('lastTab', '"/settings"');
  jest.spyOn(jest.requireMock<any>('expo-linking'), 'getLinkingURL').mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  await openApp(null);
}

test('a launch from the icon returns to the last tab', async () => {
  await launchAfterSettings(null);
  await expectText('Category Editor');
});

test('a launch from a link opens its screen, and not the last tab', async () => {
  await launchAfterSettings('ceilo://airport/KSFO');
  await expectIn('detail-category', 'IFR');
});

test('mounted a second time, the app opens no file again', async () => {
  const disk = createDisk();
  const services = await openApp('/search', { databases: disk.databases });
  await star('KSFO');
  await expectIn('airport-KSFO', /IFR/);
  const before = disk.opened.length;

  await screen.unmountAsync();
  await mountApp('/', services);
  await expectIn('airport-KSFO', /IFR.*800/);
  expect(disk.opened).toHaveLength(before);
});
