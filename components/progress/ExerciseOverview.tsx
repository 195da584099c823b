import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipTile } from '@/components/clips/ClipTile';
import { TileColumns } from '@/components/clips/TileColumns';
import { ExerciseActions } from '@/components/progress/ExerciseActions';
import { ProgressCard } from '@/components/progress/ProgressCard';
import { RecordTiles } from '@/components/progress/RecordTiles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { ExerciseProgress } from '@/src/services/progress/exerciseProgress';
import { sizes } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { DEFAULT_SEARCH_FILTERS } from '@/src/utils/searchFilters';

export function ExerciseOverview({ progress }: { progress: ExerciseProgress }): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { tagId, clipCount, recentClips } = progress;

  function playClip(clipId: string): void {
    navigation.navigate('Player', { source: { kind: 'clips', clipIds: [clipId] } });
  }

  function playExerciseClips(initialClip: Clip): void {
    const filters = { ...DEFAULT_SEARCH_FILTERS, tagIds: [tagId] };
    navigation.navigate('Player', {
      source: { kind: 'search', filters },
      initialClipId: initialClip.id,
    });
  }

  function showAllClips(): void {
    navigation.navigate('Tabs', { screen: 'Search', params: { tagId } }, { pop: true });
  }

  function renderRecentClip(index: number): ReactElement | null {
    const clip = recentClips[index];
    return clip ? <ClipTile clip={clip} hasDate onPress={playExerciseClips} /> : null;
  }

  return (
    <>
      <ProgressCard series={progress.series} onSelectClip={playClip} />
      <RecordTiles
        title={t('records.byReps')}
        clips={progress.repRecords}
        onSelectClip={playClip}
      />
      <RecordTiles
        title={t('records.unweighted')}
        clips={progress.bestUnweightedClips}
        onSelectClip={playClip}
      />
      <ExerciseActions progress={progress} />
      <View>
        <SectionHeader
          title={t('latestClips')}
          trailing={
            clipCount > recentClips.length && (
              <TextButton label={t('seeAll', { clipCount })} onPress={showAllClips} />
            )
          }
        />
        <View style={styles.tiles}>
          <TileColumns renderCell={renderRecentClip} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { marginHorizontal: -sizes.screenPadding },
});
