import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createPhoneNetwork } from '@/src/device/phone/phoneNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

const wifi = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { isConnectionExpensive: false },
};
const details = { isConnectionExpensive: true };

it("probes the app's own server for reachability", () => {
  createPhoneNetwork('https://api.example');
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example/health',
    reachabilityMethod: 'GET',
  });
});

it.each([
  ['Wi-Fi', wifi, true, true],
  ['iOS Wi-Fi before the first probe', { ...wifi, isInternetReachable: null }, true, true],
  ['metered Android Wi-Fi', { ...wifi, details }, true, false],
  ['Wi-Fi without internet', { ...wifi, isInternetReachable: false }, false, false],
  ['mobile data', { ...wifi, type: 'cellular', details }, true, false],
  ['no connection', { type: 'none', isConnected: false, details: null }, false, false],
])('classifies %s', async (_name, state, isOnline, isUnmetered) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(state as NetInfoState);
  expect(await createPhoneNetwork('https://api.example').getStatus()).toEqual({
    isOnline,
    isUnmetered,
  });
});
