import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/components/ui/ThemeProvider';

/** The dimmed area behind a sheet or dialog. Screen readers use the close button instead. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
