import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipPreview } from '@/components/playback/ClipPreview';
import { RecordSuggestionBanner } from '@/components/progress/RecordSuggestionBanner';
import { LoadFields } from '@/components/tags/LoadFields';
import { TagSelector } from '@/components/tags/TagSelector';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirmDiscard';
import { createStyles } from '@/components/ui/createStyles';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useClipForm, type ClipFormOptions } from '@/src/hooks/tags/useClipForm';
import { radii, spacing } from '@/src/theme';

interface BatchTaggingFormProps extends ClipFormOptions {
  /** One-based. */
  position: number;
  clipCount: number;
  onSkip: () => void;
  onClose: () => void;
}

export function BatchTaggingForm({
  position,
  clipCount,
  onSkip,
  onClose,
  ...formOptions
}: BatchTaggingFormProps): ReactElement {
  const { t } = useTranslation('tags');
  const styles = useStyles();
  const { clip } = formOptions;
  const { control, isDirty, saveClip } = useClipForm(formOptions);
  const { value: tagIds, onChange: setTagIds } = useController({ control, name: 'tagIds' }).field;
  const [areTagsCarriedOver, setAreTagsCarriedOver] = useState(clip.tags.length === 0);

  // The first pick replaces carried-over tags, so that moving to the next exercise takes one tap.
  function changeTags(selectedTagIds: string[]): void {
    const addedTagIds = difference(selectedTagIds, tagIds);
    setTagIds(areTagsCarriedOver && addedTagIds.length > 0 ? addedTagIds : selectedTagIds);
    setAreTagsCarriedOver(false);
  }

  async function leaveClip(navigate: () => void): Promise<void> {
    if (!isDirty || (await confirmDiscard())) navigate();
  }

  useBackHandler(isDirty, () => leaveClip(onClose));

  return (
    <FormScreen
      header={
        <NavigationHeader
          title={t('batch.position', { position, clipCount })}
          onClose={() => leaveClip(onClose)}
        />
      }
      contentStyle={styles.content}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('batch.skip')}
            variant="secondary"
            style={styles.skipButton}
            onPress={() => leaveClip(onSkip)}
          />
          <Button
            label={t(position === clipCount ? 'batch.saveAndFinish' : 'batch.saveAndNext')}
            style={styles.saveButton}
            onPress={saveClip}
          />
        </View>
      }
    >
      <ProgressSegments stepCount={clipCount} currentStep={position} />
      <ClipPreview clip={clip} style={styles.preview}>
        {/* Over the video, so that the fields stay under the thumb when it appears. */}
        <View style={styles.suggestion}>
          <RecordSuggestionBanner clip={clip} control={control} />
        </View>
      </ClipPreview>
      <TagSelector selectedTagIds={tagIds} onChange={changeTags} />
      <LoadFields control={control} />
    </FormScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: 0 },
  preview: { minHeight: 180, borderRadius: radii.lg },
  suggestion: { margin: spacing.sm, borderRadius: radii.lg, backgroundColor: colors.background },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  skipButton: { minWidth: 100 },
  saveButton: { flex: 1 },
}));
