import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { loadPlaylist, type Playlist } from '@/src/db/repositories/playerRepository';
import { useAccountServices } from '@/src/hooks/useServices';
import type { PlayerSource } from '@/src/types/navigation';

/**
 * Reads the playlist once per mount. It is not a library query, because an edit must not move or
 * drop a page, even when the clip no longer matches `source`.
 */
export function usePlaylist(source: PlayerSource): UseQueryResult<Playlist> {
  const { database } = useAccountServices();
  return useQuery({
    queryKey: ['playlist', useId(), source],
    queryFn: () => loadPlaylist(database, source),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}
