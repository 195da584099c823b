import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { UnavailableNotice } from '@/components/playback/UnavailableNotice';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { IconButton } from '@/components/ui/IconButton';
import { useCloudThumbnail } from '@/src/hooks/backup/useCloudThumbnail';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { useUnits } from '@/src/hooks/useAccountProfile';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import { gradients, spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import type { ContentFit } from '@/src/types/playback';
import { joinDetails } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

export interface ComparisonSide {
  clip: Clip;
  controller: PlaybackController;
  /** When the clip was recorded. */
  label: string;
}

interface ComparisonPaneProps extends ComparisonSide {
  contentFit: ContentFit;
  onReplace: () => void;
}

export function ComparisonPane({
  clip,
  controller,
  label,
  contentFit,
  onReplace,
}: ComparisonPaneProps): ReactElement {
  const { t } = useTranslation('player');
  const playableClip = usePlayableClipMapper()(clip);
  const load = formatLoad(clip, useUnits());
  useCloudThumbnail(clip);

  return (
    <View style={styles.pane}>
      <VideoSurface clip={playableClip} controller={controller} contentFit={contentFit} />
      <LinearGradient colors={gradients.videoBottom} style={styles.caption}>
        <OverlayText variant={load ? 'caption' : 'row'}>{label}</OverlayText>
        {load ? <OverlayText variant="section">{load}</OverlayText> : null}
      </LinearGradient>
      <UnavailableNotice controller={controller} isCompact />
      <IconButton
        icon="images-outline"
        size={34}
        variant="overVideo"
        label={t('comparison.replace', { clip: joinDetails([label, load]) })}
        onPress={onReplace}
        style={styles.replaceButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'flex-end' },
  caption: { padding: spacing.md, paddingTop: spacing.xxl, pointerEvents: 'none' },
  replaceButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
