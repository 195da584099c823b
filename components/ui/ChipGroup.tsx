import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/theme';

interface ChipGroupProps {
  /** Scrolls one row from edge to edge, with its own screen padding, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ isScrollable = false, children }: ChipGroupProps): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
});
