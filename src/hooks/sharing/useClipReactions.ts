import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import { useAccountServices } from '@/src/hooks/useServices';
import { socialKeys } from '@/src/services/social/queryKeys';

/** Who reacted to one of the user's own clips. */
export function useClipReactions(id: string): UseQueryResult<Schemas['Reaction'][]> {
  const { api } = useAccountServices();

  return useQuery({
    queryKey: [...socialKeys.reactions, id],
    queryFn: async () =>
      unwrapResponse(await api.GET('/clips/{id}/reactions', { params: { path: { id } } })).results,
  });
}
