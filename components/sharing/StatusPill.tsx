import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { radii, spacing, type ColorName } from '@/src/theme';
import type { IconName } from '@/src/types/icons';

interface StatusPillProps {
  icon?: IconName;
  iconColor?: ColorName;
  text: string;
  /** Shows a progress bar with this completed fraction. */
  progress?: number | null;
  trailing?: ReactNode;
}

/** A line of status above a clip's caption. */
export function StatusPill({
  icon,
  iconColor = 'onVideo',
  text,
  progress = null,
  trailing,
}: StatusPillProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <View style={styles.content}>
        <OverlayText variant="label" numberOfLines={0} isTabular={progress !== null}>
          {text}
        </OverlayText>
        {progress !== null && <ProgressBar label={text} progress={progress} style={styles.bar} />}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.videoHighlight,
    backgroundColor: colors.videoScrim,
  },
  content: { flexShrink: 1, gap: spacing.xs, paddingVertical: 7 },
  bar: { minWidth: 160, marginBottom: spacing.xs },
}));
