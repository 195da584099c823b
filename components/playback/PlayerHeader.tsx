import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MuteButton } from '@/components/playback/MuteButton';
import { OverlayText } from '@/components/playback/OverlayText';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/src/theme';

interface PlayerHeaderProps {
  title?: string;
  subtitle?: string;
  hasMuteButton?: boolean;
  onClose: () => void;
}

export function PlayerHeader({
  title,
  subtitle,
  hasMuteButton = true,
  onClose,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation('player');

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" label={t('close')} variant="overVideo" onPress={onClose} />
      <View style={styles.titles}>
        {title ? (
          <OverlayText role="heading" variant="row" align="center">
            {title}
          </OverlayText>
        ) : null}
        {subtitle ? (
          <OverlayText
            aria-live="polite"
            variant="caption"
            color="onVideoMuted"
            align="center"
            isTabular
          >
            {subtitle}
          </OverlayText>
        ) : null}
      </View>
      {hasMuteButton && <MuteButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
});
