import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PageOverlay } from '@/components/playback/PageOverlay';
import { PagerHeader } from '@/components/playback/PagerHeader';
import { PlayerHeader } from '@/components/playback/PlayerHeader';
import { createStyles } from '@/components/ui/createStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { spacing } from '@/src/theme';

interface PlayerPlaceholderProps {
  onClose: () => void;
  /** An empty or error state. Without it, the placeholder shows a loading skeleton. */
  children?: ReactNode;
}

/** Takes the pager's place while there is no clip to show. */
export function PlayerPlaceholder({ onClose, children }: PlayerPlaceholderProps): ReactElement {
  const styles = useStyles();
  const captionSkeleton = (
    <SkeletonGroup style={styles.caption}>
      <Skeleton width={96} height={18} />
      <Skeleton width={200} height={34} />
    </SkeletonGroup>
  );

  return (
    <View style={styles.screen}>
      {children ?? <PageOverlay caption={captionSkeleton} />}
      <PagerHeader>
        <PlayerHeader hasMuteButton={!children} onClose={onClose} />
      </PagerHeader>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.videoBackground },
  caption: { gap: spacing.sm, marginBottom: 44 },
}));
