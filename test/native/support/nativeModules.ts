// Stands in for the native code that jest-expo does not cover, and fails a test that logs a warning.
import 'react-native-gesture-handler/jestSetup';
import { afterEach, expect, jest } from '@jest/globals';

jest.mock('expo-location');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Nothing is laid out here, and FlashList draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

const logs = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

afterEach(() => {
  const messages = logs.flatMap((log) => log.mock.calls);
  for (const log of logs) log.mockClear();
  expect(messages).toEqual([]);
});
