import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/src/theme';

interface LargeTitleHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab. With large text, `trailing` wraps below the title. */
export function LargeTitleHeader({ title, trailing }: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: sizes.screenPadding,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
