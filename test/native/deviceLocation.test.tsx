import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useDeviceLocation } from '../../state/location/useDeviceLocation';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-location');
const system = jest.mocked(Location);

const permission = (status) =>
  ({ status, granted: status === 'granted' }) as Location.LocationPermissionResponse;
const at = (latitude) => ({ coords: { latitude, longitude: 8 } }) as Location.LocationObject;
const after = (ms, value) => new Promise<never>((resolve) => setTimeout(resolve, ms, value));
const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

function leaveAndReturn() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

async function open({ ask }) {
  const client = new QueryClient();
  const { result } = renderHook(() => useDeviceLocation({ ask }), {
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  await pass();
  await pass();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  system.hasServicesEnabledAsync.mockResolvedValue(true);
  system.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  system.getLastKnownPositionAsync.mockResolvedValue(null);
  system.getCurrentPositionAsync.mockImplementation(() => after(3000, at(50)));
});
afterEach(() => void jest.useRealTimers());

test('a recent position answers at once, and the fresh fix follows', async () => {
  system.getLastKnownPositionAsync.mockResolvedValue(at(49));
  const location = await open({ ask: true });
  expect(location.current.position).toEqual({ lat: 49, lon: 8 });
  expect(await location.current.locate()).toEqual({ lat: 49, lon: 8 });
  await pass(3000);
  expect(location.current.position).toEqual({ lat: 50, lon: 8 });
});

test('a fix that never comes is given up after 15 seconds, and an old one does not stand in', async () => {
  const location = await open({ ask: true });
  await pass(3000);
  expect(location.current.status).toBe('located');

  system.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  leaveAndReturn();
  await pass(14_000);
  expect(location.current).toMatchObject({ status: 'locating', position: null });
  await pass(1100);
  expect(location.current).toMatchObject({ status: 'noFix', position: null });
});

test("a refusal in Android's dialog, which backgrounds the app, is not asked again", async () => {
  system.getForegroundPermissionsAsync.mockResolvedValue(permission('undetermined'));
  system.requestForegroundPermissionsAsync.mockImplementation(async () => {
    leaveAndReturn();
    system.getForegroundPermissionsAsync.mockResolvedValue(permission('denied'));
    return permission('denied');
  });
  const location = await open({ ask: true });
  leaveAndReturn();
  await pass(10_000);
  expect(location.current.status).toBe('denied');
  expect(system.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('without `ask` no dialog shows, and permission given in the settings is noticed on return', async () => {
  system.getForegroundPermissionsAsync.mockResolvedValue(permission('undetermined'));
  const location = await open({ ask: false });
  expect(await location.current.locate()).toBeNull();
  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();

  system.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  leaveAndReturn();
  await pass();
  expect(location.current.granted).toBe(true);
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(system.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('location switched off is not a refusal, though iOS reports one, and switching it on is noticed', async () => {
  system.hasServicesEnabledAsync.mockResolvedValue(false);
  system.getForegroundPermissionsAsync.mockResolvedValue(permission('denied'));
  const location = await open({ ask: true });
  expect(location.current.status).toBe('off');

  system.hasServicesEnabledAsync.mockResolvedValue(true);
  system.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  await pass(2100);
  expect(location.current.status).toBe('locating');
});
