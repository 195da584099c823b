import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { restartQueries } from '@/src/services/social/contentCache';
import { socialKeys } from '@/src/services/social/queryKeys';

/** Pull to refresh. `isPending` ignores background refetches, which must not show the spinner. */
export function useSocialRefresh(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => restartQueries(queryClient, socialKeys.all) });
}
