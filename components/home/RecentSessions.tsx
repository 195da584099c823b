import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { ErrorState } from '@/components/ui/ErrorState';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useCurrentSessionDate } from '@/src/hooks/clips/useCurrentSessionDate';
import { RECENT_SESSION_COUNT, useRecentSessions } from '@/src/hooks/library/useSessions';
import { radii, sizes, spacing } from '@/src/theme';
import type { RecentSession } from '@/src/types/session';
import { formatSessionDate } from '@/src/utils/formatDate';
import { joinDetails } from '@/src/utils/formatList';

/** Spans the screen's width with its own padding, and renders nothing for an empty library. */
export function RecentSessions(): ReactElement | null {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const today = useCurrentSessionDate();
  const { data: sessions, isError, refetch } = useRecentSessions();

  function openLibrary(sessionDate: string | undefined): void {
    navigation.navigate('Tabs', { screen: 'Library', params: { sessionDate } });
  }

  if (sessions?.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('recentSessions')}
        trailing={
          <TextButton
            label={t('common:seeAll')}
            onPress={() => openLibrary(sessions?.[0]?.sessionDate)}
          />
        }
        style={styles.header}
      />
      {isError ? (
        <ErrorState isCompact onRetry={refetch} />
      ) : (
        <ScrollView
          key={today}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {sessions?.map((session) => (
            <SessionCard
              key={session.sessionDate}
              session={session}
              onPress={() => openLibrary(session.sessionDate)}
            />
          ))}
          {!sessions &&
            range(RECENT_SESSION_COUNT).map((index) => (
              <Skeleton key={index} radius={radii.md} style={styles.card} />
            ))}
        </ScrollView>
      )}
    </View>
  );
}

function SessionCard({
  session,
  onPress,
}: {
  session: RecentSession;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation(['common', 'clips']);
  const { sessionDate, coverClip } = session;
  const clipCountText = t('clipCount', { count: session.clipCount });
  return (
    <Pressable
      aria-label={joinDetails([
        formatSessionDate(sessionDate),
        clipCountText,
        coverClip.isPR && t('clips:personalRecord'),
      ])}
      onPress={onPress}
    >
      <ClipThumbnail clip={coverClip} style={styles.card}>
        {coverClip.isPR && <PersonalRecordBadge style={styles.badge} />}
        <ThumbnailCaption title={formatSessionDate(sessionDate, 'medium')}>
          <Text
            variant="micro"
            weight="medium"
            color="onVideoMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {clipCountText}
          </Text>
        </ThumbnailCaption>
      </ClipThumbnail>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenPadding },
  cards: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
  card: { width: 104, height: 116 },
  badge: { position: 'absolute', top: 6, left: 6 },
});
