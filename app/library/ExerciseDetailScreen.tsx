import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseOverview } from '@/components/progress/ExerciseOverview';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useExerciseProgress } from '@/src/hooks/progress/useExercises';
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
      {isPending && <CardSkeletons heights={[280, 170]} />}
      {isLoadingError && <ErrorState onRetry={refetch} />}
      {progress === null && (
        <NotFoundState
          icon="barbell"
          title={t('noClips')}
          message={t('list.emptyMessage')}
          onGoBack={navigation.goBack}
        />
      )}
      {progress && <ExerciseOverview progress={progress} />}
    </ScrollScreen>
  );
}
