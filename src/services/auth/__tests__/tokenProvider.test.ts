import { createStore } from 'zustand';

import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { createApiClient, createPublicApiClient } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';
import { createTokenProvider } from '@/src/services/auth/tokenProvider';
import { createTokenStorage } from '@/src/services/auth/tokenStorage';

const SERVER_URL = 'https://api.test';
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function createResponse(status, body = {}) {
  return new Response(JSON.stringify(body), { status });
}

/** Creates a client for a user whose access token the server rejects. */
async function createExpiredClient() {
  const handleRefresh = jest.fn(async () => createResponse(200, NEW_TOKENS));
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    if (request.url.endsWith('/auth/refresh')) return handleRefresh();
    return createResponse(request.headers.get('Authorization') === 'Bearer access-2' ? 200 : 401);
  });
  const authStore = createStore(() => ({ user: { id: 'user-a' }, status: 'signedIn' }));
  const tokenStorage = createTokenStorage(createFakeDevice().secureStorage);
  await tokenStorage.updateTokens(() => ({
    userId: 'user-a',
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  }));
  const publicApi = createPublicApiClient(SERVER_URL);
  const tokens = createTokenProvider({ publicApi, tokenStorage, authStore }, 'user-a');
  const api = createApiClient(SERVER_URL, tokens);
  const fetchStatus = async () => (await api.GET('/account')).response.status;
  return { fetchStatus, fetchMock, handleRefresh, authStore, tokenStorage };
}

afterEach(() => jest.restoreAllMocks());

test('five requests that receive 401 at once share one refresh', async () => {
  const { fetchStatus, handleRefresh } = await createExpiredClient();

  const statuses = await Promise.all(Array.from({ length: 5 }, fetchStatus));

  expect(statuses).toEqual([200, 200, 200, 200, 200]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test('the retry succeeds after a refresh response is lost', async () => {
  const { fetchStatus, handleRefresh, authStore } = await createExpiredClient();
  handleRefresh.mockRejectedValueOnce(new TypeError('Connection reset'));

  await expect(fetchStatus()).rejects.toBeInstanceOf(NetworkError);

  expect(await fetchStatus()).toBe(200);
  expect(authStore.getState().status).toBe('signedIn');
});

test.each([
  [401, 'invalid_token', 'expired'],
  [401, 'account_deleted', 'deleted'],
  [503, 'service_unavailable', 'signedIn'],
])('a refresh answered with %i %s keeps the user, as %s', async (status, code, expectedStatus) => {
  const { fetchStatus, handleRefresh, authStore } = await createExpiredClient();
  handleRefresh.mockResolvedValue(createResponse(status, { code, message: code }));

  await expect(fetchStatus()).rejects.toThrow(code);

  expect(authStore.getState()).toEqual({ user: { id: 'user-a' }, status: expectedStatus });
});

test("a signed-out user's client never sends the next user's token", async () => {
  const { fetchStatus, fetchMock, tokenStorage } = await createExpiredClient();
  await tokenStorage.updateTokens(() => ({ userId: 'user-b', ...NEW_TOKENS }));

  await expect(fetchStatus()).rejects.toMatchObject({ status: 401 });

  expect(fetchMock).not.toHaveBeenCalled();
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { fetchStatus, handleRefresh, tokenStorage } = await createExpiredClient();
  handleRefresh.mockImplementation(async () => {
    await tokenStorage.updateTokens(() => null);
    return createResponse(200, NEW_TOKENS);
  });

  await fetchStatus();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('the rejection of an old refresh token does not expire a newer sign-in', async () => {
  const { fetchStatus, handleRefresh, authStore, tokenStorage } = await createExpiredClient();
  handleRefresh.mockImplementation(async () => {
    await tokenStorage.updateTokens(() => ({ userId: 'user-a', ...NEW_TOKENS }));
    return createResponse(401, { code: 'invalid_token', message: 'Invalid token.' });
  });

  expect(await fetchStatus()).toBe(200);
  expect(authStore.getState().status).toBe('signedIn');
});
