import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageContent } from '@/components/playback/PlaybackPage';
import { PlaybackPager } from '@/components/playback/PlaybackPager';
import { PlayerHeader } from '@/components/playback/PlayerHeader';
import { PlayerPlaceholder } from '@/components/playback/PlayerPlaceholder';
import { ClipNotFound } from '@/components/player/ClipNotFound';
import { PlayerCaption } from '@/components/player/PlayerCaption';
import { PlayerSheets, type PlayerSheetName } from '@/components/player/PlayerSheets';
import { PlayerSideBar } from '@/components/player/PlayerSideBar';
import { ErrorState } from '@/components/ui/ErrorState';
import type { Playlist } from '@/src/db/repositories/playerRepository';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { useClipFlags } from '@/src/hooks/player/useClipFlags';
import { usePlaylistClips } from '@/src/hooks/player/usePlaylistClips';
import { formatSessionDate } from '@/src/utils/formatDate';

interface LibraryPlayerProps {
  playlist: Playlist;
  initialClipId?: string;
  onClose: () => void;
}

/** Pages through the user's own clips. A collection plays in sequence and then starts over. */
export function LibraryPlayer({
  playlist,
  initialClipId,
  onClose,
}: LibraryPlayerProps): ReactElement {
  const { t } = useTranslation('player');
  const { clipCount, activeIndex, setActiveIndex, getClip, isError, refetch } = usePlaylistClips(
    playlist.clipIds,
    initialClipId,
  );
  const toPlayableClip = usePlayableClipMapper();
  const { setLiked } = useClipFlags();
  const [sheet, setSheet] = useState<{ name: PlayerSheetName; clipId: string } | null>(null);
  const { collection } = playlist;
  const activeClip = getClip(activeIndex);

  if (!activeClip) {
    const errorState = isError ? <ErrorState onRetry={refetch} /> : null;
    return (
      <PlayerPlaceholder onClose={onClose}>
        {clipCount === 0 ? <ClipNotFound onClose={onClose} /> : errorState}
      </PlayerPlaceholder>
    );
  }

  function getPage(index: number): PageContent | null {
    const clip = getClip(index);
    if (!clip) return null;
    const baselineClip = collection?.kind === 'transformation' ? getClip(0) : undefined;
    const openSheet = (name: PlayerSheetName): void => setSheet({ name, clipId: clip.id });
    return {
      clip: toPlayableClip(clip),
      caption: (
        <PlayerCaption
          clip={clip}
          baselineClip={baselineClip}
          hasDate={Boolean(collection)}
          onEditDetails={() => openSheet('details')}
        />
      ),
      sideBar: <PlayerSideBar clip={clip} onOpenSheet={openSheet} />,
      onLike: () => setLiked(clip, true),
    };
  }

  // A sheet closes if another device deletes its clip, instead of moving on to the next clip.
  const openSheetName = sheet?.clipId === activeClip.id ? sheet.name : null;
  const sequence = { isHeld: openSheetName !== null, onEnd: () => setActiveIndex(0) };

  return (
    <>
      <PlaybackPager
        clipCount={clipCount}
        activeIndex={activeIndex}
        onActiveIndexChange={setActiveIndex}
        getPage={getPage}
        hasControls
        sequence={collection && clipCount > 1 ? sequence : undefined}
        header={
          <PlayerHeader
            title={collection?.name ?? formatSessionDate(activeClip.sessionDate)}
            subtitle={
              clipCount > 1 ? t('position', { position: activeIndex + 1, clipCount }) : undefined
            }
            onClose={onClose}
          />
        }
      />
      <PlayerSheets
        clip={activeClip}
        openSheetName={openSheetName}
        onClose={() => setSheet(null)}
        onClipRemoved={clipCount === 1 ? onClose : undefined}
      />
    </>
  );
}
