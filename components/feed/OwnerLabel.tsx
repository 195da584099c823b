import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { createStyles } from '@/components/ui/createStyles';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { SharedClip } from '@/src/services/social/types';
import { radii, spacing } from '@/src/theme';
import { formatRelativeTime } from '@/src/utils/formatDate';

interface OwnerLabelProps {
  content: Pick<SharedClip, 'ownerName' | 'sharedAt'>;
  isOverVideo?: boolean;
}

/** An avatar with "Maya · 2 h ago". A long name is truncated before the time is. */
export function OwnerLabel({ content, isOverVideo = false }: OwnerLabelProps): ReactElement {
  const elapsedTime = formatRelativeTime(content.sharedAt, useCurrentTime());
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        <Avatar name={content.ownerName} size={36} />
      </View>
      <Text
        variant="row"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {content.ownerName}
      </Text>
      <Text
        color={isOverVideo ? 'onVideoMuted' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {`· ${elapsedTime}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  // The avatar's tint is translucent, so it needs an opaque background over video.
  avatar: { marginRight: 6, borderRadius: radii.full, backgroundColor: colors.card },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
