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

export function useBlocks(): UseQueryResult<Schemas['Block'][]> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey: socialKeys.blocks,
    queryFn: async () => unwrapResponse(await api.GET('/blocks')).results,
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (userId) =>
      unwrapResponse(await api.DELETE('/blocks/{userId}', { params: { path: { userId } } })),
    onSuccess: () => restartQueries(queryClient, socialKeys.blocks),
  });
}
