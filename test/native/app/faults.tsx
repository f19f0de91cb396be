// A screen that throws and a disk without room: the app says so, loses nothing and recovers.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { userFileName } from '../../../core/storage/user/userStore';
import type { MapProps } from '../../../state/services';
import { ListMap } from '../../stand-ins/ListMap';
import { createDisk } from '../support/disk';
import { openApp } from '../support/openApp';
import { expectIn, expectText, pick, press, pressId, star, type } from '../support/user';

const NOT_SAVED = 'Could not save. Check that the device has free storage.';

test('an error in one screen leaves the others usable, and "Try again" brings it back', async () => {
  let broken = true;
  function MapView(props: MapProps) {
    if (broken) throw new Error('The map broke');
    return <ListMap {...props} />;
  }
  const logged = jest.mocked(console.error).mockImplementationOnce(() => {});
  await openApp('/map', { MapView });
  await expectText('This screen ran into a problem');
  expect(logged.mock.calls).toEqual([expect.arrayContaining([new Error('The map broke')])]);
  logged.mockClear();

  await press('tab', 'Search');
  await type('search-field', 'ksfo');
  await expectIn('airport-KSFO', /IFR/);

  broken = false;
  await press('tab', 'Map');
  await press('button', 'Try again');
  await expectIn('map', /VFR|IFR/);
});

describe('on a full disk', () => {
  async function openThenFill(route: string) {
    const disk = createDisk();
    await openApp(route, { databases: disk.databases });
    disk.room = 'none';
    return disk;
  }

  test('a star stays off and says why, clear of the keyboard, and is saved once there is room', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    const disk = await openThenFill('/search');
    await star('KSFO');
    await expectText(NOT_SAVED);
    expect(dismiss).toHaveBeenCalled();

    disk.room = 'plenty';
    await press('button', 'Add KSFO to favourites');
    await press('tab', 'Dashboard');
    await expectIn('airport-KSFO', /San Francisco/);
  });

  test('a setting keeps its value and says why, clear of the picker, and is saved once there is room', async () => {
    const disk = await openThenFill('/settings');
    await pick('Temperature', 1);
    await expectText(NOT_SAVED);
    expect(screen.getByLabelText('Temperature, °C')).toBeOnTheScreen();
    expect(screen.queryByText('Done')).not.toBeOnTheScreen();

    disk.room = 'plenty';
    await pick('Temperature', 1);
    expect(screen.getByLabelText('Temperature, °F')).toBeOnTheScreen();
  });

  test('the editor keeps its draft, and saves it once there is room', async () => {
    const disk = await openThenFill('/settings');
    await press('button', /Category Editor/);
    await type('ceiling-IFR', '700');
    await pressId('save-rules');
    await expectText(NOT_SAVED);
    await expectText('Not saved yet');
    expect(screen.getByTestId('ceiling-IFR')).toHaveDisplayValue('700');
    expect(screen.getByText(/^Set your own minimums/, { includeHiddenElements: true })).toBeOnTheScreen();

    disk.room = 'plenty';
    await pressId('save-rules');
    await expectText('Your own minimums are on');
  });

  test('the notice of an unreadable user database can still be closed', async () => {
    const disk = createDisk();
    writeFileSync(join(disk.folder, userFileName(1)), 'not SQLite'.repeat(1000));
    await openApp('/', { databases: disk.databases });
    const title = await screen.findByText('Your saved data could not be read');
    disk.room = 'none';
    await press('button', 'OK');
    await waitFor(() => expect(title).not.toBeOnTheScreen());
  });

  test('the first launch offers a retry, which opens the app once there is room', async () => {
    const disk = createDisk('none');
    await openApp('/airport/KSFO', { databases: disk.databases });
    await press('button', 'Retry');
    await expectText('Could not open your settings');

    disk.room = 'plenty';
    await press('button', 'Retry');
    await expectIn('detail-category', 'IFR');
  });

  test('a copy of the airports that was cut short offers a retry, which makes a whole one', async () => {
    const disk = createDisk('little');
    await openApp('/search', { databases: disk.databases });
    await type('search-field', 'heathrow');
    await expectText('Could not open the airport list');

    disk.room = 'plenty';
    await press('button', 'Retry');
    await expectIn('airport-EGLL', /VFR/);
  });
});
