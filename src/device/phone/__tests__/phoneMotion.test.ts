import { Accelerometer } from 'expo-sensors';

import { phoneMotion } from '@/src/device/phone/phoneMotion';

const mockRemove = jest.fn();

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemove })),
  },
}));

beforeEach(() => jest.clearAllMocks());

it('requests a sample every 5 ms', () => {
  phoneMotion.subscribe(jest.fn());
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(5);
});

it('converts the timestamp from seconds to milliseconds', () => {
  const listener = jest.fn();
  phoneMotion.subscribe(listener);
  jest.mocked(Accelerometer.addListener).mock.calls[0]![0]({ x: 0, y: 1, z: 2, timestamp: 12.5 });
  expect(listener).toHaveBeenCalledWith({ x: 0, y: 1, z: 2, timestampMs: 12_500 });
});

it('stops the sensor on unsubscribe', () => {
  phoneMotion.subscribe(jest.fn())();
  expect(mockRemove).toHaveBeenCalledTimes(1);
});
