import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { radii, sizes, spacing, type ColorName } from '@/src/theme';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'bordered' | 'accent' | 'overVideo';
  /** The diameter of the circle; the touch target is at least 44 points regardless. */
  size?: number;
  iconSize?: number;
  color?: ColorName;
  hasBadge?: boolean;
  /** Aligns the glyph, instead of its touch target, with that edge of the parent. */
  edge?: 'leading' | 'trailing';
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize = size / 2,
  color = variant === 'accent' ? 'onAccent' : 'text',
  hasBadge = false,
  edge,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      {...pressableProps}
      style={[styles.target, edge && styles[edge], style]}
    >
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon
          name={icon}
          size={iconSize}
          color={color}
          style={icon === 'play' && styles.playIcon}
        />
        {hasBadge && <View style={styles.badge} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { marginLeft: -spacing.md },
  trailing: { marginRight: -10 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  plain: { backgroundColor: colors.transparent },
  bordered: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accent },
  overVideo: { backgroundColor: colors.videoControl },
  // A triangle's centroid is left of its bounding box's center.
  playIcon: { marginLeft: 2 },
  badge: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
