import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextButton } from '@/components/ui/TextButton';
import { useShareProgress } from '@/src/hooks/sharing/useShareProgress';
import { spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';

interface CollectionShareProgressProps {
  /** The one of `pendingClips` whose state is shown. */
  currentClip: Clip;
  pendingClips: Clip[];
  sharedClipCount: number;
}

export function CollectionShareProgress({
  currentClip,
  pendingClips,
  sharedClipCount,
}: CollectionShareProgressProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { icon, text, isFailed, action } = useShareProgress(currentClip, pendingClips);
  const readyCount = sharedClipCount - pendingClips.length;
  const title = t('collection.progress', { readyCount, sharedClipCount });

  return (
    <>
      <ListRow
        icon={icon}
        tone={isFailed ? 'danger' : 'neutral'}
        title={title}
        subtitle={text}
        trailing={action && <TextButton {...action} />}
      />
      <ProgressBar label={title} progress={readyCount / sharedClipCount} style={styles.bar} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
