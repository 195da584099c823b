import type { ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { sizes, spacing } from '@/src/theme';

/** A screen whose children scroll, with screen padding and a gap between them. */
export function ScrollScreen({
  header,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[scrollContentStyle, contentStyle]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

export const scrollContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: sizes.screenPadding,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
};
