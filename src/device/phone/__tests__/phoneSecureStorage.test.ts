import './support/installMediaMocks';

import * as SecureStore from 'expo-secure-store';

import { phoneSecureStorage } from '@/src/device/phone/phoneSecureStorage';

import { nativeState, PLATFORMS, resetNativeState } from './support/nativeState';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

describe.each(PLATFORMS)('secure storage on %s', (platform) => {
  beforeEach(async () => {
    resetNativeState(platform);
    await phoneSecureStorage.setItem('token', 'first');
  });

  it('returns the latest value', async () => {
    await phoneSecureStorage.setItem('token', 'second');
    expect(await phoneSecureStorage.getItem('token')).toBe('second');
  });

  it('stores values that stay readable while the phone is locked', () => {
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'first', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('discards a value that survived reinstallation', async () => {
    nativeState.files.clear();
    expect(await phoneSecureStorage.getItem('token')).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  it('rejects on a keychain error instead of reporting no value', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain locked'));
    await expect(phoneSecureStorage.getItem('token')).rejects.toThrow('Keychain locked');
  });
});
