import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/src/theme';

interface SectionHeaderProps {
  title: string;
  /** Shrinks a long title instead of wrapping it, which keeps a list row's height constant. */
  isSingleLine?: boolean;
  subtitle?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  isSingleLine = false,
  subtitle,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  const lineCount = isSingleLine ? 1 : 2;
  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant="section"
          numberOfLines={lineCount}
          adjustsFontSizeToFit={isSingleLine}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  // With large text, wide trailing controls wrap below the title.
  text: { flexGrow: 1, flexBasis: 180 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
