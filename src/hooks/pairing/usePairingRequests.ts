import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import { useAccountServices } from '@/src/hooks/useServices';
import { restartQueries } from '@/src/services/social/contentCache';
import { socialKeys } from '@/src/services/social/queryKeys';

type PairingAnswer = UseMutationResult<unknown, Error, void>;

/** Creates a code on each mount. Refetching replaces it, so that never happens automatically. */
export function usePairingCode(): UseQueryResult<Schemas['PairingCode']> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey: ['pairingCode'],
    queryFn: async () => unwrapResponse(await api.POST('/pairing-codes')),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useRedeemPairingCode(): UseMutationResult<Schemas['Pairing'], Error, string> {
  const { api } = useAccountServices();
  return useMutation({
    mutationFn: async (code) =>
      unwrapResponse(await api.POST('/pairing-codes/redeem', { body: { code } })),
    meta: { handlesError: true },
  });
}

function usePairingAnswer(sendRequest: () => Promise<unknown>): PairingAnswer {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSettled: () => restartQueries(queryClient, socialKeys.friendships),
  });
}

export function useConfirmPairing(id: string): PairingAnswer {
  const { api } = useAccountServices();
  return usePairingAnswer(async () =>
    unwrapResponse(await api.POST('/friendships/{id}/confirm', { params: { path: { id } } })),
  );
}

export function useDeclinePairing(id: string): PairingAnswer {
  const { api } = useAccountServices();
  return usePairingAnswer(async () =>
    unwrapResponse(await api.DELETE('/friendships/{id}', { params: { path: { id } } })),
  );
}
