import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MuteButton } from '@/components/playback/MuteButton';
import { PlayPauseButton } from '@/components/playback/PlayPauseButton';
import { UnavailableNotice } from '@/components/playback/UnavailableNotice';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { TrimSlider } from '@/components/trim/TrimSlider';
import { TrimTimes } from '@/components/trim/TrimTimes';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { usePlaybackController } from '@/src/hooks/playback/usePlaybackController';
import { useTrimDraft } from '@/src/hooks/trim/useTrimDraft';
import { usePreference } from '@/src/hooks/usePreference';
import { radii, sizes, spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { moveTrimBound, type TrimBound } from '@/src/utils/trim';

interface TrimEditorProps {
  clip: Clip;
  onClose: () => void;
}

export function TrimEditor({ clip, onClose }: TrimEditorProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const draft = useTrimDraft(clip);
  const previewClip = { ...usePlayableClipMapper()(clip), trim: draft.range };
  const controller = usePlaybackController(previewClip);
  const [isMuted] = usePreference('isMuted');
  const [isPaused, setIsPaused] = useState(false);
  const isPlaying = useIsScreenActive() && !isPaused;

  useDiscardGuard(draft.hasUnsavedChanges);
  useEffect(() => controller.setMuted(isMuted), [controller, isMuted]);
  useEffect(() => controller.setPlaying(isPlaying), [controller, isPlaying]);
  // An effect, because the discard guard must see the saved state before the screen closes.
  useEffect(() => {
    if (draft.isSaved) onClose();
  }, [draft.isSaved, onClose]);

  function moveBound(bound: TrimBound, timeSec: number): void {
    const range = moveTrimBound(draft.range, bound, timeSec, clip.durationSec);
    draft.setRange(range);
    // Seeks are limited to the controller's range, so it cannot wait for the next render.
    controller.setClip({ ...previewClip, trim: range });
    controller.seekTo(range[bound]);
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={t('trim.title')}
          onClose={onClose}
          trailing={
            <TextButton
              label={t('trim.reset')}
              isDisabled={!draft.isTrimmed}
              onPress={draft.resetRange}
            />
          }
        />
      }
      footer={
        <>
          <Footnote icon="shield-checkmark" text={t('trim.footnote')} />
          <Button
            label={t('common:save')}
            isDisabled={!draft.hasUnsavedChanges}
            isLoading={draft.isSaving}
            onPress={draft.saveRange}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <View style={styles.preview}>
        <VideoSurface clip={previewClip} controller={controller} contentFit="contain" />
        <UnavailableNotice controller={controller} isCompact />
        <PlayPauseButton
          isPlaying={!isPaused}
          variant="overVideo"
          onPress={() => setIsPaused(!isPaused)}
        />
        <MuteButton />
      </View>
      <TrimTimes range={draft.range} />
      <TrimSlider clip={clip} range={draft.range} timeline={controller} onMoveBound={moveBound} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding },
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
});
