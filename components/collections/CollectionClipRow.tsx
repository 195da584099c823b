import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { createStyles } from '@/components/ui/createStyles';
import { playImpactHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { useClip } from '@/src/hooks/useClip';
import { radii, sizes, spacing } from '@/src/theme';
import { describeClip } from '@/src/utils/formatClip';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames, joinDetails } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

const THUMBNAIL_SIZE = 64;
const HANDLE_DRAG_DELAY_MS = 150;

interface CollectionClipRowProps {
  clipId: string;
  /** The alternatives to dragging, offered to screen readers on the row itself. */
  actions: SheetAction[];
  onPress: () => void;
  onShowActions: () => void;
}

export function CollectionClipRow({
  clipId,
  actions,
  onPress,
  onShowActions,
}: CollectionClipRowProps): ReactElement {
  const { t } = useTranslation(['collections', 'clips']);
  const styles = useStyles();
  const units = useUnits();
  const { data: clip } = useClip(clipId);
  const beginDrag = useReorderableDrag();

  if (!clip) {
    return (
      <View style={styles.row}>
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.md} />
      </View>
    );
  }
  const load = formatLoad(clip, units);
  const tagNames = formatTagNames(clip.tags) || t('clips:untagged');

  function handleLongPress(): void {
    playImpactHaptic();
    beginDrag();
  }

  return (
    <View style={styles.row}>
      <Pressable
        testID="collection-clip"
        aria-label={describeClip(clip, units)}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        style={styles.content}
        onPress={onPress}
        onLongPress={handleLongPress}
      >
        <ClipThumbnail clip={clip} style={styles.thumbnail} />
        <View style={styles.text}>
          <View style={styles.title}>
            <Text variant="row" numberOfLines={1} style={styles.text}>
              {load ?? tagNames}
            </Text>
            {clip.isPR && <PersonalRecordBadge />}
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails([load && tagNames, formatSessionDate(clip.sessionDate, 'short')])}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="reorder-three"
        iconSize={26}
        color="textMuted"
        label={t('moveOrRemove')}
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={handleLongPress}
        onPress={onShowActions}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: sizes.gridGap,
    paddingLeft: sizes.screenPadding,
    paddingRight: spacing.sm,
    backgroundColor: colors.background,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
