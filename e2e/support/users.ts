import { randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';

import { unwrapResponse } from '@/src/api/client';
import type { ApiClient } from '@/src/api/client';
import type { paths } from '@/src/api/schema';
import type { ProfileChanges } from '@/src/api/types';

import { API_URL } from './stackConfig';

export interface Credentials {
  email: string;
  password: string;
}

export interface TestUser extends Credentials {
  id: string;
  accessToken: string;
  /** Calls the server as this user. */
  api: ApiClient;
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'heavy-triple-140' };
}

/** Creates an onboarded account through the API. */
export async function createUser(profile: ProfileChanges = {}): Promise<TestUser> {
  const credentials = createCredentials();
  const anonymousApi = createClient<paths>({ baseUrl: API_URL });
  const { accessToken, user } = unwrapResponse(
    await anonymousApi.POST('/auth/signup', { body: credentials }),
  );
  const api = createClient<paths>({
    baseUrl: API_URL,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  unwrapResponse(await api.PATCH('/account', { body: { displayName: 'Robin', ...profile } }));
  return { ...credentials, id: user.id, accessToken, api };
}
