import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { ClipTileBadges } from '@/components/clips/ClipTileBadges';
import { ClipTileCaption } from '@/components/clips/ClipTileCaption';
import { ClipUnavailableOverlay } from '@/components/clips/ClipUnavailableOverlay';
import { createStyles } from '@/components/ui/createStyles';
import { Pressable } from '@/components/ui/Pressable';
import { usePlayUrlPrefetch } from '@/src/hooks/playback/usePlayUrlPrefetch';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { radii, sizes } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { getUnavailableReason } from '@/src/utils/clipStatus';
import { describeClip } from '@/src/utils/formatClip';

export const TILE_ASPECT_RATIO = 3 / 4;
const LONG_PRESS_DELAY_MS = 350;

export interface ClipTileProps {
  clip: Clip;
  hasDate?: boolean;
  /** When defined, the tile is a checkbox. */
  isSelected?: boolean;
  onPress: (clip: Clip) => void;
  /** Starts a selection; screen readers get it as the "Select" action. */
  onLongPress?: (clip: Clip) => void;
  /** Makes the caption of an untagged clip an "Add tags" button. */
  onAddTags?: (clip: Clip) => void;
  /** Must give the width, unless the parent stretches the tile. */
  style?: StyleProp<ViewStyle>;
}

export const ClipTile = memo(function ClipTile({
  clip,
  hasDate = false,
  isSelected,
  onPress,
  onLongPress,
  onAddTags,
  style,
}: ClipTileProps): ReactElement {
  const { t } = useTranslation('clips');
  const styles = useStyles();
  const units = useUnits();
  const prefetchPlayUrl = usePlayUrlPrefetch();
  const unavailableReason = getUnavailableReason(clip);
  const hasThumbnail = clip.thumbnailPath !== null;
  const canAddTags = onAddTags !== undefined && clip.tags.length === 0;
  return (
    <View style={[styles.tile, style]}>
      <Pressable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={describeClip(clip, units)}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: t('select') }]}
        onAccessibilityAction={() => onLongPress?.(clip)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPressIn={isSelected === undefined ? () => prefetchPlayUrl(clip) : undefined}
        onPress={() => onPress(clip)}
        onLongPress={onLongPress && (() => onLongPress(clip))}
        style={StyleSheet.absoluteFill}
      >
        <ClipThumbnail
          clip={clip}
          hasPlaceholderIcon={!hasThumbnail && !unavailableReason}
          style={StyleSheet.absoluteFill}
        >
          {unavailableReason && (
            <ClipUnavailableOverlay reason={unavailableReason} hasThumbnail={hasThumbnail} />
          )}
          <ClipTileBadges clip={clip} isSelected={isSelected} />
          <ClipTileCaption clip={clip} units={units} hasDate={hasDate} canAddTags={canAddTags} />
        </ClipThumbnail>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOutline]} />}
      </Pressable>
      {canAddTags && (
        <Pressable
          aria-label={t('addTags')}
          onPress={() => onAddTags(clip)}
          style={styles.addTagsButton}
          pressedStyle={styles.pressedAddTagsButton}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: { aspectRatio: TILE_ASPECT_RATIO },
  selectedOutline: { borderRadius: radii.md, borderWidth: 2.5, borderColor: colors.accent },
  addTagsButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: sizes.touchTarget,
    borderRadius: radii.md,
  },
  pressedAddTagsButton: { backgroundColor: colors.videoHighlight },
}));
