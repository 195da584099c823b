import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';
import type { UnavailableReason } from '@/src/utils/clipStatus';

const REASON_ICONS: Record<UnavailableReason, IconName> = {
  missing: 'videocam-off-outline',
  accessRequired: 'lock-closed-outline',
  otherDevice: 'phone-portrait-outline',
};

interface ClipUnavailableOverlayProps {
  reason: UnavailableReason;
  /** Only a picture is dimmed: a dimmed placeholder would merge with the screen. */
  hasThumbnail: boolean;
}

export function ClipUnavailableOverlay({
  reason,
  hasThumbnail,
}: ClipUnavailableOverlayProps): ReactElement {
  const { t } = useTranslation('clips');
  const styles = useStyles();
  return (
    <>
      {hasThumbnail && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Icon name={REASON_ICONS[reason]} color="onVideo" />
        <Text
          variant="micro"
          color="onVideo"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`availability.${reason}`)}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.videoScrim },
  label: {
    // Above the gradient of the tile's caption.
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xxl,
  },
}));
