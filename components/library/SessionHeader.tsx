import { useNavigation } from '@react-navigation/native';
import { isSubset } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClipSelection } from '@/components/selection/useClipSelection';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useSessionSummary } from '@/src/hooks/library/useSessions';
import { sizes, spacing } from '@/src/theme';
import type { SessionSize, SessionSummary } from '@/src/types/session';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames, joinDetails } from '@/src/utils/formatList';

const EMPTY_SUMMARY: SessionSummary = { tags: [], clipIds: [], untaggedClipIds: [] };

interface SessionHeaderProps extends SessionSize {
  selection: ClipSelection;
}

export function SessionHeader({
  sessionDate,
  clipCount,
  selection,
}: SessionHeaderProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { tags, clipIds, untaggedClipIds } = useSessionSummary(sessionDate).data ?? EMPTY_SUMMARY;
  const date = formatSessionDate(sessionDate);
  const isFullySelected = clipIds.length > 0 && isSubset(selection.clipIds, clipIds);

  const actions = selection.isActive ? (
    <TextButton
      label={t(isFullySelected ? 'session.deselectAll' : 'session.selectAll')}
      accessibilityHint={date}
      onPress={() => selection.toggleClips(clipIds)}
    />
  ) : (
    <>
      {untaggedClipIds.length > 0 && (
        <Chip
          variant="action"
          isSelected
          label={t('session.quickTag')}
          aria-label={t('session.quickTagLabel', { date })}
          onPress={() => navigation.navigate('BatchTagging', { clipIds: untaggedClipIds })}
          style={styles.batchTaggingButton}
        />
      )}
      <IconButton
        icon="play"
        variant="accent"
        size={30}
        label={t('session.play', { date })}
        onPress={() => navigation.navigate('Player', { source: { kind: 'session', sessionDate } })}
        style={styles.playButton}
      />
    </>
  );

  return (
    <SectionHeader
      title={date}
      isSingleLine
      subtitle={joinDetails([t('common:clipCount', { count: clipCount }), formatTagNames(tags)])}
      trailing={actions}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.sm },
  batchTaggingButton: { borderWidth: 0 },
  playButton: { marginHorizontal: -6 },
});
