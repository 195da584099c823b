import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { spacing, type ColorName } from '@/src/theme';

const AVATAR_SIZE = 84;

interface PairingSummaryProps {
  peerName: string;
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

export function PairingSummary({
  peerName,
  icon,
  color,
  title,
  message,
}: PairingSummaryProps): ReactElement {
  const { displayName } = useAccountProfile();
  return (
    <View aria-live="polite" style={styles.summary}>
      <View style={styles.avatars}>
        <Avatar name={displayName} tone="accent" size={AVATAR_SIZE} />
        <Icon name={icon} size={26} color={color} />
        <Avatar name={peerName} size={AVATAR_SIZE} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
