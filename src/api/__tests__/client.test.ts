import { createPublicApiClient, unwrapResponse } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';

const api = createPublicApiClient('https://api.test');

async function signIn() {
  const body = { email: 'robin@example.com', password: 'heavy-triple-140' };
  return unwrapResponse(await api.POST('/auth/signin', { body }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('an error response throws its status, code and message', async () => {
  const body = JSON.stringify({ code: 'invalid_credentials', message: 'Wrong password.' });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status: 401 }));

  await expect(signIn()).rejects.toMatchObject({
    status: 401,
    code: 'invalid_credentials',
    message: 'Wrong password.',
  });
});

test("a proxy's error page counts as a network error", async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<html>', { status: 502 }));

  await expect(signIn()).rejects.toBeInstanceOf(NetworkError);
});

test('a request without an answer times out after 15 seconds', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_request, init) =>
        new Promise((_resolve, reject) => init.signal.addEventListener('abort', reject)),
    );

  const error = signIn().catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toEqual(new NetworkError('POST request timed out after 15000 ms'));
});

test.each(['{"accessToken":', '', '<html>'])(
  'status 200 with the body "%s" counts as a network error',
  async (body) => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status: 200 }));

    await expect(signIn()).rejects.toBeInstanceOf(NetworkError);
  },
);
