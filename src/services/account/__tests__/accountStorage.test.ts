import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAccountStorage } from '@/src/services/account/accountStorage';

beforeEach(() => AsyncStorage.clear());

test("erasing one user's items keeps another user's", async () => {
  const storage = createAccountStorage('user-a');
  await storage.setItem('feed', 'a');
  await createAccountStorage('user-b').setItem('feed', 'b');

  await storage.eraseItems();

  expect(await AsyncStorage.getAllKeys()).toEqual(['user-b.feed']);
});

test('a write after erasure stores nothing', async () => {
  const storage = createAccountStorage('user-a');
  await storage.eraseItems();

  await storage.setItem('feed', 'a');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
