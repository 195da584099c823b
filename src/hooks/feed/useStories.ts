import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { unwrapResponse } from '@/src/api/client';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAccountServices } from '@/src/hooks/useServices';
import { removeCachedStoryClip } from '@/src/services/social/contentCache';
import { socialKeys } from '@/src/services/social/queryKeys';
import { omitExpiredStories } from '@/src/services/social/stories';
import type { Story } from '@/src/services/social/types';

/** Friends' unseen clips of the last 24 hours. */
export function useStories(): Story[] {
  const { api } = useAccountServices();
  const { data: stories = [] } = useQuery({
    queryKey: socialKeys.stories,
    queryFn: async () => unwrapResponse(await api.GET('/stories')).results,
    meta: { isPersisted: true },
  });
  return omitExpiredStories(stories, useCurrentTime());
}

/**
 * The stories as of mounting, so that a clip stays in the Player once it is seen. The copy is in
 * the query cache, where reactions and removals still reach it.
 */
export function useStorySnapshot(): Story[] {
  const stories = useStories();
  const snapshotId = useId();

  return useQuery({
    queryKey: [...socialKeys.stories, snapshotId],
    queryFn: () => stories,
    initialData: stories,
    enabled: false,
    gcTime: 0,
  }).data;
}

/** Marks `clipId` as seen. Offline, the clip cannot stream, so it stays unseen. */
export function useMarkClipViewed(clipId: string | undefined): void {
  const { api } = useAccountServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isUnseen = useStories().some(({ clips }) => clips.some(({ id }) => id === clipId));
  const { mutate } = useMutation({
    mutationFn: async (id: string) =>
      unwrapResponse(await api.PUT('/clips/{id}/view', { params: { path: { id } } })),
    onSuccess: (_result, id) => removeCachedStoryClip(queryClient, id),
    // A failure only leaves the story unseen, which does not justify a toast over the video.
    meta: { handlesError: true },
  });

  useEffect(() => {
    if (clipId && isUnseen && isOnline) mutate(clipId);
  }, [clipId, isUnseen, isOnline, mutate]);
}
