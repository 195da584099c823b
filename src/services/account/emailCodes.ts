import { unwrapResponse, type ApiClient } from '@/src/api/client';
import type { ProfileStore } from '@/src/store/profileStore';

export async function requestPasswordReset(publicApi: ApiClient, email: string): Promise<void> {
  unwrapResponse(await publicApi.POST('/auth/password-reset', { body: { email } }));
}

export async function requestEmailVerification(api: ApiClient): Promise<void> {
  unwrapResponse(await api.POST('/account/email-verification'));
}

export async function confirmEmailVerification(
  { api, profileStore }: { api: ApiClient; profileStore: ProfileStore },
  code: string,
): Promise<void> {
  const { emailVerified } = unwrapResponse(
    await api.POST('/account/email-verification/confirm', { body: { code } }),
  );
  profileStore.setState(({ profile }) => ({ profile: { ...profile, emailVerified } }));
}
