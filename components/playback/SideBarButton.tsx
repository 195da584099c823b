import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { radii, type ColorName } from '@/src/theme';

interface SideBarButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  /** Shown under the circle. It is also the accessible name, unless `aria-label` is given. */
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Makes the button a switch for screen readers. */
  isChecked?: boolean;
  /** Fills the circle with the accent color. */
  isHighlighted?: boolean;
  /** An emoji or a progress ring, instead of `icon`. */
  children?: ReactNode;
}

export function SideBarButton({
  label,
  icon,
  iconColor = 'onVideo',
  isChecked,
  isHighlighted = false,
  children,
  ...pressableProps
}: SideBarButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      {...pressableProps}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <View style={[styles.circle, isHighlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={23} color={isHighlighted ? 'onAccent' : iconColor} />}
        {children}
      </View>
      <View style={styles.labelBackground}>
        <OverlayText variant="micro">{label}</OverlayText>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { minWidth: 66, alignItems: 'center', gap: 3 },
  pressed: { opacity: 0.8, transform: [{ scale: 0.92 }] },
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.videoControl,
  },
  highlighted: { backgroundColor: colors.accent },
  // The upper buttons are above the page's gradient, where the video can be white.
  labelBackground: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.videoControl,
  },
}));
