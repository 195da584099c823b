import { unwrapResponse, type ApiClient } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import type { CrashReporter } from '@/src/device/crashReporter';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { SIGNED_OUT_STATE, type AuthStore } from '@/src/store/authStore';

import type { TokenStorage } from './tokenStorage';

export interface AuthService {
  signUp(credentials: Schemas['SignUpRequest']): Promise<void>;
  signIn(credentials: Schemas['SignInRequest']): Promise<void>;
  /** Sets the new password and signs in. */
  confirmPasswordReset(request: Schemas['PasswordResetConfirmRequest']): Promise<void>;
  /** Succeeds offline too. The user's library stays on the device. */
  signOut(): Promise<void>;
}

interface AuthServiceDependencies {
  publicApi: ApiClient;
  tokenStorage: TokenStorage;
  authStore: AuthStore;
  crashReporter: CrashReporter;
}

export function createAuthService({
  publicApi,
  tokenStorage,
  authStore,
  crashReporter,
}: AuthServiceDependencies): AuthService {
  async function startSession({ user, ...tokens }: Schemas['AuthSession']): Promise<void> {
    await tokenStorage.updateTokens(() => ({ userId: user.id, ...tokens }));
    authStore.setState({ user, status: 'signedIn' });
  }

  return {
    signUp: async (body) =>
      startSession(unwrapResponse(await publicApi.POST('/auth/signup', { body }))),
    signIn: async (body) =>
      startSession(unwrapResponse(await publicApi.POST('/auth/signin', { body }))),
    confirmPasswordReset: async (body) =>
      startSession(unwrapResponse(await publicApi.POST('/auth/password-reset/confirm', { body }))),

    async signOut() {
      const tokens = await tokenStorage.updateTokens(() => null);
      authStore.setState(SIGNED_OUT_STATE);
      if (!tokens) return;
      publicApi
        .POST('/auth/signout', { body: { refreshToken: tokens.refreshToken } })
        .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
    },
  };
}
