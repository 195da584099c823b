import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipCaption } from '@/components/playback/ClipCaption';
import { LoadChangeSummary } from '@/components/playback/LoadChangeSummary';
import { OverlayText } from '@/components/playback/OverlayText';
import { ClipSharingStatus } from '@/components/sharing/ClipSharingStatus';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useCloudThumbnail } from '@/src/hooks/backup/useCloudThumbnail';
import { useUnits } from '@/src/hooks/useAccountProfile';
import type { Clip } from '@/src/types/library';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

interface PlayerCaptionProps {
  clip: Clip;
  /** Shows the date instead of the note, for when the header does not show it. */
  hasDate: boolean;
  /** The first clip of a transformation, from which the change is measured. */
  baselineClip?: Clip;
  onEditDetails: () => void;
}

export function PlayerCaption({
  clip,
  hasDate,
  baselineClip,
  onEditDetails,
}: PlayerCaptionProps): ReactElement {
  const { t } = useTranslation('player');
  const units = useUnits();
  // A caption is mounted for exactly the pages that show a poster.
  useCloudThumbnail(clip);
  const likedIndicator = (
    <View accessible role="img" aria-label={t('liked')}>
      <Icon name="heart" size={18} color="danger" />
    </View>
  );

  return (
    <>
      <ClipSharingStatus clip={clip} />
      <ClipCaption
        isPR={clip.isPR}
        title={formatTagNames(clip.tags)}
        load={formatLoad(clip, units)}
        detail={hasDate ? formatSessionDate(clip.sessionDate) : clip.note}
        accessory={clip.liked && likedIndicator}
      />
      {clip.tags.length === 0 && !hasDate && (
        <Chip
          variant="add"
          label={t('tagPrompt')}
          onPress={onEditDetails}
          style={styles.tagPrompt}
        />
      )}
      {baselineClip?.id === clip.id && <OverlayText variant="row">{t('baseline')}</OverlayText>}
      {baselineClip && <LoadChangeSummary from={baselineClip} to={clip} />}
    </>
  );
}

const styles = StyleSheet.create({
  tagPrompt: { alignSelf: 'flex-start' },
});
