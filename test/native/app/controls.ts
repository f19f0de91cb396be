// The controls that only a phone has: a screen reader's actions, pulling, pickers and Android's back button.
import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform, RefreshControl } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { fixedReports } from '../../stand-ins/fixedReports';
import { timeGroup } from '../../stand-ins/reportTimes';
import { createStandInWeather } from '../../stand-ins/standInWeather';
import { BAY_AREA_MAP, openApp } from '../support/openApp';
import { expectIn, expectText, pick, press, pressId, star, type } from '../support/user';

async function openDashboard(codes: string[], texts = fixedReports) {
  await openApp('/search', { weather: createStandInWeather(texts) });
  for (const code of codes) await star(code);
  await press('tab', 'Dashboard');
}

describe('Dashboard', () => {
  const card = (icao: string) => within(screen.getByTestId(`airport-${icao}`)).getAllByRole('button')[0]!;
  const offered = (icao: string) => card(icao).props.accessibilityActions.map(({ label }: any) => label);
  const perform = (icao: string, actionName: string) =>
    fireEventAsync(card(icao), 'accessibilityAction', { nativeEvent: { actionName } });
  const expectOrder = (...codes: string[]) =>
    waitFor(() =>
      expect(screen.getAllByTestId(/^airport-/).map(({ props }) => props.testID.slice(-4))).toEqual(codes),
    );

  test("a screen reader's actions move and remove a card, and Undo puts it back", async () => {
    await openDashboard(['KSFO', 'EGLL']);
    await expectOrder('KSFO', 'EGLL');
    expect(offered('KSFO')).toEqual(['Move down', 'Remove']);
    expect(offered('EGLL')).toEqual(['Move up', 'Remove']);
    await perform('EGLL', 'up');
    await expectOrder('EGLL', 'KSFO');
    await perform('EGLL', 'down');
    await expectOrder('KSFO', 'EGLL');
    await perform('KSFO', 'remove');
    await expectOrder('EGLL');
    await press('button', 'Undo');
    await expectOrder('KSFO', 'EGLL');
  });

  test('a pull fetches within the five minutes, and spins until the answer is in', async () => {
    const texts = { ...fixedReports };
    await openDashboard(['KSFO'], texts);
    await expectIn('airport-KSFO', /IFR.*800/);

    const raw = `KSFO ${timeGroup(Date.now())} 28012KT 10SM OVC002 20/14 A3001`;
    let answer = () => {};
    texts.metars = () => new Promise((resolve) => (answer = () => resolve([{ icao: 'KSFO', raw }])));
    const control = () => screen.UNSAFE_getByType(RefreshControl);
    await fireEventAsync(control(), 'refresh');
    expect(control().props.refreshing).toBe(true);

    await act(async () => answer());
    await expectIn('airport-KSFO', /LIFR.*200/);
    expect(control().props.refreshing).toBe(false);
  });

  if (Platform.OS === 'android') {
    test('the drag takes a touch from the list only once a lifted card has moved', async () => {
      await openDashboard(['KSFO']);
      await expectOrder('KSFO');
      const { panGesture, onDragStart, onDragEnd } = screen.UNSAFE_getByType(ReorderableList).props;
      function takesTouch(movedPoints: number) {
        const activate = jest.fn();
        panGesture.handlers.onTouchesDown({ changedTouches: [{ absoluteY: 300 }] });
        panGesture.handlers.onTouchesMove(
          { changedTouches: [{ absoluteY: 300 + movedPoints }] },
          { activate },
        );
        return activate.mock.calls.length > 0;
      }
      expect(takesTouch(80)).toBe(false);
      await act(async () => onDragStart());
      expect([3, -80].map(takesTouch)).toEqual([false, true]);
      await act(async () => onDragEnd());
      expect(takesTouch(80)).toBe(false);
    });
  }
});

test("a choice in the platform's picker changes the units on other screens", async () => {
  await openDashboard(['KSFO']);
  await press('tab', 'Settings');
  await pick('Temperature', 1);
  if (Platform.OS === 'ios') await fireEventAsync.press(screen.getByText('Done'));
  await press('tab', 'Dashboard');
  await expectIn('airport-KSFO', /68 °F/);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('asks before it leaves unsaved changes, and closes that question too', async () => {
      await openApp('/settings');
      await press('button', /Category Editor/);
      await type('ceiling-IFR', '700');
      await pressBack();
      // Over a sheet, Android hands the button to the sheet's own window.
      await fireEventAsync(await screen.findByText('Unsaved changes'), 'requestClose');
      expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
      expect(screen.getByTestId('ceiling-IFR')).toHaveDisplayValue('700');

      await pressBack();
      await press('button', 'Discard changes');
      await expectText(/^Set your own minimums/);
    });

    test("closes Detail, then the map's callout, then the map, and only then the app", async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await openApp(BAY_AREA_MAP);
      await pressId('marker-KSFO');
      await pressId('airport-KSFO');
      await expectIn('detail-category', 'IFR');
      await pressBack();
      await expectIn('map-callout', /BKN008/);
      await pressBack();
      expect(screen.queryByTestId('map-callout')).not.toBeOnTheScreen();
      await expectIn('marker-KSFO', /IFR/);
      await pressBack();
      await expectText('No favourites yet');
      expect(exitApp).not.toHaveBeenCalled();
      await pressBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
