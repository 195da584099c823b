import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReactionAvatar } from '@/components/activity/ReactionAvatar';
import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { Thumbnail } from '@/components/clips/Thumbnail';
import { createStyles } from '@/components/ui/createStyles';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/src/api/types';
import { useOpenOwnClip } from '@/src/hooks/activity/useNotificationRouting';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { useClip } from '@/src/hooks/useClip';
import { radii, sizes, spacing } from '@/src/theme';
import { formatRelativeTime } from '@/src/utils/formatDate';
import { formatTagNames, joinDetails } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

interface NotificationRowProps {
  notification: Schemas['Notification'];
  isHighlighted: boolean;
}

export function NotificationRow({
  notification,
  isHighlighted,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const units = useUnits();
  const openOwnClip = useOpenOwnClip();
  const { actorName, clipId, createdAt, reactionKind } = notification;
  const { data: clip } = useClip(clipId);
  const details = joinDetails([
    clip && formatTagNames(clip.tags),
    clip && formatLoad(clip, units),
    formatRelativeTime(createdAt),
  ]);

  return (
    <Pressable
      aria-label={joinDetails([
        isHighlighted && t('activity.unread'),
        `${actorName} ${t('activity.reacted')}`,
        t(`reactions.${reactionKind}`),
        details,
      ])}
      onPress={() => openOwnClip(clipId)}
      style={[styles.row, isHighlighted && styles.highlightedRow]}
    >
      <ReactionAvatar name={actorName} kind={reactionKind} />
      <View style={styles.text}>
        <Text variant="bodyLarge">
          <Text variant="row">{actorName}</Text> {t('activity.reacted')}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      {clip ? (
        <ClipThumbnail clip={clip} style={styles.thumbnail} />
      ) : (
        <Thumbnail uri={null} style={styles.thumbnail} />
      )}
      {isHighlighted && <View style={styles.unreadDot} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: 10,
  },
  highlightedRow: { backgroundColor: colors.accentSubtle },
  text: { flex: 1, gap: spacing.xxs },
  thumbnail: { width: 48, height: 56, borderRadius: radii.sm },
  unreadDot: {
    position: 'absolute',
    left: 5,
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
