import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordSuggestionBanner } from '@/components/progress/RecordSuggestionBanner';
import { LoadFields } from '@/components/tags/LoadFields';
import { TagSelector } from '@/components/tags/TagSelector';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useClipForm } from '@/src/hooks/tags/useClipForm';
import type { Clip } from '@/src/types/library';
import { formatFullDate } from '@/src/utils/formatDate';
import { MAX_NOTE_LENGTH } from '@/src/utils/limits';

interface ClipDetailsSheetProps {
  clip: Clip;
  isOpen: boolean;
  onClose: () => void;
}

export function ClipDetailsSheet({
  clip,
  isOpen,
  onClose,
}: ClipDetailsSheetProps): ReactElement | null {
  return isOpen ? <ClipDetailsForm key={clip.id} clip={clip} onClose={onClose} /> : null;
}

function ClipDetailsForm({ clip, onClose }: Omit<ClipDetailsSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation(['tags', 'common']);
  const { control, isDirty, saveClip } = useClipForm({ clip, onSaved: onClose });
  const { value: tagIds, onChange: setTagIds } = useController({ control, name: 'tagIds' }).field;
  const { value: sessionDate, onChange: setSessionDate } = useController({
    control,
    name: 'sessionDate',
  }).field;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isDateEstimated = clip.isDateEstimated && sessionDate === clip.sessionDate;

  return (
    <Sheet
      isOpen
      title={t('details.title')}
      hasUnsavedChanges={isDirty}
      footer={<Button label={t('common:save')} onPress={saveClip} />}
      onClose={onClose}
    >
      <Field label={t('exercise')}>
        <TagSelector selectedTagIds={tagIds} onChange={setTagIds} />
      </Field>
      <LoadFields control={control} />
      {!clip.isPR && <RecordSuggestionBanner clip={clip} control={control} />}
      <FormTextField
        control={control}
        name="note"
        label={t('details.note')}
        hint={t('details.noteHint')}
        placeholder={t('details.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <PickerField
        label={t('details.sessionDate')}
        hint={isDateEstimated ? t('details.estimatedDate') : undefined}
        icon="calendar-outline"
        value={formatFullDate(sessionDate)}
        onPress={() => setIsPickingDate(true)}
      />
      <DatePickerSheet
        title={t('details.sessionDate')}
        value={sessionDate}
        isOpen={isPickingDate}
        onSelectDate={setSessionDate}
        onClose={() => setIsPickingDate(false)}
      />
    </Sheet>
  );
}
