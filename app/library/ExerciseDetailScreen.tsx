import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseOverview } from '@/components/progress/ExerciseOverview';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useExerciseProgress } from '@/src/hooks/progress/useExercises';
import { radii } from '@/src/theme';
import type { RootScreenProps } from '@/src/types/navigation';

export function ExerciseDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation('progress');
  const {
    data: progress,
    isPending,
    isLoadingError,
    refetch,
  } = useExerciseProgress(route.params.tagId);
  return (
    <ScrollScreen header={<NavigationHeader title={progress?.name} onBack={navigation.goBack} />}>
      {isPending && (
        <>
          <Skeleton height={280} radius={radii.lg} />
          <Skeleton height={170} radius={radii.lg} />
        </>
      )}
      {isLoadingError && <ErrorState onRetry={refetch} />}
      {progress === null && (
        <EmptyState icon="barbell" title={t('noClips')} message={t('list.emptyMessage')} />
      )}
      {progress && <ExerciseOverview progress={progress} />}
    </ScrollScreen>
  );
}
