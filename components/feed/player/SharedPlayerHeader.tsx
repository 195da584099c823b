import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnerLabel } from '@/components/feed/OwnerLabel';
import { MuteButton } from '@/components/playback/MuteButton';
import { IconButton } from '@/components/ui/IconButton';
import type { SharedClip } from '@/src/services/social/types';
import { spacing } from '@/src/theme';

interface SharedPlayerHeaderProps {
  clip: SharedClip;
  onClose: () => void;
}

export function SharedPlayerHeader({ clip, onClose }: SharedPlayerHeaderProps): ReactElement {
  const { t } = useTranslation('player');

  return (
    <View style={styles.header}>
      <OwnerLabel content={clip} isOverVideo />
      <MuteButton />
      <IconButton icon="close" label={t('close')} variant="overVideo" onPress={onClose} />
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
});
