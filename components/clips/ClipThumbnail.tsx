import type { ReactElement } from 'react';

import { Thumbnail, type ThumbnailProps } from '@/components/clips/Thumbnail';
import { useAppServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';

interface ClipThumbnailProps extends Omit<ThumbnailProps, 'uri' | 'cacheKey'> {
  clip: Pick<Clip, 'thumbnailPath'>;
}

/** The stored thumbnail of one of the user's own clips. */
export function ClipThumbnail({ clip, ...thumbnailProps }: ClipThumbnailProps): ReactElement {
  const { fileStorage } = useAppServices().device;
  const uri = clip.thumbnailPath === null ? null : fileStorage.getUri(clip.thumbnailPath);
  return <Thumbnail {...thumbnailProps} uri={uri} />;
}
