import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { useReactions } from '@/src/hooks/feed/useReactions';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { REACTION_EMOJI, REACTION_KINDS } from '@/src/services/social/reactions';
import type { ReactionKind, SharedClip } from '@/src/services/social/types';

interface ReactionButton {
  kind: ReactionKind;
  emoji: string;
  count: number;
  /** The accessible name, such as "Fire, 5". */
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** The state of the four reaction controls, which a feed card and the Player draw differently. */
export function useReactionButtons(clip: SharedClip): ReactionButton[] {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();
  const { applyPendingReaction, toggleReaction } = useReactions();
  const { reactionCounts, viewerReaction } = applyPendingReaction(clip);

  return REACTION_KINDS.map((kind) => ({
    kind,
    emoji: REACTION_EMOJI[kind],
    count: reactionCounts[kind],
    label: `${t(`reactions.${kind}`)}, ${reactionCounts[kind]}`,
    isSelected: viewerReaction === kind,
    isDisabled: !isOnline,
    onPress() {
      playSelectionHaptic();
      toggleReaction(clip, kind);
    },
  }));
}
