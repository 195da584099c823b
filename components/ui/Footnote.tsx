import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing, type ColorName } from '@/src/theme';

interface FootnoteProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

/** A centered line of small print, such as a privacy statement. */
export function Footnote({ icon, iconColor = 'textMuted', text }: FootnoteProps): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={14} color={iconColor} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
