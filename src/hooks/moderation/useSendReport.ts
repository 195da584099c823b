import { useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/src/api/client';
import { useAccountServices } from '@/src/hooks/useServices';
import { removeCachedContent } from '@/src/services/social/contentCache';
import type { Peer } from '@/src/services/social/types';
import type { ReportValues } from '@/src/utils/reportForm';

export interface ReportTarget extends Peer {
  /** Omit to report the user. */
  clipId?: string;
}

/** Returns the function that submits a report and hides the reported clip. */
export function useSendReport({
  peerId,
  clipId,
}: ReportTarget): (values: ReportValues) => Promise<void> {
  const { api } = useAccountServices();
  const queryClient = useQueryClient();

  return async (values) => {
    unwrapResponse(
      await api.POST('/reports', { body: { ...values, clipId, targetUserId: peerId } }),
    );
    if (clipId) removeCachedContent(queryClient, { clipIds: [clipId] });
  };
}
