import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { findClipById } from '@/src/db/repositories/clipRepository';
import { findComparableClipId } from '@/src/db/repositories/playerRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { Clip } from '@/src/types/library';

/** The subject is the clip that the user opened; the reference is usually an earlier one. */
export type ComparisonRole = 'subject' | 'reference';

interface ComparisonClips {
  query: UseQueryResult<Record<ComparisonRole, Clip | null>>;
  replaceClip: (role: ComparisonRole, clipId: string) => void;
}

/** Without `referenceClipId`, picks a comparable earlier clip of the same exercise. */
export function useComparisonClips(
  subjectClipId: string,
  referenceClipId?: string,
): ComparisonClips {
  const [clipIds, setClipIds] = useState({ subject: subjectClipId, reference: referenceClipId });

  const query = useLibraryQuery(
    ['comparisonClips', clipIds],
    async (database) => {
      const subject = await findClipById(database, clipIds.subject);
      const referenceId =
        clipIds.reference ?? (subject && (await findComparableClipId(database, subject)));
      return { subject, reference: referenceId ? await findClipById(database, referenceId) : null };
    },
    { placeholderData: keepPreviousData },
  );

  function replaceClip(role: ComparisonRole, clipId: string): void {
    // An automatically picked reference stays when the subject is replaced.
    setClipIds({ ...clipIds, reference: query.data?.reference?.id, [role]: clipId });
  }

  return { query, replaceClip };
}
