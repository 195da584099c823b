import { NetworkError } from '@/src/api/errors';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { deleteAccount } from '@/src/services/account/deleteAccount';
import { createAppServices } from '@/src/services/appServices';

const INVALID_TOKEN = { code: 'invalid_token', message: 'Invalid token.' };

test('signs out and deletes the local database', async () => {
  const { services, server, databaseFiles } = await createTestAccountServices();
  server.setResponse('DELETE /account', 204);

  await deleteAccount(services);

  expect(services.authStore.getState().status).toBe('signedOut');
  expect(databaseFiles.contents.has('user-1')).toBe(false);
});

test('keeps the local database when the server is unreachable', async () => {
  const { services, databaseFiles } = await createTestAccountServices();

  await expect(deleteAccount(services)).rejects.toThrow(NetworkError);

  expect(databaseFiles.contents.has('user-1')).toBe(true);
});

test('keeps the local database when the tokens are revoked', async () => {
  const { services, server, databaseFiles } = await createTestAccountServices();
  server.setResponse('DELETE /account', 401, INVALID_TOKEN);
  server.setResponse('POST /auth/refresh', 401, INVALID_TOKEN);

  await expect(deleteAccount(services)).rejects.toThrow('Invalid token.');

  expect(databaseFiles.contents.has('user-1')).toBe(true);
});

test('completes when an earlier attempt already deleted the account', async () => {
  const { services, server, databaseFiles } = await createTestAccountServices();
  server.setResponse('DELETE /account', 401, INVALID_TOKEN);
  server.setResponse('POST /auth/refresh', 401, { code: 'account_deleted', message: 'Deleted.' });

  await deleteAccount(services);

  expect(databaseFiles.contents.has('user-1')).toBe(false);
});

test('the next launch completes an interrupted erasure', async () => {
  const { services, server, databaseFiles } = await createTestAccountServices();
  server.setResponse('DELETE /account', 204);
  jest.spyOn(services.storage, 'eraseItems').mockRejectedValue(new Error('Process killed'));
  await expect(deleteAccount(services)).rejects.toThrow('Process killed');

  await createAppServices(services);

  expect(databaseFiles.contents.has('user-1')).toBe(false);
});
