import { unwrapResponse, type ApiClient } from '@/src/api/client';

import type { ReactionKind, SharedClip } from './types';

export const REACTION_KINDS: readonly ReactionKind[] = ['like', 'fire', 'strong', 'clap'];

export const REACTION_EMOJI: Record<ReactionKind, string> = {
  like: '❤️',
  fire: '🔥',
  strong: '💪',
  clap: '👏',
};

export interface ReactionChange {
  clipId: string;
  /** Null removes the viewer's reaction. */
  kind: ReactionKind | null;
}

/** Replaces the viewer's reaction. Idempotent, so `clip` may already include the change. */
export function applyReaction(clip: SharedClip, kind: ReactionKind | null): SharedClip {
  const reactionCounts = { ...clip.reactionCounts };
  if (clip.viewerReaction) reactionCounts[clip.viewerReaction] -= 1;
  if (kind) reactionCounts[kind] += 1;
  return { ...clip, reactionCounts, viewerReaction: kind };
}

export async function sendReaction(
  api: ApiClient,
  { clipId, kind }: ReactionChange,
): Promise<void> {
  const params = { path: { id: clipId } };
  unwrapResponse(
    kind
      ? await api.PUT('/clips/{id}/reaction', { params, body: { kind } })
      : await api.DELETE('/clips/{id}/reaction', { params }),
  );
}
