import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/src/api/client';
import { useAccountServices } from '@/src/hooks/useServices';
import { socialKeys } from '@/src/services/social/queryKeys';
import type { FriendshipListItem } from '@/src/services/social/types';

/** Active and pending friendships. */
export function useFriendships(): UseQueryResult<FriendshipListItem[]> {
  const { api } = useAccountServices();

  return useQuery({
    queryKey: socialKeys.friendships,
    queryFn: async () => unwrapResponse(await api.GET('/friendships')).results,
    meta: { isPersisted: true },
  });
}

/** Undefined until the friendships have loaded. */
export function useFriendCount(): number | undefined {
  return useFriendships().data?.filter(({ status }) => status === 'active').length;
}
