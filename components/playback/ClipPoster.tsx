import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentFit, PlayableClip } from '@/src/types/playback';
import { getContentFit } from '@/src/utils/playback';

interface ClipPosterProps {
  clip: PlayableClip;
  contentFit?: ContentFit;
  blurRadius?: number;
}

export function ClipPoster({
  clip,
  contentFit = getContentFit(clip),
  blurRadius,
}: ClipPosterProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={clip.poster}
      cachePolicy="memory-disk"
      recyclingKey={clip.id}
      contentFit={contentFit}
      blurRadius={blurRadius}
      style={StyleSheet.absoluteFill}
    />
  );
}
