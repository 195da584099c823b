import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/components/ui/ThemeProvider';
import { useSocialRefresh } from '@/src/hooks/feed/useSocialRefresh';

/** Returns the `refreshControl` of a list that shows friends' activity. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const refresh = useSocialRefresh();

  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
