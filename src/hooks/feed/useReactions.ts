import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { isAccessDenied } from '@/src/api/errors';
import { useAccountServices } from '@/src/hooks/useServices';
import { removeCachedContent, setCachedReaction } from '@/src/services/social/contentCache';
import { applyReaction, sendReaction, type ReactionChange } from '@/src/services/social/reactions';
import type { ReactionKind, SharedClip } from '@/src/services/social/types';

const REACTION_MUTATION_KEY = ['setReaction'];

interface Reactions {
  /** Returns `clip` with the viewer's latest unconfirmed change, if there is one. */
  applyPendingReaction: (clip: SharedClip) => SharedClip;
  /** Sets `kind`, or removes it if it is the viewer's current reaction. */
  toggleReaction: (clip: SharedClip, kind: ReactionKind) => void;
  /** Sets `like` unless the viewer has any reaction. */
  likeClip: (clip: SharedClip) => void;
}

/**
 * Pending changes are applied while rendering and only confirmed ones enter the cache, so a refetch
 * cannot overwrite a tap and a failure needs no rollback.
 */
export function useReactions(): Reactions {
  const { api } = useAccountServices();
  const queryClient = useQueryClient();
  const pendingChanges = useMutationState({
    filters: { mutationKey: REACTION_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as ReactionChange,
  });
  const { mutate } = useMutation({
    mutationKey: REACTION_MUTATION_KEY,
    // Serializes the requests, so that the server stores the last tap.
    scope: { id: 'reactions' },
    mutationFn: (change: ReactionChange) => sendReaction(api, change),
    onSuccess: (_result, change) => setCachedReaction(queryClient, change),
    onError(error, { clipId }) {
      if (isAccessDenied(error)) removeCachedContent(queryClient, { clipIds: [clipId] });
    },
  });

  function applyPendingReaction(clip: SharedClip): SharedClip {
    const change = pendingChanges.findLast(({ clipId }) => clipId === clip.id);
    return change ? applyReaction(clip, change.kind) : clip;
  }

  return {
    applyPendingReaction,
    toggleReaction(clip, kind) {
      const isCurrent = applyPendingReaction(clip).viewerReaction === kind;
      mutate({ clipId: clip.id, kind: isCurrent ? null : kind });
    },
    likeClip(clip) {
      if (!applyPendingReaction(clip).viewerReaction) mutate({ clipId: clip.id, kind: 'like' });
    },
  };
}
