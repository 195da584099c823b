import { useMemo, type ReactElement } from 'react';

import { Thumbnail, type ThumbnailProps } from '@/components/clips/Thumbnail';
import { useCloudThumbnail } from '@/src/hooks/backup/useCloudThumbnail';
import { useAppServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';

interface ClipThumbnailProps extends Omit<ThumbnailProps, 'uri' | 'cacheKey'> {
  clip: Pick<Clip, 'id' | 'thumbnailPath' | 'localAvailability'>;
}

/** The thumbnail of one of the user's own clips. A cloud-only clip downloads its poster. */
export function ClipThumbnail({ clip, ...thumbnailProps }: ClipThumbnailProps): ReactElement {
  const { fileStorage } = useAppServices().device;
  useCloudThumbnail(clip);
  const { thumbnailPath } = clip;
  const uri = useMemo(
    () => (thumbnailPath === null ? null : fileStorage.getUri(thumbnailPath)),
    [fileStorage, thumbnailPath],
  );
  return <Thumbnail {...thumbnailProps} uri={uri} />;
}
