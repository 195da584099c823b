import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useCollections, useCreateCollection } from '@/src/hooks/collections/useCollections';
import type { ExerciseProgress } from '@/src/services/progress/exerciseProgress';
import { formatSessionDate } from '@/src/utils/formatDate';
import { MIN_TRANSFORMATION_CLIP_COUNT } from '@/src/utils/progressSeries';

interface ExerciseActionsProps {
  progress: ExerciseProgress;
}

function ComparisonRow({ progress }: ExerciseActionsProps): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const title = t('comparison.title');
  if (!progress.comparison) {
    return (
      <ListRow
        icon="git-compare"
        tone="neutral"
        title={title}
        subtitle={t('comparison.unavailable')}
      />
    );
  }
  const { clip, referenceClip } = progress.comparison;
  return (
    <ListRow
      icon="git-compare"
      title={title}
      subtitle={t('comparison.dates', {
        date: formatSessionDate(clip.sessionDate, 'short'),
        referenceDate: formatSessionDate(referenceClip.sessionDate, 'short'),
      })}
      onPress={() =>
        navigation.navigate('Comparison', { clipId: clip.id, referenceClipId: referenceClip.id })
      }
    />
  );
}

function TransformationRow({ progress }: ExerciseActionsProps): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { data: collections } = useCollections();
  const createCollection = useCreateCollection();
  const { source, clipIds } = progress.transformation;
  const title = t('transformation.title');

  // Closing the Player reveals the collection, ready to edit.
  function playCollection(collectionId: string): void {
    navigation.navigate('CollectionDetail', { collectionId });
    navigation.navigate('Player', { source: { kind: 'collection', collectionId } });
  }

  function openTransformation(): void {
    const existing = collections?.find(
      (collection) => collection.kind === 'transformation' && isEqual(collection.clipIds, clipIds),
    );
    if (existing) return playCollection(existing.id);
    const name = t('transformation.name', { name: progress.name });
    createCollection.mutate(
      { name, kind: 'transformation', clipIds },
      { onSuccess: playCollection },
    );
  }

  if (clipIds.length < MIN_TRANSFORMATION_CLIP_COUNT) {
    return (
      <ListRow
        icon="sparkles"
        tone="neutral"
        title={title}
        subtitle={t('transformation.unavailable')}
      />
    );
  }
  return (
    <ListRow
      icon="sparkles"
      tone="gold"
      title={title}
      subtitle={t(`transformation.${source}`, { clipCount: clipIds.length })}
      isDisabled={createCollection.isPending}
      onPress={openTransformation}
    />
  );
}

export function ExerciseActions({ progress }: ExerciseActionsProps): ReactElement {
  return (
    <ListSection>
      <ComparisonRow progress={progress} />
      <TransformationRow progress={progress} />
    </ListSection>
  );
}
