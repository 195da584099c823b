import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '@/src/hooks/useServices';
import { eraseAccountData } from '@/src/services/account/accountErasure';
import { deleteAccount } from '@/src/services/account/deleteAccount';
import { showToast } from '@/src/store/toastStore';

type AccountMutation = UseMutationResult<void, Error, void>;

export function useSignOut(): AccountMutation {
  const { auth } = useAccountServices();
  return useMutation({ mutationFn: () => auth.signOut() });
}

export function useEraseAccountData(): AccountMutation {
  const services = useAccountServices();
  return useMutation({ mutationFn: () => eraseAccountData(services) });
}

export function useDeleteAccount(): AccountMutation {
  const { t } = useTranslation('settings');
  const services = useAccountServices();
  return useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast({ title: t('deleteAccount.done'), tone: 'success' }),
  });
}
