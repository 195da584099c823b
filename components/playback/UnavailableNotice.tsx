import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { usePhotoAccessRequest } from '@/src/hooks/import/usePhotoAccess';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import { radii, spacing } from '@/src/theme';
import type { UnavailableReason } from '@/src/types/playback';

const ICONS: Record<UnavailableReason, IconName> = {
  offline: 'cloud-offline-outline',
  missing: 'videocam-off-outline',
  accessRequired: 'lock-closed-outline',
  otherDevice: 'phone-portrait-outline',
  notReady: 'hourglass-outline',
  revoked: 'eye-off-outline',
  serverUnreachable: 'cloud-offline-outline',
  playbackError: 'alert-circle-outline',
};

const RETRYABLE_REASONS: UnavailableReason[] = ['notReady', 'serverUnreachable', 'playbackError'];

interface UnavailableNoticeProps {
  controller: PlaybackController;
  /** Omits the explanation, for a frame smaller than the screen. */
  isCompact?: boolean;
}

/** Says why the clip cannot play and what to do next. Renders nothing while it can play. */
export function UnavailableNotice({
  controller,
  isCompact = false,
}: UnavailableNoticeProps): ReactElement | null {
  const { t } = useTranslation(['player', 'common']);
  const styles = useStyles();
  const reason = useStore(controller.store, (state) => state.unavailableReason);
  const requestPhotoAccess = usePhotoAccessRequest(controller.retryIfUnavailable);
  if (reason === null) return null;

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View role="alert" style={styles.message}>
        <View style={[styles.circle, isCompact && styles.compactCircle]}>
          <Icon name={ICONS[reason]} size={isCompact ? 26 : 40} color="onVideo" />
        </View>
        <Text
          variant={isCompact ? 'label' : 'section'}
          color="onVideo"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`unavailable.${reason}.title`)}
        </Text>
        {!isCompact && (
          <Text color="onVideoMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`unavailable.${reason}.message`)}
          </Text>
        )}
      </View>
      {reason === 'accessRequired' && (
        <Button label={t('unavailable.allowAccess')} size="pill" onPress={requestPhotoAccess} />
      )}
      {RETRYABLE_REASONS.includes(reason) && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          size="pill"
          onPress={controller.retryIfUnavailable}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The padding clears the header, the side bar and the caption.
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: 68,
    paddingTop: 64,
    paddingBottom: 220,
    pointerEvents: 'box-none',
  },
  compactContainer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: 0,
    paddingBottom: 0,
  },
  message: { alignItems: 'center', gap: spacing.sm, pointerEvents: 'none' },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.videoHighlight,
  },
  compactCircle: { width: 52, height: 52, marginBottom: 0 },
}));
