// The real NetInfo, over a stand-in for its native side.
import { afterEach, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { followDevice } from '../../state/device';

jest.unmock('@react-native-community/netinfo');

// Without word of reachability from the system, which iOS never gives, NetInfo would ask Google.
const CONNECTED = { type: 'wifi', isConnected: true };
const CUT_OFF = { type: 'none', isConnected: false };
const UNKNOWN = { type: 'unknown', isConnected: null };

const requests = jest.fn<typeof fetch>(() => new Promise(() => {}));
globalThis.fetch = requests;

let stopFollowing = () => {};
afterEach(() => stopFollowing());

test("the app follows the system's word on the connection, and probes no host", async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(CUT_OFF);
  stopFollowing = followDevice();
  await new Promise(setImmediate);
  expect(onlineManager.isOnline()).toBe(false);

  const online = [CONNECTED, CUT_OFF, UNKNOWN].map((state) => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    return onlineManager.isOnline();
  });
  expect(online).toEqual([true, false, true]);
  expect(requests).not.toHaveBeenCalled();
});
