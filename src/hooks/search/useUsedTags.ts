import type { UseQueryResult } from '@tanstack/react-query';

import { listUsedTags } from '@/src/db/repositories/searchRepository';
import { useFocusedLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { ClipTag } from '@/src/types/library';

export function useUsedTags(): UseQueryResult<ClipTag[]> {
  return useFocusedLibraryQuery(['usedTags'], listUsedTags);
}
