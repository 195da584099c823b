import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import type { Clip } from '@/src/types/library';
import { formatClipDuration } from '@/src/utils/formatClip';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames, joinDetails } from '@/src/utils/formatList';

interface UploadClipRowProps {
  clip: Clip;
  subtitle: string;
  trailing?: ReactNode;
}

/** "Squat · Today", or "Today · 0:14" for an untagged clip. */
export function formatUploadTitle(clip: Clip): string {
  const tagNames = formatTagNames(clip.tags);
  return joinDetails([
    tagNames,
    formatSessionDate(clip.sessionDate, 'short'),
    !tagNames && formatClipDuration(clip),
  ]);
}

export function UploadClipRow({ clip, subtitle, trailing }: UploadClipRowProps): ReactElement {
  return (
    <ListRow
      leading={<ClipThumbnail clip={clip} style={styles.thumbnail} />}
      title={formatUploadTitle(clip)}
      subtitle={subtitle}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 52 },
});
