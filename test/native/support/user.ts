// What a user does and sees. Each waits for the screen to catch up.
import { expect } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const press = async (role: string, name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
export const pressId = async (testID: string) => fireEventAsync.press(await screen.findByTestId(testID));
export const type = async (testID: string, text: string) =>
  fireEventAsync.changeText(await screen.findByTestId(testID), text);
export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
export const expectIn = (testID: string, text: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

export async function star(icao: string) {
  await type('search-field', icao);
  await press('button', `Add ${icao} to favourites`);
}

/** Turns iOS's wheel, or taps a line of Android's dialog. */
export async function pick(setting: string, index: number) {
  if (Platform.OS === 'ios') {
    await press('button', new RegExp(`^${setting},`));
    await fireEventAsync(screen.getByLabelText(setting), 'change', { nativeEvent: { newIndex: index } });
  } else {
    await fireEventAsync(await screen.findByLabelText(setting), 'select', {
      nativeEvent: { position: index },
    });
  }
}
