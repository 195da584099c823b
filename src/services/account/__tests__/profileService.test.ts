import { createStore } from 'zustand';

import { NetworkError } from '@/src/api/errors';
import { createProfileService } from '@/src/services/account/profileService';

function createService() {
  const server = { profile: { displayName: 'Robin', units: 'kg' }, isReachable: true };
  const handleRequest = async (_path, { body = {} } = {}) => {
    if (!server.isReachable) throw new NetworkError('Unreachable');
    if (body.displayName === '') {
      const error = { code: 'validation_error', fieldErrors: { displayName: ['Blank.'] } };
      return { error, response: { ok: false, status: 400 } };
    }
    server.profile = { ...server.profile, ...body };
    return { data: server.profile, response: { ok: true } };
  };
  const profileStore = createStore(() => ({ profile: server.profile, pendingChanges: {} }));
  const service = createProfileService({
    api: { GET: handleRequest, PATCH: handleRequest },
    profileStore,
    crashReporter: { reportError: jest.fn() },
  });
  return { service, server, getProfile: () => profileStore.getState().profile };
}

test('an offline edit applies at once', () => {
  const { service, server, getProfile } = createService();
  server.isReachable = false;

  service.updateProfile({ units: 'lb' });

  expect(getProfile().units).toBe('lb');
});

test("an offline edit later merges with another device's edit", async () => {
  const { service, server, getProfile } = createService();
  server.isReachable = false;
  service.updateProfile({ units: 'lb' });
  await expect(service.syncProfile()).rejects.toBeInstanceOf(NetworkError);
  server.profile = { displayName: 'Robin K', units: 'kg' };
  server.isReachable = true;

  await service.syncProfile();

  expect(server.profile).toEqual({ displayName: 'Robin K', units: 'lb' });
  expect(getProfile()).toEqual({ displayName: 'Robin K', units: 'lb' });
});

test('a field that the server rejects does not block the other fields', async () => {
  const { service, getProfile } = createService();

  service.updateProfile({ displayName: '', units: 'lb' });
  await service.syncProfile();

  expect(getProfile()).toEqual({ displayName: 'Robin', units: 'lb' });
});
