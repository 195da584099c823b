import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { gradients, sizes, spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatLoad } from '@/src/utils/formatLoad';

interface RecordTilesProps {
  title: string;
  clips: Clip[];
  onSelectClip: (clipId: string) => void;
}

function RecordTile({ clip, onPress }: { clip: Clip; onPress: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const units = useUnits();
  const date = formatSessionDate(clip.sessionDate, 'short');
  const weight = formatLoad({ ...clip, reps: null }, units);
  const reps = formatLoad({ ...clip, weight: null }, units);
  return (
    <Pressable
      aria-label={t('records.tile', { load: formatLoad(clip, units), date })}
      onPress={onPress}
    >
      <ClipThumbnail clip={clip} style={styles.tile}>
        <LinearGradient colors={gradients.videoTop} style={styles.badges}>
          <Text variant="label" color="onVideo" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {weight && reps}
          </Text>
          {clip.isPR && <PersonalRecordBadge />}
        </LinearGradient>
        <ThumbnailCaption overline={date} title={weight ?? reps} />
      </ClipThumbnail>
    </Pressable>
  );
}

/** Renders nothing without clips. */
export function RecordTiles({ title, clips, onSelectClip }: RecordTilesProps): ReactElement | null {
  if (clips.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {clips.map((clip) => (
          <RecordTile key={clip.id} clip={clip} onPress={() => onSelectClip(clip.id)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  scrollView: { marginHorizontal: -sizes.screenPadding },
  row: { gap: sizes.gridGap, paddingHorizontal: sizes.screenPadding },
  tile: { width: 108, height: 136 },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 6,
    paddingLeft: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
