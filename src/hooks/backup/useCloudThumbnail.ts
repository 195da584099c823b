import { useEffect } from 'react';

import { useAccountServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';

/** While mounted, fills and refreshes `clip.thumbnailPath` from the cloud if no local video does. */
export function useCloudThumbnail(
  clip: Pick<Clip, 'id' | 'thumbnailPath'> & Partial<Pick<Clip, 'localAvailability'>>,
): void {
  const { posters } = useAccountServices();
  const hasLocalThumbnail = clip.localAvailability === 'available' && clip.thumbnailPath !== null;
  useEffect(
    () => (hasLocalThumbnail ? undefined : posters.watchClip(clip.id)),
    [posters, clip.id, hasLocalThumbnail],
  );
}
