import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchTaggingForm } from '@/components/tags/BatchTaggingForm';
import { Button } from '@/components/ui/Button';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useTags } from '@/src/hooks/tags/useTags';
import { useClip } from '@/src/hooks/useClip';
import { showToast } from '@/src/store/toastStore';
import type { RootScreenProps } from '@/src/types/navigation';
import type { ClipFormInput } from '@/src/utils/clipForm';

export function BatchTaggingScreen({
  navigation,
  route,
}: RootScreenProps<'BatchTagging'>): ReactElement {
  const { t } = useTranslation('tags');
  const { clipIds } = route.params;
  const [clipIndex, setClipIndex] = useState(0);
  const [savedInputs, setSavedInputs] = useState<ClipFormInput[]>([]);
  const { data: clip, isPending, isError, refetch } = useClip(clipIds[clipIndex] ?? null);
  // Observing these queries keeps them cached, so that the next form shows without a skeleton.
  useClip(clipIds[clipIndex + 1] ?? null);
  useTags();

  function showNextClip(inputs: ClipFormInput[]): void {
    if (clipIndex + 1 < clipIds.length) {
      setSavedInputs(inputs);
      setClipIndex(clipIndex + 1);
      return;
    }
    if (inputs.length > 0) {
      showToast({ title: t('batch.finished', { count: inputs.length }), tone: 'success' });
    }
    navigation.goBack();
  }

  if (clip) {
    return (
      <BatchTaggingForm
        key={clip.id}
        clip={clip}
        position={clipIndex + 1}
        clipCount={clipIds.length}
        previousInput={savedInputs.at(-1)}
        onSaved={(input) => showNextClip([...savedInputs, input])}
        onSkip={() => showNextClip(savedInputs)}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <ScrollScreen header={<NavigationHeader onClose={navigation.goBack} />}>
      {isPending && <CardSkeletons heights={[380, 80, 84]} />}
      {isError && <ErrorState onRetry={refetch} />}
      {clip === null && (
        <EmptyState icon="film" title={t('batch.clipRemoved')}>
          <Button label={t('batch.skip')} onPress={() => showNextClip(savedInputs)} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
