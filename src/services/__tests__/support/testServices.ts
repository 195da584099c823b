import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import type { PhoneState } from '@/dev/fakes/phoneState';
import { buildProfile } from '@/src/api/__tests__/support/apiFactories';
import type { Profile, Schemas } from '@/src/api/types';
import { InMemoryDatabaseFiles } from '@/src/db/__tests__/support/InMemoryDatabaseFiles';
import * as accountDatabase from '@/src/db/accountDatabase';
import { openRecoverableDatabase } from '@/src/db/recovery';
import { createAccountServices } from '@/src/services/account/accountServices';
import { createAppServices } from '@/src/services/appServices';

import { FakeHttpServer } from './FakeHttpServer';

export interface TestServicesOptions {
  profile?: Partial<Profile>;
  phone?: Partial<PhoneState>;
}

export function buildAuthSession(overrides: Partial<Profile> = {}): Schemas['AuthSession'] {
  return {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user: buildProfile(overrides),
  };
}

/** The real services of a signed-out app, on a fake device and a fake server. */
export async function createTestAppServices({ phone }: TestServicesOptions = {}) {
  await AsyncStorage.clear();
  const device = createFakeDevice(phone);
  const server = new FakeHttpServer();
  const services = await createAppServices({ device, serverUrl: 'https://api.liftreel.test' });
  return { services, device, server };
}

/** The real services of a signed-in user, on in-memory SQLite. None of them is started. */
export async function createTestAccountServices(options: TestServicesOptions = {}) {
  const { services: app, device, server } = await createTestAppServices(options);
  const databaseFiles = new InMemoryDatabaseFiles();
  jest
    .spyOn(accountDatabase, 'openAccountDatabase')
    .mockImplementation((userId) => openRecoverableDatabase(databaseFiles, userId));
  jest
    .spyOn(accountDatabase, 'deleteAccountDatabase')
    .mockImplementation((userId) => databaseFiles.deleteFile(userId));

  const { user, ...tokens } = buildAuthSession(options.profile);
  await app.tokenStorage.updateTokens(() => ({ userId: user.id, ...tokens }));
  app.authStore.setState({ user, status: 'signedIn' });
  return { services: await createAccountServices(app, user), device, server, databaseFiles };
}
