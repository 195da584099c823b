import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Pressable } from '@/components/ui/Pressable';
import { scrollContentStyle } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useExercises } from '@/src/hooks/progress/useExercises';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { sizes, spacing } from '@/src/theme';
import type { ExerciseSummary } from '@/src/types/progress';
import { formatSessionDate } from '@/src/utils/formatDate';
import { joinDetails } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

function ExerciseRow({ exercise }: { exercise: ExerciseSummary }): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const bestLoad = formatLoad(exercise.bestClip, useUnits());
  return (
    <Pressable
      style={styles.row}
      onPress={() => navigation.navigate('ExerciseDetail', { tagId: exercise.tagId })}
    >
      <Card style={styles.card}>
        <ClipThumbnail clip={exercise.bestClip} style={styles.thumbnail} />
        <View style={styles.text}>
          <Text variant="row" numberOfLines={2}>
            {exercise.name}
          </Text>
          {bestLoad && (
            <Text weight="semibold" color="gold">
              {t('list.best', { load: bestLoad })}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {joinDetails([
              t('common:clipCount', { count: exercise.clipCount }),
              formatSessionDate(exercise.latestSessionDate, 'medium'),
            ])}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Card>
    </Pressable>
  );
}

export function ExerciseList({ onShowSessions }: { onShowSessions: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const { data: exercises = [], status, refetch } = useExercises();
  const listRef = useRef<FlashListRef<ExerciseSummary>>(null);
  useScrollToTop(listRef);
  if (exercises.length > 0) {
    return (
      <FlashList
        ref={listRef}
        data={exercises}
        keyExtractor={(exercise) => exercise.tagId}
        renderItem={({ item }) => <ExerciseRow exercise={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={scrollContentStyle}>
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState icon="barbell" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
          <Button label={t('list.emptyAction')} variant="secondary" onPress={onShowSessions} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
  row: { marginBottom: 10 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  thumbnail: { width: 68, height: 68 },
  text: { flex: 1, gap: 1 },
});
