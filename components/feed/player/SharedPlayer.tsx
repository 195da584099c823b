import { useEffect, useState, type ReactElement } from 'react';

import { ContentUnavailable } from '@/components/feed/player/ContentUnavailable';
import { SharedClipCaption } from '@/components/feed/player/SharedClipCaption';
import { SharedClipSideBar } from '@/components/feed/player/SharedClipSideBar';
import { SharedPlayerHeader } from '@/components/feed/player/SharedPlayerHeader';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import type { PageContent } from '@/components/playback/PlaybackPage';
import { PlaybackPager } from '@/components/playback/PlaybackPager';
import { useReactions } from '@/src/hooks/feed/useReactions';
import { useMarkClipViewed } from '@/src/hooks/feed/useStories';
import { useBlockUser } from '@/src/hooks/moderation/useEndFriendship';
import type { ReportTarget } from '@/src/hooks/moderation/useSendReport';
import { useActiveIndex } from '@/src/hooks/playback/useActiveIndex';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { getOwner } from '@/src/services/social/feedItems';
import { computeStorySegments } from '@/src/services/social/stories';
import { toPlayableClip } from '@/src/services/social/toPlayableClip';
import type { SharedClip, SharedCollection } from '@/src/services/social/types';

/** `onEndReached` is called while at most this many clips follow the active one. */
const END_REACHED_CLIP_COUNT = 3;

interface SharedPlayerProps {
  clips: SharedClip[];
  initialClipId?: string;
  collection?: SharedCollection;
  /** Advances at the end of each clip, and closes after the last. */
  isSequence?: boolean;
  onEndReached?: () => void;
  onClose: () => void;
}

/** Pages through friends' clips, and marks each as seen. */
export function SharedPlayer({
  clips,
  initialClipId,
  collection,
  isSequence = false,
  onEndReached,
  onClose,
}: SharedPlayerProps): ReactElement {
  const [activeIndex, setActiveIndex] = useActiveIndex(
    clips.map(({ id }) => id),
    initialClipId,
  );
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const isOnline = useIsOnline();
  const { likeClip } = useReactions();
  const blockUser = useBlockUser(({ peerId }) => {
    if (clips.every(({ ownerId }) => ownerId === peerId)) onClose();
  });
  const activeClip = clips[activeIndex];
  const isNearEnd = clips.length - activeIndex - 1 <= END_REACHED_CLIP_COUNT;

  useMarkClipViewed(activeClip?.id);
  useEffect(() => {
    if (isNearEnd) onEndReached?.();
  }, [isNearEnd, onEndReached]);

  if (!activeClip) return <ContentUnavailable onClose={onClose} />;

  function getPage(index: number): PageContent | null {
    const clip = clips[index];
    if (!clip) return null;
    const baselineClip = collection?.kind === 'transformation' ? clips[0] : undefined;
    return {
      clip: toPlayableClip(clip),
      caption: (
        <SharedClipCaption
          clip={clip}
          collectionName={collection?.name}
          baselineClip={baselineClip}
        />
      ),
      sideBar: (
        <SharedClipSideBar
          clip={clip}
          onReport={() => setReportTarget({ ...getOwner(clip), clipId: clip.id })}
          onBlock={() => blockUser.mutate(getOwner(clip))}
        />
      ),
      onLike: isOnline ? () => likeClip(clip) : undefined,
    };
  }

  const sequence = { segments: computeStorySegments(clips, activeClip), onEnd: onClose };

  return (
    <>
      <PlaybackPager
        clipCount={clips.length}
        activeIndex={activeIndex}
        onActiveIndexChange={setActiveIndex}
        getPage={getPage}
        hasControls={!isSequence}
        isSuspended={reportTarget !== null || blockUser.isPending}
        sequence={isSequence ? sequence : undefined}
        header={<SharedPlayerHeader clip={activeClip} onClose={onClose} />}
      />
      {reportTarget && (
        <ReportSheet
          target={reportTarget}
          onClose={() => setReportTarget(null)}
          onReported={clips.length === 1 ? onClose : undefined}
        />
      )}
    </>
  );
}
