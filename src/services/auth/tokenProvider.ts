import { unwrapResponse, type ApiClient, type TokenProvider } from '@/src/api/client';
import { ApiError } from '@/src/api/errors';
import type { AuthStore } from '@/src/store/authStore';

import type { StoredTokens, TokenStorage } from './tokenStorage';

interface TokenProviderDependencies {
  publicApi: ApiClient;
  tokenStorage: TokenStorage;
  authStore: AuthStore;
}

/** Supplies the tokens of `userId` only, so that late requests never run as the next user. */
export function createTokenProvider(
  { publicApi, tokenStorage, authStore }: TokenProviderDependencies,
  userId: string,
): TokenProvider {
  let pendingRefresh: Promise<string> | null = null;

  function recordRejection(error: ApiError): void {
    const { user, status } = authStore.getState();
    if (user?.id !== userId || status === 'deleted') return;
    authStore.setState({ status: error.code === 'account_deleted' ? 'deleted' : 'expired' });
  }

  async function readOwnTokens(): Promise<StoredTokens> {
    const tokens = await tokenStorage.readTokens();
    if (tokens?.userId === userId) return tokens;
    const error = new ApiError(401, {
      code: 'invalid_token',
      message: `No tokens for userId=${userId}`,
    });
    recordRejection(error);
    throw error;
  }

  async function requestAccessToken({ refreshToken }: StoredTokens): Promise<string> {
    try {
      const session = unwrapResponse(
        await publicApi.POST('/auth/refresh', { body: { refreshToken } }),
      );
      // A sign-out or sign-in during the request has replaced the stored tokens, and wins.
      await tokenStorage.updateTokens((current) =>
        current?.refreshToken === refreshToken
          ? { userId, accessToken: session.accessToken, refreshToken: session.refreshToken }
          : current,
      );
      return session.accessToken;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      // A password reset on this device revokes `refreshToken` and signs in again.
      const currentTokens = await tokenStorage.readTokens();
      const wasReplaced =
        currentTokens?.userId === userId && currentTokens.refreshToken !== refreshToken;
      if (wasReplaced) return currentTokens.accessToken;
      recordRejection(error);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: async () => (await readOwnTokens()).accessToken,
    async refreshAccessToken(rejectedToken) {
      const tokens = await readOwnTokens();
      if (tokens.accessToken !== rejectedToken) return tokens.accessToken;
      pendingRefresh ??= requestAccessToken(tokens);
      return pendingRefresh;
    },
  };
}
