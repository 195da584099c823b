import type { UseQueryResult } from '@tanstack/react-query';

import { listUsedTags } from '@/src/db/repositories/searchRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { ClipTag } from '@/src/types/library';

export function useUsedTags(): UseQueryResult<ClipTag[]> {
  return useLibraryQuery(['usedTags'], listUsedTags);
}
