import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { radii, spacing } from '@/src/theme';

/** Marks its parent as playable, in the bottom right corner. The parent is the control. */
export function PlayIndicator({ isOverVideo = false }: { isOverVideo?: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isOverVideo && styles.overVideo]}>
      <Icon
        name="play"
        size={18}
        color={isOverVideo ? 'onVideo' : 'onAccent'}
        style={styles.icon}
      />
    </View>
  );
}

/** The right padding that keeps the parent's text clear of the indicator. */
export const PLAY_INDICATOR_CLEARANCE = 64;

const useStyles = createStyles(({ colors }) => ({
  circle: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  overVideo: { backgroundColor: colors.videoControl },
  icon: { marginLeft: spacing.xxs },
}));
