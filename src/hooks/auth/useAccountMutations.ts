import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountServices } from '@/src/hooks/useServices';
import { eraseAccountData } from '@/src/services/account/accountServices';

type AccountMutation = UseMutationResult<void, Error, void>;

export function useSignOut(): AccountMutation {
  const { auth } = useAccountServices();
  return useMutation({ mutationFn: () => auth.signOut() });
}

export function useEraseAccountData(): AccountMutation {
  const services = useAccountServices();
  return useMutation({ mutationFn: () => eraseAccountData(services) });
}
