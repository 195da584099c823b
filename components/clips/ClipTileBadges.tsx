import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { Text } from '@/components/ui/Text';
import { gradients, spacing, type ColorName } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { getCloudStatus, type CloudStatus } from '@/src/utils/clipStatus';
import { formatClipDuration } from '@/src/utils/formatClip';

const STATUS_ICONS: Record<CloudStatus, { name: IconName; color: ColorName }> = {
  failed: { name: 'alert-circle', color: 'danger' },
  queued: { name: 'cloud-upload-outline', color: 'onVideo' },
  uploading: { name: 'cloud-upload', color: 'accent' },
  underReview: { name: 'eye-off', color: 'gold' },
  shared: { name: 'people', color: 'onVideo' },
  backedUp: { name: 'cloud-done', color: 'onVideo' },
};

interface ClipTileBadgesProps {
  clip: Clip;
  /** When defined, a check circle replaces the status and the duration. */
  isSelected?: boolean;
}

export function ClipTileBadges({ clip, isSelected }: ClipTileBadgesProps): ReactElement {
  const cloudStatus = getCloudStatus(clip);
  return (
    <LinearGradient colors={gradients.videoTop} style={styles.badges}>
      <View style={styles.achievements}>
        {clip.isPR && <PersonalRecordBadge />}
        {clip.isFavorite && <Icon name="star" size={16} color="gold" />}
      </View>
      {isSelected === undefined ? (
        <View style={styles.status}>
          {cloudStatus && <Icon {...STATUS_ICONS[cloudStatus]} size={13} />}
          <Text variant="micro" color="onVideo" allowFontScaling={false}>
            {formatClipDuration(clip)}
          </Text>
        </View>
      ) : (
        <SelectionIndicator isSelected={isSelected} isOverVideo />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    height: 46,
    padding: 6,
  },
  achievements: { alignItems: 'flex-start', gap: spacing.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: 18,
    paddingRight: spacing.xxs,
  },
});
