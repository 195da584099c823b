import { useEffect } from 'react';

import { useAccountServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';

/** While mounted, fills and refreshes the `thumbnailPath` of a clip whose video is only in the cloud. */
export function useCloudThumbnail(
  clip: Pick<Clip, 'id'> & Partial<Pick<Clip, 'localAvailability'>>,
): void {
  const { posters } = useAccountServices();
  const isLocal = clip.localAvailability === 'available';
  useEffect(() => (isLocal ? undefined : posters.watchClip(clip.id)), [posters, clip.id, isLocal]);
}
