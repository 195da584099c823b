import { unwrapResponse } from '@/src/api/client';
import { ApiError } from '@/src/api/errors';

import { eraseAccountData } from './accountErasure';
import type { AccountServices } from './accountServices';

/** Erases this device's copy only after the server has confirmed the deletion. */
export async function deleteAccount(services: AccountServices): Promise<void> {
  try {
    unwrapResponse(await services.api.DELETE('/account'));
  } catch (error) {
    // An earlier attempt whose response was lost, or another device, may have deleted it.
    const isAlreadyDeleted = error instanceof ApiError && error.code === 'account_deleted';
    if (!isAlreadyDeleted) throw error;
  }
  await eraseAccountData(services);
}
