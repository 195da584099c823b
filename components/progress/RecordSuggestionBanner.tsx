import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRecordSuggestion } from '@/src/hooks/progress/useRecordSuggestion';
import type { ClipFormControl } from '@/src/hooks/tags/useClipForm';
import type { TaggedLift } from '@/src/services/progress/recordSuggestion';
import { celebratePersonalRecord } from '@/src/store/celebrationStore';
import type { Clip } from '@/src/types/library';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatWeight } from '@/src/utils/formatLoad';

/** Indexed by rep count minus one. */
const SET_NAMES = ['single', 'double', 'triple'] as const;

interface RecordSuggestionBannerProps {
  clip: Clip;
  control: ClipFormControl;
}

function formatTitle(t: TFunction<'progress'>, { weight, reps }: TaggedLift): string {
  if (weight === null) return t('suggestion.mostReps');
  return t(`suggestion.${SET_NAMES[reps - 1] ?? 'set'}`, { reps });
}

export function RecordSuggestionBanner({
  clip,
  control,
}: RecordSuggestionBannerProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const suggestion = useRecordSuggestion(clip, control);
  const { value: isPR, onChange: setIsPR } = useController({ control, name: 'isPR' }).field;
  if (!suggestion) return null;
  const { lift, margin, previousBestClip } = suggestion;

  function togglePersonalRecord(): void {
    if (!isPR) celebratePersonalRecord();
    setIsPR(!isPR);
  }

  return (
    <Banner
      icon="trophy"
      tone="gold"
      title={isPR ? t('suggestion.marked') : formatTitle(t, lift)}
      message={t('suggestion.margin', {
        margin:
          lift.weight === null
            ? t('repCount', { ns: 'common', count: margin })
            : formatWeight(margin, lift.weightUnit),
        date: formatSessionDate(previousBestClip.sessionDate, 'short'),
      })}
      action={{
        label: t(isPR ? 'suggestion.undo' : 'suggestion.mark'),
        onPress: togglePersonalRecord,
      }}
    />
  );
}
