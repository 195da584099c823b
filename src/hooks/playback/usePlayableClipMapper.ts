import { useAppServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';
import type { PlayableClip } from '@/src/types/playback';
import { isClipBackedUp } from '@/src/utils/clipStatus';
import { getTrimRange } from '@/src/utils/playback';

/** Returns the function that describes one of the user's own clips for playback. */
export function usePlayableClipMapper(): (clip: Clip) => PlayableClip {
  const { fileStorage } = useAppServices().device;

  return (clip) => ({
    id: clip.id,
    origin: {
      kind: 'library',
      localAssetId: clip.localAssetId,
      localFilePath: clip.localFilePath,
      localAvailability: clip.localAvailability,
      isBackedUp: isClipBackedUp(clip),
    },
    durationSec: clip.durationSec,
    trim: getTrimRange(clip),
    width: clip.width,
    height: clip.height,
    poster: clip.thumbnailPath === null ? null : { uri: fileStorage.getUri(clip.thumbnailPath) },
  });
}
