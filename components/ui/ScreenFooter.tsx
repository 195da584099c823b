import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { sizes, spacing } from '@/src/theme';

export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.footer, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
