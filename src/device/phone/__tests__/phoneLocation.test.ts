import * as Location from 'expo-location';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { phoneLocation } from '@/src/device/phone/phoneLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchPosition = jest.mocked(Location.watchPositionAsync);
const remove = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  watchPosition.mockResolvedValue({ remove });
});

it.each([
  ['a first refusal on Android', true, 'undetermined'],
  ['a refusal on iOS', false, 'denied'],
])('classifies %s', async (_name, canAskAgain, expected) => {
  const response = { granted: false, canAskAgain } as Location.LocationPermissionResponse;
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await phoneLocation.requestPermission()).toBe(expected);
});

it.each([
  [12, 12],
  [0, null],
  [-1, null],
  [null, null],
])('reports the accuracy %p as %p', async (accuracy, accuracyM) => {
  const onFix = jest.fn();
  phoneLocation.watchPosition(onFix, jest.fn());
  await flushPromises();
  const coords = { latitude: 51.5, longitude: -0.12, accuracy };
  watchPosition.mock.calls[0]![1]({ coords } as Location.LocationObject);
  expect(onFix).toHaveBeenCalledWith({ lat: 51.5, lng: -0.12, accuracyM });
});

it('ends a watch that is stopped before it has started', async () => {
  phoneLocation.watchPosition(jest.fn(), jest.fn())();
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);
});

it('reports a watch that cannot start', async () => {
  const onError = jest.fn();
  watchPosition.mockRejectedValue(new Error('Not authorized to use location services'));
  phoneLocation.watchPosition(jest.fn(), onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledWith(new Error('Not authorized to use location services'));
});

it('reports that location services are disabled', async () => {
  const onError = jest.fn();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  phoneLocation.watchPosition(jest.fn(), onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
});

it("does not open Android's location settings dialog", async () => {
  phoneLocation.watchPosition(jest.fn(), jest.fn());
  await flushPromises();
  expect(watchPosition.mock.calls[0]![0]).toMatchObject({ mayShowUserSettingsDialog: false });
});
