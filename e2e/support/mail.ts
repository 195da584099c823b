import { expect } from '@playwright/test';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { unwrapResponse } from '@/src/api/client';

import { stackConfig } from './stackConfig';
import type { TestUser } from './users';

/** Waits for the worker to mail `email`, and deletes the message so that it is read only once. */
export async function receiveMailedCode(email: string) {
  const mailPath = path.join(stackConfig.dataDirectory, 'mail', `${email}.txt`);
  const readCode = () =>
    existsSync(mailPath) ? (/\d{6}/.exec(readFileSync(mailPath, 'utf8'))?.[0] ?? '') : '';
  await expect.poll(readCode).not.toBe('');
  const code = readCode();
  rmSync(mailPath);
  return code;
}

export async function verifyEmail({ api, email }: TestUser) {
  unwrapResponse(await api.POST('/account/email-verification'));
  const body = { code: await receiveMailedCode(email) };
  unwrapResponse(await api.POST('/account/email-verification/confirm', { body }));
}

/** Resets the password through the API, which revokes the tokens of every phone. */
export async function resetPassword(user: TestUser, password: string) {
  const { api, email } = user;
  await verifyEmail(user);
  unwrapResponse(await api.POST('/auth/password-reset', { body: { email } }));
  const body = { email, password, code: await receiveMailedCode(email) };
  unwrapResponse(await api.POST('/auth/password-reset/confirm', { body }));
}
